import type {RallyAnalysis} from 'types/analysis';

import {findTransitionIndex} from './firstBall';
import {createRotationCounts, type RotationCounts, type Totals} from './totals';

/** For a rally on their serve. A Team kill with no taps is not known to be a first ball. */
function isFirstBallKill({cause, touches}: RallyAnalysis): boolean {
  if (cause !== 'kill') {
    return false;
  }
  const lastTouch = touches[findTransitionIndex(touches, 'them') - 1];
  return lastTouch?.result === 'point' && lastTouch.touchIndex !== null;
}

function countServedRally(counts: RotationCounts, isWon: boolean): void {
  counts.serves += 1;
  if (isWon) {
    counts.servePoints += 1;
  }
}

function countReceivedRally(
  counts: RotationCounts,
  isWon: boolean,
  analysis: RallyAnalysis,
): void {
  counts.receives += 1;
  if (isWon) {
    counts.sideOuts += 1;
  }
  if (analysis.rally.endingOnly) {
    return;
  }
  counts.fullyRecordedReceives += 1;
  if (isWon && isFirstBallKill(analysis)) {
    counts.firstBallSideOuts += 1;
  }
}

/** Counts a scored rally for its rotation and for the zone that the setter stood in. */
export function countRotations(
  {rotations, setterZones}: Totals,
  analysis: RallyAnalysis,
): void {
  const {servingTeam, pointTo, rotation} = analysis.rally;
  const {setterZone} = analysis.context;
  const countRally =
    servingTeam === 'us' ? countServedRally : countReceivedRally;
  const isWon = pointTo === 'us';
  countRally((rotations[rotation] ??= createRotationCounts()), isWon, analysis);
  if (setterZone !== null) {
    countRally(
      (setterZones[setterZone] ??= createRotationCounts()),
      isWon,
      analysis,
    );
  }
}
