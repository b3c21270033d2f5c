import type {PlayersById} from 'types/player';
import type {Rally, Team} from 'types/rally';
import type {LogEntry} from 'types/state';
import {translate} from 'i18n';

import {formatPlayerId} from './names';
import {formatScore} from './numbers';

export interface MatchNames {
  playersById: PlayersById;
  teamNames: Record<Team, string>;
}

/** "our serve in rotation 3". */
export function describeServe({
  servingTeam,
  rotation,
}: Pick<Rally, 'servingTeam' | 'rotation'>): string {
  return translate(`rallyLog.events.serve.${servingTeam}`, {rotation});
}

/** "Rally 5" or "Substitution at 10–8". */
export function formatEntryName({event, before, after}: LogEntry): string {
  return event.type === 'rally'
    ? translate('rallyLog.row.number', {number: after.rallySeq})
    : translate('rallyLog.events.atScore', {
        type: translate(`rallyLog.events.types.${event.type}`),
        score: formatScore(before.usScore, before.themScore),
      });
}

/** An entry in words. A rally's own words come from `describeRally`. */
export function describeEntry(
  entry: LogEntry,
  {playersById, teamNames}: MatchNames,
): string {
  const {event} = entry;
  switch (event.type) {
    case 'rally':
      return formatEntryName(entry);
    case 'substitution':
      return translate(
        event.injury
          ? 'rallyLog.events.injurySubstitution'
          : 'rallyLog.events.substitution',
        {
          incoming: formatPlayerId(event.inId, playersById),
          outgoing: formatPlayerId(event.outId, playersById),
        },
      );
    case 'timeout':
      return translate('rallyLog.events.timeout', {
        team: teamNames[event.team],
      });
    case 'liberoChange': {
      const libero = formatPlayerId(event.liberoId, playersById);
      return event.replacedId === null
        ? translate('rallyLog.events.liberoOut', {libero})
        : translate('rallyLog.events.substitution', {
            incoming: libero,
            outgoing: formatPlayerId(event.replacedId, playersById),
          });
    }
    case 'rotationFix':
      return translate('rallyLog.events.rotationFix', {
        serve: describeServe(event),
      });
    case 'barePoint':
      return translate(`rallyLog.events.barePoint.${event.cause}`, {
        team: teamNames[event.pointTo],
      });
    case 'scoreAdjustment':
      return translate('rallyLog.events.scoreAdjustment', {
        score: formatScore(event.usScore, event.themScore),
      });
    case 'setEnd':
      return event.winner === null
        ? translate('rallyLog.events.setEndWithoutWinner')
        : translate('rallyLog.events.setEnd', {team: teamNames[event.winner]});
  }
}
