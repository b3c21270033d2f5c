import type {Match, MatchLog} from 'types/match';
import {OPPONENT_ID, type Rally, type Touch} from 'types/rally';
import type {SetSnapshot, SetState} from 'types/state';
import {isOutcomePossible, setRallyOutcome} from 'rules/outcomes';
import {createTouch} from 'rules/rally/touches';
import {findOpenRally} from 'rules/selectors';

import {upsertEvent} from './logUpdates';
import type {ActionEnvironment, ActionResult, RallyAction} from './types';

/** A rally with no taps and no time, served from `snapshot`. */
export function createRally(
  id: string,
  {servingTeam, rotation}: SetSnapshot,
): Rally {
  return {
    type: 'rally',
    id,
    servingTeam,
    rotation,
    touches: [],
    outcome: null,
    pointTo: null,
    endingOnly: false,
    startedAt: null,
    durationMs: 0,
    videoSeconds: null,
  };
}

/** Null when the video clock is off, was never started, or lies ahead of a changed device clock. */
export function getVideoSeconds(
  {videoEnabled, videoStartAt}: Match,
  time: number,
): number | null {
  if (!videoEnabled || videoStartAt === null) {
    return null;
  }
  const elapsedMs = time - Date.parse(videoStartAt);
  return elapsedMs < 0 ? null : elapsedMs / 1000;
}

/** Never less than the previous tap's offset, even when the device clock moves backwards. */
function getOffsetMs({startedAt, touches}: Rally, time: number): number {
  return Math.max(touches.at(-1)?.offsetMs ?? 0, time - (startedAt ?? time));
}

/** Free ball or Their block straight after Opponent marks that possession; it is not a second one. */
function appendTouch(rally: Rally, touch: Touch): Rally {
  const {touches, servingTeam} = rally;
  const previous = touches.at(-1);
  const previousIsServe = servingTeam === 'them' && touches.length === 1;
  const marksPrevious =
    touch.playerId === OPPONENT_ID &&
    touch.override !== null &&
    previous?.playerId === OPPONENT_ID &&
    previous.override === null &&
    !previousIsServe;
  return {
    ...rally,
    touches: marksPrevious
      ? [...touches.slice(0, -1), {...previous, override: touch.override}]
      : [...touches, touch],
  };
}

export function applyRallyAction(
  log: MatchLog,
  set: SetState,
  action: RallyAction,
  {clock, ids}: ActionEnvironment,
): ActionResult {
  const time = clock.getTime();
  const rally = findOpenRally(set) ?? {
    ...createRally(ids.createId(), set.current),
    endingOnly: log.match.endingsOnly,
    startedAt: time,
    videoSeconds: getVideoSeconds(log.match, time),
  };
  const offsetMs = getOffsetMs(rally, time);
  if (action.type === 'recordTouch') {
    const touch = createTouch(action.playerId, action.override, offsetMs);
    return upsertEvent(log, set.log, appendTouch(rally, touch));
  }
  if (
    action.outcome !== 'replay' &&
    !isOutcomePossible(action.outcome, rally)
  ) {
    return 'impossibleOutcome';
  }
  return upsertEvent(
    log,
    set.log,
    setRallyOutcome({...rally, durationMs: offsetMs}, action.outcome),
  );
}
