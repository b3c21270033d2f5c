import type {SetLog} from 'types/set';
import type {MatchState} from 'types/state';
import {locateEvent} from 'rules/selectors';

import {getVideoSeconds} from './rallyActions';
import type {ActionResult, AlignVideoAction} from './types';

/** Rallies that fall before the start of the video lose their time code. */
export function alignVideo(
  state: MatchState,
  {rallyId, videoSeconds, scope}: AlignVideoAction,
): ActionResult {
  const location = locateEvent(state, rallyId);
  const anchor = location?.entry.event;
  if (anchor?.type !== 'rally' || anchor.startedAt === null) {
    return 'targetNotFound';
  }
  const {match, sets} = state.log;
  const alignedMatch = {
    ...match,
    videoEnabled: true,
    videoStartAt: new Date(
      anchor.startedAt - videoSeconds * 1000,
    ).toISOString(),
  };
  const isInScope = (set: SetLog | undefined): boolean =>
    scope === 'match' || set === location?.set.log;
  const alignSet = (set: SetLog): SetLog => ({
    ...set,
    events: set.events.map(event =>
      event.type === 'rally' && event.startedAt !== null
        ? {
            ...event,
            videoSeconds: getVideoSeconds(alignedMatch, event.startedAt),
          }
        : event,
    ),
  });
  return {
    // Rallies still to be recorded follow the match's clock, so it moves with the last set.
    match: isInScope(sets.at(-1)) ? alignedMatch : match,
    sets: sets.map(set => (isInScope(set) ? alignSet(set) : set)),
  };
}
