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
  chooseFromMore,
  expectRotation,
  expectScore,
  expectStatus,
  getPlayerButton,
  tapRallies,
  tapToScore,
} from './support/live';
import {getField} from './support/season';
import {
  expandMoreOptions,
  getChoice,
  getSwitch,
  getZone,
  openSampleMatchSetup,
  placePlayers,
  SAMPLE_LINEUP,
  setUpMatch,
  startNextSet,
} from './support/setup';

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(String(value));
  }
}

async function getOurSide(page) {
  const ourScore = await page.getByTestId('score-us').boundingBox();
  const theirScore = await page.getByTestId('score-them').boundingBox();
  return ourScore.x < theirScore.x ? 'left' : 'right';
}

async function playSetAndStartNext(page, usScore, themScore) {
  await tapToScore(page, usScore, themScore);
  await pressButtons(page, 'Next set');
  await startNextSet(page);
}

test.describe('the short form', () => {
  test.beforeEach(({page}) => openSampleMatchSetup(page));

  test('opens with the defaults and no extras', async ({page}) => {
    await expect(getChoice(page, 'Sets', 'Best of 3')).toBeChecked();
    await expect(getField(page, 'Set target')).toHaveValue('25');
    await expect(getVisibleText(page, 'Deciding set: 15')).toBeVisible();
    await expect(getSwitch(page, 'Switch sides')).toBeChecked();
    await expect(getSwitch(page, 'Video time codes')).not.toBeChecked();
    await expect(getField(page, 'Cap')).toBeHidden();
  });

  test('cannot start with five players, and says why', async ({page}) => {
    await placePlayers(page, SAMPLE_LINEUP.slice(0, 5));
    await expect(getButton(page, 'Start match')).toBeDisabled();
    await expect(
      getVisibleText(page, 'Place 1 more player on the court.'),
    ).toBeVisible();
  });

  test('places the line-up in six taps', async ({page}) => {
    expect(await countTaps(page, () => placePlayers(page, SAMPLE_LINEUP))).toBe(
      6,
    );
    for (const [index, name] of SAMPLE_LINEUP.entries()) {
      await expect(getButton(page, `Zone ${index + 1}, ${name}`)).toBeVisible();
    }
    await expect(getButton(page, 'Start match')).toBeEnabled();
  });

  test('names our first server when we receive', async ({page}) => {
    await placePlayers(page, SAMPLE_LINEUP);
    await getChoice(page, 'First serve', 'Them').click();
    await expect(
      getVisibleText(page, 'We receive, then 12 Ortiz serves first.'),
    ).toBeVisible();
  });

  test('turns the line-up with one tap', async ({page}) => {
    await placePlayers(page, SAMPLE_LINEUP);
    expect(
      await countTaps(page, () => pressButtons(page, 'Turn line-up')),
    ).toBe(1);
    await expect(getZone(page, 1)).toHaveAccessibleName('Zone 1, 12 Ortiz');
    await setUpMatch(page, {lineup: []});
    await expectRotation(page, 2);
  });

  test('puts the libero in for the back-row middle without a tap', async ({
    page,
  }) => {
    await setUpMatch(page);
    await expect(getPlayerButton(page, 21)).toContainText('Libero in');
  });

  test('puts the libero in for the player who was named', async ({page}) => {
    await placePlayers(page, SAMPLE_LINEUP);
    await page.getByRole('button', {name: /^Libero plays for/}).click();
    const options = page.getByRole('group', {
      name: 'Whom does the libero replace?',
    });
    for (const name of ['9 Kim', '21 Reyes', '7 Novak']) {
      await options.getByRole('checkbox', {name}).click();
    }
    await setUpMatch(page, {lineup: []});
    await expect(getPlayerButton(page, 7)).toContainText('Libero in');
  });

  test('acceptance: with side switching off, set 2 keeps the same side', async ({
    page,
  }) => {
    await getSwitch(page, 'Switch sides').click();
    await setUpMatch(page);
    expect(await getOurSide(page)).toBe('left');
    await playSetAndStartNext(page, 25, 0);
    await expectScore(page, 0, 0);
    expect(await getOurSide(page)).toBe('left');
  });

  test('switches sides for set 2 by default', async ({page}) => {
    await fillFields(page, {'Set target': 3});
    await setUpMatch(page);
    await playSetAndStartNext(page, 3, 0);
    expect(await getOurSide(page)).toBe('right');
  });
});

test.describe('More options', () => {
  test.beforeEach(async ({page}) => {
    await openSampleMatchSetup(page);
    await expandMoreOptions(page);
  });

  test('two fixed sets end as a drawn match at 1–1', async ({page}) => {
    await getChoice(page, 'Fixed number of sets', '2').click();
    await fillFields(page, {'Set target': 3});
    await setUpMatch(page);
    await playSetAndStartNext(page, 3, 0);
    await tapToScore(page, 0, 3);
    await expect(getVisibleText(page, 'Match drawn 1–1')).toBeVisible();
    await pressButtons(page, 'Back');
    await expect(
      page.getByRole('button', {name: /^Drawn 1–1 Eastside/i}),
    ).toBeVisible();
  });

  test('a cap ends the set with a one-point lead', async ({page}) => {
    await fillFields(page, {
      Cap: 27,
      'Our score now': 24,
      'Their score now': 24,
    });
    await fillFields(page, {Opponent: 'Eastside'});
    await placePlayers(page, SAMPLE_LINEUP);
    await pressButtons(page, 'Start match');
    await tapToScore(page, 27, 26);
    await expect(getVisibleText(page, 'Set 1 to Falcons')).toBeVisible();
  });

  test('every set begins at a starting score of 4–4', async ({page}) => {
    await fillFields(page, {'Set target': 7, 'Starting score': 4});
    await setUpMatch(page);
    await expectScore(page, 4, 4);
    await playSetAndStartNext(page, 7, 4);
    await expectScore(page, 4, 4);
  });

  test('recording starts in set 2 at 11–9 with no invented rally', async ({
    page,
  }) => {
    await getChoice(page, 'Start recording in', 'Set 2').click();
    await getChoice(page, 'Set 1 won by', 'Them').click();
    await fillFields(page, {
      Opponent: 'Eastside',
      'Our score now': 11,
      'Their score now': 9,
    });
    await getChoice(page, 'Serving now', 'Them').click();
    await placePlayers(page, SAMPLE_LINEUP);
    await pressButtons(page, 'Start match');
    await expectScore(page, 11, 9);
    await tapRallies(page, 'opp 3 5 12 kill');
    await chooseFromMore(page, 'Rally Log');
    await expect(
      page.getByRole('tab', {name: 'Set 2', selected: true}),
    ).toBeVisible();
    await expect(page.getByRole('button', {name: /Rally \d/})).toHaveText([
      /12–9/,
    ]);
  });

  test('club rules allow a second libero', async ({page}) => {
    await getChoice(page, 'League rules', 'Club').click();
    await page.getByRole('button', {name: /^Liberos/}).click();
    await page
      .getByRole('group', {name: 'Choose up to 2 liberos'})
      .getByRole('checkbox', {name: '18 Demir'})
      .click();
    await setUpMatch(page);
    await chooseFromMore(page, 'Libero');
    await expect(getChoice(page, 'Which libero', '18 Demir')).toBeVisible();
  });

  test('endings only gives the one tapped player the kill', async ({page}) => {
    await getSwitch(page, 'Endings only').click();
    await setUpMatch(page);
    await tapRallies(page, '12 kill');
    await expectStatus(page, 'Kill by 12 Ortiz');
  });

  test('venue, tournament and scrimmage reach the match list', async ({
    page,
  }) => {
    await page.getByLabel('Date', {exact: true}).fill('2026-10-06');
    await getChoice(page, 'Venue', 'Neutral').click();
    await fillFields(page, {Tournament: 'Harvest Cup'});
    await getSwitch(page, 'Scrimmage').click();
    await setUpMatch(page);
    await pressButtons(page, 'Back');
    await expect(
      getVisibleText(page, 'Tue, Oct 6, 2026 · Neutral'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Harvest Cup · Scrimmage')).toBeVisible();
  });

  test('an invalid option is revealed and focused', async ({page}) => {
    await fillFields(page, {Opponent: 'Eastside', Cap: 20});
    await page
      .getByRole('button', {name: /^More options/, expanded: true})
      .click();
    await placePlayers(page, SAMPLE_LINEUP);
    await pressButtons(page, 'Start match');
    await expect(getField(page, 'Cap')).toBeFocused();
    await expect(
      getVisibleText(page, 'The cap cannot be below the target.'),
    ).toBeVisible();
  });
});

test('the next match starts in three taps from the season', async ({page}) => {
  await openSampleMatchSetup(page);
  await expandMoreOptions(page);
  await fillFields(page, {'Starting score': 4});
  await setUpMatch(page, {
    opponent: 'Harbor Prep',
    lineup: [...SAMPLE_LINEUP].reverse(),
  });
  await pressButtons(page, 'Back');
  const tapCount = await countTaps(page, async () => {
    await pressButtons(page, 'New match');
    await getChoice(page, 'Teams already met', 'Harbor Prep').click();
    await pressButtons(page, 'Start match');
  });
  expect(tapCount).toBe(3);
  await expectScore(page, 4, 4);
  await expectStatus(page, /^21 Reyes serves/);
});

for (const name of ['smallPhone', 'tabletLandscape']) {
  test(`Match Setup is accessible on ${name}`, async ({page}) => {
    await page.setViewportSize(VIEWPORTS[name]);
    await openSampleMatchSetup(page, '');
    await expandMoreOptions(page);
    await getChoice(page, 'Start recording in', 'Set 2').click();
    await getZone(page, 3).click();
    await pressButtons(page, 'Start match');
    await expect(
      getVisibleText(page, 'Choose who won this set.'),
    ).toBeVisible();
    await expectAccessible(page);
  });
}
