import type {PlayersById} from 'types/player';
import {translate} from 'i18n';
import type {AnalyzedRally} from 'stats/analyzeMatch';

import {formatElapsedTime} from './dates';
import {joinDetails} from './details';
import {formatTouch} from './touches';

/** "#5 served · Rot 3". */
export function formatRallyServe(
  {entry, analysis}: AnalyzedRally,
  playersById: PlayersById,
): string {
  const {servingTeam, rotation} = entry.event;
  const [serve] = analysis.touches;
  const server = serve && playersById.get(serve.playerId);
  return server
    ? translate('rallyLog.row.served.player', {jersey: server.jersey, rotation})
    : translate(`rallyLog.row.served.${servingTeam}`, {rotation});
}

/** "Rally 18 · #5 served · Rot 3 · 12:40". */
export function formatRallyFacts(
  rally: AnalyzedRally,
  playersById: PlayersById,
): string {
  const {event, after} = rally.entry;
  return joinDetails([
    translate('rallyLog.row.number', {number: after.rallySeq}),
    formatRallyServe(rally, playersById),
    event.videoSeconds === null ? '' : formatElapsedTime(event.videoSeconds),
  ]);
}

/** The recorded touches in order. Empty for a rally that has only an outcome. */
export function formatTouchTrail(
  {analysis}: AnalyzedRally,
  playersById: PlayersById,
): string {
  return analysis.touches
    .filter(({touchIndex}) => touchIndex !== null)
    .map(touch => formatTouch(touch, playersById))
    .join(' › ');
}
