import {expect, getButton, pressButtons, test} from './support/app';
import {openLiveMatch} from './support/live';

/** A string that survives minification for each part that a launch must not load. */
const MARKERS = {
  ECharts: 'zrender',
  'the exporters': '3DATAVOLLEYSCOUT',
  'the CSV library': 'BYTE_ORDER_MARK',
  'the form library': 'shouldUnregister',
};

for (const [partName, marker] of Object.entries(MARKERS)) {
  test(`a launch into Live does not load ${partName}`, async ({page}) => {
    const scripts = [];
    page.on('response', response => {
      if (response.url().endsWith('.js')) {
        scripts.push(response.url());
      }
    });

    await openLiveMatch(page);

    expect(scripts).not.toEqual([]);
    for (const url of scripts) {
      const source = await (await page.request.get(url)).text();
      expect(source.includes(marker), url).toBe(false);
    }
  });
}

test('Season and Home lie beneath a resumed match', async ({page}) => {
  await openLiveMatch(page);

  await pressButtons(page, 'Back');
  await expect(getButton(page, 'New match')).toBeVisible();
  await pressButtons(page, 'Back');

  await expect(getButton(page, /^Sample season/)).toBeVisible();
});
