import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {chooseBackupFile, readSharedFile} from './support/backup';
import {
  chooseFromMore,
  expectScore,
  openLiveMatch,
  tapRallies,
} from './support/live';

async function backUpSampleSeason(page) {
  await page.goto('/?sample');
  await pressButtons(page, 'Back up now');
  return readSharedFile(page, 'Back up season: Sample season');
}

async function openMatchBackup(page) {
  await chooseFromMore(page, 'Match settings');
  await pressButtons(page, /^Back up/);
}

async function backUpLiveMatch(page) {
  await openMatchBackup(page);
  return readSharedFile(page, 'Back up match: Eastside');
}

async function restoreOnNewDevice(browser, backup) {
  const page = await (await browser.newContext()).newPage();
  await page.goto('/');
  await pressButtons(page, /^Backup/);
  await chooseBackupFile(page, backup);
  await pressButtons(page, 'Restore');
  return page;
}

test('a backup removes the reminder from Home', async ({page}) => {
  await backUpSampleSeason(page);
  await expect(getVisibleText(page, 'Backup shared')).toBeVisible();
  await expectAccessible(page);

  await pressButtons(page, 'Back');

  await expect(getButton(page, /^Sample season/)).toBeVisible();
  await expect(getButton(page, 'Back up now')).toBeHidden();
});

test('a season is restored into an empty app', async ({page, browser}) => {
  const otherPage = await restoreOnNewDevice(
    browser,
    await backUpSampleSeason(page),
  );

  await expect(otherPage.getByRole('dialog')).toContainText(
    '12 matches and 12 players',
  );
  await expectAccessible(otherPage);
  await otherPage.context().close();
});

test('a backup of the stored data has nothing to restore', async ({page}) => {
  await chooseBackupFile(page, await backUpSampleSeason(page));

  await expect(page.getByText('already has everything')).toBeVisible();
});

test('a damaged backup is refused by name', async ({page}) => {
  const backup = await backUpSampleSeason(page);

  await chooseBackupFile(page, backup.subarray(0, -100));

  await expect(page.getByRole('alert')).toHaveText(
    /^backup.jsonl cannot be restored.*the match against .* is cut off/,
  );
});

test('a live match moves to another device and back', async ({
  page,
  browser,
}) => {
  await openLiveMatch(page);
  await tapRallies(page, '5 ace', '5 opp 7 5 12');
  const otherPage = await restoreOnNewDevice(
    browser,
    await backUpLiveMatch(page),
  );
  await pressButtons(otherPage, 'Open season', /^Live/);
  await tapRallies(otherPage, 'kill');

  await chooseBackupFile(page, await backUpLiveMatch(otherPage));
  await pressButtons(page, 'Restore');
  await expect(getVisibleText(page, 'Added or updated 1 match.')).toBeVisible();
  await pressButtons(page, 'Close', 'Back', 'Back');

  await expectScore(page, 2, 0);
  await otherPage.context().close();
});

test('an older backup replaces a match only after the user picks it', async ({
  page,
}) => {
  await openLiveMatch(page);
  const backup = await backUpLiveMatch(page);
  await pressButtons(page, 'Back', 'Back');
  await tapRallies(page, '5 ace');
  await openMatchBackup(page);
  await chooseBackupFile(page, backup);
  await expect(getVisibleText(page, 'Newer on this device')).toBeVisible();
  await expect(getButton(page, 'Restore')).toBeHidden();
  await expectAccessible(page);

  await page.getByRole('radio', {name: 'Backup'}).click();
  await pressButtons(page, 'Restore', 'Close', 'Back', 'Back');

  await expectScore(page, 0, 0);
});
