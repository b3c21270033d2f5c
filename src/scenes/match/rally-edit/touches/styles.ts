import {BUTTON_TONES} from 'components/Button/styles';
import {colors} from 'configuration/colors';
import {createStylesHook, radii, spacing} from 'theme';

export const useStyles = createStylesHook(
  ({buttonHeight, isTablet, isWide, padGap, sectionGap}) => ({
    list: {gap: padGap},
    row: {flexDirection: 'row', alignItems: 'center', gap: padGap},
    touch: {
      flex: 1,
      minHeight: buttonHeight,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: 2,
      borderRadius: radii.control,
      borderWidth: 1,
    },
    us: BUTTON_TONES.dark,
    them: BUTTON_TONES.opponent,
    impliedTouch: {
      borderStyle: 'dashed',
      borderColor: colors.outlineStrong,
      backgroundColor: colors.transparent,
    },
    buttonCell: {width: buttonHeight},
    dialogColumns: {flexDirection: isWide ? 'row' : 'column', gap: sectionGap},
    fields: {flex: isWide ? 1 : undefined, gap: sectionGap},
    spotField: {width: isWide ? '40%' : undefined},
    court: {height: isWide && !isTablet ? 160 : 220},
  }),
);
