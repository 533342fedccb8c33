/** Steps on a project's screens. Each `phone` is a result of createPreviewPhone. */
import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { TEST_LOGINS } from '../../dev/testLogins.js';

/** Creates and opens the project Cedar Run Solar, with the consultant as a member. */
export async function createSharedProject(phone) {
  await phone.pressControl('Create project');
  await phone.enterText('Project name', 'Cedar Run Solar');
  await phone.enterText('Client (optional)', 'Northfield Energy');
  await phone.enterText('State', 'NY');
  await phone.pressControl('Corps region');
  await phone.pressControl('Northcentral and Northeast', 'radio');
  await phone.pressControl('Save project');

  await phone.pressControl('Project menu');
  await phone.pressControl('Members');
  await phone.pressControl('Add member');
  await phone.enterText('Email', TEST_LOGINS.consultant.email);
  await phone.pressControl('Add');
  await phone.pressControl('Back');
}

/** Turns the network on, and syncs from the open project. */
export async function reconnectAndSync(phone) {
  await phone.setOnline(true);
  await phone.pressControl('Sync');
  await expect(phone.getText(/^(Sync finished|Synced, with)/)).toBeVisible();
}

/** Exports from the Export screen, and returns the bytes of the zip's files by path. */
export async function downloadExport(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.pressControl('Export zip')]);
  return unzipSync(readFileSync(await download.path()));
}
