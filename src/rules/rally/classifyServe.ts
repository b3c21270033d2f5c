import type {ClassifiedTouch, RallyContext} from 'types/analysis';
import {IMPLIED_SERVER_ID, OPPONENT_ID, type Rally} from 'types/rally';
import {isServeTapped} from 'rules/serving';

import {createClassifiedTouch, createImpliedTouch} from './touches';

/** The rally's first tap, or else an implied serve. */
export function classifyServe(
  rally: Rally,
  context: RallyContext,
): ClassifiedTouch {
  const firstTap = rally.touches[0];
  if (
    firstTap === undefined ||
    !isServeTapped(rally, context.eligibleServerIds)
  ) {
    return createImpliedTouch(
      rally.servingTeam === 'us' ? context.impliedServerId : OPPONENT_ID,
      'serve',
      undefined,
    );
  }
  const serve = createClassifiedTouch(firstTap, 0, 'serve', undefined);
  if (serve.playerId === IMPLIED_SERVER_ID) {
    serve.playerId = context.impliedServerId;
  }
  return serve;
}
