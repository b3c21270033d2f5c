import type {BarSeriesOption, EChartsOption} from 'echarts';

import {colors} from 'configuration/colors';
import {listColumnCells, type ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';

const LEGEND_HEIGHT = 28;
const ROW_HEIGHT = 28;

const BEST_RATING_COLORS = {fill: colors.green, label: colors.textOnLight};
const GOOD_RATING_COLORS = {fill: colors.text, label: colors.textOnLight};
const FAIR_RATING_COLORS = {fill: colors.amber, label: colors.textOnLight};
const POOR_RATING_COLORS = {fill: colors.tileRaised, label: colors.text};
const ERROR_RATING_COLORS = {fill: colors.accent, label: colors.text};

const COLORS_BY_COLUMN_ID: Record<string, {fill: string; label: string}> = {
  passesRated3: BEST_RATING_COLORS,
  passesRated2: GOOD_RATING_COLORS,
  passesRated1: FAIR_RATING_COLORS,
  passesRated0: ERROR_RATING_COLORS,
  servesRated4: BEST_RATING_COLORS,
  servesRated3: GOOD_RATING_COLORS,
  servesRated2: FAIR_RATING_COLORS,
  servesRated1: POOR_RATING_COLORS,
  servesRated0: ERROR_RATING_COLORS,
};

/** A segment below this percentage is too narrow for its label. */
const MIN_LABELED_PERCENTAGE = 12;

export function getRatingChartHeight({rows}: ReportTable): number {
  return LEGEND_HEIGHT + rows.length * ROW_HEIGHT;
}

/** Each player's rated balls as one full-width bar, split by rating and labeled with counts. */
export function buildRatingChartOption(table: ReportTable): EChartsOption {
  const ratings = table.columns.flatMap(({id, abbreviation}) => {
    const ratingColors = COLORS_BY_COLUMN_ID[id];
    const counts = listColumnCells(table, id).map(({value}) => value ?? 0);
    return ratingColors ? [{name: abbreviation, ratingColors, counts}] : [];
  });
  const countRatedBalls = (rowIndex: number): number =>
    ratings.reduce((sum, {counts}) => sum + (counts[rowIndex] ?? 0), 0);
  return {
    legend: {top: 0, right: 0, selectedMode: false, itemWidth: 14},
    grid: {top: LEGEND_HEIGHT, right: 0, bottom: 0, left: 96},
    xAxis: {type: 'value', show: false, max: 100},
    yAxis: {
      type: 'category',
      inverse: true,
      data: table.rows.map(({label}) => label),
      axisLine: {show: false},
      axisLabel: {
        interval: 0,
        width: 88,
        margin: 96,
        align: 'left',
        overflow: 'truncate',
        color: colors.text,
      },
    },
    series: ratings.map(({name, ratingColors, counts}): BarSeriesOption => ({
      type: 'bar',
      stack: 'ratings',
      name,
      silent: true,
      barWidth: ROW_HEIGHT - 8,
      itemStyle: {
        color: ratingColors.fill,
        borderColor: colors.panel,
        borderWidth: 1,
        borderRadius: 4,
      },
      data: counts.map((count, rowIndex) => {
        if (count === 0) {
          return null;
        }
        const percentage = (100 * count) / countRatedBalls(rowIndex);
        return {
          value: percentage,
          label: {
            show: percentage >= MIN_LABELED_PERCENTAGE,
            formatter: translate('reports.ratings.ballCount', {
              ballCount: count,
            }),
            color: ratingColors.label,
            fontSize: 11,
          },
        };
      }),
    })),
  };
}
