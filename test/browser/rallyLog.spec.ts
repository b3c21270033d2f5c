import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
  VIEWPORTS,
} from './support/app';
import {
  chooseFromMore,
  expectScore,
  openLiveMatch,
  tapLandingArea,
  tapRallies,
  tapToScore,
} from './support/live';
import {openSeason} from './support/season';
import {getChoice, getZone} from './support/setup';

const getRow = (page, name) => page.getByRole('button', {name});
const getRallyRow = (page, rallyNumber) =>
  getRow(page, `Rally ${rallyNumber} ·`);
const getSetScore = page => page.getByTestId('log-set-score');
const getCell = (page, label) =>
  page.getByLabel(new RegExp(`^${label}: `)).first();

async function readCount(page, label) {
  const spokenLabel = await getCell(page, label).getAttribute('aria-label');
  return Number(spokenLabel.split(': ')[1]);
}

async function recordAndOpenLog(page, ...rallies) {
  await openLiveMatch(page);
  await tapRallies(page, ...rallies);
  await chooseFromMore(page, 'Rally Log');
}

async function insertEntry(page, score, typeName) {
  await pressButtons(page, 'Insert', `Insert here, at ${score}`);
  await getRow(page.getByRole('dialog'), new RegExp(`^${typeName}`)).click();
}

test('edited touches are stored', async ({page}) => {
  await recordAndOpenLog(page, 'serve-error', 'opp 3 7 12 kill');
  await getRallyRow(page, 2).click();
  await pressButtons(
    page,
    'Remove 7 Novak set',
    'Insert before 12 Ortiz attack',
  );
  await pressButtons(page, '5 Lund', 'Done', '12 Ortiz attack');
  await getChoice(page, 'Player', '9 Kim').click();
  await pressButtons(page, 'Done', 'Save');
  await expect(getRallyRow(page, 2)).toContainText(
    'Kill by 9 Kim, assist 5 Lund',
  );

  // Reports reads only after the pending writes, so the edit is on disk before the reload.
  await pressButtons(page, 'Back', 'More', 'Reports');
  await expect(getButton(page, '9 Kim, Kills: 1')).toBeVisible();
  await page.reload();
  await chooseFromMore(page, 'Rally Log');
  await expect(getRallyRow(page, 2)).toContainText(
    'Opp serve › 3 pass › 5 set › 9 attack',
  );
});

test('a pass rating is changed', async ({page}) => {
  await recordAndOpenLog(page, 'serve-error', 'opp 3/1 5 12 kill');
  await getRallyRow(page, 2).click();
  await getRow(page, /^3 Brandt pass/).click();
  await getChoice(page, 'Pass rating', '3').click();
  await pressButtons(page, 'Done', 'Save');
  await expect(getRallyRow(page, 2)).toContainText('3 pass 3');
});

test('a landing spot is set and cleared', async ({page}) => {
  await recordAndOpenLog(page, 'ace');
  await getRallyRow(page, 1).click();
  await getRow(page, /^5 Lund serve/).click();
  await tapLandingArea(page, 0.2, 0.2);
  await pressButtons(page, 'Done', 'Save');

  await getRallyRow(page, 1).click();
  await pressButtons(page, '5 Lund serve Landed in zone 1', 'Clear spot');
  await pressButtons(page, 'Done', 'Save');
  await getRallyRow(page, 1).click();
  await expect(getButton(page, '5 Lund serve')).toBeVisible();
});

test('at 10–8, our rally 4 given to them makes 9–9, keeps later touches and flags the serve', async ({
  page,
}) => {
  await openLiveMatch(page);
  await tapRallies(page, '5 ace', '5 ace', '5 ace', '5 opp 3 5 12 kill');
  await tapRallies(page, '5 opp 7 5 9 kill');
  await tapToScore(page, 10, 8);
  await chooseFromMore(page, 'Rally Log');
  await pressButtons(page, 'Newest first');
  await getRallyRow(page, 4).click();
  await pressButtons(page, 'Error');
  await expect(
    getVisibleText(page, 'Set 1 goes from 10–8 to 9–9.'),
  ).toBeVisible();
  await pressButtons(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    'Rally 5 was played on our serve',
  );
  await pressButtons(page, 'Save');

  await expect(getRallyRow(page, 5)).toContainText(
    '5 serve › Opp attack › 7 dig › 5 set › 9 attack',
  );
  await expect(getRallyRow(page, 5)).toContainText('Serve is out of order');
  await pressButtons(page, 'Back');
  await expectScore(page, 9, 9);
});

test('the editor offers the player who was on court before a later substitution', async ({
  page,
}) => {
  await openLiveMatch(page);
  await tapToScore(page, 7, 7);
  await chooseFromMore(page, 'Rally Log');
  await insertEntry(page, '7–7', 'Substitution');
  await getChoice(page, 'Going out', '15 Adeyemi').click();
  await getChoice(page, 'Coming in', '2 Raman').click();
  await pressButtons(page, 'Save', 'Back');
  await tapRallies(page, 'opp 2 error');

  await chooseFromMore(page, 'Rally Log');
  await pressButtons(page, 'Newest first');
  await getRallyRow(page, 6).click();
  await pressButtons(page, 'Add touches');
  await expect(getButton(page, '15 Adeyemi')).toBeVisible();
  await expect(getButton(page, '2 Raman')).toBeHidden();
});

test('a missed rally is inserted between two others', async ({page}) => {
  await recordAndOpenLog(page, '5 ace', '5 serve-error');
  await insertEntry(page, '1–0', 'Rally');
  await pressButtons(page, 'Add touches', 'Opponent', '9 Kim', 'Done');
  await pressButtons(page, 'Block', 'Save');
  await expect(getRallyRow(page, 2)).toContainText('Block by 9 Kim');
  await expect(getSetScore(page)).toHaveText('2–1');
});

test('a deleted rally returns with Undo correction', async ({page}) => {
  await recordAndOpenLog(page, '5 ace', '5 serve-error');
  await getRallyRow(page, 1).click();
  await pressButtons(page, 'Delete rally', 'Delete');
  await expect(getSetScore(page)).toHaveText('0–1');
  await pressButtons(page, 'Undo correction');
  await expect(getSetScore(page)).toHaveText('1–1');
});

test('the starting line-up is corrected from the log', async ({page}) => {
  await recordAndOpenLog(page, 'ace');
  await getRow(page, 'Starting line-up').click();
  await getZone(page, 1).click();
  await getZone(page, 2).click();
  await getRow(page, /^Save/).click();
  await expect(getRallyRow(page, 1)).toContainText('Ace by 12 Ortiz');
});

test('the box score follows an edit after the match', async ({page}) => {
  await page.goto('/?sample');
  await openSeason(page);
  await getRow(page, 'Riverton').first().click();
  const killCount = await readCount(page, '12 Ortiz, Kills');
  const teamKillCount = await readCount(page, 'Team, Kills');

  await pressButtons(page, 'Rally Log');
  await getRow(page, 'Kill by 12 Ortiz').first().click();
  await getRow(page, /^12 Ortiz attack/)
    .last()
    .click();
  await getChoice(page, 'Player', 'Unknown').click();
  await pressButtons(page, 'Done', 'Save');
  await expect(getButton(page, 'Undo correction')).toBeEnabled();
  await pressButtons(page, 'Back');

  await expect
    .poll(() => readCount(page, '12 Ortiz, Kills'))
    .toBe(killCount - 1);
  expect(await readCount(page, 'Team, Kills')).toBe(teamKillCount + 1);
});

for (const viewportName of ['smallPhone', 'phoneLandscape']) {
  test(`the log, the editor and their dialogs are accessible on ${viewportName}`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await recordAndOpenLog(page, '5 opp 3 5 12 kill', '5 ace');
    const steps = [
      () => insertEntry(page, '1–0', 'Substitution'),
      () => pressButtons(page, 'Cancel'),
      () => getRallyRow(page, 1).click(),
      () => pressButtons(page, '5 Lund serve'),
      () => pressButtons(page, 'Done', 'Add touches'),
      () => pressButtons(page, 'Done', 'Error'),
      () => pressButtons(page, 'Save'),
      () => pressButtons(page, 'Save'),
      () => getRow(page, '1 conflict to check').click(),
      () => pressButtons(page, 'Re-rotate later rallies'),
    ];
    for (const performStep of steps) {
      await performStep();
      await expectAccessible(page);
    }
  });
}

test.describe('on a small touch screen', () => {
  test.use({hasTouch: true, viewport: {width: 360, height: 640}});

  test('the editor scrolls from a finger that starts on a pad', async ({
    page,
  }) => {
    await recordAndOpenLog(page, '5 opp 3 5 12 kill');
    await getRallyRow(page, 1).click();
    const pad = getButton(page, 'Blocked');
    await page.getByText('Add touches').waitFor();
    await pad.scrollIntoViewIfNeeded();
    const {x, y} = await pad.boundingBox();
    const devTools = await page.context().newCDPSession(page);
    for (const [type, distance] of [
      ['touchStart', 0],
      ['touchMove', 40],
      ['touchMove', 80],
    ]) {
      await devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{x: x + 20, y: y + 20 + distance}],
      });
    }
    await expect
      .poll(async () => (await pad.boundingBox()).y)
      .toBeGreaterThan(y);
  });
});
