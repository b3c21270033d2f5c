import type {Player} from 'types/player';
import type {Season} from 'types/season';
import {formatMatchLabel} from 'formatting/matchLabels';
import {joinDetails} from 'formatting/details';
import {
  describePositions,
  describeSeason,
  formatRosterName,
} from 'formatting/seasons';
import {formatSetSummaries} from 'formatting/setSummaries';
import {translate} from 'i18n';
import type {
  MatchComparison,
  MatchCopySummary,
} from 'operations/backup/compareMatch';
import type {PlayerComparison} from 'operations/backup/comparePlayers';
import type {Comparison, Relation} from 'operations/backup/compareVersions';
import type {
  RestorePreview,
  SeasonComparison,
} from 'operations/backup/previewRestore';

/** A record that differs between the backup and this device, in words. */
export interface Change extends Comparison {
  title: string;
  relationLabel: string;
  incomingText: string;
  /** Null when the record is not on this device. */
  storedText: string | null;
}

const DISPLAY_ORDER: Relation[] = ['diverged', 'older', 'newer', 'added'];

function describeSeasonCopy(season: Season): string {
  return joinDetails([
    season.name,
    describeSeason(season),
    translate(`volleyball.presets.${season.rulePresetId}`),
  ]);
}

export function describePlayerCopy(player: Player): string {
  return joinDetails([
    player.name,
    translate('backup.preview.jerseyNumber', {jersey: player.jersey}),
    describePositions(player),
    player.active ? '' : translate('backup.preview.inactive'),
  ]);
}

function describeMatchCopy(summary: MatchCopySummary): string {
  return joinDetails([
    translate(`backup.preview.statuses.${summary.status}`),
    formatSetSummaries(summary.setScores),
    translate('backup.preview.rallyCount', {count: summary.rallyCount}),
  ]);
}

function describeRelation({
  id,
  relation,
}: Comparison): Pick<Change, 'id' | 'relation' | 'relationLabel'> {
  const relationLabel = translate(`backup.preview.relations.${relation}`);
  return {id, relation, relationLabel};
}

function describeSeasonChange(season: SeasonComparison): Change {
  return {
    ...describeRelation(season),
    title: translate('backup.preview.seasonDetails'),
    incomingText: describeSeasonCopy(season.incoming.value),
    storedText: season.stored && describeSeasonCopy(season.stored.value),
  };
}

function describePlayerChange(player: PlayerComparison): Change {
  const {incoming, stored} = player;
  return {
    ...describeRelation(player),
    title: formatRosterName((stored ?? incoming).value),
    // A new player's name is already the title.
    incomingText: describePlayerCopy(
      stored ? incoming.value : {...incoming.value, name: ''},
    ),
    storedText: stored && describePlayerCopy(stored.value),
  };
}

function describeMatchChange(match: MatchComparison): Change {
  const {relation, incomingSummary, storedSummary} = match;
  const title = formatMatchLabel(storedSummary ?? incomingSummary);
  const incomingTitle = formatMatchLabel(incomingSummary);
  const change = {
    ...describeRelation(match),
    title,
    incomingText: joinDetails([
      incomingTitle === title ? '' : incomingTitle,
      describeMatchCopy(incomingSummary),
    ]),
    storedText: storedSummary && describeMatchCopy(storedSummary),
  };
  const isStoredUnreadable = relation !== 'added' && storedSummary === null;
  return isStoredUnreadable
    ? {
        ...change,
        relationLabel: translate('backup.preview.damagedRelation'),
        storedText: translate('backup.preview.unreadableCopy'),
      }
    : change;
}

/** Conflicts come first. Identical records are left out. */
export function listChanges({
  season,
  players,
  matches,
}: RestorePreview): Change[] {
  const changes = [
    describeSeasonChange(season),
    ...matches.map(describeMatchChange).reverse(),
    ...players.map(describePlayerChange),
  ];
  return DISPLAY_ORDER.flatMap(relation =>
    changes.filter(change => change.relation === relation),
  );
}
