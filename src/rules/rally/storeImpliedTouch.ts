import type {ClassifiedTouch, RallyAnalysis} from 'types/analysis';
import {IMPLIED_SERVER_ID, type Rally, type Touch} from 'types/rally';

import {analyzeRally} from './analyzeRally';
import {createTouch} from './touches';

function materializeTouch({
  team,
  playerId,
  kind,
  tap: {offsetMs},
}: ClassifiedTouch): Touch {
  // The server stays implied, so a corrected line-up still moves the credit.
  const isOurServe = team === 'us' && kind === 'serve';
  return isOurServe
    ? createTouch(IMPLIED_SERVER_ID, null, offsetMs)
    : createTouch(playerId, kind, offsetMs);
}

/** The rally's taps with their derived kinds as overrides. */
function pinTouchKinds({rally, touches}: RallyAnalysis): Touch[] {
  const tappedTouches = touches.filter(({touchIndex}) => touchIndex !== null);
  return rally.touches.map((tap, index) =>
    tap.playerId === IMPLIED_SERVER_ID
      ? tap
      : {...tap, override: tappedTouches[index]?.kind ?? null},
  );
}

function serializeReading({touches}: RallyAnalysis): string {
  return touches
    .map(({playerId, kind, result}) => `${playerId} ${kind} ${result}`)
    .join();
}

/** Stores the implied `target` with `changes`. Storing it does not alter how the other touches are read. */
export function storeImpliedTouch(
  analysis: RallyAnalysis,
  target: ClassifiedTouch,
  changes: Partial<Touch>,
): Rally {
  const {rally, touches, context} = analysis;
  const earlierTouches = touches.slice(0, touches.indexOf(target));
  const earlierTaps = earlierTouches.filter(
    ({touchIndex}) => touchIndex !== null,
  );
  const previousTap = earlierTaps.at(-1);
  const impliedPredecessors = earlierTouches
    .slice(previousTap ? earlierTouches.indexOf(previousTap) + 1 : 0)
    .filter(({kind}) => kind !== 'serve');
  const insertTarget = (taps: Touch[], fields?: Partial<Touch>): Rally => ({
    ...rally,
    touches: [
      ...taps.slice(0, earlierTaps.length),
      ...impliedPredecessors.map(materializeTouch),
      {...materializeTouch(target), ...fields},
      ...taps.slice(earlierTaps.length),
    ],
  });

  // Kinds depend on how many taps run together, and a stored touch can split a run.
  const keepsReading =
    serializeReading(analyzeRally(insertTarget(rally.touches), context)) ===
    serializeReading(analysis);
  return insertTarget(
    keepsReading ? rally.touches : pinTouchKinds(analysis),
    changes,
  );
}
