import {expect, getButton, pressButtons} from './app';
import {chooseFromMore} from './live';
import {getField, openSeason} from './season';

/** The sample roster's starters, in serve order. */
export const SAMPLE_LINEUP = [
  '5 Lund',
  '12 Ortiz',
  '9 Kim',
  '15 Adeyemi',
  '7 Novak',
  '21 Reyes',
];

export const getSwitch = (page, name) =>
  page.getByRole('switch', {name, exact: true});

export const getChoice = (page, groupName, name) =>
  page
    .getByRole('radiogroup', {name: groupName, exact: true})
    .getByRole('radio', {name, exact: true});

/** A zone of the line-up editor's court. */
export const getZone = (page, zone) =>
  page.getByRole('button', {name: new RegExp(`^Zone ${zone},`)});

/** Taps each of `playerNames`, such as '12 Ortiz', onto the court. */
export async function placePlayers(page, playerNames) {
  const roster = page.getByRole('group', {name: 'Players', exact: true});
  for (const name of playerNames) {
    await roster.getByRole('checkbox', {name, exact: true}).click();
  }
}

export async function expandMoreOptions(page) {
  await page.getByRole('button', {name: /^More options/}).click();
}

/** Launches the app with the sample season and opens Match Setup. */
export async function openSampleMatchSetup(page, sampleVariant = 'roster') {
  await page.goto(`/?sample=${sampleVariant}`);
  await openSeason(page);
  await getButton(page, 'New match').click();
}

/**
 * Fills in the open Match Setup and starts the match, which leads to Live.
 * Pass `lineup: []` to keep a line-up that came from the last match.
 */
export async function setUpMatch(
  page,
  {
    opponent = 'Eastside',
    lineup = SAMPLE_LINEUP,
    bestOf = undefined,
    firstServe = 'Us',
  } = {},
) {
  await getField(page, 'Opponent').fill(opponent);
  if (bestOf !== undefined) {
    await getChoice(page, 'Sets', `Best of ${bestOf}`).click();
  }
  await getChoice(page, 'First serve', firstServe).click();
  await placePlayers(page, lineup);
  await getButton(page, 'Start match').click();
  await expect(getButton(page, 'Start match')).toBeHidden();
}

/** Launches the app and starts a match in which 3 Brandt and 18 Demir are liberos and may serve. */
export async function startTwoLiberoMatch(page) {
  await openSampleMatchSetup(page);
  await expandMoreOptions(page);
  await getChoice(page, 'League rules', 'Club').click();
  await page.getByRole('button', {name: /^Liberos/}).click();
  await page.getByRole('checkbox', {name: '18 Demir'}).last().click();
  await setUpMatch(page);
}

/**
 * Starts the set from its open line-up screen, which returns to Live.
 * A deciding set needs `firstServe`, 'Us' or 'Them'.
 */
export async function startNextSet(page, {firstServe = undefined} = {}) {
  await expect(getZone(page, 1)).toBeVisible();
  if (firstServe !== undefined) {
    await getChoice(page, 'First serve', firstServe).click();
  }
  await page.getByRole('button', {name: /^Start set \d$/}).click();
  await expect(getZone(page, 1)).toBeHidden();
}

/** From Live: gives the set to the team named `winnerName` and opens the next line-up. */
export async function endSetAndOpenLineup(page, winnerName = 'Falcons') {
  await chooseFromMore(page, 'End Set');
  await getChoice(page, 'Who won the set', winnerName).click();
  await pressButtons(page, 'End Set', 'Next set');
}
