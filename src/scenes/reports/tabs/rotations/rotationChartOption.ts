import type {BarSeriesOption, EChartsOption} from 'echarts';

import {colors} from 'configuration/colors';
import {listColumnCells, type ReportTable} from 'formatting/tables/reportTable';
import {translate} from 'i18n';

/** Stripes tell the two series apart without color. */
const LOST_POINTS_STYLE = {
  color: colors.accentBright,
  decal: {
    color: colors.accentDeep,
    dashArrayX: [1, 0],
    dashArrayY: [2, 5],
    rotation: Math.PI / 4,
  },
};

/** Points won and lost for each row of a rotation table, with the difference under each pair. */
export function buildRotationChartOption(table: ReportTable): EChartsOption {
  const differences = listColumnCells(table, 'pointDifference');
  const buildSeries = (
    columnId: 'pointsWon' | 'pointsLost',
    itemStyle: BarSeriesOption['itemStyle'],
  ): BarSeriesOption => ({
    type: 'bar',
    name: translate(`statistics.${columnId}.name`),
    data: listColumnCells(table, columnId).map(({value}) => value),
    silent: true,
    barGap: '8%',
    barCategoryGap: '22%',
    barMaxWidth: 40,
    itemStyle: {...itemStyle, borderRadius: [4, 4, 0, 0]},
    label: {
      show: true,
      position: 'top',
      distance: 3,
      color: colors.text,
      fontSize: 11,
    },
  });
  return {
    legend: {top: 0, selectedMode: false},
    grid: {top: 44, right: 0, bottom: 40, left: 0},
    xAxis: {
      type: 'category',
      data: table.rows.map(
        ({shortLabel}, index) => `${shortLabel}\n${differences[index]?.text}`,
      ),
      axisLabel: {interval: 0, lineHeight: 16, color: colors.text},
    },
    yAxis: {type: 'value', show: false, max: 'dataMax'},
    series: [
      buildSeries('pointsWon', {color: colors.green}),
      buildSeries('pointsLost', LOST_POINTS_STYLE),
    ],
  };
}
