import {TEAMS, type Team} from 'types/rally';
import type {SetState} from 'types/state';

import {hasSameScore} from './sameScore';

/** The teams that have been charged a timeout at the set's current score. */
export function listTeamsInTimeout({entries, current}: SetState): Team[] {
  return TEAMS.filter(team =>
    entries.some(
      ({event, after}) =>
        event.type === 'timeout' &&
        event.team === team &&
        hasSameScore(after, current),
    ),
  );
}
