import {expect, getButton} from './app';
import {openSeason, selectTab} from './season';

export async function openSampleSeasonReport(page) {
  await page.goto('/?sample');
  await openSeason(page);
  await selectTab(page, 'Reports');
  await expect(getButton(page, 'Filter')).toBeVisible();
}
