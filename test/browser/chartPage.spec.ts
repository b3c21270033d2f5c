import {chartPageHtml} from 'assets/chartPage.json';

import {expect, test, VIEWPORTS} from './support/app';

const buildOption = seriesName => ({
  legend: {},
  tooltip: {trigger: 'axis', formatter: `Tooltip ${seriesName}`},
  xAxis: {type: 'category', data: ['Rotation 1']},
  yAxis: {},
  series: [{type: 'bar', name: seriesName, data: [4]}],
});

/** Dispatches the event as react-native-webview's postMessage does. */
const postOption = (page, option, targetName = 'window') =>
  page.evaluate(
    ([name, data]) =>
      window[name].dispatchEvent(new MessageEvent('message', {data})),
    [targetName, JSON.stringify(option)],
  );

test.beforeEach(({page}) => page.setContent(chartPageHtml));

for (const [platform, targetName] of [
  ['iOS', 'window'],
  ['Android', 'document'],
]) {
  test(`draws an option posted by the ${platform} WebView`, async ({page}) => {
    await postOption(page, buildOption('Kills'), targetName);

    await expect(page.getByText('Kills')).toBeVisible();
  });
}

test('a new option replaces the previous one', async ({page}) => {
  await postOption(page, buildOption('Kills'));
  await expect(page.getByText('Rotation 1')).toBeVisible();

  await postOption(page, {series: []});

  await expect(page.getByText('Rotation 1')).toBeHidden();
});

test('a tooltip shows markup in a name as text', async ({page}) => {
  await postOption(page, buildOption('<b>Ortiz</b>'));
  await expect(page.getByText('Rotation 1')).toBeVisible();

  await page.locator('svg').hover();

  await expect(page.getByText('Tooltip <b>Ortiz</b>')).toBeVisible();
});

test('resizes with its container', async ({page}) => {
  await postOption(page, buildOption('Kills'));

  await page.setViewportSize(VIEWPORTS.phoneLandscape);

  await expect(page.locator('svg')).toHaveAttribute('width', '844');
});

test('its content security policy blocks requests', async ({page, baseURL}) => {
  const blockedDirective = await page.evaluate(
    imageUrl =>
      new Promise(resolve => {
        document.onsecuritypolicyviolation = event =>
          resolve(event.effectiveDirective);
        new Image().src = imageUrl;
      }),
    baseURL,
  );

  expect(blockedDirective).toBe('img-src');
});
