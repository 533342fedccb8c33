import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync } from 'fflate';
import { createPlantAnswers } from '../../dev/sampleAnswers.js';
import { SAMPLE_SHEETS } from '../../dev/sampleFormAnswers.js';
import { setUpExportTest } from '../../dev/testing/export/exportTest.js';
import { readPdfPages } from '../../dev/testing/export/pdfFiles.js';
import { addDatasheet, addPhoto, addSamplePoint } from '../../dev/testing/sampleRecords.js';

const fixture = setUpExportTest();

const findFile = (files, suffix) => Object.entries(files).find(([path]) => path.endsWith(suffix))[1];
const readText = (files, suffix) => strFromU8(findFile(files, suffix));

async function readPdfText(bytes) {
  const pages = await readPdfPages(bytes);
  return pages.map((page) => page.text).join(' ');
}

async function addSheet(label, fields, pointFields) {
  const { store } = fixture.phone;
  return addDatasheet(store, await addSamplePoint(store, fixture.project, { label, ...pointFields }), fields);
}

describe('contents', () => {
  it('puts the whole appendix in one zip', async () => {
    await fixture.addPhoto(fixture.datasheets[0]);

    const { files } = await fixture.runExport();

    expect(Object.keys(files)).toEqual(
      expect.arrayContaining([
        'Cedar Run Solar - Data sheets.pdf',
        'Cedar Run Solar - Photo log.pdf',
        'Cedar Run Solar - Site map.pdf',
        'Tables/Cedar Run Solar - Tables.xlsx',
        'GIS/Cedar Run Solar - Shapefiles.zip',
        'Export notes.txt',
      ]),
    );
  });

  it('writes one sheet straight to a PDF', async () => {
    const { fileName, bytes } = await fixture.runExport({
      datasheetIds: [fixture.datasheets[2].id],
      contentIds: ['sheets'],
    });

    expect(fileName).toBe('SP-3 Corps sheet - Cedar Run Solar.pdf');
    expect(new Set((await readPdfText(bytes)).match(/SP-\d/g))).toEqual(new Set(['SP-3']));
  });

  it('gives sheets with the same label, or a path as a label, their own files', async () => {
    const sheets = [await addSheet('../SP-9'), await addSheet('../SP-9')];

    const { files } = await fixture.runExport({ datasheetIds: sheets.map(({ id }) => id), contentIds: ['sheetFiles'] });

    expect(Object.keys(files)).toEqual([
      'Data sheets/SP-9 Corps sheet.pdf',
      'Data sheets/SP-9 Corps sheet (2).pdf',
      'Export notes.txt',
    ]);
  });

  it("gives a photo the project's number on its OHWM sheet, in the log and in its file name", async () => {
    const ohwmSheet = await addSheet('SP-9', SAMPLE_SHEETS.ohwm);
    await fixture.addPhoto(fixture.datasheets[0]);
    await fixture.addPhoto(ohwmSheet, { caption: 'Scour line' });

    const { files } = await fixture.runExport({
      datasheetIds: [ohwmSheet.id],
      contentIds: ['sheets', 'photoLog', 'photoFiles'],
    });

    expect(await readPdfText(findFile(files, 'Data sheets.pdf'))).toContain('2 Scour line');
    expect((await readPdfText(findFile(files, 'Photo log.pdf'))).match(/Photo \d/g)).toEqual(['Photo 2']);
    expect(Object.keys(files)).toContain('Photos/002 SP-9 · OHWM sheet.jpg');
  });

  it('keeps every row of a sheet that has more rows than the printed form', async () => {
    const plants = range(40).map((index) => ['herb', `Carex number${index}`, '', 'OBL', 2]);
    await addSheet('SP-9', { answers: createPlantAnswers(plants) });

    const { files } = await fixture.runExport();

    const texts = [await readPdfText(findFile(files, 'Data sheets.pdf')), readText(files, 'Vegetation.csv')];
    expect(texts.map((text) => new Set(text.match(/Carex number\d+/g)).size)).toEqual([40, 40]);
  });

  it('has the local date of a sheet made at 23:30 in UTC−8 in every file', async () => {
    const capturedAt = '2026-03-02T07:30:00.000Z';
    const sheet = await addSheet('SP-9', { answers: { samplingDate: '2026-03-01' } }, { capturedAt });
    await fixture.addPhoto(sheet, { takenAt: capturedAt, utcOffsetMinutes: -480 });

    const { files } = await fixture.runExport();

    expect(await readPdfText(findFile(files, 'Data sheets.pdf'))).toMatch(/2026-03-01|0?3\/0?1\/2026|Mar\w* 1, 2026/);
    expect(await readPdfText(findFile(files, 'Photo log.pdf'))).toContain('Mar 1, 2026, 11:30 PM');
    const texts = [
      ...['Sample points.csv', 'Sample points.geojson', '.kml'].map((suffix) => readText(files, suffix)),
      readText(unzipSync(findFile(files, 'Shapefiles.zip')), 'sample_points.dbf'),
      readText(unzipSync(findFile(files, '.xlsx')), 'sharedStrings.xml'),
    ];
    expect(texts).toEqual(texts.map(() => expect.stringContaining('2026-03-01')));
  });

  it('leaves out a deleted point with its sheet and photos', async () => {
    await fixture.addPhoto(fixture.datasheets[0]);
    await fixture.phone.store.deleteRecord('samplePoint', fixture.samplePoints[0].id);

    const { files } = await fixture.runExport({ contentIds: ['sheets', 'photoLog'] });

    expect(Object.keys(files)).toEqual(['Cedar Run Solar - Data sheets.pdf', 'Export notes.txt']);
    expect(await readPdfText(findFile(files, 'Data sheets.pdf'))).not.toContain('SP-1');
  });
});

describe('notes', () => {
  const readNotes = async () => readText((await fixture.runExport()).files, 'Export notes.txt');

  it('names a photo that is not on the phone', async () => {
    const { services, store } = fixture.phone;
    const photo = await fixture.addPhoto(fixture.datasheets[0]);
    await services.fileSystem.remove(store.getFileUri('photo', photo.id));

    expect(await readNotes()).toMatch(/Photos not on this phone \(1\).*Photo 1: SP-1/s);
  });

  describe('with a photo that is only on the server', () => {
    beforeEach(async () => {
      const { services, store, syncNow } = fixture.phone;
      const photo = await fixture.addPhoto(fixture.datasheets[0]);
      await syncNow();
      await services.fileSystem.remove(store.getFileUri('photo', photo.id));
    });

    it('downloads it', async () => {
      expect((await fixture.runExport({ contentIds: ['photoLog'] })).findings).toEqual([]);
    });

    it('names it when offline', async () => {
      fixture.phone.controls.network.setOnline(false);

      expect(await readNotes()).toMatch(/Photos not on this phone \(1\)/);
    });
  });

  it('names a photo whose file is damaged', async () => {
    await addPhoto(fixture.phone, fixture.features[0], strToU8('not a JPEG'));

    expect(await readNotes()).toMatch(/Photos that could not be read \(1\).*Photo 1: Wetland A/s);
  });

  it('names a feature whose sample point is deleted', async () => {
    const { store } = fixture.phone;
    await store.updateRecord('feature', fixture.features[0].id, { samplePointId: fixture.samplePoints[0].id });
    await store.deleteRecord('samplePoint', fixture.samplePoints[0].id);

    expect(await readNotes()).toContain('Wetland A: Its sample point was deleted or has not synced');
  });

  it('marks every size as unclipped while the study area is not on the phone', async () => {
    const { services, store } = fixture.phone;
    await store.updateRecord('project', fixture.project.id, { studyAreaId: services.createId() });

    const { files } = await fixture.runExport();

    expect(readText(files, 'Export notes.txt')).toContain('Study area not on this phone');
    expect(readText(files, 'Aquatic resources.csv')).toContain('Area,Study area missing,ACRE');
    const pages = await readPdfPages(findFile(files, 'Site map.pdf'));
    expect(pages.filter((page) => !page.text.includes('NOT CLIPPED'))).toEqual([]);
  });
});

describe('storage', () => {
  it('leaves no file after a cancel', async () => {
    const controller = new AbortController();
    const onProgress = ({ fraction }) => fraction > 0.5 && controller.abort();

    await expect(fixture.runExport({ signal: controller.signal, onProgress })).rejects.toThrow('aborted');

    expect(await fixture.listExportedNames()).toEqual([]);
  });

  it('leaves no file when the disk fills', async () => {
    const onProgress = () => fixture.phone.controls.fileSystem.setDiskFull(true);

    await expect(fixture.runExport({ onProgress })).rejects.toThrow('ENOSPC');

    expect(await fixture.listExportedNames()).toEqual([]);
  });

  it('keeps only the latest export', async () => {
    await fixture.runExport({ contentIds: ['gis'] });

    const { fileName } = await fixture.runExport({ contentIds: ['sheets'] });

    expect(await fixture.listExportedNames()).toEqual([encodeURIComponent(fileName)]);
  });

  it('refuses to write an export with nothing in it', async () => {
    await expect(fixture.runExport({ contentIds: ['photoLog'] })).rejects.toMatchObject({
      userMessage: expect.stringContaining('nothing to export'),
    });
  });
});
