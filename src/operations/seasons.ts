import type {Season} from 'types/season';

import type {Runtime} from './runtime';

export type SeasonDetails = Omit<Season, 'id' | 'createdAt'>;

export async function createSeason(
  {repository, clock, ids}: Runtime,
  details: SeasonDetails,
): Promise<Season> {
  const season = {
    ...details,
    id: ids.createId(),
    createdAt: new Date(clock.getTime()).toISOString(),
  };
  await repository.saveSeason(season);
  return season;
}

export async function deleteSeason(
  {repository, writeQueue, recorders}: Runtime,
  seasonId: string,
): Promise<void> {
  await writeQueue.flushOrThrow();
  const matches = await repository.listMatches(seasonId);
  await repository.deleteSeason(seasonId);
  matches.forEach(({id}) => recorders.evictRecorder(id));
}
