import type {ClassifiedTouch, RallyCause, TouchResult} from 'types/analysis';
import {OPPONENT_ID, UNKNOWN_PLAYER_ID} from 'types/rally';

import {MAX_BLOCKERS} from './blocks';
import {appendImpliedTouch, findLastTouchIndex} from './touches';

// Each function writes results into a rally's classified touches and returns the point's cause.

/** Gives the touch at `decidingIndex` the rally's result; whatever followed it played a dead ball. */
export function markDecidingTouch(
  touches: ClassifiedTouch[],
  decidingIndex: number,
  result: TouchResult,
): void {
  for (let index = decidingIndex; index < touches.length; index += 1) {
    const touch = touches[index];
    if (touch) {
      touch.result = index === decidingIndex ? result : 'dead';
      touch.isAttackAttempt = false;
    }
  }
}

function markDecidingAttack(
  touches: ClassifiedTouch[],
  index: number,
  result: TouchResult,
): void {
  markDecidingTouch(touches, index, result);
  const attack = touches[index];
  if (attack) {
    attack.isAttackAttempt = true;
  }
}

/** Appends the attack that the outcome proves but no tap shows, and returns its index. */
export function appendUntappedAttack(
  touches: ClassifiedTouch[],
  playerId: string,
): number {
  appendImpliedTouch(touches, playerId, 'attack');
  return touches.length - 1;
}

/** Index of the opponent attack that our trailing touches defended, inserted if no tap shows it. */
export function ensureOpponentAttack(touches: ClassifiedTouch[]): number {
  const index = findLastTouchIndex(touches, 'them');
  if (index > 0) {
    return index;
  }
  const touchesAfterServe = touches.splice(1);
  const attackIndex = appendUntappedAttack(touches, OPPONENT_ID);
  touches.push(...touchesAfterServe);
  return attackIndex;
}

export function creditKill(
  touches: ClassifiedTouch[],
  attackIndex: number,
): RallyCause {
  markDecidingAttack(touches, attackIndex, 'point');
  const previous = touches[attackIndex - 1];
  const isOurKill = touches[attackIndex]?.team === 'us';
  if (isOurKill && previous?.team === 'us') {
    previous.isAssist =
      previous.kind === 'set' ||
      previous.kind === 'pass' ||
      previous.kind === 'dig';
  }
  return 'kill';
}

export function creditAttackError(
  touches: ClassifiedTouch[],
  attackIndex: number,
): RallyCause {
  markDecidingAttack(touches, attackIndex, 'error');
  return 'attackError';
}

/** Credits the last `MAX_BLOCKERS` blockers after the attack, or the blocking team when none was tapped. */
export function creditBlock(
  touches: ClassifiedTouch[],
  attackIndex: number,
): RallyCause {
  const attackingTeam = touches[attackIndex]?.team;
  markDecidingAttack(touches, attackIndex, 'blocked');
  const blockerIds: string[] = [];
  for (const touch of touches.slice(attackIndex + 1).reverse()) {
    if (
      touch.kind === 'block' &&
      touch.team !== attackingTeam &&
      !blockerIds.includes(touch.playerId) &&
      blockerIds.length < MAX_BLOCKERS
    ) {
      touch.result = 'point';
      blockerIds.push(touch.playerId);
    }
  }
  if (blockerIds.length === 0) {
    appendImpliedTouch(
      touches,
      attackingTeam === 'us' ? OPPONENT_ID : UNKNOWN_PLAYER_ID,
      'block',
    ).result = 'point';
  }
  return 'block';
}

/** Every ace has exactly one reception error. */
export function creditAce(touches: ClassifiedTouch[]): RallyCause {
  markDecidingTouch(touches, 0, 'point');
  const receiverId =
    touches[0]?.team === 'us' ? OPPONENT_ID : UNKNOWN_PLAYER_ID;
  const reception =
    touches.find(({team}) => team !== touches[0]?.team) ??
    appendImpliedTouch(touches, receiverId, 'pass');
  reception.isReception = true;
  reception.result = 'error';
  return 'ace';
}

export function creditServeError(touches: ClassifiedTouch[]): RallyCause {
  markDecidingTouch(touches, 0, 'error');
  return 'serveError';
}
