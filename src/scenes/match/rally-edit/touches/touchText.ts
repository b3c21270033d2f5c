import type {ClassifiedTouch} from 'types/analysis';
import type {PlayersById} from 'types/player';
import {UNKNOWN_PLAYER_ID, type Spot} from 'types/rally';
import {formatPlayerId} from 'formatting/names';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {acceptsSpot} from 'rules/rally/annotations';
import {findZone, getSpot} from 'rules/zones';

/** "12 Ortiz attack" or "Opponent 11 serve". */
export function formatTouchName(
  {playerId, kind, tap: {opponentNumber}}: ClassifiedTouch,
  playersById: PlayersById,
): string {
  const name =
    playerId === UNKNOWN_PLAYER_ID
      ? translate('touches.unknownPlayer')
      : formatPlayerId(playerId, playersById);
  return translate('rallyLog.editor.touchName', {
    player: opponentNumber === null ? name : `${name} ${opponentNumber}`,
    kind: translate(`volleyball.kinds.${kind}`),
  });
}

export function describeSpot(spot: Spot): string {
  const zone = findZone(spot);
  return zone === null
    ? translate('rallyLog.editor.facts.out')
    : translate('rallyLog.editor.facts.zone', {zone});
}

/** "Rated 2" or "Kind set by hand · To zone 5". Empty when there is nothing to add to the name. */
export function formatTouchFacts(
  touch: ClassifiedTouch,
  isRatable: boolean,
): string {
  const {touchIndex, kind, tap} = touch;
  const {rating} = tap;
  const spot = getSpot(tap);
  const facts: string[] = [];
  if (touchIndex === null) {
    facts.push(translate('rallyLog.editor.facts.implied'));
  } else if (touch.team === 'us' && tap.override) {
    facts.push(translate('rallyLog.editor.facts.overridden'));
  }
  if (isRatable && rating !== null) {
    const ratingKey = kind === 'serve' ? 'theirRating' : 'rating';
    facts.push(translate(`rallyLog.editor.facts.${ratingKey}`, {rating}));
  }
  if (spot && acceptsSpot(touch)) {
    facts.push(describeSpot(spot));
  }
  return joinDetails(facts);
}
