import type {Match, MatchLog} from 'types/match';
import {OPPONENT_ID, type Rally, type Touch} from 'types/rally';
import type {SetSnapshot, SetState} from 'types/state';
import {isOutcomePossible, setRallyOutcome} from 'rules/outcomes';
import {createTouch} from 'rules/rally/touches';
import {findOpenRally} from 'rules/selectors';

import {upsertEvent} from './logUpdates';
import type {ActionEnvironment, ActionResult, RallyAction} from './types';

/** Longer than the interval between two touches of one possession; shorter than a possession of ours. */
const POSSESSION_TAP_INTERVAL_MS = 2500;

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

/**
 * The rally's last touch merged with `touch`, or null unless both are one opponent
 * possession: the same button tapped again at once, or Opponent and then its mark.
 */
function mergeOpponentTap(
  {touches, servingTeam}: Rally,
  touch: Touch,
): Touch | null {
  const previous = touches.at(-1);
  if (previous?.playerId !== OPPONENT_ID || touch.playerId !== OPPONENT_ID) {
    return null;
  }
  const {override, offsetMs} = touch;
  if (override === previous.override) {
    return offsetMs - previous.offsetMs < POSSESSION_TAP_INTERVAL_MS
      ? {...previous, offsetMs}
      : null;
  }
  const previousIsServe = servingTeam === 'them' && touches.length === 1;
  return previous.override === null && !previousIsServe
    ? {...previous, override}
    : null;
}

function appendTouch(rally: Rally, touch: Touch): Rally {
  const mergedTouch = mergeOpponentTap(rally, touch);
  return {
    ...rally,
    touches: mergedTouch
      ? [...rally.touches.slice(0, -1), mergedTouch]
      : [...rally.touches, touch],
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
