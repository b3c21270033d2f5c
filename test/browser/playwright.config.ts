import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from '../../dev/node/chromium';

const port = Number(process.env.TEST_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: '.',
  outputDir: '../../build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 360, height: 640},
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: '../..',
    port,
    timeout: 180_000,
  },
});
