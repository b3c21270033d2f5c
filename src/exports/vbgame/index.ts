import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import {
  GENERATOR,
  getMatchSource,
  type MatchSource,
} from 'exports/shared/matchSource';
import {getTeamCodes} from 'exports/shared/names';
import {buildXml} from 'exports/shared/xml';
import {getTeamScore} from 'rules/scoring';
import type {Report} from 'stats/report';

import {buildPlays} from './plays';
import {buildTeam} from './teams';

function formatFlag(value: boolean): string {
  return value ? 'Y' : 'N';
}

function buildVenue(
  {match, teamNames, homeTeam, visitingTeam}: MatchSource,
  date: string,
): object {
  const teamCodes = getTeamCodes(teamNames);
  return {
    attributes: {
      gameid: '',
      visid: teamCodes[visitingTeam],
      visname: teamNames[visitingTeam],
      homeid: teamCodes[homeTeam],
      homename: teamNames[homeTeam],
      date,
      location: '',
      arena: '',
      start: format(parseISO(match.createdAt), 'h:mm a'),
      attend: 0,
      schednote: match.tournament,
      leaguegame: 'N',
      neutralgame: formatFlag(match.venue === 'neutral'),
    },
    officials: '',
  };
}

function buildStatus({state, homeTeam, visitingTeam}: MatchSource): object {
  const current = state.sets.at(-1)?.current;
  return {
    attributes: {
      complete: formatFlag(state.status === 'final'),
      vscore: state.setsWon[visitingTeam],
      hscore: state.setsWon[homeTeam],
      game: state.sets.length,
      ...(current && {
        serving: current.servingTeam === homeTeam ? 'H' : 'V',
        vpoints: getTeamScore(current, visitingTeam),
        hpoints: getTeamScore(current, homeTeam),
      }),
    },
  };
}

/** In this format a "game" is a set. */
export function writeVbgame(report: Report): string {
  const source = getMatchSource(report);
  const date = format(parseISO(source.match.date), 'MM/dd/yyyy');
  return buildXml({
    vbgame: {
      attributes: {
        source: GENERATOR.name,
        version: GENERATOR.version,
        generated: date,
      },
      venue: buildVenue(source, date),
      status: buildStatus(source),
      team: [
        buildTeam(source, source.visitingTeam),
        buildTeam(source, source.homeTeam),
      ],
      plays: buildPlays(source),
    },
  });
}
