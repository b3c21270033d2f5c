import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {chooseFromMore, openLiveMatch, tapRallies} from './support/live';
import {getField, openSeason, selectTab} from './support/season';

const HEADINGS_BY_TAB = {
  'Box score': 'Where the points came from',
  Rotations: 'Score flow',
  Ratings: 'Pass ratings',
  Charts: 'Our attacks',
  Opponent: 'Their attacks',
};
const KILL_BY_12 = '5 opp 7 5 12 kill';

const getRowLabels = page => page.getByTestId('row-labels').getByText(/^\d+ /);

async function openLiveReports(page, ...rallies) {
  await openLiveMatch(page);
  await tapRallies(page, ...rallies);
  await chooseFromMore(page, 'Reports');
}

async function openSampleSeason(page) {
  await page.goto('/?sample');
  await openSeason(page);
}

async function openFinalReports(page) {
  await openSampleSeason(page);
  await page
    .getByRole('button', {name: /^(Won|Lost)/i})
    .first()
    .click();
}

test('acceptance: 5 kills and 2 errors in 10 attacks show .300 in the box score', async ({
  page,
}) => {
  await openLiveReports(
    page,
    ...Array(5).fill(KILL_BY_12),
    '5 opp 7 5 12 opp 7 5 12 opp 7 5 12 opp 7 5 12 error',
    'opp 7 5 12 error',
  );
  await expect(getButton(page, '12 Ortiz, Attack attempts: 10')).toBeVisible();
  await expect(
    getButton(page, '12 Ortiz, Hitting efficiency: .300'),
  ).toHaveText('.300');
});

test('a heading sorts the box score with the highest value first', async ({
  page,
}) => {
  await openLiveReports(page, KILL_BY_12);
  await pressButtons(page, 'K, Kills');
  await expect(getRowLabels(page).first()).toHaveText('12 Ortiz');
});

test('a second tap on a heading reverses the order', async ({page}) => {
  await openLiveReports(page, KILL_BY_12);
  await pressButtons(page, 'K, Kills', 'K, Kills, highest first');
  await expect(getRowLabels(page).last()).toHaveText('12 Ortiz');
});

test('a heading explains its abbreviation', async ({page}) => {
  await openLiveReports(page, 'ace');
  await pressButtons(page, 'TA, Attack attempts');
  await expect(page.getByText(/^Attack attempts: Every ball/)).toBeVisible();
});

test('the player column stays in position while the values scroll', async ({
  page,
}) => {
  await openLiveReports(page, 'ace');
  const {x} = await getRowLabels(page).first().boundingBox();
  await getButton(page, 'PTS, Points').scrollIntoViewIfNeeded();
  await expect(getButton(page, 'K, Kills')).not.toBeInViewport();
  expect(await getRowLabels(page).first().boundingBox()).toMatchObject({x});
});

test('a rally corrected from its number changes the list and the report', async ({
  page,
}) => {
  await openLiveReports(page, KILL_BY_12, KILL_BY_12);
  await pressButtons(page, '12 Ortiz, Kills: 2');
  await page.getByTestId('rally-list').getByRole('button').last().click();
  await page.getByText('Error', {exact: true}).filter({visible: true}).click();
  await pressButtons(page, 'Save');
  await expect(getVisibleText(page, '12 Ortiz · 1 rally')).toBeVisible();
  await pressButtons(page, 'Back');
  await expect(getButton(page, '12 Ortiz, Kills: 1')).toBeVisible();
});

test('a finished match opens on Live, where its last point can be undone', async ({
  page,
}) => {
  await openFinalReports(page);
  await pressButtons(page, 'Live', 'Undo');
  await chooseFromMore(page, 'Reports');
  await expect(
    page.getByRole('radio', {name: /^Whole match, Sets/}),
  ).toBeVisible();
});

test('a name containing markup is drawn as text in a chart', async ({page}) => {
  await openSampleSeason(page);
  await selectTab(page, 'Roster');
  await page.getByRole('button', {name: /Novak/}).click();
  await getField(page, 'Name').fill('</script>');
  await pressButtons(page, 'Save');
  await selectTab(page, 'Reports');
  await selectTab(page, 'Ratings');
  await expect(
    page
      .getByTitle(/^Pass ratings/)
      .contentFrame()
      .getByText('7 </script>'),
  ).toBeVisible();
});

test('the score flow draws each set', async ({page}) => {
  await openFinalReports(page);
  await selectTab(page, 'Rotations');
  const setCount = await page.getByRole('radio', {name: /^Set \d/}).count();
  await expect(
    page
      .getByTitle(/^Score flow/)
      .contentFrame()
      .getByText(/^Set \d: /),
  ).toHaveCount(setCount);
});

for (const [tab, heading] of Object.entries(HEADINGS_BY_TAB)) {
  test(`the ${tab} tab is accessible`, async ({page}) => {
    await openFinalReports(page);
    await selectTab(page, tab);
    await expect(getVisibleText(page, heading)).toBeVisible();
    await expectAccessible(page);
  });
}

test('the rally list is accessible', async ({page}) => {
  await openLiveReports(page, KILL_BY_12);
  await pressButtons(page, '12 Ortiz, Kills: 1');
  await expect(page.getByTestId('rally-list')).toBeVisible();
  await expectAccessible(page);
});
