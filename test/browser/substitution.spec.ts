import {
  countTaps,
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  test,
} from './support/app';
import {
  expectStatus,
  getPlayerButton,
  openLiveMatch,
  tapRallies,
} from './support/live';

const SUBSTITUTE_IN = '8 Whitfield in for 12 Ortiz';
const STARTER_IN = '12 Ortiz in for 8 Whitfield';

async function selectPlayers(page, ...names) {
  for (const name of names) {
    await page.getByRole('radio', {name, exact: true}).click();
  }
}

/** 8 and 12 change places `count` times. */
async function makeSubstitutions(page, count) {
  await pressButtons(page, 'Sub');
  await selectPlayers(page, '12 Ortiz', '8 Whitfield');
  await pressButtons(page, 'Put 8 in for 12');
  for (let index = 1; index < count; index += 1) {
    await pressButtons(
      page,
      'Sub',
      index % 2 === 1 ? STARTER_IN : SUBSTITUTE_IN,
    );
  }
}

test.beforeEach(({page}) => openLiveMatch(page));

test('a repeat substitution costs two taps from Live', async ({page}) => {
  await makeSubstitutions(page, 1);

  const tapCount = await countTaps(page, () =>
    pressButtons(page, 'Sub', STARTER_IN),
  );

  expect(tapCount).toBe(2);
  await expect(getPlayerButton(page, 12)).toBeVisible();
  await expectStatus(page, '12 Ortiz on for 8 Whitfield');
});

test('Undo takes a substitution back', async ({page}) => {
  await makeSubstitutions(page, 1);

  await pressButtons(page, 'Undo');

  await expect(getPlayerButton(page, 12)).toBeVisible();
});

test('acceptance: a 16th substitution is refused with a message', async ({
  page,
}) => {
  await makeSubstitutions(page, 15);

  await pressButtons(page, 'Sub', STARTER_IN);

  await expect(page.getByRole('alert')).toContainText(
    'Substitution limit reached: all 15 for this set are used.',
  );
  await pressButtons(page, 'Back');
  await expect(getPlayerButton(page, 8)).toBeVisible();
});

test('a refused pair goes through after its rule is changed', async ({
  page,
}) => {
  await makeSubstitutions(page, 15);
  await pressButtons(page, 'Sub', STARTER_IN, 'Change the rule');

  await page.getByRole('textbox', {name: 'Substitutions per set'}).fill('18');
  await pressButtons(page, 'Save', 'Put 12 in for 8');

  await expectStatus(page, '12 Ortiz on for 8 Whitfield');
});

test('an injury substitution passes the limit', async ({page}) => {
  await makeSubstitutions(page, 15);

  await pressButtons(
    page,
    'Sub',
    STARTER_IN,
    'Injury sub',
    'Replace injured player',
  );

  await expectStatus(page, '12 Ortiz on for 8 Whitfield');
});

test('a guest added by number plays without leaving the match', async ({
  page,
}) => {
  await pressButtons(page, 'Sub');
  await selectPlayers(page, '12 Ortiz');

  await pressButtons(page, 'Add player');
  await page.getByRole('textbox', {name: 'Number'}).fill('44');
  await pressButtons(page, 'Add to bench', 'Put 44 in for 12');

  await tapRallies(page, 'opp 3 5 44 kill');
  await expectStatus(page, 'Kill by 44, assist 5 Lund');
});

test('the screen and its dialogs are accessible', async ({page}) => {
  await makeSubstitutions(page, 1);
  await pressButtons(page, 'Sub');
  await selectPlayers(page, '8 Whitfield', '2 Raman');
  await expect(getButton(page, 'Change the rule')).toBeVisible();
  await expectAccessible(page);

  for (const name of ['Injury sub', 'Add player']) {
    await pressButtons(page, name);
    await expectAccessible(page);
    await pressButtons(page, 'Cancel');
  }
});
