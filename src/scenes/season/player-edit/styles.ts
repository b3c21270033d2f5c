import {createStylesHook, spacing} from 'theme';

export const useStyles = createStylesHook(({sectionGap}) => ({
  identityRow: {flexDirection: 'row', gap: sectionGap},
  jerseyField: {flex: 1},
  nameField: {flex: 2},
  jerseys: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  saveButton: {flexGrow: 1, paddingHorizontal: spacing.xxl},
  saveAndAddButton: {flexGrow: 2, flexShrink: 1},
}));
