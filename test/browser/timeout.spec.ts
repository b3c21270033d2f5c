import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  pressButtons,
  test,
  VIEWPORTS,
} from './support/app';
import {chooseFromMore, openLiveMatch, tapRallies} from './support/live';

const SMALL_VIEWPORT_NAMES = ['smallPhone', 'phoneLandscape'];

/** Played on the sample match at 15–17, these make the run, passing and scoring facts wrap. */
const LONG_FACT_RALLIES = [
  'opp 12 block',
  'opp 3 5 error',
  'opp 12 error',
  'opp 12 error',
  'opp 3 5 9 error',
  'opp 3 5 9 error',
  'opp 3 5 error',
  'opp 3 5 9 blocked',
];

async function openTimeoutCard(page) {
  await pressButtons(page, 'Timeout');
  await expect(page.getByTestId('fact-card')).toBeVisible();
}

/** The most that the card or any of its ancestors overflows, in pixels. */
const measureOverflow = page =>
  page.getByTestId('fact-card').evaluate(card => {
    let overflow = 0;
    for (let element = card; element; element = element.parentElement) {
      overflow = Math.max(
        overflow,
        element.scrollHeight - element.clientHeight,
        element.scrollWidth - element.clientWidth,
      );
    }
    return overflow;
  });

test('the card shows the current run and its causes', async ({page}) => {
  await openLiveMatch(page);
  await tapRallies(page, '5 serve-error', 'opp 7 error', 'opp 7 error');
  await openTimeoutCard(page);
  await expect(getVisibleText(page, 'Their run')).toBeVisible();
  await expect(
    getVisibleText(page, 'Lost on 2 aces, 1 serve error'),
  ).toBeVisible();
});

test('a double tap charges one timeout, which survives a relaunch', async ({
  page,
}) => {
  await openLiveMatch(page);
  await openTimeoutCard(page);
  await getButton(page, 'Our timeout').dblclick();
  await pressButtons(page, 'Back to match');
  // Opening a scene waits for the pending writes.
  await openTimeoutCard(page);
  await page.reload();
  await openTimeoutCard(page);
  await expect(page.getByLabel('Our timeouts left: 1')).toBeVisible();
});

for (const viewportName of SMALL_VIEWPORT_NAMES) {
  test(`a full card does not scroll at the ${viewportName} size`, async ({
    page,
  }) => {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await openLiveMatch(page, 'midmatch');
    await tapRallies(page, ...LONG_FACT_RALLIES);
    await openTimeoutCard(page);
    await pressButtons(page, 'Their timeout');
    await expect(getVisibleText(page, 'Their run')).toBeVisible();
    expect(await measureOverflow(page)).toBe(0);
  });
}

test('the card and its question are accessible', async ({page}) => {
  await openLiveMatch(page, 'midmatch');
  await openTimeoutCard(page);
  await expectAccessible(page);
  await pressButtons(page, 'Back');
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
});

test('the next line-up shows the facts of the set just played', async ({
  page,
}) => {
  await openLiveMatch(page);
  await tapRallies(page, '5 ace', '5 ace', '5 ace', '5 serve-error');
  await chooseFromMore(page, 'End Set');
  await page.getByRole('radio', {name: 'Falcons'}).click();
  await pressButtons(page, 'End Set', 'Next set');
  await expect(getVisibleText(page, 'Set 1: won 3–1')).toBeVisible();
  await expect(getVisibleText(page, 'Won on 3 aces')).toBeVisible();
});
