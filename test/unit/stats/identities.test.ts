import fc from 'fast-check';

import {UNKNOWN_PLAYER_ID} from 'types/rally';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {analyzeMatch} from 'stats/analyzeMatch';
import {buildMatchReport, buildSeasonReport} from 'stats/report';
import {sumTotals} from 'stats/sum';

import {TEST_PLAYERS, TEST_ROSTER} from '../../support/matches';
import {
  playRandomMatch,
  PROPERTY_OPTIONS,
  walkArbitrary,
} from '../../support/randomActions';

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const listScoredRallies = ({sets}) =>
  sets.flatMap(({rallies}) => rallies).filter(({analysis}) => analysis.cause);

const countAttacksInPlay = (report, attackingTeam) =>
  listScoredRallies(report)
    .flatMap(({analysis}) => analysis.touches)
    .filter(
      ({team, isAttackAttempt, result}) =>
        team === attackingTeam && isAttackAttempt && result === 'inPlay',
    ).length;

let reports;

beforeAll(() => {
  reports = fc
    .sample(walkArbitrary, {...PROPERTY_OPTIONS, numRuns: 150})
    .map(walk => analyzeMatch(playRandomMatch(walk).getState()))
    .map(match => buildMatchReport(TEST_ROSTER, match));
});

describe.each([
  {team: 'us', row: 'total', otherRow: 'opponent'},
  {team: 'them', row: 'opponent', otherRow: 'total'},
])('in any match, for $team', ({team, row, otherRow}) => {
  test('attempts are kills, errors and attacks kept in play', () => {
    for (const report of reports) {
      const {attempts, kills, errors} = report.boxScore[row].attack;
      expect(attempts).toBe(kills + errors + countAttacksInPlay(report, team));
    }
  });

  test("aces equal the other team's reception errors", () => {
    for (const {boxScore} of reports) {
      expect(boxScore[row].aces).toBe(boxScore[otherRow].receptionErrors);
    }
  });

  test('points by cause add up to the score', () => {
    for (const {totals, sets} of reports) {
      expect(sumValues(Object.values(totals.points[team]))).toBe(
        sumValues(sets.map(({state}) => state.current[`${team}Score`])),
      );
    }
  });

  test('points by cause equal the box score', () => {
    for (const {boxScore, totals} of reports) {
      const other = boxScore[otherRow];
      expect(totals.points[team]).toMatchObject({
        kill: boxScore[row].attack.kills,
        ace: boxScore[row].aces,
        block: other.attacksBlocked,
        serveError: other.serveErrors,
        attackError: other.attack.errors - other.attacksBlocked,
        ballHandlingError: other.ballHandlingErrors,
      });
    }
  });

  test('a block point is one solo block, or two or three block assists', () => {
    for (const {boxScore, totals} of reports) {
      const {soloBlocks, blockAssists} = boxScore[row];
      const sharedBlockCount = totals.points[team].block - soloBlocks;
      expect(blockAssists).toBeGreaterThanOrEqual(2 * sharedBlockCount);
      expect(blockAssists).toBeLessThanOrEqual(3 * sharedBlockCount);
    }
  });
});

describe('in any match', () => {
  test('assists do not exceed kills', () => {
    for (const {boxScore} of reports) {
      const {assists, attack} = boxScore.total;
      expect(assists).toBeLessThanOrEqual(attack.kills);
    }
  });

  test('our digs do not exceed their attacks kept in play', () => {
    for (const report of reports) {
      expect(report.boxScore.total.digs).toBeLessThanOrEqual(
        countAttacksInPlay(report, 'them'),
      );
    }
  });

  test('each scored rally has one serve', () => {
    for (const report of reports) {
      const {total, opponent} = report.boxScore;
      expect(total.serveAttempts + opponent.serveAttempts).toBe(
        listScoredRallies(report).length,
      );
    }
  });

  test("the totals equal the sum of the sets' totals", () => {
    for (const {totals, sets} of reports) {
      expect(totals).toEqual(sumTotals(sets.map(set => set.totals)));
    }
  });

  test('a rally has the same analysis within its set as alone', () => {
    for (const {matches, sets} of reports) {
      const {rules} = matches[0].state.log.match;
      for (const {entry, set, analysis} of sets.flatMap(
        ({rallies}) => rallies,
      )) {
        expect(analysis).toEqual(analyzeRallyEntry(entry, set, rules));
      }
    }
  });

  test('each credit goes to a roster player or to Team', () => {
    const expectedIds = [UNKNOWN_PLAYER_ID, ...TEST_PLAYERS.map(({id}) => id)];
    for (const {totals} of reports) {
      expect(expectedIds).toEqual(
        expect.arrayContaining(Object.keys(totals.players)),
      );
    }
  });
});

test('a season equals the sum of its matches', () => {
  const listCounters = counts =>
    Object.values(counts).flatMap(value =>
      typeof value === 'number' ? value : listCounters(value),
    );
  const listReportCounters = ({boxScore, allRotations, totals}) =>
    listCounters([
      boxScore.total,
      boxScore.opponent,
      allRotations,
      totals.points,
    ]);
  const expected = reports
    .map(listReportCounters)
    .reduce((sums, counters) =>
      sums.map((sum, index) => sum + counters[index]),
    );

  const season = buildSeasonReport(
    TEST_ROSTER,
    reports.flatMap(({matches}) => matches),
  );

  expect(listReportCounters(season)).toEqual(expected);
});
