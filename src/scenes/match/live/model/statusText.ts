import type {RallyAnalysis} from 'types/analysis';
import type {SetState} from 'types/state';
import type {MatchNames} from 'formatting/logEntries';
import {formatPlayerId} from 'formatting/names';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import {getServerId} from 'rules/libero';

function hasJustChangedSides({entries}: SetState): boolean {
  const lastEntry = entries.at(-1);
  return lastEntry?.before.ourSide !== lastEntry?.after.ourSide;
}

/** The last rally in words, unless something has happened since that the recorder should see confirmed. */
function describeLastEvent(
  {log, current}: SetState,
  latest: RallyAnalysis | null,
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
    return describeRally(latest, playersById);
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

/** A side change is announced, because the scores trade places with it. */
export function describeStatus(
  set: SetState,
  latest: RallyAnalysis | null,
  endingsOnly: boolean,
  names: MatchNames,
): string {
  const status = describeLastEvent(set, latest, endingsOnly, names);
  return hasJustChangedSides(set)
    ? translate('live.status.sideChange', {status})
    : status;
}
