import { defineConfig } from '@playwright/test'

import { launchOptions } from './scripts/chromium'

// So that no test runs across midnight.
const hoursWest = new Date().getUTCHours() - 12
const zoneAtMidday = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/serve.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: process.env.WEB_BUILD_URL,
    launchOptions,
    screenshot: 'only-on-failure',
    timezoneId: zoneAtMidday,
    viewport: { width: 390, height: 844 },
  },
})
