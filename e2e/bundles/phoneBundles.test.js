import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listTemplates } from '@sedgeline/domain/forms/registry.js';
import { runExpo } from '../../tools/expoCli.js';

const OUTPUT_DIRECTORY = path.resolve('build/bundles');
const EXPORT_TIMEOUT_MS = 20 * 60 * 1000;

const readOutputJson = (fileName) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

beforeAll(async () => {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const outputArguments = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];

  await runExpo(['export', ...platformArguments, ...bytecodeArguments, ...outputArguments], {
    env: { NODE_ENV: 'production' },
  });
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundleContent;
  let sourcePaths;
  let assetContents;

  beforeAll(() => {
    const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
    bundleContent = readFileSync(path.join(OUTPUT_DIRECTORY, bundle));
    sourcePaths = readOutputJson(`${bundle}.map`).sources;
    assetContents = assets.map((asset) => readFileSync(path.join(OUTPUT_DIRECTORY, asset.path)));
  });

  function isAssetBundled(filePath) {
    const expectedContent = readFileSync(filePath);
    return assetContents.some((content) => content.equals(expectedContent));
  }

  it('holds the device adapters', () => {
    expect(sourcePaths).toContain('/device/index.js');
  });

  it('holds nothing from dev/, the server or the tools', () => {
    expect(sourcePaths.filter((sourcePath) => /^\/(dev|server|tools|e2e|bench)\//.test(sourcePath))).toEqual([]);
  });

  // A source map omits JSON modules, so these look for text that only the asset has.
  it.each([
    ['guides', 'Texture by feel'],
    ['plant index', 'acerub'],
  ])('holds the %s', (description, expectedText) => {
    expect(bundleContent.includes(expectedText)).toBe(true);
  });

  it('holds every PDF of the library', () => {
    const fileNames = readdirSync('assets/generated', { recursive: true }).filter((name) => name.endsWith('.pdf'));

    expect(fileNames.filter((name) => !isAssetBundled(path.join('assets/generated', name)))).toEqual([]);
  });

  it('holds a blank PDF of every template', () => {
    const directory = 'assets/generated/blankForms';
    const bundledNames = readdirSync(directory).filter((name) => isAssetBundled(path.join(directory, name)));

    expect(bundledNames).toHaveLength(listTemplates().length);
  });

  it('holds the fonts of the PDF writers', () => {
    expect(isAssetBundled('assets/generated/pdfFonts/fonts.zip')).toBe(true);
  });

  it('holds the base map', () => {
    expect(isAssetBundled('assets/generated/baseMap/tiles.zip')).toBe(true);
  });
});
