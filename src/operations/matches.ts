import type {Match} from 'types/match';
import type {Refusal} from 'types/refusal';
import type {Season} from 'types/season';
import type {MatchState} from 'types/state';
import {formatIsoDate} from 'formatting/dates';
import {foldMatch} from 'rules/foldMatch';
import {DEFAULT_MATCH_SETTINGS, RULE_PRESETS} from 'rules/presets';

import {applyActions} from './actions/applyAction';
import type {
  ActionEnvironment,
  MatchAction,
  MatchChanges,
} from './actions/types';
import type {Runtime} from './runtime';

/** A match with the season's rules and the default format, before its first set. Stores nothing. */
export function createMatchState(
  season: Season,
  details: MatchChanges,
  {clock, ids}: ActionEnvironment,
): MatchState {
  const now = new Date(clock.getTime());
  const match: Match = {
    opponent: '',
    date: formatIsoDate(now),
    ...DEFAULT_MATCH_SETTINGS,
    rules: RULE_PRESETS[season.rulePresetId],
    ...details,
    id: ids.createId(),
    seasonId: season.id,
    createdAt: now.toISOString(),
  };
  return foldMatch({match, sets: []});
}

export function storeMatchState(
  {repository, clock}: Runtime,
  state: MatchState,
): Promise<void> {
  return repository.saveMatch({
    previous: null,
    next: state,
    changedAt: new Date(clock.getTime()).toISOString(),
  });
}

/** Stores a new match with its `openingActions`, at least `startSet`, in one transaction. */
export async function startMatch(
  runtime: Runtime,
  season: Season,
  details: MatchChanges,
  openingActions: readonly MatchAction[],
): Promise<MatchState | Refusal> {
  const result = applyActions(
    createMatchState(season, details, runtime),
    openingActions,
    runtime,
  );
  if (typeof result !== 'string') {
    await storeMatchState(runtime, result);
  }
  return result;
}

export async function deleteMatch(
  {repository, writeQueue, recorders}: Runtime,
  matchId: string,
): Promise<void> {
  await writeQueue.flushOrThrow();
  await repository.deleteMatch(matchId);
  recorders.evictRecorder(matchId);
}
