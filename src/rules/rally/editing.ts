import type {RallyAnalysis} from 'types/analysis';
import {IMPLIED_SERVER_ID, type Rally, type TouchKind} from 'types/rally';
import {setRallyOutcome} from 'rules/outcomes';

import {createTouch} from './touches';

/** The index in `Rally.touches` that the classified touch at `targetIndex` has, or gets once it is stored. */
export function getStoredTouchIndex(
  {touches}: RallyAnalysis,
  targetIndex: number,
): number {
  return touches
    .slice(0, targetIndex)
    .filter(({touchIndex}) => touchIndex !== null).length;
}

/** The new touch takes the previous touch's `offsetMs`, so that offsets stay in order. */
export function insertTouch(
  rally: Rally,
  touchIndex: number,
  playerId: string,
  override: TouchKind | null,
): Rally {
  const touches = [...rally.touches];
  const offsetMs = touches[touchIndex - 1]?.offsetMs ?? 0;
  touches.splice(touchIndex, 0, createTouch(playerId, override, offsetMs));
  return {...rally, touches};
}

export function removeTouch(rally: Rally, touchIndex: number): Rally {
  return {
    ...rally,
    touches: rally.touches.filter((_touch, index) => index !== touchIndex),
  };
}

/** Keeps the outcome, so the point of an ace or a serve error follows `servingTeam`. */
export function setRallyServe(
  rally: Rally,
  {servingTeam, rotation}: Pick<Rally, 'servingTeam' | 'rotation'>,
): Rally {
  const touches = rally.touches.filter(
    ({playerId}) => servingTeam === 'us' || playerId !== IMPLIED_SERVER_ID,
  );
  return setRallyOutcome(
    {...rally, servingTeam, rotation, touches},
    rally.outcome,
  );
}
