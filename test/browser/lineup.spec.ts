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
  expectRotation,
  expectScore,
  expectStatus,
  openLiveMatch,
  tapRallies,
} from './support/live';
import {
  endSetAndOpenLineup,
  getChoice,
  getZone,
  openSampleMatchSetup,
  placePlayers,
  setUpMatch,
  startNextSet,
} from './support/setup';

async function openLineupCorrection(page) {
  await chooseFromMore(page, 'Rally Log');
  await page.getByRole('button', {name: /Starting line-up/i}).click();
}

test('the next set keeps the six and alternates the serve', async ({page}) => {
  await openLiveMatch(page);
  await endSetAndOpenLineup(page);
  await expect(getZone(page, 1)).toHaveAccessibleName('Zone 1, 5 Lund');
  await expect(getChoice(page, 'First serve', 'Them')).toBeChecked();
  await pressButtons(page, 'Start set 2');
  await expectStatus(page, /^They serve/);
});

test('a starter is replaced by tapping a zone and a player', async ({page}) => {
  await openLiveMatch(page);
  await endSetAndOpenLineup(page);
  await getZone(page, 1).click();
  await placePlayers(page, ['10 Sato']);
  await startNextSet(page, {firstServe: 'Us'});
  await expectStatus(page, /^10 Sato serves/);
});

test('the deciding set waits for the toss', async ({page}) => {
  await openSampleMatchSetup(page);
  await setUpMatch(page);
  await endSetAndOpenLineup(page, 'Falcons');
  await startNextSet(page);
  await endSetAndOpenLineup(page, 'Eastside');
  await expect(getButton(page, 'Start set 3')).toBeDisabled();
  await expect(getVisibleText(page, 'Choose who serves first.')).toBeVisible();
  await startNextSet(page, {firstServe: 'Them'});
  await expectStatus(page, /^They serve/);
});

test('the facts of the set just played stand beside the line-up', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phoneLandscape);
  await openLiveMatch(page, 'midmatch');
  await endSetAndOpenLineup(page);
  await expect(
    page.getByRole('heading', {name: /^Set 2: won/}),
  ).toBeInViewport();
  await expect(getZone(page, 3)).toBeInViewport();
  await expectAccessible(page);
});

test('swapping 5 and 8 at 3–2 moves implied serves and keeps tapped ones', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openSampleMatchSetup(page);
  await setUpMatch(page, {
    lineup: [
      '5 Lund',
      '8 Whitfield',
      '9 Kim',
      '15 Adeyemi',
      '7 Novak',
      '21 Reyes',
    ],
  });
  await tapRallies(
    page,
    '5 ace',
    'ace',
    'serve-error',
    'opp 3 7 15 kill',
    'serve-error',
  );
  await openLineupCorrection(page);
  await getZone(page, 1).click();
  await getZone(page, 2).click();
  await pressButtons(page, 'Save');
  const expectedRallies = [
    'Ace by 5 Lund',
    'Ace by 8 Whitfield',
    'Serve error by 8 Whitfield',
    'Kill by 15 Adeyemi, assist 7 Novak',
    'Serve error by 5 Lund',
  ];
  for (const [index, text] of expectedRallies.entries()) {
    await expect(
      page.getByRole('button', {name: `Rally ${index + 1}`}),
    ).toContainText(text);
  }
  await pressButtons(page, 'Back');
  await expectScore(page, 3, 2);
});

test.describe('a corrected start rotation', () => {
  test.beforeEach(async ({page}) => {
    await openLiveMatch(page);
    await tapRallies(page, 'ace', 'serve-error', 'opp 3 5 12 kill');
    await openLineupCorrection(page);
    await pressButtons(page, 'Turn line-up', 'Save');
  });

  test('shows its conflicts before saving', async ({page}) => {
    await expect(page.getByRole('dialog')).toContainText(
      'The rallies no longer follow from this first serve and rotation.',
    );
    await expectAccessible(page);
  });

  test('re-rotates the rallies in the same undo step', async ({page}) => {
    await pressButtons(page, 'Save and re-rotate', 'Back');
    await expectRotation(page, 3);
    await pressButtons(page, 'Undo');
    await expectRotation(page, 2);
    await openLineupCorrection(page);
    await expect(getZone(page, 1)).toHaveAccessibleName('Zone 1, 5 Lund');
  });

  test('can be saved with its conflict flagged', async ({page}) => {
    await pressButtons(page, 'Save anyway');
    await expect(getVisibleText(page, '1 conflict to check')).toBeVisible();
  });
});
