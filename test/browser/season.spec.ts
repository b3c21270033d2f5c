import {SAMPLE_ROSTER} from '../../dev/sample/roster';
import {
  countTaps,
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
  VIEWPORTS,
} from './support/app';
import {
  addPlayers,
  createSeason,
  getField,
  openSeason,
  selectTab,
} from './support/season';

async function chooseRosterFile(page, buffer) {
  await selectTab(page, 'Roster');
  await pressButtons(page, 'Import');
  await selectTab(page, 'CSV file');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a file');
  await (
    await fileChooser
  ).setFiles({name: 'roster.csv', mimeType: 'text/csv', buffer});
}

test('acceptance: an empty app shows the prompt, and a season can be created', async ({
  page,
}) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'Create your first season')).toBeVisible();
  await createSeason(page, {name: 'Fall', teamName: 'Falcons'});
  await page.reload();
  await expect(
    page.getByRole('button', {name: /^Fall Falcons · \d{4} · 0 matches$/}),
  ).toBeVisible();
});

test('acceptance: five players cannot start a match', async ({page}) => {
  await page.goto('/');
  await createSeason(page);
  await addPlayers(page, SAMPLE_ROSTER.slice(0, 5));
  await pressButtons(page, 'New match');
  await expect(getVisibleText(page, 'Add at least 6 players')).toBeVisible();
  await pressButtons(page, 'Go to roster');
  await expect(getButton(page, 'Add player')).toBeVisible();
});

test('six players reach Match Setup', async ({page}) => {
  await page.goto('/');
  await createSeason(page);
  await addPlayers(page, SAMPLE_ROSTER.slice(0, 6));
  await pressButtons(page, 'New match');
  await expect(getButton(page, 'Start match')).toBeVisible();
});

test('twelve players are typed in without a tap', async ({page}) => {
  await page.goto('/');
  await createSeason(page);
  await pressButtons(page, 'Set up the roster', 'Add player');
  const tapCount = await countTaps(page, async () => {
    for (const {jersey, name} of SAMPLE_ROSTER) {
      await expect(getField(page, 'Number')).toBeFocused();
      await page.keyboard.type(`${jersey}\n`);
      await expect(getField(page, 'Name')).toBeFocused();
      await page.keyboard.type(`${name}\n`);
    }
  });
  await expect(getVisibleText(page, '12 on the roster')).toBeVisible();
  expect(tapCount).toBe(0);
});

test('a CSV file is imported', async ({page}) => {
  await page.goto('/');
  await createSeason(page);
  await chooseRosterFile(
    page,
    Buffer.from('\uFEFFFalcons;;\r\n#;Athlete;Pos.\r\n04;Zoë Marsh;setter\r\n'),
  );
  await pressButtons(page, 'Add 1 player');
  await expect(getButton(page, '04 Zoë Marsh Setter')).toBeVisible();
});

test('a Windows-1252 file is refused with the remedy', async ({page}) => {
  await page.goto('/');
  await createSeason(page);
  await chooseRosterFile(page, Buffer.from('#,Name\n4,Zoë Marsh', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('Save it as “CSV UTF-8”');
});

test('a final match opens its reports', async ({page}) => {
  await page.goto('/?sample');
  await openSeason(page);
  await page
    .getByRole('button', {name: /^(Won|Lost)/i})
    .first()
    .click();
  await expect(getButton(page, 'Rally Log')).toBeVisible();
});

test('a live match opens Live', async ({page}) => {
  await page.goto('/?sample=live');
  await pressButtons(page, 'Back');
  await page.getByRole('button', {name: /^Live/i}).click();
  await expect(getButton(page, 'Undo')).toBeVisible();
});

test('a match leads to its settings', async ({page}) => {
  await page.goto('/?sample');
  await openSeason(page);
  await page
    .getByRole('button', {name: /^Settings for/})
    .first()
    .click();
  await expect(getButton(page, 'Delete match')).toBeVisible();
});

for (const viewportName of ['smallPhone', 'tabletLandscape']) {
  test.describe(viewportName, () => {
    test.use({viewport: VIEWPORTS[viewportName]});

    test('the screens of an empty app are accessible', async ({page}) => {
      await page.goto('/');
      await expect(getButton(page, 'New season')).toBeVisible();
      await expectAccessible(page);
      await createSeason(page);
      await expectAccessible(page);
      await pressButtons(page, 'New match');
      await expectAccessible(page);
    });

    test('the season screens are accessible', async ({page}) => {
      await page.goto('/?sample');
      await expect(getButton(page, 'New season')).toBeVisible();
      await expectAccessible(page);
      await openSeason(page);
      await expect(
        page.getByRole('button', {name: /^Settings for/}).first(),
      ).toBeVisible();
      await expectAccessible(page);
      await pressButtons(page, 'Edit season', 'Delete season');
      await expectAccessible(page);
      await pressButtons(page, 'Cancel');
      await expectAccessible(page);
    });

    test.describe('Import players', () => {
      for (const sourceName of ['CSV file', 'Another season']) {
        test(`${sourceName} is accessible`, async ({page}) => {
          await page.goto('/?sample=roster');
          await createSeason(page);
          await selectTab(page, 'Roster');
          await pressButtons(page, 'Import');
          await selectTab(page, sourceName);
          await expectAccessible(page);
        });
      }
    });

    test('Add player is accessible with an error shown', async ({page}) => {
      await page.goto('/?sample=roster');
      await openSeason(page);
      await selectTab(page, 'Roster');
      await pressButtons(page, 'Add player');
      await getField(page, 'Number').fill('5');
      await pressButtons(page, 'Save');
      await expect(page.getByText(/already has number 5/)).toBeVisible();
      await expectAccessible(page);
    });

    test('the roster screens are accessible', async ({page}) => {
      await page.goto('/?sample=roster');
      await openSeason(page);
      await selectTab(page, 'Roster');
      await expectAccessible(page);
      await pressButtons(page, '5 Ines Lund Setter', 'Delete player');
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await pressButtons(page, 'Cancel');
      await expectAccessible(page);
      await pressButtons(page, 'Back', 'Import');
      await getField(page, 'Players, one on each line').fill(
        '4 Zoë Marsh\n5 Kai Moana',
      );
      await expectAccessible(page);
      await pressButtons(page, 'Preview');
      await expectAccessible(page);
    });
  });
}
