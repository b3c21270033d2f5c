import type {Match, MatchRules} from 'types/match';
import type {Player} from 'types/player';
import type {Refusal} from 'types/refusal';
import type {SetSetup} from 'types/set';
import type {SetState} from 'types/state';

import {
  getNextRotation,
  getSlotInZone,
  LINEUP_SIZE,
  SERVING_ZONE,
} from './rotation';
import {getOtherTeam} from './scoring';
import {getNextSetSide} from './sides';

export function checkSetSetup(
  {lineup, liberoIds}: SetSetup,
  rules: MatchRules,
): Refusal | null {
  if (lineup.length !== LINEUP_SIZE || new Set(lineup).size !== LINEUP_SIZE) {
    return 'incompleteLineup';
  }
  if (liberoIds.some(liberoId => lineup.includes(liberoId))) {
    return 'liberoInLineup';
  }
  return liberoIds.length > rules.liberoLimit ? 'liberoLimit' : null;
}

export function listSetterIds(players: readonly Player[]): string[] {
  return players
    .filter(({positions}) => positions.includes('S'))
    .map(({id}) => id);
}

/** The slot of our first server. When we receive first, we rotate before serving. */
export function getFirstServingSlot({
  firstServer,
  startRotation,
}: Pick<SetSetup, 'firstServer' | 'startRotation'>): number {
  const rotation =
    firstServer === 'us' ? startRotation : getNextRotation(startRotation);
  return getSlotInZone(rotation, SERVING_ZONE);
}

/** Drops the fields that a `SetLog` adds to its setup. */
export function extractSetSetup(set: SetSetup): SetSetup {
  const {
    lineup,
    startRotation,
    liberoIds,
    liberoForIds,
    setterIds,
    firstServer,
    ourSide,
  } = set;
  return {
    lineup,
    startRotation,
    liberoIds,
    liberoForIds,
    setterIds,
    firstServer,
    ourSide,
  };
}

/** Prefills the next set: the same line-up, the other first server, and the side that the rules give. */
export function proposeNextSetSetup(
  previousSet: SetState,
  match: Match,
): SetSetup {
  const {log, current} = previousSet;
  return {
    ...extractSetSetup(log),
    liberoForIds: current.liberoForIds.filter(id => log.lineup.includes(id)),
    firstServer: getOtherTeam(log.firstServer),
    ourSide: getNextSetSide(match, current.ourSide),
  };
}
