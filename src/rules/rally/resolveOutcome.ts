import type {ClassifiedTouch, RallyAnalysis, RallyCause} from 'types/analysis';
import {
  IMPLIED_SERVER_ID,
  OPPONENT_ID,
  UNKNOWN_PLAYER_ID,
  type Rally,
} from 'types/rally';

import {
  appendUntappedAttack,
  creditAce,
  creditAttackError,
  creditBlock,
  creditKill,
  creditServeError,
  ensureOpponentAttack,
  markDecidingTouch,
} from './credits';
import {findLastTouchIndex, isSentOver} from './touches';

const SERVE_INDEX = 0;

function resolveKill(touches: ClassifiedTouch[]): RallyCause {
  const index = findLastTouchIndex(touches, 'us');
  if (index <= SERVE_INDEX) {
    return creditKill(
      touches,
      appendUntappedAttack(touches, UNKNOWN_PLAYER_ID),
    );
  }
  if (touches[index]?.kind !== 'block') {
    return creditKill(touches, index);
  }
  const attackIndex = findLastTouchIndex(touches, 'them', index);
  return creditBlock(
    touches,
    attackIndex > SERVE_INDEX ? attackIndex : ensureOpponentAttack(touches),
  );
}

function resolveBlock(
  touches: ClassifiedTouch[],
  last: ClassifiedTouch,
): RallyCause {
  const hasOurHitLast = last.team === 'us' && last.kind !== 'block';
  return creditBlock(
    touches,
    hasOurHitLast
      ? appendUntappedAttack(touches, OPPONENT_ID)
      : ensureOpponentAttack(touches),
  );
}

function resolveBlocked(touches: ClassifiedTouch[]): RallyCause {
  const theirIndex = findLastTouchIndex(touches, 'them');
  const isCoveredInVain =
    touches[theirIndex]?.kind === 'block' &&
    !touches.slice(theirIndex).some(({kind}) => isSentOver(kind));
  const index = findLastTouchIndex(
    touches,
    'us',
    isCoveredInVain ? theirIndex : undefined,
  );
  const isHit = index > SERVE_INDEX && touches[index]?.kind !== 'block';
  return creditBlock(
    touches,
    isHit ? index : appendUntappedAttack(touches, UNKNOWN_PLAYER_ID),
  );
}

function resolveError(
  touches: ClassifiedTouch[],
  last: ClassifiedTouch,
): RallyCause {
  const index = findLastTouchIndex(touches, 'us');
  const touch = touches[index];
  if (touch === undefined) {
    return last.kind === 'serve' ? creditAce(touches) : 'fault';
  }
  if (touch.kind === 'attack' || touch.kind === 'freeball') {
    return creditAttackError(touches, index);
  }
  if (touch !== last) {
    // The opponent played our last touch, so the error is one that no tap shows.
    return 'fault';
  }
  if (touch.kind === 'serve') {
    return creditServeError(touches);
  }
  if (touch.isReception) {
    return creditAce(touches);
  }
  if (touch.kind === 'dig' || touch.kind === 'block') {
    const cause = creditKill(touches, ensureOpponentAttack(touches));
    touch.result = 'error';
    return cause;
  }
  markDecidingTouch(touches, index, 'error');
  return 'ballHandlingError';
}

function resolveOpponentError(
  touches: ClassifiedTouch[],
  last: ClassifiedTouch,
): RallyCause {
  if (last.team === 'us') {
    return isSentOver(last.kind)
      ? creditAttackError(touches, appendUntappedAttack(touches, OPPONENT_ID))
      : 'fault';
  }
  if (last.kind === 'serve') {
    return creditServeError(touches);
  }
  return isSentOver(last.kind)
    ? creditAttackError(touches, touches.length - 1)
    : 'fault';
}

function resolveOpponentPoint(
  touches: ClassifiedTouch[],
  last: ClassifiedTouch,
  endingOnly: boolean,
): RallyCause {
  if (last.team === 'us' && isSentOver(last.kind)) {
    return creditKill(touches, appendUntappedAttack(touches, OPPONENT_ID));
  }
  const theirIndex = findLastTouchIndex(touches, 'them');
  if (theirIndex === SERVE_INDEX && !endingOnly) {
    // A reception rated above 0 was playable, so the serve was no ace.
    const wasPlayable = (touches[1]?.tap.rating ?? 0) > 0;
    return wasPlayable
      ? creditKill(touches, appendUntappedAttack(touches, OPPONENT_ID))
      : creditAce(touches);
  }
  // A block touch cannot be their kill; a block that scores is the Blocked outcome.
  const needsAttack = touches[theirIndex]?.kind === 'block';
  return creditKill(
    touches,
    needsAttack
      ? appendUntappedAttack(touches, OPPONENT_ID)
      : ensureOpponentAttack(touches),
  );
}

/** True when no tap shows how the rally went on after `last`, so the outcome alone credits nobody. */
function isUnobserved(rally: Rally, last: ClassifiedTouch): boolean {
  if (last.kind !== 'serve') {
    return false;
  }
  const isServerTapped =
    last.team === 'us' &&
    rally.touches.some(({playerId}) => playerId !== IMPLIED_SERVER_ID);
  if (rally.outcome === 'error') {
    return rally.endingOnly && !isServerTapped;
  }
  // With endings only, the absence of taps after the serve says nothing about the rally's length.
  return rally.endingOnly || (last.team === 'us' && !isServerTapped);
}

/** Writes the outcome's credits into `touches`, appending any touch that it implies. Null for an open or void rally. */
export function resolveOutcome({
  rally,
  touches,
}: RallyAnalysis): RallyCause | null {
  const last = touches[touches.length - 1];
  if (last === undefined) {
    throw new RangeError('touches must hold at least the serve');
  }
  switch (rally.outcome) {
    case 'ace':
      return creditAce(touches);
    case 'serveError':
      return creditServeError(touches);
    case 'kill':
      return resolveKill(touches);
    case 'block':
      return resolveBlock(touches, last);
    case 'blocked':
      return resolveBlocked(touches);
    case 'error':
      return isUnobserved(rally, last) ? 'fault' : resolveError(touches, last);
    case 'opponentError':
      return isUnobserved(rally, last)
        ? 'fault'
        : resolveOpponentError(touches, last);
    case 'opponentPoint':
      return isUnobserved(rally, last)
        ? 'unknown'
        : resolveOpponentPoint(touches, last, rally.endingOnly);
    case 'replay':
    case null:
      return null;
  }
}
