import AxeBuilder from '@axe-core/playwright';
import {expect, test as baseTest} from '@playwright/test';

export {expect};

/** Fails a test whose page threw an uncaught error. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export const VIEWPORTS = {
  smallPhone: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tablet: {width: 820, height: 1180},
  tabletLandscape: {width: 1180, height: 820},
};

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

/** Scenes lower in the stack stay mounted, so text must be filtered by visibility. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text, {exact: true}).filter({visible: true});

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export async function pressButtons(scope, ...names) {
  for (const name of names) {
    await getButton(scope, name).click();
  }
}

/** Counts the presses that reach the page while `performSteps` runs. */
export async function countTaps(page, performSteps) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.countTap ??= () => (window.tapCount += 1);
    window.addEventListener('pointerdown', window.countTap, true);
  });
  await performSteps();
  return page.evaluate(() => window.tapCount);
}

export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => ({
      id,
      html: nodes.map(node => node.html.slice(0, 200)),
    }));
  expect(seriousViolations).toEqual([]);
}
