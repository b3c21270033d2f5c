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

/** Endings do not show these. MaxPreps takes a number as true, and leaves an absent field as it is. */
const IN_PLAY_FIELD_NAMES = [
  'AttacksAttempts',
  'ServingReceivedSuccess',
  'BallHandlingAttempt',
  'Digs',
];

/** Without a `supplierId` the header is the first line. The format has no Team row. */
export function writeMaxPreps(
  {boxScore, totals}: Report,
  supplierId: string = '',
): string {
  const hasOnlyEndings =
    totals.rallyCount > 0 && totals.endingOnlyRallyCount === totals.rallyCount;
  const fields = Object.entries(FIELDS).filter(
    ([name]) => !(hasOnlyEndings && IN_PLAY_FIELD_NAMES.includes(name)),
  );
  const table = Papa.unparse(
    [
      ['Jersey', ...fields.map(([name]) => name)],
      ...boxScore.rows.map(({player, counts}) => [
        player.jersey,
        ...fields.map(([, getValue]) => getValue(counts)),
      ]),
    ],
    {delimiter: '|'},
  );
  return `${[supplierId.trim(), table].filter(Boolean).join('\r\n')}\r\n`;
}
