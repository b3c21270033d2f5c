import type {EChartsOption, LineSeriesOption} from 'echarts';

import {TEAMS, type Team} from 'types/rally';
import {colors} from 'configuration/colors';
import {formatRunScore} from 'formatting/scoreFlow';
import {formatNumberedSetScore} from 'formatting/reportBasis';
import {translate} from 'i18n';
import {getFlowPoint, type ScoreFlow} from 'stats/scoreFlow';

const LEGEND_HEIGHT = 24;
const SET_TITLE_HEIGHT = 48;
const PLOT_HEIGHT = 92;
const SET_HEIGHT = SET_TITLE_HEIGHT + PLOT_HEIGHT + 8;

/** Lower limits of the axes, so that a set's first points are not drawn as large swings. */
const MIN_AXIS_LEAD = 4;
const MIN_AXIS_POINT_COUNT = 25;

const TEAM_COLORS = {us: colors.green, them: colors.accentBright};
const TIMEOUT_MARKERS = {
  us: {symbol: 'circle', symbolSize: 11, color: colors.amberOutline},
  them: {symbol: 'diamond', symbolSize: 14, color: colors.opponentOutline},
};

function buildLeadLine({points, runs}: ScoreFlow): LineSeriesOption {
  return {
    data: points.map(({pointCount, lead}) => [pointCount, lead]),
    symbol: 'none',
    lineStyle: {color: colors.text, width: 1.5},
    markArea: {
      silent: true,
      data: runs.map(run => [
        {
          name: formatRunScore(run),
          xAxis: getFlowPoint(run.start).pointCount,
          itemStyle: {color: colors.outlineFaint},
          label: {color: TEAM_COLORS[run.team], fontSize: 11, distance: 2},
        },
        {xAxis: getFlowPoint(run.end).pointCount},
      ]),
    },
  };
}

/** Fills the area in which `team` is ahead. */
function buildLeadArea({points}: ScoreFlow, team: Team): LineSeriesOption {
  const clampLead = team === 'us' ? Math.max : Math.min;
  return {
    data: points.map(({pointCount, lead}) => [pointCount, clampLead(lead, 0)]),
    symbol: 'none',
    lineStyle: {width: 0},
    areaStyle: {color: TEAM_COLORS[team], opacity: 0.45},
  };
}

function buildTimeoutMarkers(
  {timeouts}: ScoreFlow,
  team: Team,
): LineSeriesOption {
  return {
    ...TIMEOUT_MARKERS[team],
    name: translate(`reports.flow.timeouts.${team}`),
    data: timeouts
      .filter(timeout => timeout.team === team)
      .map(({pointCount, lead}) => [pointCount, lead]),
    lineStyle: {width: 0},
    itemStyle: {borderColor: colors.page, borderWidth: 1},
  };
}

export function getScoreFlowHeight(setCount: number): number {
  return LEGEND_HEIGHT + setCount * SET_HEIGHT;
}

/** One plot for each set, on a common scale. They share one option so that they share one web view. */
export function buildScoreFlowOption(
  flows: readonly ScoreFlow[],
): EChartsOption {
  const points = flows.flatMap(flow => flow.points);
  const maxLead = Math.max(
    MIN_AXIS_LEAD,
    ...points.map(({lead}) => Math.abs(lead)),
  );
  const maxPointCount = Math.max(
    MIN_AXIS_POINT_COUNT,
    ...points.map(({pointCount}) => pointCount),
  );
  return {
    legend: {
      top: 0,
      selectedMode: false,
      data: TEAMS.map(team => translate(`reports.flow.timeouts.${team}`)),
    },
    grid: flows.map((_flow, index) => ({
      top: getScoreFlowHeight(index) + SET_TITLE_HEIGHT,
      height: PLOT_HEIGHT,
      left: 30,
      right: 8,
      outerBoundsMode: 'none',
    })),
    xAxis: flows.map((_flow, gridIndex) => ({
      gridIndex,
      type: 'value',
      min: 'dataMin',
      max: maxPointCount,
      axisLabel: {show: false},
      splitLine: {show: false},
    })),
    yAxis: flows.map(({set}, gridIndex) => ({
      gridIndex,
      type: 'value',
      min: -maxLead,
      max: maxLead,
      interval: maxLead,
      axisLine: {show: false},
      name: formatNumberedSetScore(set),
      nameGap: 20,
      nameTextStyle: {align: 'left', color: colors.text, fontSize: 14},
    })),
    series: flows.flatMap((flow, index) =>
      [
        ...TEAMS.map(team => buildLeadArea(flow, team)),
        buildLeadLine(flow),
        ...TEAMS.map(team => buildTimeoutMarkers(flow, team)),
      ].map((series): LineSeriesOption => ({
        ...series,
        type: 'line',
        silent: true,
        xAxisIndex: index,
        yAxisIndex: index,
      })),
    ),
  };
}
