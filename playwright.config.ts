import {availableParallelism} from 'node:os';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {launchOptions} from './scripts/chromium';

const {WEB_DIR} = process.env;

export default defineConfig({
  testDir: 'e2e',
  // Playwright empties this folder, so runs on different builds each get their own.
  outputDir: path.join('test-results', path.basename(WEB_DIR ?? 'web')),
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
