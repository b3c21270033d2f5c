import {colors} from 'configuration/colors';
import {createStylesHook, radii} from 'theme';

export const useStyles = createStylesHook(({sectionGap, isTablet}) => ({
  picker: {flexDirection: 'row', flexWrap: 'wrap', gap: sectionGap},
  choices: {flexGrow: 1, flexShrink: 1, flexBasis: 310, gap: sectionGap},
  court: {flexGrow: 1, flexBasis: 180, minHeight: isTablet ? 150 : 112},
  zone: {flex: 1, justifyContent: 'center', borderRadius: radii.small},
  servingZone: {backgroundColor: colors.accent},
}));
