import type {ClassifiedTouch} from 'types/analysis';
import type {PlayersById} from 'types/player';
import {translate} from 'i18n';

export type TouchSummary = Pick<
  ClassifiedTouch,
  'team' | 'playerId' | 'kind' | 'rating' | 'opponentNumber'
>;

/** "12", "?", "Opp" or "Opp 11". */
export function formatToucher(
  {team, playerId, opponentNumber}: TouchSummary,
  playersById: PlayersById,
): string {
  if (team === 'them') {
    return `${translate('touches.opponent')} ${opponentNumber ?? ''}`.trim();
  }
  return (
    playersById.get(playerId)?.jersey ?? translate('touches.unknownJersey')
  );
}

/** "attack" or "pass 2". A serve's rating is the opponent's pass, so it is left out. */
export function formatTouchKind({kind, rating}: TouchSummary): string {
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
