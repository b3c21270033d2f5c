import type {PlayersById} from 'types/player';

import {LINEUP_SIZE} from './rotation';

/**
 * The player diagonally opposite `replacedId`, if both play the same position.
 * A libero who goes in for one middle also plays the other middle's back row.
 */
export function findLiberoAlternateId(
  lineup: readonly string[],
  replacedId: string,
  playersById: PlayersById,
): string | undefined {
  const oppositeSlot =
    (lineup.indexOf(replacedId) + LINEUP_SIZE / 2) % LINEUP_SIZE;
  const opposite = playersById.get(lineup[oppositeSlot] ?? '');
  const sharesPosition = playersById
    .get(replacedId)
    ?.positions.some(position => opposite?.positions.includes(position));
  return sharesPosition ? opposite?.id : undefined;
}
