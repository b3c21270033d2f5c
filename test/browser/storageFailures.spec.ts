import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {readSharedFile} from './support/backup';
import {executeSql, interceptDatabase, setDiskFull} from './support/database';
import {
  chooseFromMore,
  expectScore,
  openLiveMatch,
  tapRallies,
} from './support/live';

test.beforeEach(async ({page}) => {
  await interceptDatabase(page);
  await openLiveMatch(page);
});

test.describe('on a full disk', () => {
  test.beforeEach(async ({page}) => {
    await setDiskFull(page, true);
    await tapRallies(page, '5 ace', '5 serve-error');
    await expect(page.getByRole('alert')).toContainText(
      '4 actions are not saved',
    );
  });

  test('Retry stores every action once', async ({page}) => {
    await setDiskFull(page, false);

    await pressButtons(page, 'Retry');

    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await expectScore(page, 1, 1);
  });

  test('other screens show the unsaved actions too', async ({page}) => {
    await chooseFromMore(page, 'Rally Log');

    await expect(getButton(page, 'Kill')).toBeHidden();
    await expect(page.getByRole('alert')).toContainText(
      '4 actions are not saved',
    );
  });

  test('a screen that throws offers Try again and keeps the unsaved actions', async ({
    page,
  }) => {
    await chooseFromMore(page, 'Rally Log');
    // Live reloads the roster on return, and a name that is not a string throws while rendering.
    await executeSql(page, 'UPDATE players SET name = CAST(name AS BLOB)');
    await pressButtons(page, 'Back');
    await expect(
      getVisibleText(page, 'Something went wrong on this screen'),
    ).toBeVisible();
    await executeSql(page, 'UPDATE players SET name = CAST(name AS TEXT)');

    await pressButtons(page, 'Try again');

    await expectScore(page, 1, 1);
  });
});

const UNUSABLE_DATABASES = [
  {
    name: 'newer',
    statements: ['PRAGMA user_version = 999'],
    title: 'Update Rallybook to open your data',
  },
  {
    name: 'damaged',
    statements: [
      'PRAGMA writable_schema = ON',
      "UPDATE sqlite_schema SET sql = 'CREATE garbage' WHERE name = 'events'",
    ],
    title: 'Your saved data is damaged',
  },
];

for (const {name, statements, title} of UNUSABLE_DATABASES) {
  test(`a ${name} database can be shared, and a launch leaves it unchanged`, async ({
    page,
  }) => {
    for (const sql of statements) {
      await executeSql(page, sql);
    }
    await page.reload();
    await expect(getVisibleText(page, title)).toBeVisible();
    await expectAccessible(page);
    const firstCopy = await readSharedFile(page, 'Share data file');

    await page.reload();

    const secondCopy = await readSharedFile(page, 'Share data file');
    expect(firstCopy.toString('latin1')).toMatch(/^SQLite format 3.*Eastside/s);
    expect(secondCopy.equals(firstCopy)).toBe(true);
  });
}

test('an unreadable live match is named at launch and can be deleted', async ({
  page,
}) => {
  await executeSql(page, "UPDATE sets SET details = '{'");
  await page.reload();
  await expect(page.getByText(/^Eastside .* cannot be read$/)).toBeVisible();
  await expectAccessible(page);

  await pressButtons(page, 'Delete match', 'Delete');

  await expect(getVisibleText(page, 'No matches yet')).toBeVisible();
});
