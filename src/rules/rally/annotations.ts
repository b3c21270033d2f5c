import type {ClassifiedTouch, RallyAnalysis} from 'types/analysis';
import {TOUCH_KINDS, type Rally, type Touch, type TouchKind} from 'types/rally';

import {storeImpliedTouch} from './storeImpliedTouch';
import {findLastTouchIndex} from './touches';

// A `targetIndex` is an index into `RallyAnalysis.touches`, so it can address an implied touch.

export type TouchChanges = Partial<Omit<Touch, 'offsetMs'>>;

/** The touch that the 0–3 strip rates: our reception, or our serve for their pass. */
export function findRatingTargetIndex({
  rally,
  touches,
}: RallyAnalysis): number | null {
  const targetIndex = touches.findIndex(
    ({team, kind, isReception}) =>
      team === 'us' && (isReception || kind === 'serve'),
  );
  // Aces and errors rate themselves.
  const isRatable =
    touches[targetIndex]?.result === 'inPlay' &&
    !rally.endingOnly &&
    rally.outcome !== 'replay';
  return isRatable ? targetIndex : null;
}

/** A blocked attack has no landing spot in the defenders' half. */
export function acceptsSpot({
  kind,
  isAttackAttempt,
  result,
}: ClassifiedTouch): boolean {
  return (kind === 'serve' || isAttackAttempt) && result !== 'blocked';
}

/** The touch that the landing overlay takes a spot for: the latest serve or attack. */
export function findSpotTargetIndex({
  rally,
  touches,
}: RallyAnalysis): number | null {
  const target = touches
    .filter(({kind, isAttackAttempt}) => kind === 'serve' || isAttackAttempt)
    .at(-1);
  return target && acceptsSpot(target) && rally.outcome !== 'replay'
    ? touches.indexOf(target)
    : null;
}

/** The touch that Sent free marks: our last tap, unless that is the serve. */
export function findFreeBallTargetIndex({
  rally,
  touches,
}: RallyAnalysis): number | null {
  const targetIndex = findLastTouchIndex(touches, 'us');
  const isMarkable =
    targetIndex > 0 &&
    touches[targetIndex]?.touchIndex !== null &&
    rally.outcome !== 'replay';
  return isMarkable ? targetIndex : null;
}

/** The kinds that the user may choose for a tapped touch. */
export function listKindOptions(
  rally: Rally,
  touch: ClassifiedTouch,
): TouchKind[] {
  const mayBeServe = touch.touchIndex === 0 && touch.team === rally.servingTeam;
  const kinds: readonly TouchKind[] =
    touch.team === 'us'
      ? TOUCH_KINDS
      : ['serve', 'attack', 'block', 'freeball'];
  return kinds.filter(kind => kind !== 'serve' || mayBeServe);
}

export interface AlternativeReading {
  targetIndex: number;
  kind: TouchKind;
}

function findAlternativeKind(
  {outcome, endingOnly, servingTeam}: Rally,
  touch: ClassifiedTouch,
  previous: ClassifiedTouch | undefined,
  isFrontRow: boolean,
): TouchKind | null {
  if (endingOnly && outcome === 'error') {
    const otherErrorKind = servingTeam === 'them' ? 'pass' : 'set';
    return touch.kind === 'attack' ? otherErrorKind : 'attack';
  }
  const isFirstAtNet =
    isFrontRow && previous?.team === 'them' && previous.kind !== 'serve';
  if (outcome === 'kill' && isFirstAtNet) {
    return touch.kind === 'block' ? 'attack' : 'block';
  }
  if (outcome !== 'error') {
    return null;
  }
  if (isFirstAtNet && previous.kind === 'attack') {
    return touch.kind === 'block' ? 'dig' : 'block';
  }
  const isSecondHit =
    previous?.team === 'us' &&
    (previous.kind === 'pass' || previous.kind === 'dig');
  if (isSecondHit) {
    return touch.kind === 'set' ? 'attack' : 'set';
  }
  return null;
}

/** Where the taps before Kill or Error are ambiguous, the reading that was not chosen. */
export function findAlternativeReading({
  rally,
  touches,
  context,
}: RallyAnalysis): AlternativeReading | null {
  const targetIndex = findLastTouchIndex(touches, 'us');
  const touch = touches[targetIndex];
  if (touch === undefined || touch.touchIndex === null) {
    return null;
  }
  const kind = findAlternativeKind(
    rally,
    touch,
    touches[targetIndex - 1],
    context.frontRowIds.includes(touch.playerId),
  );
  return kind === null ? null : {targetIndex, kind};
}

/** Applies `changes` to a touch, storing it first if it was implied. Null when `targetIndex` is out of range. */
export function annotateTouch(
  analysis: RallyAnalysis,
  targetIndex: number,
  changes: TouchChanges,
): Rally | null {
  const {rally, touches} = analysis;
  const target = touches[targetIndex];
  if (target === undefined) {
    return null;
  }
  // A touch that is given a kind needs its real player in place of IMPLIED_SERVER_ID.
  const fields = changes.override
    ? {playerId: target.playerId, ...changes}
    : changes;
  if (target.touchIndex === null) {
    return storeImpliedTouch(analysis, target, fields);
  }
  return {
    ...rally,
    touches: rally.touches.map((touch, index) =>
      index === target.touchIndex ? {...touch, ...fields} : touch,
    ),
  };
}
