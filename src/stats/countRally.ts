import type {ClassifiedTouch, RallyAnalysis} from 'types/analysis';
import type {Rally} from 'types/rally';
import type {SetLog} from 'types/set';
import type {RallyEntry} from 'types/state';

import {countTouches, getPassRating, isFirstBall} from './countTouches';
import {createRotationCounts, type RotationCounts, type Totals} from './totals';

export interface AnalyzedRally {
  set: SetLog;
  entry: RallyEntry;
  analysis: RallyAnalysis;
}

/** A Team kill with no taps is not known to be a first ball. */
function isFirstBallSideOut(
  rally: Rally,
  {cause, touches}: RallyAnalysis,
): boolean {
  if (
    cause !== 'kill' ||
    rally.servingTeam === 'us' ||
    rally.pointTo !== 'us'
  ) {
    return false;
  }
  const killIndex = touches.findIndex(({result}) => result === 'point');
  return (
    touches[killIndex]?.touchIndex !== null && isFirstBall(touches, killIndex)
  );
}

function countRotation(
  counts: RotationCounts,
  {pointTo, servingTeam, endingOnly}: Rally,
  hasFirstBallSideOut: boolean,
): void {
  const wonCount = pointTo === 'us' ? 1 : 0;
  if (servingTeam === 'us') {
    counts.serves += 1;
    counts.servePoints += wonCount;
    return;
  }
  counts.receives += 1;
  counts.sideOuts += wonCount;
  if (!endingOnly) {
    counts.fullyRecordedReceives += 1;
    counts.firstBallSideOuts += hasFirstBallSideOut ? 1 : 0;
  }
}

function isOurReception({team, isReception}: ClassifiedTouch): boolean {
  return isReception && team === 'us';
}

function countSideOutByPassRating(
  totals: Totals,
  rally: Rally,
  touches: readonly ClassifiedTouch[],
): void {
  const reception = touches.find(isOurReception);
  const rating = reception ? getPassRating(reception) : null;
  if (rating !== null) {
    const counts = totals.sideOutsByPassRating[rating];
    counts.receives += 1;
    counts.sideOuts += rally.pointTo === 'us' ? 1 : 0;
  }
}

/** Adds one rally to `totals`. Open and void rallies count for nothing. */
export function countRally(
  totals: Totals,
  rally: Rally,
  analysis: RallyAnalysis,
): void {
  const {pointTo} = rally;
  const {touches, cause, context} = analysis;
  if (pointTo === null || cause === null) {
    return;
  }
  totals.rallyCount += 1;
  totals.points[pointTo][cause] += 1;
  countTouches(totals, rally, touches);
  if (rally.endingOnly) {
    totals.endingOnlyRallyCount += 1;
  } else if (rally.servingTeam === 'them') {
    countSideOutByPassRating(totals, rally, touches);
  }
  const hasFirstBallSideOut = isFirstBallSideOut(rally, analysis);
  countRotation(
    (totals.rotations[rally.rotation] ??= createRotationCounts()),
    rally,
    hasFirstBallSideOut,
  );
  if (context.setterZone !== null) {
    countRotation(
      (totals.setterZones[context.setterZone] ??= createRotationCounts()),
      rally,
      hasFirstBallSideOut,
    );
  }
}
