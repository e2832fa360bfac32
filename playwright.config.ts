import {defineConfig} from '@playwright/test';
import {getChromiumOptions} from './dev/stack/prerequisites';

export default defineConfig({
  testDir: 'test/browser',
  // The tests share one backend, and each starts by emptying it.
  workers: 1,
  forbidOnly: true,
  projects: [
    {
      name: 'browser',
      testIgnore: 'layout.spec.ts',
      outputDir: 'test-results/browser',
    },
    {
      name: 'layout',
      testMatch: 'layout.spec.ts',
      outputDir: 'test-results/layout',
    },
  ],
  timeout: 120_000,
  expect: {timeout: 25_000},
  use: {
    launchOptions: getChromiumOptions(),
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
