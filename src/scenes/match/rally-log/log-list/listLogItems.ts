import type {MatchRules} from 'types/match';
import type {Conflict, LogEntry, SetState} from 'types/state';
import {joinDetails} from 'formatting/details';
import {translate} from 'i18n';
import {getLastInsertionIndex, type LogPosition} from 'rules/logPosition';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {isRallyEntry} from 'rules/selectors';
import type {AnalyzedRally} from 'stats/analyzeMatch';

export type LogItem = {key: string} & (
  | {type: 'rally'; rally: AnalyzedRally; warning: string}
  | {type: 'event'; entry: LogEntry; warning: string}
  | {type: 'gap'; position: LogPosition}
);

/** One item for each of the set's entries, oldest first. */
export function listLogItems(
  set: SetState,
  rules: MatchRules,
  conflicts: readonly Conflict[],
): LogItem[] {
  return set.entries.map(entry => {
    const key = entry.event.id;
    const warning = joinDetails(
      conflicts
        .filter(({eventId}) => eventId === key)
        .map(({code}) => translate(`rallyLog.conflicts.flags.${code}`)),
    );
    if (!isRallyEntry(entry)) {
      return {type: 'event', key, entry, warning};
    }
    const analysis = analyzeRallyEntry(entry, set.log, rules);
    return {
      type: 'rally',
      key,
      rally: {set: set.log, entry, analysis},
      warning,
    };
  });
}

/** Adds a gap wherever an event can be inserted among `items`, which come from `listLogItems`. */
export function interleaveGaps(items: LogItem[], set: SetState): LogItem[] {
  const lastIndex = getLastInsertionIndex(set);
  const createGap = (eventIndex: number): LogItem => ({
    type: 'gap',
    key: `gap-${eventIndex}`,
    position: {set, eventIndex},
  });
  return [
    createGap(0),
    ...items.flatMap((item, index) =>
      index < lastIndex ? [item, createGap(index + 1)] : [item],
    ),
  ];
}
