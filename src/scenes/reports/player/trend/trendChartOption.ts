import type {EChartsOption} from 'echarts';

import {colors} from 'configuration/colors';
import {formatShortDate} from 'formatting/dates';
import {formatMeasure} from 'formatting/measures';
import {translate} from 'i18n';
import {getMeasureValue} from 'stats/measures';
import type {TrendPoint} from 'stats/playerSeason';

/** Beyond this, bars are too narrow for labels and the axis gives their values. */
const MAX_LABELED_BAR_COUNT = 20;

/** A bar for each match and a line for the season so far. An undefined ratio leaves a gap. */
export function buildTrendChartOption(
  trend: readonly TrendPoint[],
): EChartsOption {
  const hasBarLabels = trend.length <= MAX_LABELED_BAR_COUNT;
  return {
    legend: {top: 0, selectedMode: false},
    grid: {top: 44, right: 8, bottom: 28, left: hasBarLabels ? 8 : 32},
    xAxis: {
      type: 'category',
      data: trend.map(({match}) => formatShortDate(match.date)),
    },
    yAxis: {type: 'value', axisLabel: {show: !hasBarLabels}},
    series: [
      {
        type: 'bar',
        name: translate('playerReport.trend.matchSeries'),
        data: trend.map(({measure}) => ({
          value: getMeasureValue(measure),
          label: {formatter: formatMeasure(measure)},
        })),
        silent: true,
        barMaxWidth: 48,
        itemStyle: {color: colors.accent, borderRadius: 3},
        label: {
          show: hasBarLabels,
          position: 'top',
          color: colors.text,
          fontSize: 11,
          textBorderColor: colors.panel,
          textBorderWidth: 3,
        },
        labelLayout: {hideOverlap: true},
      },
      {
        type: 'line',
        name: translate('playerReport.trend.averageSeries'),
        data: trend.map(({cumulativeValue}) => cumulativeValue),
        silent: true,
        symbol: 'circle',
        showSymbol: trend.length === 1,
        itemStyle: {color: colors.gold},
        z: 2,
      },
    ],
  };
}
