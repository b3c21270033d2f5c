import type {RallyAnalysis, RallyCause} from 'types/analysis';

import {countRotations} from './countRotations';
import {countTouches} from './countTouches';
import type {Totals} from './totals';

type ScoredRally = RallyAnalysis & {cause: RallyCause};

function isScored(analysis: RallyAnalysis): analysis is ScoredRally {
  return analysis.cause !== null && analysis.rally.pointTo !== null;
}

function countPoint(totals: Totals, {rally, cause}: ScoredRally): void {
  const {points} = totals;
  const winnerPoints = rally.pointTo === 'us' ? points.us : points.them;
  winnerPoints[cause] += 1;
  if (rally.endingOnly) {
    totals.endingOnlyRallyCount += 1;
  }
}

/** Adds rallies to `totals`. Open and void rallies count for nothing. */
export function countRallies(
  totals: Totals,
  analyses: readonly RallyAnalysis[],
): void {
  const scoredRallies = analyses.filter(isScored);
  totals.rallyCount += scoredRallies.length;
  // An interpreter runs three short loops faster than one long loop.
  scoredRallies.forEach(analysis => countPoint(totals, analysis));
  scoredRallies.forEach(analysis => countRotations(totals, analysis));
  scoredRallies.forEach(analysis => countTouches(totals, analysis));
}
