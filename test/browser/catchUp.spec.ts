import {
  countTaps,
  expect,
  expectAccessible,
  getButton,
  pressButtons,
  test,
} from './support/app';
import {
  chooseFromMore,
  expectRotation,
  expectScore,
  expectStatus,
  openLiveMatch,
  tapRallies,
} from './support/live';

const INCREASE_US = 'Increase Falcons score';
const INCREASE_THEM = 'Increase Eastside score';

async function addThreeMissedPoints(page) {
  await chooseFromMore(page, 'Catch up');
  await pressButtons(
    page,
    INCREASE_THEM,
    INCREASE_US,
    INCREASE_US,
    'Carry on at 2–1',
  );
}

async function typeScore(page, usText, themText) {
  await page.getByRole('textbox', {name: 'Falcons score'}).fill(usText);
  await page.getByRole('textbox', {name: 'Eastside score'}).fill(themText);
}

test.beforeEach(({page}) => openLiveMatch(page));

test('three missed points cost six taps from Live', async ({page}) => {
  const tapCount = await countTaps(page, () => addThreeMissedPoints(page));

  expect(tapCount).toBe(6);
  await expectScore(page, 2, 1);
  await expectRotation(page, 2);
});

test('one Undo takes the whole catch-up back', async ({page}) => {
  await addThreeMissedPoints(page);

  await pressButtons(page, 'Undo');

  await expectScore(page, 0, 0);
  await expectRotation(page, 1);
});

test('recording carries on from a typed score and a selected rotation', async ({
  page,
}) => {
  await chooseFromMore(page, 'Catch up');
  await typeScore(page, '11', '9');
  await page.getByRole('radio', {name: 'Falcons'}).click();
  await page.getByRole('radio', {name: '4'}).click();
  await pressButtons(page, 'Carry on at 11–9');

  await tapRallies(page, 'ace');

  await expectScore(page, 12, 9);
  await expectStatus(page, 'Ace by 15 Adeyemi');
});

test('a winning score ends the set', async ({page}) => {
  await chooseFromMore(page, 'Catch up');
  await typeScore(page, '25', '20');

  await pressButtons(page, 'End the set at 25–20');

  await expect(getButton(page, 'Next set')).toBeVisible();
});

test('a penalty point to us on their serve rotates us', async ({page}) => {
  await tapRallies(page, 'serve-error');

  await chooseFromMore(page, 'Catch up');
  await pressButtons(page, 'Penalty point to us');

  await expectScore(page, 1, 1);
  await expectRotation(page, 2);
});

test('the screen is accessible', async ({page}) => {
  await chooseFromMore(page, 'Catch up');

  await typeScore(page, '111', '9');

  await expectAccessible(page);
});
