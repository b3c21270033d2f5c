import type {ClassifiedTouch} from 'types/analysis';
import type {Match} from 'types/match';
import type {Player} from 'types/player';
import type {Spot} from 'types/rally';
import {translate} from 'i18n';
import type {exportFiles} from 'i18n/en/exportFiles';
import {indexPlayersById} from 'rules/playersById';
import {acceptsSpot} from 'rules/rally/annotations';
import {findZone, getSpot} from 'rules/zones';
import type {AnalyzedMatch, AnalyzedRally} from 'stats/analyzeMatch';
import {getPassRating, getServeRating} from 'stats/touchRatings';
import type {Report} from 'stats/report';

import {formatCsvHeader, formatCsvRows, type CsvRow} from './csv';

interface TouchRecord {
  match: Match;
  rally: AnalyzedRally;
  touch: ClassifiedTouch;
  touchNumber: number;
  player: Player | undefined;
  spot: Spot | null;
}

type Column = [
  id: keyof typeof exportFiles.columns,
  getValue: (record: TouchRecord) => CsvRow[number],
];

/** Enumerated values are written as stable codes, for filters and pivot tables. */
const COLUMNS: Column[] = [
  ['date', ({match}) => match.date],
  ['opponent', ({match}) => match.opponent],
  ['set', ({rally}) => rally.set.index + 1],
  ['rally', ({rally}) => rally.entry.after.rallySeq],
  ['usScore', ({rally}) => rally.entry.after.usScore],
  ['themScore', ({rally}) => rally.entry.after.themScore],
  ['servingTeam', ({rally}) => rally.entry.event.servingTeam],
  ['rotation', ({rally}) => rally.entry.event.rotation],
  ['touch', ({touchNumber}) => touchNumber],
  ['team', ({touch}) => touch.team],
  ['number', ({touch, player}) => player?.jersey ?? touch.tap.opponentNumber],
  ['player', ({player}) => player?.name ?? null],
  ['kind', ({touch}) => touch.kind],
  ['result', ({touch}) => touch.result],
  [
    'reception',
    ({touch}) => Number(touch.isReception && touch.result !== 'dead'),
  ],
  ['attackAttempt', ({touch}) => Number(touch.isAttackAttempt)],
  ['assist', ({touch}) => Number(touch.isAssist)],
  [
    'passRating',
    ({touch}) => (touch.isReception ? getPassRating(touch) : null),
  ],
  [
    'serveRating',
    ({touch}) => (touch.kind === 'serve' ? getServeRating(touch) : null),
  ],
  ['x', ({spot}) => spot?.x ?? null],
  ['y', ({spot}) => spot?.y ?? null],
  ['zone', ({spot}) => spot && findZone(spot)],
  ['implied', ({touch}) => Number(touch.touchIndex === null)],
  ['pointTo', ({rally}) => rally.entry.event.pointTo],
  ['cause', ({rally}) => rally.analysis.cause],
  ['endingOnly', ({rally}) => Number(rally.entry.event.endingOnly)],
  ['videoSeconds', ({rally}) => rally.entry.event.videoSeconds],
];

const VALUE_GETTERS = COLUMNS.map(([, getValue]) => getValue);

function formatMatchRows(
  {state, sets}: AnalyzedMatch,
  players: readonly Player[],
): string {
  const playersById = indexPlayersById(players);
  const scoredRallies = sets
    .flatMap(({rallies}) => rallies)
    .filter(({analysis}) => analysis.cause !== null);
  return formatCsvRows(
    scoredRallies.flatMap(rally =>
      rally.analysis.touches.map((touch, index) => {
        const record = {
          match: state.log.match,
          rally,
          touch,
          touchNumber: index + 1,
          player: playersById.get(touch.playerId),
          spot: acceptsSpot(touch) ? getSpot(touch.tap) : null,
        };
        return VALUE_GETTERS.map(getValue => getValue(record));
      }),
    ),
  );
}

/** The file in parts, one for each match, so that a caller can yield to the screen between them. */
export function listTouchesCsvParts({
  matches,
  players,
}: Report): (() => string)[] {
  const writeHeader = (): string =>
    formatCsvHeader(
      COLUMNS.map(([id]) => translate(`exportFiles.columns.${id}`)),
    );
  return [
    writeHeader,
    ...matches.map(match => () => formatMatchRows(match, players)),
  ];
}
