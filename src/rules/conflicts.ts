import type {
  Conflict,
  ConflictCode,
  LogEntry,
  MatchState,
  SetState,
} from 'types/state';

import {isRosterPlayerId} from './playerReferences';
import {countSetsWon, findSetWinner, isMatchDecided} from './scoring';
import {alignWithRally} from './serving';
import {checkCourtPresence} from './substitutions';

function listEntryConflicts(
  {event, before}: LogEntry,
  set: SetState,
): ConflictCode[] {
  const codes: ConflictCode[] = [];
  if (
    event.type === 'substitution' &&
    checkCourtPresence(before, event) !== null
  ) {
    codes.push('invalidSubstitution');
  }
  if (
    (event.type === 'rally' || event.type === 'barePoint') &&
    findSetWinner(before, set.scoring) !== null
  ) {
    codes.push('afterSetEnd');
  }
  if (event.type === 'rally') {
    if (alignWithRally(before, event) !== before) {
      codes.push('serveOrder');
    }
    const allowedIds = [...before.lineup, ...set.log.liberoIds];
    if (
      event.touches.some(
        ({playerId}) =>
          isRosterPlayerId(playerId) && !allowedIds.includes(playerId),
      )
    ) {
      codes.push('playerNotOnCourt');
    }
  }
  return codes;
}

function listSetConflicts(
  set: SetState,
  {log, sets}: MatchState,
): ConflictCode[] {
  const codes: ConflictCode[] = [];
  const earlierSets = sets.slice(0, set.log.index);
  if (
    isMatchDecided(log.match, countSetsWon(earlierSets), earlierSets.length)
  ) {
    codes.push('afterMatchEnd');
  }
  if (set.status === 'live' && set !== sets.at(-1)) {
    codes.push('setUnfinished');
  }
  return codes;
}

export function findConflicts(state: MatchState): Conflict[] {
  return state.sets.flatMap((set, setIndex) => [
    ...listSetConflicts(set, state).map(code => ({
      code,
      setIndex,
      eventId: null,
    })),
    ...set.entries.flatMap(entry =>
      listEntryConflicts(entry, set).map(code => ({
        code,
        setIndex,
        eventId: entry.event.id,
      })),
    ),
  ]);
}

/** The first conflict that puts a set's score or the match's winner in doubt. */
export function findResultConflict(state: MatchState): Conflict | undefined {
  return findConflicts(state).find(
    ({code}) =>
      code === 'setUnfinished' ||
      code === 'afterSetEnd' ||
      code === 'afterMatchEnd',
  );
}
