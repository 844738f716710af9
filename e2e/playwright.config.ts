import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { CHROMIUM_ARGS, findChromium } from './support/chromium';

/** Each worker runs a server with up to 25 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  use: {
    actionTimeout: 30_000,
    viewport: { width: 1440, height: 900 },
    // Not the city's time zone, so that a time shown in the browser's zone fails a test.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    // Animations cost CPU time and delay each click. The keyboard, swipe and lifecycle tests turn them on.
    { name: 'tests', testDir: 'tests', use: { reducedMotion: 'reduce' } },
    { name: 'screenshots', testDir: 'screenshots', timeout: 180_000 },
  ],
});
