import type {LogEntry} from 'types/state';
import {
  describeEntry,
  formatEntryName,
  type MatchNames,
} from 'formatting/logEntries';
import {translate} from 'i18n';

import type {RepairProposal} from './RepairDialog';

export function proposeDeletion(
  setIndex: number,
  entry: LogEntry,
  names: MatchNames,
): RepairProposal {
  return {
    title: translate('rallyLog.deletion.title', {
      entry: formatEntryName(entry).toLowerCase(),
    }),
    message:
      entry.event.type === 'rally'
        ? translate('rallyLog.deletion.rallyMessage')
        : describeEntry(entry, names),
    confirmLabel: translate('common.delete'),
    setIndex,
    actions: [{type: 'deleteEvent', eventId: entry.event.id}],
  };
}
