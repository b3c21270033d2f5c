import {memo, type ReactElement} from 'react';

import type {LogEntry, SetState} from 'types/state';
import {LogRow} from 'components/LogRow';
import {ScoreTile} from 'components/LogRow/ScoreTile';
import {
  describeEntry,
  formatEntryName,
  type MatchNames,
} from 'formatting/logEntries';
import {translate} from 'i18n';
import {EventIcon} from 'scenes/match/rally-log/EventIcon';

import {useStyles} from './styles';

interface EventRowProps {
  set: SetState;
  entry: LogEntry;
  names: MatchNames;
  warning: string;
  onPress: (set: SetState, entry: LogEntry) => void;
}

/** Any entry other than a rally. */
export const EventRow = memo(function EventRowView({
  set,
  entry,
  names,
  warning,
  onPress,
}: EventRowProps): ReactElement {
  const styles = useStyles();
  const {event, after} = entry;
  return (
    <LogRow
      leading={
        event.type === 'barePoint' ? (
          <ScoreTile score={after} pointTo={event.pointTo} />
        ) : (
          <EventIcon type={event.type} />
        )
      }
      overline={
        set.log.recorded
          ? formatEntryName(entry)
          : translate('rallyLog.events.unrecordedSet')
      }
      title={describeEntry(entry, names)}
      warning={warning}
      onPress={() => onPress(set, entry)}
      style={styles.eventRow}
    />
  );
});
