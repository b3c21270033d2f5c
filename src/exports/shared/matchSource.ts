import type {RallyAnalysis} from 'types/analysis';
import type {Match} from 'types/match';
import type {PlayersById} from 'types/player';
import type {Team} from 'types/rally';
import type {LogEntry, MatchState} from 'types/state';
import {getTeamNames} from 'formatting/names';
import {indexPlayersById} from 'rules/playersById';
import {getOtherTeam} from 'rules/scoring';
import type {AnalyzedSet} from 'stats/analyzeMatch';
import type {Report} from 'stats/report';

export const GENERATOR = {name: 'Rallybook', version: '1.0'};

/** A one-match report with the lookups that its exporters share. */
export interface MatchSource extends Report {
  match: Match;
  state: MatchState;
  playersById: PlayersById;
  teamNames: Record<Team, string>;
  /** At a neutral venue we are listed as the home team. */
  homeTeam: Team;
  visitingTeam: Team;
}

export function getMatchSource(report: Report): MatchSource {
  const state = report.matches[0]?.state;
  if (state === undefined || report.scope === 'season') {
    throw new Error(
      `Expected a report on one match, got scope=${report.scope}`,
    );
  }
  const {match} = state.log;
  const homeTeam = match.venue === 'away' ? 'them' : 'us';
  return {
    ...report,
    match,
    state,
    playersById: indexPlayersById(report.players),
    teamNames: getTeamNames(report.season, match.opponent),
    homeTeam,
    visitingTeam: getOtherTeam(homeTeam),
  };
}

export interface Play extends LogEntry {
  /** Null for an event that is not a rally. */
  analysis: RallyAnalysis | null;
}

/** A set's events in order, without its open and void rallies. */
export function listPlays({state, rallies}: AnalyzedSet): Play[] {
  const analysesById = new Map(
    rallies.map(({entry, analysis}) => [entry.event.id, analysis]),
  );
  return state.entries
    .filter(({event}) => event.type !== 'rally' || event.pointTo !== null)
    .map(entry => ({
      ...entry,
      analysis: analysesById.get(entry.event.id) ?? null,
    }));
}
