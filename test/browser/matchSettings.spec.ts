import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {
  chooseFromMore,
  expectScore,
  expectStatus,
  openLiveMatch,
  tapRallies,
  tapToScore,
} from './support/live';
import {getField, openSeason} from './support/season';
import {getSwitch} from './support/setup';

test('a refusal leads to its rule, which changes in mid-match', async ({
  page,
}) => {
  await openLiveMatch(page);
  await tapRallies(page, 'ace');
  await chooseFromMore(page, 'Libero');
  await pressButtons(page, 'In for 5 Lund', 'Change the rule');
  await expect(getSwitch(page, 'Libero may serve')).toBeInViewport();
  await getSwitch(page, 'Libero may serve').click();
  await pressButtons(page, 'Save', 'In for 5 Lund');
  await tapRallies(page, 'ace');
  await expectStatus(page, 'Ace by 3 Brandt');
});

test('a target that ends the set says so before saving', async ({page}) => {
  await openLiveMatch(page);
  await tapToScore(page, 5, 2);
  await chooseFromMore(page, 'Match settings');
  await getField(page, 'Set target').fill('5');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    'Set 1 ends now, at 5–2.',
  );
  await pressButtons(page, 'Save changes');
  await expect(getButton(page, 'Next set')).toBeVisible();
});

test('a higher target keeps a set already played, also after a relaunch', async ({
  page,
}) => {
  await openLiveMatch(page, 'midmatch');
  await chooseFromMore(page, 'Match settings');
  await getField(page, 'Set target').fill('30');
  await pressButtons(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Set 1 stays finished');
  await expectAccessible(page);
  await pressButtons(page, 'Save changes', 'Back');
  await expect(page.getByRole('button', {name: /^Live 1–0/i})).toBeVisible();
  await page.reload();
  await chooseFromMore(page, 'Match settings');
  await expect(getField(page, 'Set target')).toHaveValue('30');
});

test('a forgotten 4–4 start is added in mid-set', async ({page}) => {
  await openLiveMatch(page);
  await tapToScore(page, 2, 1);
  await chooseFromMore(page, 'Match settings');
  await getField(page, 'Starting score').fill('4');
  await pressButtons(page, 'Save', 'Save changes');
  await expectScore(page, 6, 5);
});

test('a finished match is renamed from the season', async ({page}) => {
  await page.goto('/?sample');
  await openSeason(page);
  await page
    .getByRole('button', {name: /^Settings for/})
    .first()
    .click();
  await getField(page, 'Opponent').fill('A&M; 16 "Black"');
  await expectAccessible(page);
  await pressButtons(page, 'Save');
  await expect(
    page.getByRole('button', {name: /^(Won|Lost) \d–\d A&M; 16 "Black"/i}),
  ).toBeVisible();
});

test('deleting a match from Live asks first and returns to the season', async ({
  page,
}) => {
  await openLiveMatch(page);
  await chooseFromMore(page, 'Match settings');
  await pressButtons(page, 'Delete match');
  await expect(
    page.getByRole('dialog', {name: 'Delete the match against Eastside?'}),
  ).toBeVisible();
  await expectAccessible(page);
  await pressButtons(page, 'Delete');
  await expect(getVisibleText(page, 'No matches yet')).toBeVisible();
  await expect(page.getByTestId('score-us')).toHaveCount(0);
});

test('Back up match leads to this match’s backup', async ({page}) => {
  await openLiveMatch(page);
  await chooseFromMore(page, 'Match settings');
  await pressButtons(page, 'Back up match');
  await expect(
    page.getByRole('button', {name: /^Back up match: Eastside/}),
  ).toBeVisible();
});
