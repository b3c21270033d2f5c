import {SAMPLE_ROSTER} from '../../dev/sample/roster';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {openSampleSeasonReport} from './support/seasonReport';

async function openPlayerPage(page) {
  await openSampleSeasonReport(page);
  await pressButtons(page, '12 Ortiz');
  await expect(getVisibleText(page, 'Trend by match')).toBeVisible();
}

async function readCount(button) {
  return Number((await button.getAttribute('aria-label')).split(': ').at(-1));
}

test('a leader opens a page that agrees with the box score', async ({page}) => {
  await openSampleSeasonReport(page);
  const killCount = await readCount(
    page.getByRole('button', {name: /^12 Ortiz, Kills:/}),
  );
  await page.getByRole('button', {name: /^Kills leader: 12 Ortiz/}).click();
  await expect(page.getByRole('heading', {name: 'Ana Ortiz'})).toBeVisible();
  await expect(getButton(page, `Kills: ${killCount}`)).toBeVisible();
});

test('the page names no teammate', async ({page}) => {
  await openPlayerPage(page);
  const pageContent = await page.locator('body').ariaSnapshot();
  const surnames = SAMPLE_ROSTER.map(({name}) => name.split(' ')[1]);
  expect(surnames.filter(surname => pageContent.includes(surname))).toEqual([
    'Ortiz',
  ]);
});

for (const [scope, name] of [
  ['the season', /^Kills:/],
  ['one match', /^Sep 1 Eastside, Kills:/],
]) {
  test(`the kills of ${scope} open as many rallies`, async ({page}) => {
    await openPlayerPage(page);
    const button = page.getByRole('button', {name});
    const killCount = await readCount(button);
    await button.click();
    await expect(
      getVisibleText(page, `12 Ortiz · ${killCount} rallies`),
    ).toBeVisible();
  });
}

test('the player page is accessible', async ({page}) => {
  await openPlayerPage(page);
  await expectAccessible(page);
});
