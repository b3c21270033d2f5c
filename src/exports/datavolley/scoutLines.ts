import type {Team} from 'types/rally';
import type {SetSnapshot} from 'types/state';
import {
  listPlays,
  type MatchSource,
  type Play,
} from 'exports/shared/matchSource';
import {
  findSetterZone,
  getNextRotation,
  getPlayerInZone,
  getZoneOfSlot,
  SERVING_ZONE,
} from 'rules/rotation';
import {getTeamScore} from 'rules/scoring';
import {alignWithRally} from 'rules/serving';
import type {AnalyzedSet} from 'stats/analyzeMatch';

import {listTouchCodes} from './touchCodes';

/** The opponent has no roster, so six placeholders rotate in its place. The first stands for its setter. */
export const PLACEHOLDER_JERSEYS = ['1', '2', '3', '4', '5', '6'];
const ZONES = [1, 2, 3, 4, 5, 6];
const UNKNOWN_JERSEY = '$$';

/** One team's jerseys in zones 1–6. */
interface TeamCourt {
  jerseys: string[];
  setterZone: number;
}

type Court = Record<Team, TeamCourt>;

interface ScoutLine {
  team: Team;
  /** Without the leading team character. */
  code: string;
  court: Court;
  endCoordinate?: string | null;
  videoSeconds?: number | null;
}

function padNumber(value: string | number | undefined): string {
  return String(value ?? UNKNOWN_JERSEY).padStart(2, '0');
}

function getCourt(
  {lineup, rotation}: SetSnapshot,
  theirRotation: number,
  set: AnalyzedSet,
  {playersById}: MatchSource,
): Court {
  return {
    us: {
      jerseys: ZONES.map(zone =>
        String(
          playersById.get(getPlayerInZone(lineup, rotation, zone))?.number ??
            '',
        ),
      ),
      setterZone:
        findSetterZone(lineup, rotation, set.state.log.setterIds) ??
        getZoneOfSlot(rotation, 0),
    },
    them: {
      jerseys: ZONES.map(zone =>
        getPlayerInZone(PLACEHOLDER_JERSEYS, theirRotation, zone),
      ),
      setterZone: getZoneOfSlot(theirRotation, 0),
    },
  };
}

/** Announces each setter and setter position that differs from `previous`, which is null at the start of a set. */
function listSetterLines(
  previous: Court | null,
  court: Court,
  {homeTeam, visitingTeam}: MatchSource,
): ScoutLine[] {
  const listCodes = ({jerseys, setterZone}: TeamCourt): string[] => [
    `P${padNumber(jerseys[setterZone - 1])}`,
    `z${setterZone}`,
  ];
  return [homeTeam, visitingTeam].flatMap(team =>
    listCodes(court[team])
      .filter(
        code => previous === null || !listCodes(previous[team]).includes(code),
      )
      .map(code => ({team, code: previous ? code : `${code}>LUp`, court})),
  );
}

function listPointLines(
  {event, after, analysis}: Play,
  winner: Team,
  court: Court,
  source: MatchSource,
): ScoutLine[] {
  const getVideoSeconds = (offsetMs: number): number | null =>
    event.type === 'rally' && event.videoSeconds !== null
      ? Math.floor(event.videoSeconds + offsetMs / 1000)
      : null;
  const touchLines = listTouchCodes(analysis, winner).map(
    ({team, playerId, code, endCoordinate, offsetMs}) => {
      const isTheirServe = team === 'them' && code.startsWith('S');
      const jersey = isTheirServe
        ? court.them.jerseys[SERVING_ZONE - 1]
        : source.playersById.get(playerId)?.number;
      return {
        team,
        code: padNumber(jersey) + code,
        court,
        endCoordinate,
        videoSeconds: getVideoSeconds(offsetMs),
      };
    },
  );
  const score = [source.homeTeam, source.visitingTeam]
    .map(team => padNumber(getTeamScore(after, team)))
    .join(':');
  return [
    ...touchLines,
    {
      team: winner,
      code: `p${score}`,
      court,
      videoSeconds: touchLines.at(-1)?.videoSeconds,
    },
  ];
}

function listSetLines(set: AnalyzedSet, source: MatchSource): ScoutLine[] {
  let theirRotation = 1;
  let court = getCourt(
    set.state.entries[0]?.before ?? set.state.current,
    theirRotation,
    set,
    source,
  );
  const lines = listSetterLines(null, court, source);
  const moveCourtTo = (snapshot: SetSnapshot): ScoutLine[] => {
    const previous = court;
    court = getCourt(snapshot, theirRotation, set, source);
    return listSetterLines(previous, court, source);
  };
  for (const play of listPlays(set)) {
    const {event, before, after} = play;
    const start =
      event.type === 'rally' ? alignWithRally(before, event) : before;
    lines.push(...moveCourtTo(start));
    if (
      (event.type === 'rally' || event.type === 'barePoint') &&
      event.pointTo !== null
    ) {
      lines.push(...listPointLines(play, event.pointTo, court, source));
      if (event.pointTo === 'them' && start.servingTeam === 'us') {
        theirRotation = getNextRotation(theirRotation);
      }
    } else if (event.type === 'timeout') {
      lines.push({team: event.team, code: 'T', court});
    } else if (event.type === 'substitution') {
      const jerseys = [event.outId, event.inId].map(playerId =>
        padNumber(source.playersById.get(playerId)?.number),
      );
      const setterLines = moveCourtTo(after);
      lines.push(
        {team: 'us', code: `c${jerseys.join(':')}`, court},
        ...setterLines,
      );
    }
  }
  return lines;
}

function formatScoutLine(
  {team, code, court, endCoordinate, videoSeconds}: ScoutLine,
  setNumber: number,
  {homeTeam, visitingTeam}: MatchSource,
): string {
  const coordinates = endCoordinate ? `-1-1;-1-1;${endCoordinate}` : ';;';
  const setterZones = `${court[homeTeam].setterZone};${court[visitingTeam].setterZone}`;
  const video = typeof videoSeconds === 'number' ? `1;${videoSeconds}` : ';';
  const jerseys = [
    ...court[homeTeam].jerseys,
    ...court[visitingTeam].jerseys,
  ].join(';');
  return `${team === homeTeam ? '*' : 'a'}${code};;;;${coordinates};;${setNumber};${setterZones};${video};;${jerseys};`;
}

/** Every line has 26 fields, each followed by a semicolon. */
export function listScoutLines(source: MatchSource): string[] {
  return source.sets.flatMap((set, index) => {
    const setNumber = index + 1;
    const lines = listSetLines(set, source).map(line =>
      formatScoutLine(line, setNumber, source),
    );
    const isOver =
      set.state.status === 'final' || setNumber < source.sets.length;
    return isOver
      ? [...lines, `**${setNumber}set;;;;;;;;${setNumber + 1}${';'.repeat(18)}`]
      : lines;
  });
}
