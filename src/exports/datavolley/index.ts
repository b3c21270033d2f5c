import {format} from 'date-fns/format';
import {millisecondsToMinutes} from 'date-fns/millisecondsToMinutes';
import {parseISO} from 'date-fns/parseISO';
import removeAccents from 'remove-accents';

import type {Position} from 'types/player';
import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {
  GENERATOR,
  getMatchSource,
  type MatchSource,
} from 'exports/shared/matchSource';
import {getTeamCodes, splitPlayerName} from 'exports/shared/names';
import {replaceControlCharacters} from 'exports/shared/xml';
import {translate} from 'i18n';
import {getZoneOfSlot} from 'rules/rotation';
import {getTeamScore, isDecidingSet} from 'rules/scoring';
import type {AnalyzedSet} from 'stats/analyzeMatch';
import type {Report} from 'stats/report';

import {listScoutLines, PLACEHOLDER_JERSEYS} from './scoutLines';

/** The header always describes five sets. */
const SET_INDEXES = [0, 1, 2, 3, 4];
const PARTIAL_SCORES = {regular: [8, 16, 21], deciding: [5, 10, 12]};
const ROLES: Record<Position, number> = {
  L: 1,
  OH: 2,
  OPP: 3,
  MB: 4,
  S: 5,
  DS: 6,
};
const UNKNOWN_ROLE = 6;

/** Readers fail when these sections are missing or empty. */
const REQUIRED_SECTIONS = [
  '[3ATTACKCOMBINATION]',
  'V5;4;R;H;High ball left;;255;4912;F;;',
  '[3SETTERCALL]',
  'K1;;Quick in front;;255;3949;4454;4958;;;',
  '[3WINNINGSYMBOLS]',
  '=~~~#~~~=~~~~~~~=/~~#~~~=/~~#~~~=~~~~~~~=~~~~~~~=~~~~~~~',
  '[3RESERVE]',
];

interface ListedPlayer {
  jersey: string | number;
  firstName: string;
  lastName: string;
  role: number;
  /** The starting zone, '*' for a player who came on, or '' for one who did not play. */
  getStart: (set: AnalyzedSet) => string | number;
}

/** The format has no quoting, and its readers disagree on the encoding of accents. */
function cleanField(text: string): string {
  return replaceControlCharacters(removeAccents(text))
    .replace(/[;[\]"]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function formatSetLine(
  set: AnalyzedSet | undefined,
  {match, homeTeam, visitingTeam}: MatchSource,
): string {
  if (set === undefined) {
    return 'True;;;;;;';
  }
  const {entries, current, log} = set.state;
  const formatScore = (snapshot?: SetSnapshot): string =>
    snapshot
      ? `${getTeamScore(snapshot, homeTeam)}-${getTeamScore(snapshot, visitingTeam)}`
      : '';
  const partialScores = PARTIAL_SCORES[
    isDecidingSet(match, log.index) ? 'deciding' : 'regular'
  ].map(score =>
    formatScore(
      entries.find(
        ({after}) => Math.max(after.usScore, after.themScore) >= score,
      )?.after,
    ),
  );
  const startTimes = set.rallies.flatMap(
    ({entry}) => entry.event.startedAt ?? [],
  );
  const minutes = millisecondsToMinutes(
    Math.max(0, (startTimes.at(-1) ?? 0) - (startTimes[0] ?? 0)),
  );
  return `True;${partialScores.join(';')};${formatScore(current)};${minutes};`;
}

function listTeamPlayers(
  team: Team,
  {boxScore, state}: MatchSource,
): ListedPlayer[] {
  if (team === 'them') {
    return PLACEHOLDER_JERSEYS.map(jersey => ({
      jersey,
      firstName: 'Opponent',
      lastName: `Slot ${jersey}`,
      role: UNKNOWN_ROLE,
      getStart: () => jersey,
    }));
  }
  return boxScore.rows.map(({player}) => {
    const isLibero = state.log.sets.some(({liberoIds}) =>
      liberoIds.includes(player.id),
    );
    const position = isLibero
      ? 'L'
      : player.positions.find(other => other !== 'L');
    return {
      ...splitPlayerName(player),
      jersey: player.number,
      role: position ? ROLES[position] : UNKNOWN_ROLE,
      getStart({state: {log}, totals}) {
        const slot = log.lineup.indexOf(player.id);
        const substituteMark = totals.players[player.id] ? '*' : '';
        return slot >= 0
          ? getZoneOfSlot(log.startRotation, slot)
          : substituteMark;
      },
    };
  });
}

function listPlayerSections(source: MatchSource): string[] {
  let playerCount = 0;
  return [source.homeTeam, source.visitingTeam].flatMap((team, teamIndex) => {
    const teamLetter = teamIndex === 0 ? 'H' : 'V';
    const lines = listTeamPlayers(team, source).map(
      ({jersey, firstName, lastName, role, getStart}) => {
        playerCount += 1;
        const starts = SET_INDEXES.map(index => source.sets[index]).map(set =>
          set ? getStart(set) : '',
        );
        const names = `${cleanField(lastName)};${cleanField(firstName)}`;
        return `${teamIndex};${jersey};${playerCount};${starts.join(';')};${teamLetter}${jersey};${names};;${role === ROLES.L ? 'L' : ''};${role};False;;;`;
      },
    );
    return [`[3PLAYERS-${teamLetter}]`, ...lines];
  });
}

function listTeamLines({
  teamNames,
  homeTeam,
  visitingTeam,
  state,
}: MatchSource): string[] {
  const names = {
    us: cleanField(teamNames.us),
    them: cleanField(teamNames.them),
  };
  if (names.them === names.us) {
    names.them += ' 2';
  }
  return [homeTeam, visitingTeam].map(
    team =>
      `${getTeamCodes(teamNames)[team]};${names[team]};${state.setsWon[team]};;;;`,
  );
}

export function writeDataVolley(report: Report): string {
  const source = getMatchSource(report);
  const {match, season} = source;
  const date = format(parseISO(match.date), 'yyyy/MM/dd');
  const time = format(parseISO(match.createdAt), 'HH.mm.ss');
  const lines = [
    '[3DATAVOLLEYSCOUT]',
    'FILEFORMAT: 2.0',
    ...['GENERATOR', 'LASTCHANGE'].flatMap(prefix => [
      `${prefix}-DAY: ${date} ${time}`,
      `${prefix}-IDP: DVW`,
      `${prefix}-PRG: ${GENERATOR.name}`,
      `${prefix}-REL: ${GENERATOR.version}`,
      `${prefix}-VER:`,
      `${prefix}-NAM:`,
    ]),
    '[3MATCH]',
    `${date};${time};${season.year};${cleanField(match.tournament)};;;;;UTF-8;1;Z;0;`,
    ';;;;;;;;',
    '[3TEAMS]',
    ...listTeamLines(source),
    '[3MORE]',
    ';;;;;;',
    ';0;0;',
    '[3COMMENTS]',
    translate('exportFiles.dataVolleyFiller'),
    '[3SET]',
    ...SET_INDEXES.map(index => formatSetLine(source.sets[index], source)),
    ...listPlayerSections(source),
    ...REQUIRED_SECTIONS,
    '[3SCOUT]',
    ...listScoutLines(source),
  ];
  return `${lines.join('\r\n')}\r\n`;
}
