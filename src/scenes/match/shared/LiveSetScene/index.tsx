import type {ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {useOpenMatchQuery, type OpenMatch} from 'context/match';
import {translate} from 'i18n';
import {FallbackScreen} from 'scenes/shared/FallbackScreen';
import {QueryScene} from 'scenes/shared/QueryContent';

import {useLiveSet, type LiveSet} from './useLiveSet';

export type {LiveSet};

interface LiveSetRenderer {
  children: (liveSet: LiveSet) => ReactElement;
}

function LiveSetContent({
  openMatch,
  children,
}: LiveSetRenderer & {openMatch: OpenMatch}): ReactElement {
  const liveSet = useLiveSet(openMatch);
  return liveSet ? (
    children(liveSet)
  ) : (
    <FallbackScreen>
      <EmptyState
        title={translate('volleyball.refusals.noLiveSet')}
        hint={translate('catchUp.noLiveSetHint')}
      />
    </FallbackScreen>
  );
}

/** The frame of a scene that makes one change to the set being played and then returns to Live. */
export function LiveSetScene({
  matchId,
  children,
}: LiveSetRenderer & {matchId: string}): ReactElement {
  return (
    <QueryScene query={useOpenMatchQuery(matchId)}>
      {openMatch => (
        <LiveSetContent openMatch={openMatch}>{children}</LiveSetContent>
      )}
    </QueryScene>
  );
}
