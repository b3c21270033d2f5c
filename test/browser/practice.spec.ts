import {
  expect,
  expectAccessible,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {
  expectStatus,
  expectTrail,
  tapLandingArea,
  tapRallies,
} from './support/live';

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await page.getByRole('button', {name: /^Practice/}).click();
});

test('the practice walks through an ace, a side-out and a long rally, and stores nothing', async ({
  page,
}) => {
  await tapRallies(page, '1');
  await tapLandingArea(page, 0.3, 0.4);
  await tapRallies(page, 'ace');
  await expectStatus(page, 'Ace by 1 Setter');
  await tapRallies(page, 'serve-error', 'opp 7/2 1 2 kill');
  await expectStatus(page, 'Kill by 2 Outside, assist 1 Setter');
  await tapRallies(page, '2 opp 7 1 4=freeball opp 3 block');
  await expectStatus(page, 'Block by 3 Middle');
  await pressButtons(page, 'Undo', 'Block', 'Finish');
  await page.reload();
  await expect(getVisibleText(page, 'Create your first season')).toBeVisible();
});

test('a tap on another button than the prompted one is ignored', async ({
  page,
}) => {
  await tapRallies(page, '4 1');
  await expectTrail(page, ['1 serve']);
});

test('the practice is accessible', ({page}) => expectAccessible(page));
