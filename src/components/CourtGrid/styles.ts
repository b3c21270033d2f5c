import {StyleSheet} from 'react-native';

import {colors} from 'configuration/colors';
import {createStylesHook, spacing} from 'theme';

export const NET_EDGE_STYLES = StyleSheet.create({
  top: {borderTopWidth: 5, borderTopColor: colors.text},
  right: {borderRightWidth: 5, borderRightColor: colors.text},
  bottom: {borderBottomWidth: 5, borderBottomColor: colors.text},
  left: {borderLeftWidth: 5, borderLeftColor: colors.text},
});

export const useStyles = createStylesHook(({isTablet}) => {
  const cellGap = isTablet ? spacing.sm : spacing.xs;
  return {
    court: {
      borderWidth: 1.5,
      borderColor: colors.courtLine,
      backgroundColor: colors.courtFloor,
    },
    row: {flex: 1, gap: cellGap, padding: cellGap},
    attackLine: {flexBasis: 1.5, backgroundColor: colors.courtLine},
    cell: {flex: 1},
  };
});
