import {memo, type ReactElement} from 'react';

import type {PlayersById} from 'types/player';
import {LogRow} from 'components/LogRow';
import {ScoreTile} from 'components/LogRow/ScoreTile';
import {describeRally} from 'formatting/rallies';
import {formatRallyFacts, formatTouchTrail} from 'formatting/rallyDetails';
import type {AnalyzedRally} from 'stats/analyzeMatch';

interface RallyRowProps {
  rally: AnalyzedRally;
  playersById: PlayersById;
  /** Where the rally was played, such as "Eastside · Set 2", for a list that spans sets. */
  location?: string;
  warning?: string;
  /** Keep its identity stable, so that a list renders only its changed rows. */
  onPress: (rally: AnalyzedRally) => void;
}

/** A rally's number, score, server, rotation, video time, result and touches. */
export const RallyRow = memo(function RallyRowView({
  rally,
  playersById,
  location,
  warning,
  onPress,
}: RallyRowProps): ReactElement {
  const {entry, analysis} = rally;
  const facts = formatRallyFacts(rally, playersById);
  return (
    <LogRow
      leading={<ScoreTile score={entry.after} pointTo={entry.event.pointTo} />}
      overline={location ? `${location}\n${facts}` : facts}
      title={describeRally(analysis, playersById)}
      detail={formatTouchTrail(rally, playersById)}
      warning={warning}
      onPress={() => onPress(rally)}
    />
  );
});
