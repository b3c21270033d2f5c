import type {Player, Position} from 'types/player';
import type {Team} from 'types/rally';
import type {SetSetup} from 'types/set';
import type {MatchState} from 'types/state';

import {getSlotInZone, LINEUP_SIZE} from './rotation';
import {isDecidingSet} from './scoring';
import {
  extractSetSetup,
  getFirstServingSlot,
  listSetterIds,
  proposeNextSetSetup,
} from './setSetup';

/** A `SetSetup` that is still being chosen. */
export interface LineupDraft extends Omit<SetSetup, 'lineup' | 'firstServer'> {
  /** Null marks an empty slot. */
  lineup: (string | null)[];
  /** Null until the toss is entered. */
  firstServer: Team | null;
}

function listIdsByPosition(
  players: readonly Player[],
  position: Position,
): string[] {
  return players
    .filter(({positions}) => positions.includes(position))
    .map(({id}) => id);
}

/** One libero, preferring a player who has no other position. */
function proposeLiberoIds(players: readonly Player[]): string[] {
  const specialistsFirst = [...players].sort(
    (first, second) => first.positions.length - second.positions.length,
  );
  return listIdsByPosition(specialistsFirst, 'L').slice(0, 1);
}

function createEmptyLineup(): null[] {
  return Array.from({length: LINEUP_SIZE}, () => null);
}

/** An empty court, with the libero, the middles and the setters that the roster marks. */
export function createLineupDraft(players: readonly Player[]): LineupDraft {
  return {
    lineup: createEmptyLineup(),
    startRotation: 1,
    liberoIds: proposeLiberoIds(players),
    liberoForIds: listIdsByPosition(players, 'MB'),
    setterIds: listSetterIds(players),
    firstServer: 'us',
    ourSide: 'left',
  };
}

/** `setup` without anyone missing from `players`. Its bench takes roles from the roster. */
export function carryOverLineup(
  setup: SetSetup,
  players: readonly Player[],
): LineupDraft {
  const isAvailable = (playerId: string): boolean =>
    players.some(({id}) => id === playerId);
  const bench = players.filter(({id}) => !setup.lineup.includes(id));
  const mergeIds = (carriedIds: string[], benchIds: string[]): string[] => [
    ...new Set([...carriedIds.filter(isAvailable), ...benchIds]),
  ];
  return {
    ...extractSetSetup(setup),
    lineup: setup.lineup.map(id => (isAvailable(id) ? id : null)),
    liberoIds: setup.liberoIds.filter(isAvailable),
    liberoForIds: mergeIds(setup.liberoForIds, listIdsByPosition(bench, 'MB')),
    setterIds: mergeIds(setup.setterIds, listSetterIds(bench)),
  };
}

export function listPlacedIds({lineup}: LineupDraft): string[] {
  return lineup.filter(playerId => playerId !== null);
}

/** The first empty slot in serve order, which runs from zone 1 to zone 6. */
export function findEmptySlot({
  lineup,
  startRotation,
}: LineupDraft): number | null {
  const slots = lineup.map((_playerId, index) =>
    getSlotInZone(startRotation, index + 1),
  );
  return slots.find(slot => lineup[slot] === null) ?? null;
}

/** Null until the toss is entered. */
export function findFirstServingSlot({
  firstServer,
  startRotation,
}: LineupDraft): number | null {
  return firstServer && getFirstServingSlot({firstServer, startRotation});
}

export function swapSlots(
  draft: LineupDraft,
  firstSlot: number,
  secondSlot: number,
): LineupDraft {
  const lineup = [...draft.lineup];
  lineup[firstSlot] = draft.lineup[secondSlot] ?? null;
  lineup[secondSlot] = draft.lineup[firstSlot] ?? null;
  return {...draft, lineup};
}

/** `inId` is in the result exactly when `outId` is in `liberoForIds`. */
function transferLiberoRole(
  liberoForIds: readonly string[],
  outId: string,
  inId: string,
): string[] {
  const otherIds = liberoForIds.filter(id => id !== inId);
  return liberoForIds.includes(outId) ? [...otherIds, inId] : otherIds;
}

/** A player who is already on court trades slots. A libero stops being one. */
export function placePlayer(
  draft: LineupDraft,
  slot: number,
  playerId: string,
): LineupDraft {
  const currentSlot = draft.lineup.indexOf(playerId);
  if (currentSlot >= 0) {
    return swapSlots(draft, currentSlot, slot);
  }
  const outId = draft.lineup[slot];
  return {
    ...draft,
    lineup: draft.lineup.map((id, index) => (index === slot ? playerId : id)),
    liberoIds: draft.liberoIds.filter(id => id !== playerId),
    liberoForIds: outId
      ? transferLiberoRole(draft.liberoForIds, outId, playerId)
      : draft.liberoForIds,
  };
}

export function benchPlayer(draft: LineupDraft, playerId: string): LineupDraft {
  return {
    ...draft,
    lineup: draft.lineup.map(id => (id === playerId ? null : id)),
  };
}

export function clearLineup(draft: LineupDraft): LineupDraft {
  return {...draft, lineup: createEmptyLineup(), startRotation: 1};
}

export function limitLiberos(
  draft: LineupDraft,
  liberoLimit: number,
): LineupDraft {
  return {...draft, liberoIds: draft.liberoIds.slice(0, liberoLimit)};
}

/** At `liberoLimit`, a new libero replaces the one chosen last. */
export function toggleLibero(
  draft: LineupDraft,
  playerId: string,
  liberoLimit: number,
): LineupDraft {
  const liberoIds = draft.liberoIds.includes(playerId)
    ? draft.liberoIds.filter(id => id !== playerId)
    : [...draft.liberoIds.slice(0, liberoLimit - 1), playerId];
  return {...draft, liberoIds};
}

/** Null while a slot is empty or the first server is unknown. */
export function completeLineup(draft: LineupDraft): SetSetup | null {
  const lineup = listPlacedIds(draft);
  if (lineup.length < LINEUP_SIZE || draft.firstServer === null) {
    return null;
  }
  return {
    ...draft,
    lineup,
    firstServer: draft.firstServer,
    liberoForIds: draft.liberoForIds.filter(id => lineup.includes(id)),
  };
}

/** Prefills a set from the one before it. The deciding set waits for its toss. */
export function proposeSetDraft(
  {sets, log: {match}}: MatchState,
  setIndex: number,
  players: readonly Player[],
): LineupDraft {
  const previousSet = sets[setIndex - 1];
  const draft = previousSet
    ? carryOverLineup(proposeNextSetSetup(previousSet, match), players)
    : createLineupDraft(players);
  return isDecidingSet(match, setIndex) ? {...draft, firstServer: null} : draft;
}
