import { execSync } from 'node:child_process';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  testDir: 'test/preview',
  testMatch: '*.preview.mjs',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    launchOptions: {
      args: ['--font-render-hinting=none'],
      env: { ...process.env, FONTCONFIG_FILE: path.resolve('test/preview/fonts.conf') },
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
    },
  },
  projects: [
    {
      name: 'regular',
      use: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 50, bottom: 28 } },
    },
    {
      name: 'small',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
  ],
  webServer: {
    command: 'expo start dev --host localhost',
    url: PREVIEW_URL,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
