import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {MetricButton} from 'components/MetricButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import type {ReportColumn, ReportRow} from 'formatting/tables/reportTable';
import type {SortDirection} from 'formatting/tables/sortRows';
import {translate} from 'i18n';

import {useRowStyles, useStyles} from './styles';

interface ValueColumnProps {
  column: ReportColumn;
  columnIndex: number;
  rows: readonly ReportRow[];
  /** Undefined unless the table is sorted by this column. */
  direction: SortDirection | undefined;
  repeatsHeading: boolean;
  onSort: (columnId: string) => void;
}

const SORT_ICON_SIZE = 12;

export function ValueColumn({
  column,
  columnIndex,
  rows,
  direction,
  repeatsHeading,
  onSort,
}: ValueColumnProps): ReactElement {
  const styles = useStyles();
  const {headingStyle, getRowStyle} = useRowStyles();
  const SortIcon = direction === 'ascending' ? ChevronUp : ChevronDown;
  const valueTone = direction ? 'gold' : 'normal';
  return (
    <View style={styles.valueColumn}>
      <Touchable
        aria-label={translate(
          `reports.table.headings.${direction ?? 'unsorted'}`,
          {...column},
        )}
        onPress={() => onSort(column.id)}
        style={[styles.valueCell, headingStyle]}>
        <Text variant="label" tone={direction ? 'gold' : 'muted'}>
          {column.abbreviation}
        </Text>
        {direction && (
          <View style={styles.sortIcon}>
            <SortIcon size={SORT_ICON_SIZE} color={colors.gold} aria-hidden />
          </View>
        )}
      </Touchable>
      {rows.map((row, rowIndex) => {
        const cell = row.cells[columnIndex];
        return (
          cell && (
            <MetricButton
              key={row.key}
              label={`${row.label}, ${column.name}`}
              cell={cell}
              style={[styles.valueCell, getRowStyle(row, rowIndex)]}>
              <Text
                variant={cell.value ? 'bodyStrong' : 'body'}
                tone={cell.value ? valueTone : 'muted'}>
                {cell.text}
              </Text>
              {cell.detail !== null && (
                <Text variant="caption" tone="muted">
                  {cell.detail}
                </Text>
              )}
            </MetricButton>
          )
        );
      })}
      {repeatsHeading && (
        <Text
          aria-hidden
          variant="label"
          tone="muted"
          align="center"
          style={styles.repeatedHeading}>
          {column.abbreviation}
        </Text>
      )}
    </View>
  );
}
