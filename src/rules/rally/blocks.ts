import type {RallyContext} from 'types/analysis';
import {
  OPPONENT_ID,
  UNKNOWN_PLAYER_ID,
  type Rally,
  type Touch,
  type TouchKind,
} from 'types/rally';

import {getTapRun, isSecondHitBy, type TapRun} from './tapRun';

const MAX_HITS = 3;
export const MAX_BLOCKERS = 3;

function mayBlock(
  {playerId, override}: Touch,
  ending: TapRun['ending'],
  context: RallyContext,
): boolean {
  if (override !== null) {
    return override === 'block' && playerId !== OPPONENT_ID;
  }
  return (
    context.frontRowIds.includes(playerId) ||
    (ending === 'block' && playerId === UNKNOWN_PLAYER_ID)
  );
}

/** How many of the leading taps are distinct players who could have blocked. */
function countPossibleBlockers(
  {taps, ending}: TapRun,
  context: RallyContext,
): number {
  const blockerIds: string[] = [];
  for (const tap of taps) {
    if (
      !mayBlock(tap, ending, context) ||
      blockerIds.includes(tap.playerId) ||
      blockerIds.length === MAX_BLOCKERS
    ) {
      break;
    }
    blockerIds.push(tap.playerId);
  }
  return blockerIds.length;
}

/** Index of the first tap of the block that won the rally. Without one it is `rally.touches.length`. */
export function findWinningBlockIndex(
  rally: Rally,
  context: RallyContext,
): number {
  const {touches: taps, outcome} = rally;
  if (outcome !== 'block') {
    return taps.length;
  }
  const lastTaps = taps.slice(-MAX_BLOCKERS).reverse();
  return (
    taps.length -
    countPossibleBlockers({taps: lastTaps, ending: outcome}, context)
  );
}

/** Two taps are a block and a dig, unless they read as a dig and a hit by the second player. */
function isBlockThenDig(
  secondTap: Touch,
  ending: TapRun['ending'],
  context: RallyContext,
): boolean {
  if (secondTap.override !== null) {
    return secondTap.override === 'dig' || secondTap.override === 'block';
  }
  return (
    !context.setterIds.includes(secondTap.playerId) &&
    ending !== 'kill' &&
    ending !== 'blocked'
  );
}

/** The taps before one that must belong to a later possession: a repeated player, or the winning blocker. */
function countTapsBeforeNetCrossing(
  {taps, ending}: TapRun,
  context: RallyContext,
): number {
  const repeatIndex = taps.findIndex(
    (tap, index) => index > 0 && isSecondHitBy(taps[index - 1]?.playerId, tap),
  );
  if (repeatIndex >= MAX_HITS) {
    return repeatIndex;
  }
  const endsWithBlocker =
    ending === 'block' &&
    countPossibleBlockers({taps: taps.slice(-1), ending}, context) === 1;
  return endsWithBlocker ? taps.length - 1 : taps.length;
}

/**
 * How many taps from `firstTap`, at `touchIndex`, are blocks of the opponent's
 * `incomingKind`. `touchIndex` must be below `findWinningBlockIndex`.
 */
export function countLeadingBlocks(
  rally: Rally,
  touchIndex: number,
  firstTap: Touch,
  incomingKind: TouchKind,
  context: RallyContext,
): number {
  // Most possessions start with no block, which the first tap alone shows.
  if (
    incomingKind !== 'attack' ||
    !mayBlock(firstTap, rally.outcome, context)
  ) {
    return 0;
  }
  const run = getTapRun(rally, touchIndex);
  const {taps, ending} = run;
  const blockerCount = countPossibleBlockers(run, context);
  const secondTap = taps[1];
  if (blockerCount === 0 || secondTap === undefined) {
    return blockerCount;
  }
  if (secondTap.playerId === firstTap.playerId) {
    return 1;
  }
  const tapCount = countTapsBeforeNetCrossing(run, context);
  if (tapCount < MAX_HITS || secondTap.override !== null) {
    return isBlockThenDig(secondTap, ending, context) ? 1 : 0;
  }
  // A multiple of three is whole possessions whose Opponent taps were skipped.
  return Math.min(blockerCount, tapCount % MAX_HITS);
}
