import path from 'node:path';
import { expect, test } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.resolve(import.meta.dirname, '../../build/screenshots');

/**
 * Wraps a page that shows the preview. Screens lower in the stack stay in the page, so locators match only what a
 * screen reader can reach.
 *
 * @param {import('@playwright/test').Page} page
 * @returns {object}
 */
export function createPreviewPhone(page) {
  const getControl = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const getText = (text) => page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));
  const pressControl = (name, role) => getControl(name, role).click();
  const enterText = (label, text) => getControl(label, 'textbox').fill(text);

  return {
    page,
    getControl,
    getText,
    pressControl,
    enterText,

    setOnline: (isOnline) => page.evaluate((value) => window.phoneControls.network.setOnline(value), isOnline),

    setReceiverPower: (isPowered) =>
      page.evaluate((changes) => window.phoneControls.bluetooth.setReceiver(changes), { isPowered }),

    setPosition: ([lon, lat]) =>
      page.evaluate((position) => window.phoneControls.phoneLocation.setPosition(position), { lon, lat }),

    async signIn({ email, password }) {
      await enterText('Email', email);
      await enterText('Password', password);
      await pressControl('Sign in');
      await expect(getText(/^(Synced |No projects yet)/).first()).toBeVisible();
    },

    async saveScreenshot(name) {
      const screenshotPath = path.join(SCREENSHOT_DIRECTORY, test.info().project.name, `${name}.png`);
      await expect(getControl('Loading', 'progressbar')).toHaveCount(0);
      await page.screenshot({ path: screenshotPath, animations: 'disabled' });
    },
  };
}
