import path from 'node:path';

import {buildSync} from 'esbuild';

import {expect, VIEWPORTS} from '../app';

const [{text: pageScript}] = buildSync({
  entryPoints: [path.join(__dirname, 'compareLayouts.ts')],
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;

const waitForFrame = page =>
  page.evaluate(() => new Promise(requestAnimationFrame));

/** Lays the current screen out again with Yoga, at each viewport, and compares every view's size with Chromium's. */
export async function expectSameLayoutInYoga(page) {
  await page.addScriptTag({type: 'module', content: pageScript});
  await page.waitForFunction(() => window.listLayoutDifferences);
  for (const [name, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    // The resize is reported in the first frame and rendered by the second.
    await waitForFrame(page);
    await waitForFrame(page);
    await expect
      .poll(() => page.evaluate(() => window.listLayoutDifferences()), name)
      .toEqual([]);
  }
}
