import {playScript} from '../../dev/replay/playScript';
import {tapScriptSchema} from '../../dev/replay/script';
import {SAMPLE_ROSTER} from '../../dev/sample/roster';
import {buildBoxScoreTable} from '../../src/formatting/tables/boxScoreTable';
import {BOX_SCORE_SUMMARY_IDS} from '../../src/stats/boxScoreColumns';
import {expect, getVisibleText, pressButtons, test} from './support/app';
import {executeSql, interceptDatabase} from './support/database';
import {
  chooseFromMore,
  expectRotation,
  expectScore,
  expectTrail,
  openLiveMatch,
  tapRallies,
} from './support/live';
import {addPlayers, createSeason} from './support/season';
import {openSampleMatchSetup, setUpMatch, startNextSet} from './support/setup';

/** Starts and ends on our serve, scores 5–3, and names nobody whose row matters. */
const RALLY_CYCLE = [
  'ace',
  'opp/2 3 5 12 kill',
  'opp/3 opp-point',
  'opp 3/2 5 15 error',
  'opp 7/3 5 12 opp=freeball 3 5 15 kill',
  'serve-error',
  'opp serve-error',
  'opp/1 opp-error',
];
const SET_RALLIES = Array(5).fill(RALLY_CYCLE).flat();
const LINEUP = [5, 12, 9, 15, 7, 21];

const INVENTED_MATCH = tapScriptSchema.parse({
  name: 'invented',
  rules: 'standard',
  bestOf: 3,
  roster: SAMPLE_ROSTER.slice(0, 7).map(player => ({
    ...player,
    number: Number(player.jersey),
  })),
  sets: [
    {lineup: LINEUP, liberos: [3], firstServer: 'us', events: SET_RALLIES},
    {
      lineup: LINEUP,
      liberos: [3],
      firstServer: 'them',
      events: ['opp 3/1 5 7 kill', ...SET_RALLIES.slice(1)],
    },
  ],
});

/** A cell's spoken label is "player, statistic: value", with a ratio's counts before its value. */
async function expectBoxScoreCells(page, labels) {
  const readLabels = () =>
    page
      .getByLabel(/, .+: /)
      .evaluateAll(cells =>
        cells.map(cell => cell.ariaLabel.replace(/: .*, /, ': ')),
      );
  await expect.poll(readLabels).toEqual(expect.arrayContaining(labels));
}

test('a match tapped from an empty app, with a mistake undone, gives the same box score as its replay', async ({
  page,
}) => {
  test.slow();
  const [firstSet, secondSet] = INVENTED_MATCH.sets;
  await page.goto('/');
  await createSeason(page);
  await addPlayers(page, SAMPLE_ROSTER.slice(0, 7));
  await pressButtons(page, 'New match');
  await setUpMatch(page, {bestOf: 3});
  await tapRallies(page, '9 block');
  await pressButtons(page, 'Undo', 'Undo');
  await tapRallies(page, ...firstSet.events);
  await pressButtons(page, 'Next set');
  await startNextSet(page);
  await tapRallies(page, ...secondSet.events);
  await expect(getVisibleText(page, '25–15, 25–15')).toBeVisible();
  await pressButtons(page, 'See the reports');

  const {report} = await playScript(INVENTED_MATCH);
  const {columns, rows, footerRows} = buildBoxScoreTable(
    report,
    BOX_SCORE_SUMMARY_IDS,
  );
  await expectBoxScoreCells(page, [
    '12 Ortiz, Hitting efficiency: .500',
    ...[...rows, ...footerRows].flatMap(({label, cells}) =>
      cells.map(({text}, index) => `${label}, ${columns[index].name}: ${text}`),
    ),
  ]);
});

test('acceptance: an ace scores, credits the server and keeps the rotation', async ({
  page,
}) => {
  await openLiveMatch(page);
  await tapRallies(page, '5 ace');
  await expectScore(page, 1, 0);
  await expectRotation(page, 1);
  await chooseFromMore(page, 'Reports');
  await expectBoxScoreCells(page, ['5 Lund, Aces: 1']);
});

test('acceptance: a side-out rotates us and credits the pass, the set and the kill', async ({
  page,
}) => {
  await openSampleMatchSetup(page);
  await setUpMatch(page, {firstServe: 'Them'});
  await tapRallies(page, 'opp 7/2 5 12 kill');
  await expectScore(page, 1, 0);
  await expectRotation(page, 2);
  await chooseFromMore(page, 'Reports');
  await expectBoxScoreCells(page, [
    '7 Novak, Receptions: 1',
    '7 Novak, Pass average: 2.00',
    '5 Lund, Assists: 1',
    '12 Ortiz, Kills: 1',
  ]);
});

test('acceptance: a relaunch reopens Live with the same score and the open rally', async ({
  page,
}) => {
  await interceptDatabase(page);
  await openLiveMatch(page);
  await tapRallies(page, 'ace', 'ace', 'serve-error', 'opp 3');
  await expect
    .poll(() =>
      executeSql(
        page,
        "SELECT json_array_length(payload, '$.touches') AS touchCount FROM events WHERE seq = 3",
      ),
    )
    .toEqual([{touchCount: 2}]);
  await page.goto('/');
  await expectScore(page, 2, 1);
  await expectTrail(page, ['Opp serve', '3 pass']);
});
