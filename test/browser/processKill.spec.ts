import {setTimeout as delay} from 'node:timers/promises';

import {chromium, expect, test} from '@playwright/test';

import {getChromiumLaunchOptions} from '../../dev/node/chromium';
import {createRandom} from '../../dev/sample/random';
import {getButton, getCenter} from './support/app';
import {executeSql, interceptDatabase} from './support/database';
import {expectScore, openLiveMatch} from './support/live';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const MAX_WRITES_BEFORE_KILL = 12;
const MAX_KILL_DELAY_MS = 150;
const TAP_INTERVAL_MS = 20;
const TIMEOUT_PER_LAUNCH_MS = 60_000;

/** From the stored `playerId` or `outcome` to its button. None of these buttons moves with the rotation. */
const BUTTON_NAMES = {
  opp: 'Opponent',
  unknown: 'Unknown',
  kill: 'Kill',
  opponentPoint: 'Opponent Point',
};
/** One point for each team, so that the set never ends. */
const TAP_CYCLE = [
  ...['unknown', 'opp', 'unknown', 'unknown', 'opp', 'opponentPoint'],
  ...['opp', 'unknown', 'unknown', 'unknown', 'kill'],
];

const getTap = index => TAP_CYCLE[index % TAP_CYCLE.length];

async function launchApp(profileDirectory) {
  const context = await chromium.launchPersistentContext(
    profileDirectory,
    getChromiumLaunchOptions(),
  );
  const page = await context.newPage();
  await interceptDatabase(page);
  await openLiveMatch(page);
  return page;
}

async function getBrowserProcessId(page) {
  const session = await page.context().browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  return processInfo.find(({type}) => type === 'browser').id;
}

async function readStoredTaps(page) {
  const rows = await executeSql(
    page,
    'SELECT payload FROM events ORDER BY seq',
  );
  return rows
    .map(({payload}) => JSON.parse(payload))
    .flatMap(({touches, outcome}) => [
      ...touches.map(({playerId}) => playerId),
      outcome,
    ])
    .filter(tap => tap !== null);
}

async function locateButtons(page) {
  const centers = {};
  for (const [tap, name] of Object.entries(BUTTON_NAMES)) {
    centers[tap] = await getCenter(getButton(page, name));
  }
  return centers;
}

/** Taps until SIGKILL, a random time after a random write. Both counts include the `storedCount` earlier taps. */
async function tapUntilKilled(page, storedCount, random) {
  const counts = {tappedCount: storedCount, writtenCount: storedCount};
  const triggerCount =
    storedCount + Math.ceil(random.drawBetween(0, MAX_WRITES_BEFORE_KILL));
  const centers = await locateButtons(page);
  const processId = await getBrowserProcessId(page);
  const closeEvent = page
    .context()
    .waitForEvent('close', {timeout: TIMEOUT_PER_LAUNCH_MS});
  let isKilled = false;
  await page.exposeFunction('reportFinishedWrite', async () => {
    counts.writtenCount += 1;
    if (counts.writtenCount === triggerCount) {
      await delay(random.drawBetween(0, MAX_KILL_DELAY_MS));
      isKilled = true;
      // Playwright starts the browser in its own process group, so this also kills the renderer.
      process.kill(-processId, 'SIGKILL');
    }
  });
  try {
    while (!isKilled) {
      const center = centers[getTap(counts.tappedCount)];
      counts.tappedCount += 1;
      await page.mouse.click(center.x, center.y);
      await delay(TAP_INTERVAL_MS);
    }
  } catch (error) {
    if (!isKilled) {
      throw error;
    }
  }
  await closeEvent;
  return counts;
}

test('a killed browser keeps a prefix of the taps that holds every finished write', async () => {
  test.skip(process.platform === 'win32', 'Requires POSIX process groups');
  test.setTimeout((KILL_COUNT + 1) * TIMEOUT_PER_LAUNCH_MS);
  const profileDirectory = test.info().outputPath('profile');
  const random = createRandom(2026);
  let page = await launchApp(profileDirectory);
  let storedTaps = [];
  const countStored = tap => storedTaps.filter(other => other === tap).length;

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const {tappedCount, writtenCount} = await tapUntilKilled(
      page,
      storedTaps.length,
      random,
    );

    page = await launchApp(profileDirectory);
    storedTaps = await readStoredTaps(page);
    expect(storedTaps).toEqual(storedTaps.map((_tap, index) => getTap(index)));
    expect(storedTaps.length).toBeGreaterThanOrEqual(writtenCount);
    expect(storedTaps.length).toBeLessThanOrEqual(tappedCount);
    await expectScore(page, countStored('kill'), countStored('opponentPoint'));
  }

  expect(await executeSql(page, 'PRAGMA integrity_check')).toEqual([
    {integrity_check: 'ok'},
  ]);
  await page.context().close();
});
