import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
  VIEWPORTS,
} from './support/app';
import {chooseFromMore, tapRallies} from './support/live';
import {openSeason, selectTab} from './support/season';
import {openSampleSeasonReport} from './support/seasonReport';
import {getChoice, setUpMatch} from './support/setup';

const PREVIOUS_LINEUP = {lineup: []};

async function launchIntoSeason(page) {
  await page.goto('/?sample=roster');
  await openSeason(page);
}

/** Records attacks by 12 Ortiz, ends the match before any set is won, and returns to the Season scene. */
async function recordDrawnMatch(page, killCount, attemptCount, setup = {}) {
  await pressButtons(page, 'New match');
  await setUpMatch(page, setup);
  await tapRallies(
    page,
    ...Array(killCount).fill('opp 7 5 12 kill'),
    ...Array(attemptCount - killCount).fill('opp 7 5 12 opp opp-point'),
  );
  await chooseFromMore(page, 'End Match');
  await pressButtons(page, 'End Match', 'Back');
}

async function openSeasonReport(page) {
  await selectTab(page, 'Reports');
  // Scripted taps outpace the browser database, and the report waits for their writes.
  await expect(getButton(page, 'Filter')).toBeVisible({timeout: 60_000});
}

async function expectHitting(page, attemptCount, efficiency) {
  await expect(
    getButton(page, `12 Ortiz, Attack attempts: ${attemptCount}`),
  ).toBeVisible();
  await expect(
    getButton(page, `12 Ortiz, Hitting efficiency: ${efficiency}`),
  ).toBeVisible();
}

const expectMatchCount = (page, matchCount) =>
  expect(
    page.getByText(`Sample season · ${matchCount} final match`),
  ).toBeVisible();

test('acceptance: 3 of 10 and 7 of 10 give .500 on 20 attempts', async ({
  page,
}) => {
  await launchIntoSeason(page);
  await recordDrawnMatch(page, 3, 10);
  await recordDrawnMatch(page, 7, 10, PREVIOUS_LINEUP);
  await openSeasonReport(page);
  await expectHitting(page, 20, '.500');
});

test('acceptance: 3 of 10 and 14 of 20 give .567, not their average of .500', async ({
  page,
}) => {
  await launchIntoSeason(page);
  await recordDrawnMatch(page, 3, 10);
  await recordDrawnMatch(page, 14, 20, PREVIOUS_LINEUP);
  await openSeasonReport(page);
  await expectHitting(page, 30, '.567');
});

test('a drawn match counts in the record', async ({page}) => {
  await launchIntoSeason(page);
  await recordDrawnMatch(page, 1, 1);
  await openSeasonReport(page);
  await expect(
    getVisibleText(page, '0 won, 0 lost, 1 drawn · Sets 0–0'),
  ).toBeVisible();
});

for (const [groupName, choice, matchCount] of [
  ['Opponent', 'Eastside', 2],
  ['Tournament', 'Harvest Invitational', 3],
  ['Tournament', 'No tournament', 9],
  ['Scrimmages', 'No scrimmages', 11],
  ['Scrimmages', 'Only scrimmages', 1],
]) {
  test(`the filter "${choice}" leaves ${matchCount} of 12 matches`, async ({
    page,
  }) => {
    await openSampleSeasonReport(page);
    await pressButtons(page, 'Filter');
    await getChoice(page, groupName, choice).click();
    await page.getByRole('button', {name: `Show ${matchCount} match`}).click();
    await expectMatchCount(page, matchCount);
  });
}

async function filterToThreeMatchDays(page) {
  await pressButtons(page, 'Filter');
  await page.getByLabel('From', {exact: true}).fill('2026-09-04');
  await page.getByLabel('To', {exact: true}).fill('2026-09-11');
  await pressButtons(page, 'Show 3 matches');
}

test('the date filter includes its first and last day', async ({page}) => {
  await openSampleSeasonReport(page);
  await filterToThreeMatchDays(page);
  await expectMatchCount(page, 3);
});

test('Clear filters restores the whole season', async ({page}) => {
  await openSampleSeasonReport(page);
  await filterToThreeMatchDays(page);
  await pressButtons(page, 'Clear filters');
  await expectMatchCount(page, 12);
});

test('a filter keeps the selected tab', async ({page}) => {
  await openSampleSeasonReport(page);
  await selectTab(page, 'Charts');
  await filterToThreeMatchDays(page);
  await expect(
    page.getByRole('tab', {name: 'Charts', selected: true}),
  ).toBeVisible();
});

test('the season report and its filters are accessible', async ({page}) => {
  await openSampleSeasonReport(page);
  await pressButtons(page, 'Players');
  await expectAccessible(page);
  await pressButtons(page, 'Filter');
  await expectAccessible(page);
});

test('on a landscape phone the report starts right below the header', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await openSampleSeasonReport(page);
  expect((await getButton(page, 'Filter').boundingBox()).y).toBeLessThan(100);
});
