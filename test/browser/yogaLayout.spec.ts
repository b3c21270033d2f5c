import {expect, getButton, pressButtons, test} from './support/app';
import {chooseBackupFile, readSharedFile} from './support/backup';
import {chooseFromMore, openLiveMatch} from './support/live';
import {openSeason, selectTab} from './support/season';
import {openSampleSeasonReport} from './support/seasonReport';
import {expectSameLayoutInYoga} from './support/yoga';

const waitUntilLoaded = page =>
  expect(page.getByRole('progressbar')).toHaveCount(0);

async function openRosterTab(page) {
  await page.goto('/?sample=roster');
  await openSeason(page);
  await selectTab(page, 'Roster');
}

async function openMatchReports(page) {
  await openLiveMatch(page, 'midmatch');
  await chooseFromMore(page, 'Reports');
}

async function openRallyLog(page) {
  await openLiveMatch(page, 'midmatch');
  await chooseFromMore(page, 'Rally Log');
}

async function openRallyEditor(page) {
  await openRallyLog(page);
  await page
    .getByRole('button', {name: /Rally \d+/})
    .first()
    .click();
}

async function openHome(page) {
  await page.goto('/?sample');
  await expect(getButton(page, 'New season')).toBeVisible();
}

async function openMatchList(page) {
  await openHome(page);
  await openSeason(page);
}

async function openRestorePreview(page) {
  await openRosterTab(page);
  await pressButtons(page, 'Back up season');
  await chooseBackupFile(page, await readSharedFile(page, /Sample season/));
  await expect(getButton(page, 'Close')).toBeVisible();
}

async function selectRefusedSubstitution(page) {
  await openLiveMatch(page, 'midmatch');
  await pressButtons(page, 'Sub');
  await page.getByRole('radio').first().click();
  await page.getByRole('radio').last().click();
}

async function endSet(page) {
  await openLiveMatch(page);
  await chooseFromMore(page, 'End Set');
  await page.getByRole('radio').first().click();
  await pressButtons(page, 'End Set');
}

/** For each screen, the function that opens its starting point and the buttons to press from there. */
const SCREENS = {
  Home: [openHome],
  Practice: [openHome, 'Practice'],
  'the match list': [openMatchList],
  'the roster': [openRosterTab],
  'the player form': [openRosterTab, 'Add player'],
  'the roster import': [openRosterTab, 'Import'],
  'the season form': [openRosterTab, 'Edit season'],
  Backup: [openRosterTab, 'Back up season'],
  'the restore preview': [openRestorePreview],
  'Match Setup': [openMatchList, 'New match'],
  Live: [openLiveMatch, '5 Lund', 'Opponent'],
  'the More menu': [openLiveMatch, 'More'],
  'Rotation Fix': [openLiveMatch, 'More', 'Rotation Fix'],
  'Catch up': [openLiveMatch, 'More', 'Catch up'],
  'Match settings': [openLiveMatch, 'More', 'Match settings'],
  'the timeout card': [openLiveMatch, 'Timeout'],
  'a refused substitution': [selectRefusedSubstitution],
  'the end of a set': [endSet],
  'the next line-up': [endSet, 'Next set'],
  'the Rally Log': [openRallyLog],
  'the rally editor': [openRallyEditor],
  'the touch pad': [openRallyEditor, /^Add touch/],
  'the box score': [openMatchReports],
  Export: [openMatchReports, 'Export'],
  'the season report': [openSampleSeasonReport, 'Players'],
  'the season filter': [openSampleSeasonReport, 'Filter'],
  'a player page': [openSampleSeasonReport, '12 Ortiz'],
};

for (const [name, [openScreen, ...buttonNames]] of Object.entries(SCREENS)) {
  test(`Yoga lays out ${name} as the browser does`, async ({page}) => {
    await openScreen(page);
    await pressButtons(page, ...buttonNames);
    await waitUntilLoaded(page);
    await expectSameLayoutInYoga(page);
  });
}

for (const tab of ['Rotations', 'Ratings', 'Charts', 'Opponent']) {
  test(`Yoga lays out the ${tab} tab as the browser does`, async ({page}) => {
    await openMatchReports(page);
    await selectTab(page, tab);
    await expectSameLayoutInYoga(page);
  });
}
