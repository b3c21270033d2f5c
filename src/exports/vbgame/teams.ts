import type {Player} from 'types/player';
import type {Team} from 'types/rally';
import {type MatchSource} from 'exports/shared/matchSource';
import {getTeamCodes, splitPlayerName} from 'exports/shared/names';
import {formatEfficiency} from 'formatting/numbers';
import {getTeamScore} from 'rules/scoring';
import type {PlayerCounts} from 'stats/playerCounts';
import {
  countPlayerBlocks,
  countPoints,
  countTeamBlocks,
  getAttackEfficiency,
} from 'stats/ratios';
import {sumPlayerCounts} from 'stats/sum';

const TEAM_PLAYER_ATTRIBUTES = {
  uni: 'TM',
  code: 'TM',
  name: 'Team',
  checkname: 'TEAM',
};

export function formatFullName({name, jersey}: Player): string {
  return name || `#${jersey}`;
}

/** The format defines `pct` by the other three attributes, so it includes endings-only rallies. */
function buildAttackAttributes(counts: PlayerCounts): object {
  const {kills, errors, attempts} = counts.attack;
  const efficiency = getAttackEfficiency(counts.attack);
  return {
    k: kills,
    e: errors,
    ta: attempts,
    pct: efficiency.denominator === 0 ? '.000' : formatEfficiency(efficiency),
  };
}

function buildStatistics(
  counts: PlayerCounts,
  totalBlocks: string = String(countPlayerBlocks(counts)),
): object {
  return {
    attack: {attributes: buildAttackAttributes(counts)},
    set: {
      attributes: {
        a: counts.assists,
        e: counts.ballHandlingErrors,
        ta: counts.setAttempts,
      },
    },
    serve: {
      attributes: {
        sa: counts.aces,
        se: counts.serveErrors,
        ta: counts.serveAttempts,
      },
    },
    defense: {
      attributes: {
        dig: counts.digs,
        re: counts.receptionErrors,
        ta: counts.receptions,
      },
    },
    block: {
      attributes: {
        bs: counts.soloBlocks,
        ba: counts.blockAssists,
        be: counts.blockErrors,
        tb: totalBlocks,
      },
    },
    misc: {
      attributes: {
        bhe: counts.ballHandlingErrors,
        pts: countPoints(counts).toFixed(1),
      },
    },
  };
}

function buildOurPlayers({boxScore, state}: MatchSource): object[] {
  const recordedSets = state.log.sets.filter(({recorded}) => recorded);
  return boxScore.rows.map(({player, counts}) => {
    const {firstName, lastName} = splitPlayerName(player);
    return {
      attributes: {
        uni: player.jersey,
        code: player.jersey,
        name: formatFullName(player),
        checkname: [lastName, firstName]
          .filter(Boolean)
          .join(',')
          .toUpperCase(),
        gp: counts.setsPlayed,
        ...(recordedSets[0]?.lineup.includes(player.id) && {ms: 1}),
        ...(recordedSets.some(({liberoIds}) =>
          liberoIds.includes(player.id),
        ) && {libero: 'Y'}),
      },
      ...buildStatistics(counts),
    };
  });
}

/** The opponent has no roster, so all of its figures stand on its Team player. */
export function buildTeam(source: MatchSource, team: Team): object {
  const {sets, boxScore, state, teamNames, homeTeam, totals} = source;
  const isUs = team === 'us';
  const teamCounts = isUs ? boxScore.total : boxScore.opponent;
  const setScores = sets.map(set => getTeamScore(set.state.current, team));
  const teamPlayer = {
    attributes: {...TEAM_PLAYER_ATTRIBUTES, gp: totals.setCount},
    ...buildStatistics(isUs ? boxScore.team : teamCounts),
  };
  return {
    attributes: {
      vh: team === homeTeam ? 'H' : 'V',
      id: getTeamCodes(teamNames)[team],
      name: teamNames[team],
      code: '',
      record: '',
    },
    linescore: {
      attributes: {line: setScores.join(','), score: state.setsWon[team]},
      linegame: setScores.map((points, index) => ({
        attributes: {game: index + 1, points},
      })),
    },
    attackbygame: {
      attackgame: sets.map((set, index) => ({
        attributes: {
          game: index + 1,
          ...buildAttackAttributes(
            sumPlayerCounts(
              Object.values(isUs ? set.totals.players : set.totals.opponents),
            ),
          ),
        },
      })),
    },
    totals: buildStatistics(teamCounts, countTeamBlocks(teamCounts).toFixed(1)),
    player: isUs ? [...buildOurPlayers(source), teamPlayer] : [teamPlayer],
  };
}
