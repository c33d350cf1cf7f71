import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './support/browser.ts';

export default defineConfig({
  testMatch: process.env.SOAK ? 'soak/*.spec.ts' : '{acceptance,journeys}/*.spec.ts',
  globalSetup: './support/database.ts',
  outputDir: '../test-results',
  // Even on two cores: calls and playback spend much of their time waiting on the real clock.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: true,
  reporter: 'list',
  // Generous: these bound a hang, and a busy machine must not fail a sound test.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
