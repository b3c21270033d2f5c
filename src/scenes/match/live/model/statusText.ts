import type {PlayersById} from 'types/player';
import type {Team} from 'types/rally';
import type {SetState} from 'types/state';
import {formatPlayerId} from 'formatting/names';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import {getServerId} from 'rules/libero';

import type {LatestRally} from './rallyView';

export interface MatchNames {
  playersById: PlayersById;
  teamNames: Record<Team, string>;
}

/** The last rally in words, unless something has happened since that the recorder should see confirmed. */
export function describeStatus(
  {log, current}: SetState,
  latest: LatestRally | null,
  endingsOnly: boolean,
  {playersById, teamNames}: MatchNames,
): string {
  const lastEvent = log.events.at(-1);
  switch (lastEvent?.type) {
    case 'barePoint':
      return translate(`live.status.${lastEvent.cause}`, {
        team: teamNames[lastEvent.pointTo],
      });
    case 'scoreAdjustment':
      return translate('live.status.scoreAdjustment');
    case 'substitution':
      return translate('live.status.substitution', {
        inPlayer: formatPlayerId(lastEvent.inId, playersById),
        outPlayer: formatPlayerId(lastEvent.outId, playersById),
      });
  }
  if (latest && latest.rally.outcome !== null) {
    return describeRally(latest.rally, latest.analysis, playersById);
  }
  if (endingsOnly) {
    return translate('live.status.endingsOnly');
  }
  if (latest) {
    return translate('live.status.open');
  }
  return current.servingTeam === 'us'
    ? translate('live.status.weServe', {
        player: formatPlayerId(getServerId(current), playersById),
      })
    : translate('live.status.theyServe');
}
