import type {PlayersById} from 'types/player';
import type {Team} from 'types/rally';
import {translate} from 'i18n';
import type {Metric} from 'stats/metrics';
import type {SpotFilter} from 'stats/spots';

import {formatPlayerId} from './names';
import {joinDetails} from './details';
import {formatSpotResult, formatZone} from './spots';
import {formatOpponentKey} from './tables/playerTable';

export interface MetricDescription {
  /** What is counted, such as "Kills". */
  title: string;
  /** Whose or where, such as "12 Ortiz". Empty for our whole team. */
  subject: string;
}

function describePlayerKey(
  team: Team,
  playerKey: string | null,
  playersById: PlayersById,
): string {
  if (playerKey === null) {
    return '';
  }
  return team === 'us'
    ? formatPlayerId(playerKey, playersById)
    : formatOpponentKey(playerKey);
}

function describeSpotFilter(
  {team, skill, playerKey, rotation, result, zone}: SpotFilter,
  playersById: PlayersById,
): MetricDescription {
  return {
    title: translate(`reports.court.titles.${team}.${skill}`),
    subject: joinDetails([
      describePlayerKey(team, playerKey ?? null, playersById),
      rotation === undefined
        ? ''
        : translate('volleyball.rotationNumber', {number: rotation}),
      result === undefined ? '' : formatSpotResult(skill, result),
      zone === undefined ? '' : formatZone(zone),
    ]),
  };
}

export function describeMetric(
  metric: Metric,
  playersById: PlayersById,
): MetricDescription {
  switch (metric.source) {
    case 'players':
      return {
        title: translate(`statistics.${metric.statisticId}.name`),
        subject: describePlayerKey('us', metric.rowKey, playersById),
      };
    case 'opponents':
      return {
        title: translate(`statistics.${metric.statisticId}.name`),
        subject: joinDetails([
          translate('volleyball.opponent'),
          describePlayerKey('them', metric.rowKey, playersById),
        ]),
      };
    case 'rotations':
    case 'setterZones':
      return {
        title: translate(`statistics.${metric.statisticId}.name`),
        subject:
          metric.rowKey === null
            ? ''
            : translate(`reports.rowLabels.${metric.source}`, {
                number: metric.rowKey,
              }),
      };
    case 'sideOutsByPassRating':
      return {
        title: translate('statistics.sideOutRate.name'),
        subject: translate('reports.rowLabels.sideOutsByPassRating', {
          number: metric.rowKey,
        }),
      };
    case 'points':
      return {
        title: translate(`reports.pointColumns.${metric.team}.name`),
        subject:
          metric.rowKey === null
            ? ''
            : translate(`reports.causes.${metric.rowKey}`),
      };
    case 'spots':
      return describeSpotFilter(metric.filter, playersById);
    case 'run':
      return {
        title: translate(`reports.flow.runs.${metric.team}`),
        subject: '',
      };
  }
}
