import type {RallyEntry, SetState} from 'types/state';

import {hasSameScore} from './sameScore';
import {findLatestRallyEntry} from './selectors';

/**
 * The rally that takes a rating or a spot. Null once points without a rally
 * have followed it: the rating or spot would then be meant for one of those.
 */
export function findPromptedRallyEntry(set: SetState): RallyEntry | null {
  const entry = findLatestRallyEntry(set);
  return entry && hasSameScore(entry.after, set.current) ? entry : null;
}
