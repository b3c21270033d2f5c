import type {RallyContext} from 'types/analysis';
import {UNKNOWN_PLAYER_ID, type Touch, type TouchKind} from 'types/rally';

import {isSecondHitBy, type TapRun} from './tapRun';

const MAX_HITS = 3;
export const MAX_BLOCKERS = 3;

/** How many of the leading taps are distinct players who could have blocked. */
function countPossibleBlockers(
  {taps, ending}: TapRun,
  context: RallyContext,
): number {
  const blockerIds: string[] = [];
  for (const {playerId, override} of taps) {
    const isAtNet =
      context.frontRowIds.includes(playerId) ||
      (playerId === UNKNOWN_PLAYER_ID && ending === 'block');
    const mayBlock = override === null ? isAtNet : override === 'block';
    if (
      !mayBlock ||
      blockerIds.includes(playerId) ||
      blockerIds.length === MAX_BLOCKERS
    ) {
      break;
    }
    blockerIds.push(playerId);
  }
  return blockerIds.length;
}

export function isWinningBlock(run: TapRun, context: RallyContext): boolean {
  return (
    run.ending === 'block' &&
    countPossibleBlockers(run, context) === run.taps.length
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
  const repeatIndex = taps.findIndex((tap, index) =>
    isSecondHitBy(taps[index - 1]?.playerId, tap),
  );
  if (repeatIndex >= MAX_HITS) {
    return repeatIndex;
  }
  return isWinningBlock({taps: taps.slice(-1), ending}, context)
    ? taps.length - 1
    : taps.length;
}

/** How many taps at the start of `run` are blocks of the opponent's `incomingKind`. */
export function countLeadingBlocks(
  run: TapRun,
  incomingKind: TouchKind,
  context: RallyContext,
): number {
  const {taps, ending} = run;
  if (isWinningBlock(run, context)) {
    return taps.length;
  }
  const blockerCount =
    incomingKind === 'attack' ? countPossibleBlockers(run, context) : 0;
  const secondTap = taps[1];
  if (blockerCount === 0 || secondTap === undefined) {
    return blockerCount;
  }
  if (secondTap.playerId === taps[0]?.playerId) {
    return 1;
  }
  const tapCount = countTapsBeforeNetCrossing(run, context);
  if (tapCount < MAX_HITS || secondTap.override !== null) {
    return isBlockThenDig(secondTap, ending, context) ? 1 : 0;
  }
  // A multiple of three is whole possessions whose Opponent taps were skipped.
  return Math.min(blockerCount, tapCount % MAX_HITS);
}
