import type {
  Conflict,
  ConflictCode,
  LogEntry,
  MatchState,
  SetState,
} from 'types/state';

/** The conflicts of one kind in one set. */
export interface ConflictGroup {
  code: ConflictCode;
  set: SetState;
  /** In log order. Empty when the conflict concerns the whole set. */
  entries: LogEntry[];
}

export function groupConflicts(
  state: MatchState,
  conflicts: readonly Conflict[],
): ConflictGroup[] {
  return state.sets.flatMap(set => {
    const setConflicts = conflicts.filter(
      ({setIndex}) => setIndex === set.log.index,
    );
    const codes = new Set(setConflicts.map(({code}) => code));
    return [...codes].map(code => ({
      code,
      set,
      entries: set.entries.filter(({event}) =>
        setConflicts.some(
          conflict => conflict.code === code && conflict.eventId === event.id,
        ),
      ),
    }));
  });
}
