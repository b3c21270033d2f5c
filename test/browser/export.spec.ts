import {parse} from 'csv-parse/sync';
import {readFile} from 'node:fs/promises';

import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
} from './support/app';
import {chooseFromMore, openLiveMatch, tapRallies} from './support/live';
import {openSampleSeasonReport} from './support/seasonReport';

async function openMatchExport(page) {
  await chooseFromMore(page, 'Reports');
  await pressButtons(page, 'Export');
}

async function downloadChoice(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, name),
  ]);
  const bytes = await readFile(await download.path());
  return {
    fileName: download.suggestedFilename(),
    bytes,
    text: bytes.toString(),
  };
}

const readXmlTexts = (page, xml, selector) =>
  page.evaluate(
    ([text, query]) =>
      Array.from(
        new DOMParser()
          .parseFromString(text, 'text/xml')
          .querySelectorAll(query),
        element => element.textContent,
      ),
    [xml, selector],
  );

test('acceptance: a rally recorded at 42 s starts at 42 s in the video export', async ({
  page,
}) => {
  await openLiveMatch(page);
  // The fake clock cannot clear an interval that was started before it was installed.
  await page.clock.setFixedTime('2026-09-01T18:00:00');
  await chooseFromMore(page, 'Match settings');
  await page.getByRole('switch', {name: /video/i}).click();
  await pressButtons(page, 'Save');
  await pressButtons(page, 'Start video clock');
  await page.clock.setFixedTime('2026-09-01T18:00:42');
  await expect(page.getByTestId('video-clock')).toHaveText('0:42');
  await tapRallies(page, '5 ace');
  await openMatchExport(page);
  const {text} = await downloadChoice(page, 'Hudl');
  expect(await readXmlTexts(page, text, 'startTimeMs')).toEqual([
    '0',
    '42000',
    '42000',
    '42000',
    '42000',
  ]);
});

test('a match is lined up with its video afterwards', async ({page}) => {
  await openLiveMatch(page, 'midmatch');
  await openMatchExport(page);
  await expect(getButton(page, 'Sportscode')).toBeDisabled();
  await expectAccessible(page);
  await pressButtons(page, 'Line up with video');
  await expectAccessible(page);
  await page.getByRole('textbox', {name: 'Minutes'}).fill('2');
  await page.getByRole('textbox', {name: 'Seconds'}).fill('5');
  await pressButtons(page, 'Line up');
  const {text} = await downloadChoice(page, 'Sportscode');
  expect((await readXmlTexts(page, text, 'start'))[0]).toBe('125.0');
});

test('a set lined up before the end of the previous set is flagged', async ({
  page,
}) => {
  await openLiveMatch(page, 'midmatch');
  await openMatchExport(page);
  for (const setNumber of ['1', '2']) {
    await pressButtons(page, 'Line up with video');
    await page.getByRole('radio', {name: setNumber}).click();
    await page.getByRole('textbox', {name: 'Seconds'}).fill('5');
    await page.getByRole('switch', {name: 'This set only'}).click();
    await pressButtons(page, 'Line up');
  }
  await expect(page.getByText(/^Set 2 starts before/)).toBeVisible();
});

test('the supplier ID is remembered', async ({page}) => {
  await openLiveMatch(page);
  await openMatchExport(page);
  await page
    .getByRole('textbox', {name: 'MaxPreps supplier ID'})
    .fill('abc-123');
  await pressButtons(page, 'Back', 'Export');
  expect((await downloadChoice(page, 'MaxPreps')).text).toMatch(
    /^abc-123\r\nJersey/,
  );
});

test('the report on screen is shared as a picture', async ({page}) => {
  await openLiveMatch(page, 'midmatch');
  await chooseFromMore(page, 'Reports');
  const {bytes} = await downloadChoice(page, 'Share picture');
  expect(bytes.subarray(1, 4).toString()).toBe('PNG');
});

test("a season's touches CSV covers its twelve matches", async ({page}) => {
  await openSampleSeasonReport(page);
  await pressButtons(page, 'Export');
  const rows = parse((await downloadChoice(page, 'Touches CSV')).text, {
    bom: true,
    columns: true,
  });
  expect(new Set(rows.map(row => row.Date)).size).toBe(12);
});

test("a season's Export screen is accessible", async ({page}) => {
  await openSampleSeasonReport(page);
  await pressButtons(page, 'Export', 'E-mail PDF');
  await expect(getButton(page, 'Share')).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a Tuesday evening in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('the screen, the report and its file name say Tuesday', async ({
    page,
  }) => {
    await openLiveMatch(page);
    await openMatchExport(page);
    await expect(
      getVisibleText(page, 'Eastside · Tue, Sep 1, 2026'),
    ).toBeVisible();
    const {fileName, text} = await downloadChoice(page, 'Share PDF');
    expect(fileName).toMatch(/^2026-09-01-Falcons-vs-Eastside/);
    expect(text).toContain('Tue, Sep 1, 2026');
  });
});
