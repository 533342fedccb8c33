import { mkdirSync, writeFileSync } from 'node:fs';
import { runBuilders } from '../runBuilders.js';
import { setUpTemporaryDirectory } from './temporaryDirectory.js';

const resolvePath = setUpTemporaryDirectory();
let buildAsset;

function runBuilder({ agencyDirectory = null, usesAgencyData = true } = {}) {
  const builder = { name: 'sample', inputPaths: ['input.txt'], usesAgencyData, importModule: () => ({ buildAsset }) };
  return runBuilders([builder], { rootDirectory: resolvePath(), agencyDirectory, log: () => {} });
}

beforeEach(async () => {
  buildAsset = jest.fn();
  writeFileSync(resolvePath('input.txt'), 'first');
  mkdirSync(resolvePath('agency'));
  await runBuilder();
  buildAsset.mockClear();
});

it('skips a builder whose inputs are unchanged', async () => {
  await runBuilder();

  expect(buildAsset).not.toHaveBeenCalled();
});

it('rebuilds when an input changes', async () => {
  writeFileSync(resolvePath('input.txt'), 'second');

  await runBuilder();

  expect(buildAsset).toHaveBeenCalledTimes(1);
});

it('rebuilds when the agency directory is set, and again when it is unset', async () => {
  await runBuilder({ agencyDirectory: resolvePath('agency') });
  await runBuilder();

  expect(buildAsset).toHaveBeenCalledTimes(2);
});

it('rebuilds when a file is added to the agency directory', async () => {
  await runBuilder({ agencyDirectory: resolvePath('agency') });
  writeFileSync(resolvePath('agency', 'plantlst.txt'), '');

  await runBuilder({ agencyDirectory: resolvePath('agency') });

  expect(buildAsset).toHaveBeenCalledTimes(2);
});

it('ignores the agency directory for a builder that does not use it', async () => {
  await runBuilder({ agencyDirectory: resolvePath('agency'), usesAgencyData: false });

  expect(buildAsset).not.toHaveBeenCalled();
});

it('retries a builder that failed', async () => {
  writeFileSync(resolvePath('input.txt'), 'second');
  buildAsset.mockRejectedValueOnce(new Error('disk full'));
  await expect(runBuilder()).rejects.toThrow('disk full');

  await runBuilder();

  expect(buildAsset).toHaveBeenCalledTimes(2);
});

it('refuses an agency directory that does not exist', async () => {
  await expect(runBuilder({ agencyDirectory: resolvePath('missing') })).rejects.toThrow('AGENCY_DATA_DIRECTORY');
});
