import {useContext} from 'react';
import {
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {MaxFontScaleContext} from 'components/Text';
import {colors} from 'configuration/colors';
import {TOTAL_ROW_KEY, type ReportRow} from 'formatting/tables/reportTable';
import {createStylesHook, MIN_TOUCH_SIZE, spacing, useTokens} from 'theme';

export const useStyles = createStylesHook(
  ({isTablet, isWide, panelPadding}) => ({
    // Two lines, so that the headings stay in position when an explanation appears.
    explanation: {
      minHeight: isTablet ? 44 : 40,
      justifyContent: 'center',
      paddingBottom: spacing.sm,
    },
    table: {flexDirection: 'row', marginHorizontal: -panelPadding},
    labelColumn: {
      maxWidth: isWide ? 180 : '33%',
      borderRightWidth: 1,
      borderRightColor: colors.outlineTile,
    },
    labelCell: {
      justifyContent: 'center',
      paddingLeft: panelPadding,
      paddingRight: isWide ? spacing.md : spacing.xs,
    },
    link: {textDecorationLine: 'underline'},
    valueColumns: {flex: 1},
    valueColumn: {flexGrow: 1, minWidth: MIN_TOUCH_SIZE},
    valueCell: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: isTablet ? spacing.sm : spacing.xs,
    },
    sortIcon: {position: 'absolute', bottom: 2},
    repeatedHeading: {paddingTop: spacing.sm},
    headingRow: {backgroundColor: colors.tile},
    stripedRow: {backgroundColor: colors.console},
    totalRow: {
      borderTopWidth: 1,
      borderTopColor: colors.outlineAccent,
      backgroundColor: colors.accentTint,
    },
  }),
);

interface RowStyles {
  headingStyle: StyleProp<ViewStyle>;
  getRowStyle: (row: ReportRow, rowIndex: number) => StyleProp<ViewStyle>;
}

/** Each column is laid out by itself, so its cells align with the others only at a fixed height. */
export function useRowStyles(): RowStyles {
  const styles = useStyles();
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    useContext(MaxFontScaleContext),
  );
  const size = {
    height: Math.round(useTokens().buttonHeight * Math.max(1, fontScale)),
  };
  return {
    headingStyle: [size, styles.headingRow],
    getRowStyle: ({key}, rowIndex) => [
      size,
      rowIndex % 2 === 1 && styles.stripedRow,
      key === TOTAL_ROW_KEY && styles.totalRow,
    ],
  };
}
