import type {Substitution} from 'types/events';
import type {Refusal} from 'types/refusal';
import type {LogEntry, MatchState, SetState} from 'types/state';

import {LINEUP_SIZE} from './rotation';
import {
  checkCourtPresence,
  checkSubstitution,
  type SubstitutionPair,
} from './substitutions';

/** From the strongest evidence to the weakest. */
const REASONS = ['sameRotation', 'wayBack', 'earlier'] as const;
const ROTATIONS_PER_ROW = 3;

export interface SubstitutionSuggestion extends SubstitutionPair {
  reason: (typeof REASONS)[number];
  /** Not null when the match's rules forbid the pair now. */
  refusal: Refusal | null;
}

interface Candidate extends Omit<SubstitutionSuggestion, 'refusal'> {
  /** Rotations between now and when the pair is expected; half a rotation for the other serve. */
  distance: number;
}

function listSubstitutionEntries(set: SetState): LogEntry<Substitution>[] {
  return set.entries.filter(
    (entry): entry is LogEntry<Substitution> =>
      entry.event.type === 'substitution',
  );
}

function getRotationDistance(first: number, second: number): number {
  const difference = Math.abs(first - second) % LINEUP_SIZE;
  return Math.min(difference, LINEUP_SIZE - difference);
}

/** Each player who left, for the substitute now in the slot. A substitute usually plays one row. */
function listWaysBack(set: SetState): Candidate[] {
  const {lineup, rotation} = set.current;
  return listSubstitutionEntries(set).flatMap(({event, before}) => {
    const slot = before.lineup.indexOf(event.outId);
    const outId = lineup[slot];
    const distance = getRotationDistance(
      before.rotation + ROTATIONS_PER_ROW,
      rotation,
    );
    return outId === undefined || outId === set.log.lineup[slot]
      ? []
      : {outId, inId: event.outId, reason: 'wayBack', distance};
  });
}

function listRepeats({sets}: MatchState, {current}: SetState): Candidate[] {
  return sets
    .flatMap(listSubstitutionEntries)
    .filter(({event}) => !event.injury)
    .map(({event: {outId, inId}, before}) => ({
      outId,
      inId,
      reason: before.rotation === current.rotation ? 'sameRotation' : 'earlier',
      distance:
        getRotationDistance(before.rotation, current.rotation) +
        (before.servingTeam === current.servingTeam ? 0 : 0.5),
    }));
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    REASONS.indexOf(left.reason) - REASONS.indexOf(right.reason) ||
    left.distance - right.distance
  );
}

function removeDuplicatePairs(candidates: Candidate[]): Candidate[] {
  return candidates.filter(
    ({outId, inId}, index) =>
      index ===
      candidates.findIndex(
        other => other.outId === outId && other.inId === inId,
      ),
  );
}

/** The pairs that the match so far makes likely in `set`: likeliest first, refused ones last. */
export function suggestSubstitutions(
  state: MatchState,
  set: SetState,
): SubstitutionSuggestion[] {
  const injuredIds = set.current.substitutions
    .filter(({injury}) => injury)
    .map(({outId}) => outId);
  const candidates = [...listWaysBack(set), ...listRepeats(state, set)]
    .filter(
      pair =>
        checkCourtPresence(set.current, pair) === null &&
        !injuredIds.includes(pair.inId),
    )
    // Reversed so that the stable sort puts the latest of equal candidates first.
    .reverse()
    .sort(compareCandidates);
  const suggestions = removeDuplicatePairs(candidates).map(
    ({outId, inId, reason}) => ({
      outId,
      inId,
      reason,
      refusal: checkSubstitution(set, state.log.match.rules, {
        outId,
        inId,
        injury: false,
      }),
    }),
  );
  return [
    ...suggestions.filter(({refusal}) => refusal === null),
    ...suggestions.filter(({refusal}) => refusal !== null),
  ];
}
