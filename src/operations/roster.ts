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

export function updatePlayer(
  {repository}: Runtime,
  {id, seasonId}: Player,
  changes: PlayerDetails & Pick<Player, 'active'>,
): Promise<void> {
  return repository.savePlayers([
    {...createPlayer(id, seasonId, changes), active: changes.active},
  ]);
}

/** Pending writes are stored first, because they may name the player. */
export async function isPlayerInMatches(
  {repository, writeQueue}: Runtime,
  player: Player,
): Promise<boolean> {
  await writeQueue.flushOrThrow();
  return repository.isPlayerReferenced(player);
}

/** A player whom a match names is made inactive instead, and stays in its reports. */
export async function removePlayer(
  runtime: Runtime,
  player: Player,
): Promise<'deleted' | 'deactivated'> {
  if (await isPlayerInMatches(runtime, player)) {
    await runtime.repository.savePlayers([{...player, active: false}]);
    return 'deactivated';
  }
  await runtime.repository.deletePlayer(player.id);
  return 'deleted';
}
