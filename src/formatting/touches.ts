import type {ClassifiedTouch} from 'types/analysis';
import type {PlayersById} from 'types/player';
import type {Touch} from 'types/rally';
import {translate} from 'i18n';

export interface TouchSummary extends Pick<
  ClassifiedTouch,
  'team' | 'playerId' | 'kind'
> {
  tap: Pick<Touch, 'rating' | 'opponentNumber'>;
}

/** "12", "?", "Opp" or "Opp 11". */
export function formatToucher(
  {team, playerId, tap}: TouchSummary,
  playersById: PlayersById,
): string {
  if (team === 'them') {
    return `${translate('touches.opponent')} ${tap.opponentNumber ?? ''}`.trim();
  }
  return (
    playersById.get(playerId)?.jersey ?? translate('touches.unknownJersey')
  );
}

/** "attack" or "pass 2". A serve's rating is the opponent's pass, so it is left out. */
export function formatTouchKind({kind, tap: {rating}}: TouchSummary): string {
  const kindName = translate(`volleyball.kinds.${kind}`);
  return kind === 'pass' && rating !== null
    ? `${kindName} ${rating}`
    : kindName;
}

/** "3 pass 2" or "Opp attack". */
export function formatTouch(
  touch: TouchSummary,
  playersById: PlayersById,
): string {
  return `${formatToucher(touch, playersById)} ${formatTouchKind(touch)}`;
}
