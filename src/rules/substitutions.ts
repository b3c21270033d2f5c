import type {Substitution} from 'types/events';
import type {MatchRules} from 'types/match';
import type {Refusal} from 'types/refusal';
import type {SetSnapshot, SetState} from 'types/state';

import {inheritLiberoForIds} from './libero';
import {getSlotInZone, SERVING_ZONE} from './rotation';
import {updateSnapshot} from './snapshot';

export type SubstitutionPair = Pick<Substitution, 'outId' | 'inId'>;
export type SubstitutionRequest = Pick<
  Substitution,
  'outId' | 'inId' | 'injury'
>;

export function countSubstitutionsUsed(snapshot: SetSnapshot): number {
  return snapshot.substitutions.filter(({injury}) => !injury).length;
}

export function countSubstitutionsLeft(
  snapshot: SetSnapshot,
  rules: MatchRules,
): number {
  return Math.max(
    0,
    rules.substitutionLimit - countSubstitutionsUsed(snapshot),
  );
}

/** Checks what holds under any rules: `outId` is on court and `inId` is not. */
export function checkCourtPresence(
  {lineup}: SetSnapshot,
  {outId, inId}: SubstitutionPair,
): Refusal | null {
  if (!lineup.includes(outId)) {
    return 'playerNotOnCourt';
  }
  return lineup.includes(inId) ? 'playerAlreadyOnCourt' : null;
}

/** The set's regular substitutions, with each injury replacement in the injured player's pair. */
function listRegularPairs({substitutions}: SetSnapshot): SubstitutionPair[] {
  let pairs: SubstitutionPair[] = [];
  for (const {outId, inId, injury} of substitutions) {
    const exchangedIds = {[outId]: inId, [inId]: outId};
    pairs = injury
      ? pairs.map(pair => ({
          outId: exchangedIds[pair.outId] ?? pair.outId,
          inId: exchangedIds[pair.inId] ?? pair.inId,
        }))
      : [...pairs, {outId, inId}];
  }
  return pairs;
}

function listPairsOf(
  snapshot: SetSnapshot,
  playerId: string,
): SubstitutionPair[] {
  return listRegularPairs(snapshot).filter(
    ({outId, inId}) => outId === playerId || inId === playerId,
  );
}

/** The latest substitution defines a player's pair, since earlier ones can predate a rule change. */
function mayPairWith(
  snapshot: SetSnapshot,
  playerId: string,
  partnerId: string,
): boolean {
  const latest = listPairsOf(snapshot, playerId).at(-1);
  return (
    latest === undefined ||
    latest.outId === partnerId ||
    latest.inId === partnerId
  );
}

function findPreviousSlot(set: SetState, playerId: string): number | undefined {
  return set.entries
    .map(({before}) => before.lineup.indexOf(playerId))
    .filter(slot => slot >= 0)
    .at(-1);
}

function checkReentry(
  set: SetState,
  {reentry}: MatchRules,
  {outId, inId}: SubstitutionPair,
): Refusal | null {
  if (reentry === 'unrestricted') {
    return null;
  }
  if (reentry === 'sameSlot') {
    const previousSlot = findPreviousSlot(set, inId);
    const isAllowed =
      previousSlot === undefined || set.current.lineup[previousSlot] === outId;
    return isAllowed ? null : 'sameSlot';
  }
  if (
    !mayPairWith(set.current, outId, inId) ||
    !mayPairWith(set.current, inId, outId)
  ) {
    return 'fixedPairs';
  }
  const hasLeftAndReturned = listPairsOf(set.current, outId).length >= 2;
  return reentry === 'fixedPairsOnce' && hasLeftAndReturned
    ? 'fixedPairsOnce'
    : null;
}

export function checkSubstitution(
  set: SetState,
  rules: MatchRules,
  request: SubstitutionRequest,
): Refusal | null {
  const presenceRefusal = checkCourtPresence(set.current, request);
  if (presenceRefusal !== null || request.injury) {
    return presenceRefusal;
  }
  if (set.log.liberoIds.includes(request.inId)) {
    return 'liberoCannotSubstitute';
  }
  if (countSubstitutionsLeft(set.current, rules) === 0) {
    return 'substitutionLimit';
  }
  return checkReentry(set, rules, request);
}

/** Skips a substitution that an edit made impossible; `findConflicts` flags it. */
export function applySubstitution(
  snapshot: SetSnapshot,
  substitution: Substitution,
): SetSnapshot {
  if (checkCourtPresence(snapshot, substitution) !== null) {
    return snapshot;
  }
  const {outId, inId} = substitution;
  const slot = snapshot.lineup.indexOf(outId);
  // A player who enters the libero's serving slot in zone 1 is there to serve.
  const replacesServingLibero =
    slot === snapshot.liberoServingSlot &&
    slot === getSlotInZone(snapshot.rotation, SERVING_ZONE) &&
    snapshot.servingTeam === 'us';
  return updateSnapshot(snapshot, {
    lineup: snapshot.lineup.map(playerId =>
      playerId === outId ? inId : playerId,
    ),
    substitutions: [...snapshot.substitutions, substitution],
    liberoForIds: inheritLiberoForIds(snapshot, substitution),
    liberoHoldsServe: snapshot.liberoHoldsServe && !replacesServingLibero,
    // A libero who comes on for an injured player continues as a regular player.
    activeLiberoId:
      snapshot.activeLiberoId === inId ? null : snapshot.activeLiberoId,
  });
}
