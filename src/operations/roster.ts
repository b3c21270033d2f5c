import type {Player} from 'types/player';
import type {SeasonRoster} from 'stats/report';

import type {Runtime} from './runtime';

export type PlayerDetails = Pick<Player, 'jersey' | 'name' | 'positions'>;

export async function loadSeasonRoster(
  {repository}: Runtime,
  seasonId: string,
): Promise<SeasonRoster> {
  const [season, players] = await Promise.all([
    repository.loadSeason(seasonId),
    repository.listPlayers(seasonId),
  ]);
  return {season, players};
}

export function createPlayer(
  id: string,
  seasonId: string,
  {jersey, name, positions}: PlayerDetails,
): Player {
  return {
    id,
    seasonId,
    number: Number(jersey),
    jersey,
    name,
    positions,
    active: true,
  };
}

/** Stores all of the players or none. `details` must have passed the player schema. */
export async function addPlayers(
  {repository, ids}: Runtime,
  seasonId: string,
  details: readonly PlayerDetails[],
): Promise<Player[]> {
  const players = details.map(playerDetails =>
    createPlayer(ids.createId(), seasonId, playerDetails),
  );
  await repository.savePlayers(players);
  return players;
}

/** A player whom a match names is made inactive instead, and stays in its reports. */
export async function removePlayer(
  {repository, writeQueue}: Runtime,
  player: Player,
): Promise<'deleted' | 'deactivated'> {
  await writeQueue.flushOrThrow();
  if (await repository.isPlayerReferenced(player)) {
    await repository.savePlayers([{...player, active: false}]);
    return 'deactivated';
  }
  await repository.deletePlayer(player.id);
  return 'deleted';
}
