import type {RallyAnalysis} from 'types/analysis';
import type {Rally} from 'types/rally';

import {findFreeBallTargetIndex} from './rally/annotations';

/** Null for a void rally, which takes no rating or spot either. */
export function findSentFreeTargetIndex(
  rally: Rally,
  analysis: RallyAnalysis,
): number | null {
  return rally.outcome === 'replay' ? null : findFreeBallTargetIndex(analysis);
}
