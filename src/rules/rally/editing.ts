import type {RallyAnalysis} from 'types/analysis';
import {IMPLIED_SERVER_ID, type Rally, type TouchKind} from 'types/rally';
import {changeRallyServe} from 'rules/repair';

import {annotateTouch} from './annotations';
import {createTouch} from './touches';

/** The number of stored touches at or after the classified touch at `targetIndex`. */
export function countStoredTouchesFrom(
  {touches}: RallyAnalysis,
  targetIndex: number,
): number {
  return touches
    .slice(targetIndex)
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

/** A tapped server stays the server in another rotation, where the tap would otherwise be read as a dig. */
export function setRallyServe(
  analysis: RallyAnalysis,
  serve: Pick<Rally, 'servingTeam' | 'rotation'>,
): Rally {
  const {rally} = analysis;
  const [serveTouch] = analysis.touches;
  const movesTappedServer =
    rally.servingTeam === 'us' &&
    serve.rotation !== rally.rotation &&
    serveTouch.touchIndex === 0 &&
    rally.touches[0]?.playerId !== IMPLIED_SERVER_ID;
  const pinnedRally = movesTappedServer
    ? annotateTouch(analysis, 0, {override: 'serve'})
    : null;
  return changeRallyServe(pinnedRally ?? rally, serve);
}
