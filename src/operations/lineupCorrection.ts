import type {SetLog, SetSetup} from 'types/set';

import type {MatchAction} from './actions/types';

/**
 * A set that was joined late opens with a score adjustment that repeats its first
 * server and rotation. It is corrected too, or it would override the new ones.
 */
export function listCorrectionActions(
  set: SetLog,
  setup: SetSetup,
): [MatchAction, ...MatchAction[]] {
  const correction: MatchAction = {
    type: 'correctSetSetup',
    setIndex: set.index,
    setup,
  };
  const [firstEvent] = set.events;
  const repeatsSetup =
    firstEvent?.type === 'scoreAdjustment' &&
    firstEvent.servingTeam === set.firstServer &&
    firstEvent.rotation === set.startRotation;
  if (!repeatsSetup) {
    return [correction];
  }
  const event = {
    ...firstEvent,
    servingTeam: setup.firstServer,
    rotation: setup.startRotation,
  };
  return [correction, {type: 'replaceEvent', event}];
}
