import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import type {OpenMatch} from 'context/match';

/** The timeout card's facts for a finished set, shown beside the next line-up. */
export function SetFacts({
  setIndex,
}: OpenMatch & {setIndex: number}): ReactElement {
  return <Text>{setIndex}</Text>;
}
