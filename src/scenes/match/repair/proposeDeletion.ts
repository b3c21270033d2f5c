import type {LogEntry, SetState} from 'types/state';
import {
  describeEntry,
  formatEntryName,
  type MatchNames,
} from 'formatting/logEntries';
import {formatSetScore} from 'formatting/repairs';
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

/** The effects shown are those on the match and on the set before `lastSet`. */
export function proposeLastSetDeletion(lastSet: SetState): RepairProposal {
  const {index} = lastSet.log;
  return {
    title: translate('rallyLog.deletion.setTitle', {number: index + 1}),
    message: translate('rallyLog.deletion.setMessage', {
      score: formatSetScore(lastSet),
    }),
    confirmLabel: translate('common.delete'),
    setIndex: index - 1,
    actions: [{type: 'deleteLastSet'}],
  };
}
