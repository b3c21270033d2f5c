import type {LogEntry, SetState} from 'types/state';
import {describeServe, formatEntryName} from 'formatting/logEntries';
import {translate} from 'i18n';
import type {rallyLog} from 'i18n/en/rallyLog';
import type {ConflictGroup} from 'rules/conflictGroups';
import {getLastInsertionIndex, type LogPosition} from 'rules/logPosition';
import {isRallyEntry} from 'rules/selectors';
import type {LogCommands} from 'scenes/match/rally-log/useLogCommands';
import type {RepairProposal} from 'scenes/match/repair/RepairDialog';
import type {IdGenerator} from 'services/system';

export interface Fix {
  name: keyof typeof rallyLog.conflicts.fixes;
  start: () => void;
}

/** A rotation fix before the rally makes its recorded serve the expected one. */
function proposeKeepingServe(
  set: SetState,
  entry: LogEntry,
  ids: IdGenerator,
): RepairProposal {
  const {servingTeam, rotation} = isRallyEntry(entry)
    ? entry.event
    : entry.before;
  const setIndex = set.log.index;
  return {
    title: translate('rallyLog.conflicts.keepServe.title'),
    message: translate('rallyLog.conflicts.keepServe.message', {
      entry: formatEntryName(entry).toLowerCase(),
      serve: describeServe({servingTeam, rotation}),
    }),
    confirmLabel: translate('rallyLog.conflicts.keepServe.confirm'),
    setIndex,
    actions: [
      {
        type: 'insertEvent',
        setIndex,
        eventIndex: set.entries.indexOf(entry),
        event: {type: 'rotationFix', id: ids.createId(), servingTeam, rotation},
      },
    ],
  };
}

/** Takes every later point, flagged or not: each would be flagged once those before it are gone. */
function proposeDeletingPointsFrom({
  set,
  eventIndex,
}: LogPosition): RepairProposal {
  const entries = set.entries
    .slice(eventIndex)
    .filter(({event}) => event.type === 'rally' || event.type === 'barePoint');
  return {
    title: translate('rallyLog.conflicts.deleteEntries', {
      count: entries.length,
    }),
    message: entries.map(formatEntryName).join(', '),
    confirmLabel: translate('common.delete'),
    setIndex: set.log.index,
    actions: entries.map(({event}) => ({
      type: 'deleteEvent',
      eventId: event.id,
    })),
  };
}

export function listUnfinishedSetFixes(
  set: SetState,
  {insertEvent}: LogCommands,
): Fix[] {
  const position = {set, eventIndex: getLastInsertionIndex(set)};
  return [
    {name: 'insertRally', start: () => insertEvent('rally', position)},
    {name: 'chooseWinner', start: () => insertEvent('setEnd', position)},
  ];
}

/** The ways to resolve the group's first conflict, the likeliest first. */
export function listFixes(
  group: ConflictGroup,
  commands: LogCommands,
  ids: IdGenerator,
): Fix[] {
  const {code, set} = group;
  const {openDialog, editEntry, insertEvent, showSet} = commands;
  const editFormat: Fix = {name: 'editFormat', start: commands.editSettings};
  const editLineup: Fix = {
    name: 'editLineup',
    start: () => commands.editLineup(set),
  };
  const [entry] = group.entries;
  if (code === 'setUnfinished') {
    return [...listUnfinishedSetFixes(set, commands), editFormat];
  }
  if (code === 'afterMatchEnd' || entry === undefined) {
    const deleteSet: Fix = {
      name: 'deleteSet',
      start: () => commands.deleteSet(set),
    };
    return [
      {name: 'showPreviousSet', start: () => showSet(set.log.index - 1)},
      editFormat,
      ...(commands.canDeleteSet(set) ? [deleteSet] : []),
    ];
  }

  const position = {set, eventIndex: set.entries.indexOf(entry)};
  const openProposal = (proposal: RepairProposal): void =>
    openDialog({type: 'proposal', proposal});
  switch (code) {
    case 'serveOrder':
      return [
        {name: 'rerotate', start: () => openDialog({type: 'rerotate', set})},
        {name: 'insertRally', start: () => insertEvent('rally', position)},
        {
          name: 'keepServe',
          start: () => openProposal(proposeKeepingServe(set, entry, ids)),
        },
      ];
    case 'afterSetEnd':
      return [
        {
          name: 'deleteEntries',
          start: () => openProposal(proposeDeletingPointsFrom(position)),
        },
        editFormat,
      ];
    case 'playerNotOnCourt':
      return [
        {
          name: 'insertSubstitution',
          start: () => insertEvent('substitution', position),
        },
        {name: 'editRally', start: () => editEntry(set, entry)},
        editLineup,
      ];
    case 'invalidSubstitution':
      return [
        {name: 'editSubstitution', start: () => editEntry(set, entry)},
        editLineup,
      ];
  }
}
