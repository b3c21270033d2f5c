import {
  countTaps,
  expect,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {
  chooseFromMore,
  expectRotation,
  expectScore,
  expectStatus,
  getPlayerButton,
  openLiveMatch,
  tapRallies,
} from './support/live';

test.beforeEach(({page}) => openLiveMatch(page));

const getReplacedPlayer = page =>
  page.getByRole('button').filter({hasText: 'Libero in'});
const SIDE_OUT = ['serve-error', 'opp serve-error'];

test('the libero leaves before the front row and returns after the middle serves, with no extra taps', async ({
  page,
}) => {
  await expect(getReplacedPlayer(page)).toHaveAccessibleName('21 Reyes');
  const tapCount = await countTaps(page, async () => {
    await tapRallies(page, 'serve-error', 'kill', 'serve-error', 'kill');
    await expect(getReplacedPlayer(page)).toBeHidden();
    await tapRallies(page, 'serve-error');
  });
  await expect(getReplacedPlayer(page)).toHaveAccessibleName('9 Kim');
  expect(tapCount).toBe(5);
});

test('a libero change by hand offers back-row players only', async ({page}) => {
  await chooseFromMore(page, 'Libero');
  await expect(page.getByRole('button', {name: /^In for/})).toHaveText([
    'In for 7 Novak',
    'In for 21 Reyes',
    'In for 5 Lund',
  ]);
});

test('one libero change is remembered', async ({page}) => {
  await chooseFromMore(page, 'Libero');
  await pressButtons(page, 'In for 7 Novak');
  await expect(getReplacedPlayer(page)).toHaveAccessibleName('7 Novak');
  await tapRallies(page, ...SIDE_OUT, 'serve-error');
  await expect(getReplacedPlayer(page)).toHaveAccessibleName('12 Ortiz');
});

test('the libero is refused as server under the standard rules', async ({
  page,
}) => {
  await chooseFromMore(page, 'Libero');
  await pressButtons(page, 'In for 5 Lund');
  await expect(page.getByRole('alert')).toContainText(
    'The libero does not serve',
  );
  await expect(getButton(page, 'Change the rule')).toBeVisible();
});

test('bare points move score, serve and rotation', async ({page}) => {
  await chooseFromMore(page, 'Point them');
  await chooseFromMore(page, 'Point us');
  await expectScore(page, 1, 1);
  await expectRotation(page, 2);
  await expectStatus(page, 'Point to Falcons, no statistics');
});

test('Replay voids the rally in progress', async ({page}) => {
  await tapRallies(page, '5 opp 3');
  await chooseFromMore(page, 'Replay');
  await expectStatus(page, 'Replay, no point');
  await expectScore(page, 0, 0);
});

test('Rotation Fix moves the players and keeps the score', async ({page}) => {
  await chooseFromMore(page, 'Rotation Fix');
  await page.getByRole('radio', {name: '4', exact: true}).click();
  await pressButtons(page, 'Fix rotation');
  await expect(getPlayerButton(page.getByTestId('zone-1'), 15)).toContainText(
    'SERVE',
  );
  await expectScore(page, 0, 0);
});

test('End Set asks who won and adds no points', async ({page}) => {
  await tapRallies(page, 'ace');
  await chooseFromMore(page, 'End Set');
  await expect(getButton(page, 'End Set')).toBeDisabled();
  await page.getByRole('radio', {name: 'Eastside'}).click();
  await pressButtons(page, 'End Set');
  await expect(getVisibleText(page, 'Set 1 to Eastside')).toBeVisible();
  await expectScore(page, 1, 0);
});

test('Undo reopens a match that was ended by hand', async ({page}) => {
  await chooseFromMore(page, 'End Match');
  await pressButtons(page, 'End Match');
  await expect(getVisibleText(page, 'Match drawn 0–0')).toBeVisible();
  await pressButtons(page, 'Undo');
  await tapRallies(page, 'ace');
  await expectScore(page, 1, 0);
});

test('Endings only, switched on in mid-set, credits the last player', async ({
  page,
}) => {
  await tapRallies(page, 'ace');
  await pressButtons(page, 'More');
  await page.getByRole('switch', {name: 'Endings only'}).click();
  await tapRallies(page, '9 kill');
  await expectStatus(page, 'Kill by 9 Kim');
});
