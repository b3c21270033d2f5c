import Papa from 'papaparse';

import type {PlayerCounts} from 'stats/playerCounts';
import type {Report} from 'stats/report';

const FIELDS: Record<string, (counts: PlayerCounts) => number> = {
  MatchGamesPlayed: counts => counts.setsPlayed,
  TotalServes: counts => counts.serveAttempts,
  ServingAces: counts => counts.aces,
  ServingErrors: counts => counts.serveErrors,
  ServingPoints: counts => counts.servePoints,
  AttacksAttempts: counts => counts.attack.attempts,
  AttacksKills: counts => counts.attack.kills,
  AttacksErrors: counts => counts.attack.errors,
  ServingReceivedSuccess: counts => counts.receptions - counts.receptionErrors,
  ServingReceivedErrors: counts => counts.receptionErrors,
  BlocksSolo: counts => counts.soloBlocks,
  BlocksAssists: counts => counts.blockAssists,
  BlocksErrors: counts => counts.blockErrors,
  // The field includes every assist and error, also those made with a pass or dig.
  BallHandlingAttempt: counts =>
    Math.max(counts.setAttempts, counts.assists + counts.ballHandlingErrors),
  Assists: counts => counts.assists,
  AssistsErrors: counts => counts.ballHandlingErrors,
  Digs: counts => counts.digs,
  DigsErrors: counts => counts.digErrors,
};

/** Without a `supplierId` the header is the first line. The format has no Team row. */
export function writeMaxPreps(
  {boxScore}: Report,
  supplierId: string = '',
): string {
  const table = Papa.unparse(
    [
      ['Jersey', ...Object.keys(FIELDS)],
      ...boxScore.rows.map(({player, counts}) => [
        player.jersey,
        ...Object.values(FIELDS).map(getValue => getValue(counts)),
      ]),
    ],
    {delimiter: '|'},
  );
  return `${[supplierId.trim(), table].filter(Boolean).join('\r\n')}\r\n`;
}
