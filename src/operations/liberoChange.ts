import type {PlayersById} from 'types/player';
import {findLiberoAlternateId} from 'rules/liberoAlternate';

import type {CourtAction} from './actions/types';

/** A `replacedId` of null takes the libero off. */
export function createLiberoAction(
  liberoId: string,
  replacedId: string | null,
  lineup: readonly string[],
  playersById: PlayersById,
): CourtAction {
  const alternateId =
    replacedId === null
      ? undefined
      : findLiberoAlternateId(lineup, replacedId, playersById);
  return {type: 'changeLibero', liberoId, replacedId, alternateId};
}
