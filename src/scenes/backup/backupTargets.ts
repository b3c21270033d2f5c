import {formatMatchDate} from 'formatting/dates';
import {joinDetails} from 'formatting/details';
import {describeSeason} from 'formatting/seasons';
import {translate} from 'i18n';
import type {BackupScope} from 'operations/backup/createBackup';
import type {Runtime} from 'operations/runtime';
import type {RouteParams} from 'scenes/routes';

/** A season or match that the scene offers to back up. */
export interface BackupTarget {
  scope: BackupScope;
  name: string;
  details: string;
  /** Null for a single match. */
  withoutBackupCount: number | null;
}

async function loadMatchTarget(
  {repository}: Runtime,
  matchId: string,
): Promise<BackupTarget> {
  const {match} = await repository.loadMatchLog(matchId);
  return {
    scope: {seasonId: match.seasonId, matchId},
    name: match.opponent,
    details: joinDetails([
      formatMatchDate(match.date),
      translate('backup.create.withRoster'),
    ]),
    withoutBackupCount: null,
  };
}

async function loadSeasonTargets({
  repository,
}: Runtime): Promise<BackupTarget[]> {
  const [seasons, matchesWithoutBackup] = await Promise.all([
    repository.listSeasons(),
    repository.listMatchesWithoutBackup(),
  ]);
  return seasons.map(season => ({
    scope: {seasonId: season.id},
    name: season.name,
    details: joinDetails([
      describeSeason(season),
      translate('backup.matchCount', {count: season.matchCount}),
    ]),
    withoutBackupCount: matchesWithoutBackup.filter(
      ({seasonId}) => seasonId === season.id,
    ).length,
  }));
}

/** The match and its season, the one season, or without params every season. */
export async function loadBackupTargets(
  runtime: Runtime,
  params: RouteParams['backup'],
): Promise<BackupTarget[]> {
  const matchTargets =
    params.matchId === undefined
      ? []
      : [await loadMatchTarget(runtime, params.matchId)];
  const seasonId = matchTargets[0]?.scope.seasonId ?? params.seasonId;
  const seasonTargets = await loadSeasonTargets(runtime);
  return [
    ...matchTargets,
    ...seasonTargets.filter(
      ({scope}) => seasonId === undefined || scope.seasonId === seasonId,
    ),
  ];
}
