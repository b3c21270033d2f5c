import type {Match, MatchRules} from 'types/match';
import type {Player} from 'types/player';
import type {Refusal} from 'types/refusal';
import type {Season} from 'types/season';
import type {SetSetup} from 'types/set';
import type {MatchState} from 'types/state';
import {foldSet} from 'rules/foldSet';
import type {LateStart} from 'rules/lateStart';
import {
  carryOverLineup,
  createLineupDraft,
  type LineupDraft,
} from 'rules/lineupDraft';
import {RULE_PRESETS} from 'rules/presets';
import {proposeNextSetSetup} from 'rules/setSetup';
import {getOtherSide} from 'rules/sides';
import type {MatchDetails} from 'validation/match';

import {applyActions} from './actions/applyAction';
import type {MatchAction} from './actions/types';
import {createMatchState, startMatch} from './matches';
import {findReadableLog} from './readableLog';
import {loadSeasonRoster} from './roster';
import type {Runtime} from './runtime';

/** What Match Setup opens with. */
export interface MatchProposal {
  season: Season;
  activePlayers: Player[];
  /** The match that was set up last comes first. */
  earlierMatches: Match[];
  details: MatchDetails;
  lineup: LineupDraft;
}

export interface NewMatch {
  season: Season;
  details: MatchDetails;
  /** In mid-set, the court, serve and side as they are at `lateStart.score`. */
  setup: SetSetup;
  lateStart: LateStart;
}

/** The setting that holds the season's preset as it was when its last match was set up. */
function getLastPresetKey(season: Season): string {
  return `lastMatchPreset:${season.id}`;
}

async function proposeRules(
  {repository}: Runtime,
  season: Season,
  lastRules: MatchRules,
): Promise<MatchRules> {
  const lastPresetId =
    (await repository.loadSetting(getLastPresetKey(season))) ??
    lastRules.presetId;
  return lastPresetId === season.rulePresetId
    ? lastRules
    : RULE_PRESETS[season.rulePresetId];
}

async function proposeDetails(
  runtime: Runtime,
  season: Season,
  lastMatch: Match | undefined,
): Promise<MatchDetails> {
  const defaults = createMatchState(season, {}, runtime).log.match;
  if (lastMatch === undefined) {
    return defaults;
  }
  const {bestOf, format, switchSides, videoEnabled, endingsOnly} = lastMatch;
  // These describe the event rather than the team, so they last for one day.
  const {venue, tournament, scrimmage} =
    lastMatch.date === defaults.date ? lastMatch : defaults;
  return {
    ...defaults,
    bestOf,
    format,
    switchSides,
    videoEnabled,
    endingsOnly,
    venue,
    tournament,
    scrimmage,
    rules: await proposeRules(runtime, season, lastMatch.rules),
  };
}

/** Takes the first recorded set's players, since later sets often rest the starters. */
async function proposeLineup(
  runtime: Runtime,
  players: readonly Player[],
  lastMatch: Match | undefined,
): Promise<LineupDraft> {
  const defaults = createLineupDraft(players);
  // A damaged earlier match must not block a new one.
  const log =
    lastMatch && (await findReadableLog(runtime.repository, lastMatch.id));
  const firstSet = log?.sets.find(({recorded}) => recorded);
  if (!log || !firstSet) {
    return defaults;
  }
  const setup = proposeNextSetSetup(foldSet(firstSet, log.match), log.match);
  const {startRotation, firstServer, ourSide} = defaults;
  return {
    ...carryOverLineup(setup, players),
    startRotation,
    firstServer,
    ourSide,
  };
}

export async function proposeMatch(
  runtime: Runtime,
  seasonId: string,
): Promise<MatchProposal> {
  const {season, players} = await loadSeasonRoster(runtime, seasonId);
  const activePlayers = players.filter(({active}) => active);
  const earlierMatches = (await runtime.repository.listMatches(seasonId))
    .filter(({isUnreadable}) => !isUnreadable)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  const [details, lineup] = await Promise.all([
    proposeDetails(runtime, season, earlierMatches[0]),
    proposeLineup(runtime, activePlayers, earlierMatches[0]),
  ]);
  return {season, activePlayers, earlierMatches, details, lineup};
}

function listOpeningActions(
  setup: SetSetup,
  {skippedSets, score}: LateStart,
): MatchAction[] {
  const actions: MatchAction[] = [
    ...skippedSets.map(set => ({type: 'skipSet' as const, setup, ...set})),
    {type: 'startSet', setup},
  ];
  if (score !== null) {
    actions.push({
      type: 'adjustScore',
      usScore: score.us,
      themScore: score.them,
      servingTeam: setup.firstServer,
      rotation: setup.startRotation,
    });
  }
  return actions;
}

/** A set stores the side it began on, which is the other one once the deciding set's change has passed. */
function rewindSideChange(
  runtime: Runtime,
  {season, details, setup, lateStart}: NewMatch,
): SetSetup {
  const preview = applyActions(
    createMatchState(season, details, runtime),
    listOpeningActions(setup, lateStart),
    runtime,
  );
  const hasChangedSides =
    typeof preview !== 'string' &&
    preview.sets.at(-1)?.current.ourSide !== setup.ourSide;
  return hasChangedSides
    ? {...setup, ourSide: getOtherSide(setup.ourSide)}
    : setup;
}

export async function setUpMatch(
  runtime: Runtime,
  newMatch: NewMatch,
): Promise<MatchState | Refusal> {
  const {season, details, lateStart} = newMatch;
  await runtime.repository.saveSetting(
    getLastPresetKey(season),
    season.rulePresetId,
  );
  return startMatch(
    runtime,
    season,
    details,
    listOpeningActions(rewindSideChange(runtime, newMatch), lateStart),
  );
}
