import type {PlayerCounts} from 'stats/playerCounts';
import {countPlayerBlocks} from 'stats/ratios';

import type {ReplayResult} from './playScript';

function summarizePlayer(counts: PlayerCounts): Record<string, number> {
  return {
    SP: counts.setsPlayed,
    K: counts.attack.kills,
    E: counts.attack.errors,
    TA: counts.attack.attempts,
    A: counts.assists,
    SA: counts.aces,
    SE: counts.serveErrors,
    SrvAtt: counts.serveAttempts,
    Rec: counts.receptions,
    RE: counts.receptionErrors,
    D: counts.digs,
    BLK: countPlayerBlocks(counts),
  };
}

export function summarizeReplay({report, refused}: ReplayResult): object {
  const {sets, matches, allRotations, boxScore} = report;
  return {
    sets: sets.map(({state}) => [
      state.current.usScore,
      state.current.themScore,
    ]),
    setsWon: matches.flatMap(({state}) => [
      state.setsWon.us,
      state.setsWon.them,
    ]),
    sideOuts: [allRotations.sideOuts, allRotations.receives],
    refused,
    kinds: sets.flatMap(({rallies}) =>
      rallies.map(({analysis}) =>
        analysis.touches
          .filter(
            ({team, kind, touchIndex}) =>
              team === 'us' && (touchIndex !== null || kind === 'serve'),
          )
          .map(({kind}) => kind),
      ),
    ),
    players: Object.fromEntries(
      boxScore.rows.map(({player, counts}) => [
        player.number,
        summarizePlayer(counts),
      ]),
    ),
  };
}
