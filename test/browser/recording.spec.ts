import {
  expect,
  getButton,
  getCenter,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {
  expectRotation,
  expectScore,
  expectStatus,
  expectTrail,
  getPlayerButton,
  openLiveMatch,
  tapLandingArea,
  tapRallies,
  tapToScore,
} from './support/live';

test.beforeEach(({page}) => openLiveMatch(page));

test('acceptance: a set goes on at 25–24 and ends at 26–24', async ({page}) => {
  await tapToScore(page, 25, 24);
  await expect(getButton(page, 'Next set')).toBeHidden();
  await tapRallies(page, 'kill');
  await expectScore(page, 26, 24);
  await expect(getVisibleText(page, 'Set 1 to Falcons')).toBeVisible();
});

test('acceptance: Undo reverts the score, the rotation and the server mark', async ({
  page,
}) => {
  await tapRallies(page, 'serve-error', 'opp 3 5 12 kill');
  await expectRotation(page, 2);
  await expect(
    page.getByRole('button').filter({hasText: /SERVE/}),
  ).toHaveAccessibleName('12 Ortiz');
  await pressButtons(page, 'Undo');
  await expectScore(page, 0, 1);
  await expectRotation(page, 1);
  await expect(getVisibleText(page, 'SERVE')).toBeHidden();
  await expect(page.getByTestId('serving-them')).toBeVisible();
  await expectTrail(page, ['Opp serve', '3 pass', '5 set', '12 attack']);
});

test('taps 100 ms apart all register, in order', async ({page}) => {
  await tapRallies(page, 'serve-error');
  const buttons = [3, 5, 12].map(jersey => getPlayerButton(page, jersey));
  for (const {x, y} of await Promise.all(
    [...buttons, getButton(page, 'Kill')].map(getCenter),
  )) {
    await page.mouse.click(x, y);
    await page.waitForTimeout(100);
  }
  await expectTrail(page, ['3 pass', '5 set', '12 attack']);
  await expectStatus(page, 'Kill by 12 Ortiz, assist 5 Lund');
  await expect(page.getByTestId('landing-marker')).toBeHidden();
});

test('a press that slides off its pad records nothing', async ({page}) => {
  await getPlayerButton(page, 9).hover();
  await page.mouse.down();
  await getPlayerButton(page, 15).hover();
  await page.mouse.up();
  await tapRallies(page, '5');
  await expectTrail(page, ['5 serve']);
});

test('a pad responds to the keyboard', async ({page}) => {
  await getPlayerButton(page, 5).press('Enter');
  await expectTrail(page, ['5 serve']);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('two fingers on one pad record one touch', async ({page}) => {
    const {x, y} = await getCenter(getPlayerButton(page, 5));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [
        {x: x - 10, y, id: 0},
        {x: x + 10, y, id: 1},
      ],
    });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await tapRallies(page, 'opp');
    await expectTrail(page, ['5 serve', 'Opp attack']);
  });

  test('two fingers down at once record both blockers', async ({page}) => {
    await tapRallies(page, '5 opp');
    const first = {...(await getCenter(getPlayerButton(page, 9))), id: 0};
    const second = {...(await getCenter(getPlayerButton(page, 15))), id: 1};
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [first],
    });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [first, second],
    });
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await tapRallies(page, 'block');
    await expectStatus(page, 'Block by 9 Kim, 15 Adeyemi');
  });

  test('a pad released under a dialog records nothing', async ({page}) => {
    const first = {...(await getCenter(getPlayerButton(page, 9))), id: 0};
    const second = {...(await getCenter(getButton(page, 'More'))), id: 1};
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
    await sendTouch('touchStart', [first, second]);
    await sendTouch('touchEnd', [second]);
    await expect(page.getByRole('dialog')).toBeVisible();
    await sendTouch('touchEnd', []);
    await pressButtons(page, 'Close');
    await tapRallies(page, '5');
    await expectTrail(page, ['5 serve']);
  });
});

test('their kill takes a spot on our half and credits no dig', async ({
  page,
}) => {
  await tapRallies(page, '5 opp opp-point');
  await expect(getVisibleText(page, 'Their attack · OUR half')).toBeVisible();
  await tapLandingArea(page, 0.5, 0.7);
  await expect(page.getByTestId('landing-marker')).toBeVisible();
  await expectTrail(page, ['5 serve', 'Opp attack']);
});

test('a block becomes the kill of an overpass in one tap', async ({page}) => {
  await tapRallies(page, '5 opp 9 kill');
  await expectStatus(page, 'Block by 9 Kim');
  await pressButtons(page, 'Make it attack');
  await expectStatus(page, 'Kill by 9 Kim');
});

test('a touch of the last rally is corrected in place', async ({page}) => {
  await tapRallies(page, '5 opp 3 5 12 kill');
  await pressButtons(page, '12 attack');
  await page.getByRole('radio', {name: '15 Adeyemi'}).click();
  await pressButtons(page, 'Done');
  await expectStatus(page, 'Kill by 15 Adeyemi, assist 5 Lund');
});

test('an opponent number that was typed once is offered again', async ({
  page,
}) => {
  await tapRallies(page, '5 opp opp-point');
  await pressButtons(page, 'Tag number');
  await page.getByRole('textbox').fill('11');
  await pressButtons(page, 'Done');
  await tapRallies(page, 'ace');
  await pressButtons(page, 'Tag number');
  await page.getByRole('radio', {name: '11', exact: true}).click();
  await expectTrail(page, ['Opp 11 serve', '? pass']);
});

test('a 51-touch rally keeps its newest touches in view', async ({page}) => {
  await tapRallies(page, `5 opp 9${' opp 3 5 12'.repeat(12)} kill`);
  await expectTrail(page, [
    '+47 earlier',
    'Opp attack',
    '3 dig',
    '5 set',
    '12 attack',
  ]);
  await expectScore(page, 1, 0);
});
