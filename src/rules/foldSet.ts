import type {SetEvent} from 'types/events';
import type {Match, MatchRules, SetScoring} from 'types/match';
import type {Rally} from 'types/rally';
import type {SetLog} from 'types/set';
import type {LogEntry, SetSnapshot, SetState} from 'types/state';

import {applyLiberoChange} from './libero';
import {awardPoint, findSetWinner, getSetScoring} from './scoring';
import {alignWithRally, applyTappedServe} from './serving';
import {applySideChange, findSideChangeScore} from './sides';
import {copySnapshot, updateSnapshot} from './snapshot';
import {applySubstitution} from './substitutions';
import {applyTimeout} from './timeouts';

function createInitialSnapshot(set: SetLog, scoring: SetScoring): SetSnapshot {
  // 0–0 is how a set with an unknown score is recognized.
  const startingScore = set.recorded ? scoring.startingScore : 0;
  return {
    usScore: startingScore,
    themScore: startingScore,
    servingTeam: set.firstServer,
    rotation: set.startRotation,
    lineup: set.lineup,
    activeLiberoId: set.liberoIds[0] ?? null,
    liberoForIds: set.liberoForIds,
    liberoServingSlot: null,
    liberoHoldsServe: false,
    substitutions: [],
    timeoutCounts: {us: 0, them: 0},
    ourSide: set.ourSide,
    rallySeq: 0,
  };
}

function applyRally(
  snapshot: SetSnapshot,
  rally: Rally,
  set: SetLog,
  rules: MatchRules,
): SetSnapshot {
  const served = applyTappedServe(
    alignWithRally(snapshot, rally),
    rally,
    set,
    rules,
  );
  const next =
    rally.pointTo === null
      ? copySnapshot(served)
      : awardPoint(served, rally.pointTo);
  next.rallySeq += 1;
  return next;
}

function applyEvent(
  snapshot: SetSnapshot,
  event: SetEvent,
  set: SetLog,
  rules: MatchRules,
): SetSnapshot {
  switch (event.type) {
    case 'rally':
      return applyRally(snapshot, event, set, rules);
    case 'barePoint':
      return awardPoint(snapshot, event.pointTo);
    case 'substitution':
      return applySubstitution(snapshot, event);
    case 'timeout':
      return applyTimeout(snapshot, event.team);
    case 'liberoChange':
      // A corrected line-up can have removed this libero from the set.
      return set.liberoIds.includes(event.liberoId)
        ? applyLiberoChange(snapshot, event, rules)
        : snapshot;
    case 'rotationFix':
      return updateSnapshot(snapshot, {
        rotation: event.rotation,
        servingTeam: event.servingTeam,
      });
    case 'scoreAdjustment': {
      const {usScore, themScore, rotation, servingTeam} = event;
      return updateSnapshot(snapshot, {
        usScore,
        themScore,
        rotation,
        servingTeam,
      });
    }
    case 'setEnd':
      return snapshot;
  }
}

/** The entries of `previous` that precede the first difference in `set`. Logs are immutable, so reference equality finds it. */
function listUnchangedEntries(set: SetLog, previous: SetState): LogEntry[] {
  const isSetupUnchanged = (Object.keys(set) as (keyof SetLog)[]).every(
    key => key === 'events' || set[key] === previous.log[key],
  );
  if (!isSetupUnchanged) {
    return [];
  }
  const changedIndex = previous.entries.findIndex(
    ({event}, index) => event !== set.events[index],
  );
  return previous.entries.slice(0, changedIndex < 0 ? undefined : changedIndex);
}

/** `previous` must have been folded with the same `match`. */
export function foldSet(
  set: SetLog,
  match: Match,
  previous?: SetState,
): SetState {
  const scoring = getSetScoring(match, set.index);
  const sideChangeScore = findSideChangeScore(match, set.index);
  const entries = previous ? listUnchangedEntries(set, previous) : [];
  let current = entries.at(-1)?.after ?? createInitialSnapshot(set, scoring);
  set.events.slice(entries.length).forEach(event => {
    const before = current;
    current = applyEvent(before, event, set, match.rules);
    if (sideChangeScore !== null) {
      current = applySideChange(current, set, sideChangeScore);
    }
    entries.push({event, before, after: current});
  });
  const manualEnd = set.events.find(event => event.type === 'setEnd');
  const winner = manualEnd ? manualEnd.winner : findSetWinner(current, scoring);
  const status = manualEnd || winner ? 'final' : 'live';
  return {log: set, scoring, entries, current, status, winner};
}
