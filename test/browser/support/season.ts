import {volleyball} from '../../../src/i18n/en/volleyball';
import {expect, getButton, pressButtons} from './app';

export const getField = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

export async function selectTab(page, name) {
  await page.getByRole('tab', {name, exact: true}).click();
}

/** From Home to the Season scene. */
export async function openSeason(page, name = 'Sample season') {
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
}

/** From Home to the new season's Matches tab. `preset` is a label such as "High school". */
export async function createSeason(
  page,
  {name = 'Fall', teamName = 'Falcons', preset = 'Standard'} = {},
) {
  await pressButtons(page, 'New season');
  await getField(page, 'Season name').fill(name);
  await getField(page, 'Team name').fill(teamName);
  await page.getByRole('radio', {name: preset}).click();
  await pressButtons(page, 'Save');
  await expect(getButton(page, 'New match')).toBeVisible();
}

/**
 * Types in `players` ({jersey, name, positions}, as in SAMPLE_ROSTER) from any tab of
 * the Season scene, and ends on its Matches tab.
 */
export async function addPlayers(page, players) {
  await selectTab(page, 'Roster');
  await pressButtons(page, 'Add player');
  for (const {jersey, name = '', positions = []} of players) {
    await getField(page, 'Number').fill(jersey);
    await getField(page, 'Name').fill(name);
    for (const position of positions) {
      await page
        .getByRole('checkbox', {name: volleyball.positions[position]})
        .click();
    }
    await pressButtons(page, 'Save and add another');
    await expect(getField(page, 'Number')).toBeEmpty();
    await expect(getField(page, 'Number')).toBeFocused();
  }
  await pressButtons(page, 'Done');
  await selectTab(page, 'Matches');
}
