import type {PlayersById} from 'types/player';
import {translate} from 'i18n';
import type {AnalyzedRally} from 'stats/countRally';

import {formatElapsedTime} from './dates';
import {formatPlayerId} from './names';

/** "Rally 18 · 5 served · Rot 3 · 12:40". */
export function formatRallyFacts(
  {entry, analysis}: AnalyzedRally,
  playersById: PlayersById,
): string {
  const {servingTeam, rotation, videoSeconds} = entry.event;
  const [serve] = analysis.touches;
  const server = serve && playersById.get(serve.playerId);
  return [
    translate('rallyLog.row.number', {number: entry.after.rallySeq}),
    server
      ? translate('rallyLog.row.served.player', {jersey: server.jersey})
      : translate(`rallyLog.row.served.${servingTeam}`),
    translate('rallyLog.row.rotation', {rotation}),
    ...(videoSeconds === null ? [] : [formatElapsedTime(videoSeconds)]),
  ].join(' · ');
}

/** The recorded touches in order. Empty for a rally that has only an outcome. */
export function formatTouchTrail(
  {analysis}: AnalyzedRally,
  playersById: PlayersById,
): string {
  return analysis.touches
    .filter(({touchIndex}) => touchIndex !== null)
    .map(
      ({playerId, kind}) =>
        `${playersById.get(playerId)?.jersey ?? formatPlayerId(playerId, playersById)} ${translate(`volleyball.kinds.${kind}`)}`,
    )
    .join(' › ');
}
