import { kebabCase } from 'es-toolkit';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { expect, test } from '../support/fixtures.js';

const SECTIONS_BY_GUIDE = {
  'Hydric soil indicators': ['F3 Depleted Matrix'],
  'Soil color and texture': ['Depleted matrix', 'Contrast', 'Texture by feel', 'Percent cover charts'],
  'Vegetation tests': ['Indicator statuses', 'Worked example'],
  'Arid West': ['Strata', 'Soil indicators', 'Water Marks'],
};

async function openLibrary(openPhone) {
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.pressControl('Library', 'tab');
  return phone;
}

test('library and plants', async ({ openPhone }) => {
  const phone = await openLibrary(openPhone);
  await phone.saveScreenshot('library');

  await phone.enterText('Search guides and plants', 'zzqqxx');
  await expect(phone.getText(/Nothing matches/)).toBeVisible();
  await phone.saveScreenshot('library-search-empty');
  await phone.enterText('Search guides and plants', 'moss');
  await expect(phone.getText('B16 Moss Trim Lines')).toBeVisible();
  await phone.saveScreenshot('library-search');

  await phone.pressControl('Clear search');
  await phone.pressControl(/Plant indicator statuses/);
  await expect(phone.getText('Abies balsamea')).toBeVisible();
  await phone.saveScreenshot('library-plants');
  await phone.enterText('Name or symbol', 'Cornus sericea');
  await phone.pressControl(/Cornus alba/);
  await expect(phone.getText('Other names')).toBeVisible();
  await phone.saveScreenshot('library-plants-ratings');
});

test('guides', async ({ openPhone }) => {
  const phone = await openLibrary(openPhone);

  for (const [guideTitle, sectionTitles] of Object.entries(SECTIONS_BY_GUIDE)) {
    await phone.getControl(new RegExp(guideTitle)).first().click();
    for (const sectionTitle of sectionTitles) {
      await phone.pressControl('Contents');
      await phone.pressControl(new RegExp(`^${sectionTitle}`));
      await phone.saveScreenshot(`guide-${kebabCase(sectionTitle)}`);
    }
    await phone.pressControl('Back');
  }

  await phone.pressControl(/Hydric soil indicators/);
  await phone.pressControl('Contents');
  await phone.saveScreenshot('guide-contents');
  await phone.pressControl('Close');
  await phone.saveScreenshot('guide');
});
