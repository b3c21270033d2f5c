import {useState, type ReactElement} from 'react';

import {useMatchState, useOpenMatchQuery, type OpenMatch} from 'context/match';
import type {SceneProps} from 'scenes/routes';
import {FallbackScreen} from 'scenes/shared/FallbackScreen';
import {QueryScene} from 'scenes/shared/QueryContent';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import {LineupCorrection} from './correction';
import {NextSetLineup} from './next-set';

function LineupContent({
  openMatch,
  setIndex,
}: {
  openMatch: OpenMatch;
  setIndex: number | undefined;
}): ReactElement {
  const {sets, log} = useMatchState(openMatch.recorder);
  // Fixed at mount, so that the screen does not advance a set while it closes.
  const [nextSetIndex] = useState(sets.length);
  if (setIndex === undefined) {
    return <NextSetLineup openMatch={openMatch} setIndex={nextSetIndex} />;
  }
  const set = sets[setIndex];
  return set ? (
    <LineupCorrection openMatch={openMatch} set={set.log} />
  ) : (
    <FallbackScreen>
      <RefusalNotice refusal="targetNotFound" match={log.match} />
    </FallbackScreen>
  );
}

export function LineupScene({route}: SceneProps<'lineup'>): ReactElement {
  const {matchId, setIndex} = route.params;
  return (
    <QueryScene query={useOpenMatchQuery(matchId)}>
      {openMatch => <LineupContent openMatch={openMatch} setIndex={setIndex} />}
    </QueryScene>
  );
}
