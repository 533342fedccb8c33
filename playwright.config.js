import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium.js';

const PHONE_VIEWPORT = { width: 390, height: 844 };

function createScreenshotProject(name, use) {
  return { name, testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5, ...use } };
}

export default defineConfig({
  globalSetup: './e2e/support/servePreview.js',
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  use: {
    viewport: PHONE_VIEWPORT,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject('light', { colorScheme: 'light' }),
    createScreenshotProject('dark', { colorScheme: 'dark', viewport: { width: 360, height: 720 } }),
    createScreenshotProject('tablet', { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 }),
  ],
});
