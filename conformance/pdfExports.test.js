import { execFileSync } from 'node:child_process';
import { listTemplates } from '@sedgeline/domain/forms/registry.js';
import { difference } from 'es-toolkit';
import { createPlantAnswers } from '../dev/sampleAnswers.js';
import { SPECIAL_TEXT } from '../dev/testing/export/projectData.js';
import { createOverfullAnswers, findMarkers } from '../dev/testing/export/overfullAnswers.js';
import { writeTestSheet } from '../dev/testing/export/sheetPdfs.js';

const extractText = (bytes) => execFileSync('pdftotext', ['-layout', '-', '-'], { input: bytes, encoding: 'utf8' });

describe.each(listTemplates())('$templateVersion', (template) => {
  it.each([
    ['a typical', { wordCount: 2, rowCount: 2 }],
    ['an overfull', { wordCount: 100, rowCount: 40 }],
  ])('pdftotext finds every text and number of %s sheet', async (_description, size) => {
    const answers = createOverfullAnswers(template, size);

    const text = extractText(await writeTestSheet(answers, { templateVersion: template.templateVersion }));

    expect(difference(findMarkers(JSON.stringify(answers)), findMarkers(text))).toEqual([]);
  });
});

it.each([
  ['a remark', { siteRemarks: SPECIAL_TEXT }],
  ['a species', createPlantAnswers([['tree', SPECIAL_TEXT, '', 'FAC', 40]])],
])('pdftotext reads characters outside WinAnsi in %s', async (_description, answers) => {
  expect(extractText(await writeTestSheet(answers))).toContain(SPECIAL_TEXT);
});

// Jest cannot change the time zone of its own process.
it.each(['Pacific/Pago_Pago', 'Pacific/Guam'])('prints the stored sampling date in %s', (timeZone) => {
  const script = `
    import { writeTestSheet } from './dev/testing/export/sheetPdfs.js';
    process.stdout.write(await writeTestSheet({ samplingDate: '2026-05-04' }));`;

  const bytes = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
  });

  expect(extractText(bytes)).toContain('May 4, 2026');
});
