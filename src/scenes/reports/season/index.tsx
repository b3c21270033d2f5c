import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import type {SeasonRoster} from 'stats/report';

/** The content of the Season scene's Reports tab. It fills its parent and scrolls by itself. */
export function SeasonReports({season}: SeasonRoster): ReactElement {
  return <Text>{season.name}</Text>;
}
