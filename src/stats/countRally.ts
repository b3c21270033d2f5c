import type {RallyAnalysis} from 'types/analysis';
import type {SetLog} from 'types/set';
import type {RallyEntry} from 'types/state';
import {findSetterZone} from 'rules/rotation';

import {countTouches, getPassRating, isFirstBall} from './countTouches';
import {
  createRotationCounts,
  getOrCreateCounts,
  type RotationCounts,
  type Totals,
} from './totals';

export interface AnalyzedRally {
  set: SetLog;
  entry: RallyEntry;
  analysis: RallyAnalysis;
}

/** A Team kill with no taps is not known to be a first ball. */
function isFirstBallKill({cause, touches}: RallyAnalysis): boolean {
  const killIndex = touches.findIndex(({result}) => result === 'point');
  return (
    cause === 'kill' &&
    touches[killIndex]?.touchIndex !== null &&
    isFirstBall(touches, killIndex)
  );
}

function countRotation(
  counts: RotationCounts,
  {entry, analysis}: AnalyzedRally,
): void {
  const {pointTo, servingTeam, endingOnly} = entry.event;
  const wonCount = pointTo === 'us' ? 1 : 0;
  counts.pointsWon += wonCount;
  counts.pointsLost += 1 - wonCount;
  if (servingTeam === 'us') {
    counts.serves += 1;
    counts.servePoints += wonCount;
    return;
  }
  counts.receives += 1;
  counts.sideOuts += wonCount;
  if (!endingOnly) {
    counts.fullyRecordedReceives += 1;
    counts.firstBallSideOuts += isFirstBallKill(analysis) ? wonCount : 0;
  }
}

function countSideOutByPassRating(
  totals: Totals,
  {entry, analysis}: AnalyzedRally,
): void {
  const reception = analysis.touches.find(
    ({team, isReception}) => team === 'us' && isReception,
  );
  const rating =
    reception && !entry.event.endingOnly ? getPassRating(reception) : null;
  if (rating !== null) {
    const counts = totals.sideOutsByPassRating[rating];
    counts.receives += 1;
    counts.sideOuts += entry.event.pointTo === 'us' ? 1 : 0;
  }
}

/** Adds one rally to `totals`. Open and void rallies count for nothing. */
export function countRally(totals: Totals, analyzedRally: AnalyzedRally): void {
  const {set, entry, analysis} = analyzedRally;
  const rally = entry.event;
  if (rally.pointTo === null || analysis.cause === null) {
    return;
  }
  totals.rallyCount += 1;
  totals.endingOnlyRallyCount += rally.endingOnly ? 1 : 0;
  totals.points[rally.pointTo][analysis.cause] += 1;
  countTouches(totals, rally, analysis.touches);
  countSideOutByPassRating(totals, analyzedRally);
  countRotation(
    getOrCreateCounts(totals.rotations, rally.rotation, createRotationCounts),
    analyzedRally,
  );
  const setterZone = findSetterZone(
    entry.before.lineup,
    rally.rotation,
    set.setterIds,
  );
  if (setterZone !== null) {
    countRotation(
      getOrCreateCounts(totals.setterZones, setterZone, createRotationCounts),
      analyzedRally,
    );
  }
}
