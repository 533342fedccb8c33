import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

const SEARCH_LABEL = 'Search guides and plants';

async function openLibraryOffline(openPhone) {
  const phone = await openPhone(TEST_LOGINS.consultant);
  await phone.setOnline(false);
  await phone.pressControl('Library', 'tab');
  return phone;
}

function getGuide(phone) {
  return phone.page.getByTitle('Guide').last().contentFrame();
}

test('acceptance check 10: the library opens documents and searches with the network off', async ({ openPhone }) => {
  const phone = await openLibraryOffline(openPhone);
  const requestUrls = [];
  phone.page.on('request', (request) => requestUrls.push(request.url()));

  for (const [query, expectedHeading] of [
    ['gleyed', 'Gleyed matrix'],
    ['F3', 'F3 Depleted Matrix'],
  ]) {
    await phone.enterText(SEARCH_LABEL, query);
    await phone.getControl(new RegExp(query, 'i')).first().click();
    await expect(getGuide(phone).getByRole('heading', { name: expectedHeading })).toBeInViewport();
    await phone.pressControl('Back');
  }
  await phone.enterText(SEARCH_LABEL, 'red maple');
  await expect(phone.getControl(/maple/i).first()).toContainText('Acer rubrum');

  // The preview fetches the app's own code in chunks, which a phone has in its bundle.
  expect(requestUrls.filter((url) => !url.startsWith(process.env.PREVIEW_URL))).toEqual([]);
});

test('Back returns from a definition to the indicator that links to it', async ({ openPhone }) => {
  const phone = await openLibraryOffline(openPhone);
  await phone.pressControl(/Hydric soil indicators/);
  await phone.pressControl('Contents');
  await phone.pressControl('F3 Depleted Matrix');

  await getGuide(phone).locator('#F3').getByRole('link', { name: 'depleted matrix' }).click();
  await expect(getGuide(phone).getByRole('heading', { name: 'Depleted matrix', exact: true })).toBeInViewport();
  await phone.pressControl('Back');

  await expect(getGuide(phone).getByRole('heading', { name: 'F3 Depleted Matrix' })).toBeInViewport();
});
