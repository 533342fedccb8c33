import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const FINGERPRINT_FILE_NAME = '.fingerprint';
const IGNORED_DIRECTORY_NAMES = ['__tests__', 'node_modules'];

function describeFiles(inputPath) {
  const stats = statSync(inputPath);
  if (!stats.isDirectory()) return [`${inputPath} ${stats.size} ${stats.mtimeMs}`];

  const names = readdirSync(inputPath).filter((name) => !IGNORED_DIRECTORY_NAMES.includes(name));
  return names.sort().flatMap((name) => describeFiles(path.join(inputPath, name)));
}

function calculateFingerprint(builder, { rootDirectory, agencyDirectory }) {
  const inputPaths = builder.inputPaths.map((inputPath) => path.join(rootDirectory, inputPath));
  if (builder.usesAgencyData && agencyDirectory) inputPaths.push(agencyDirectory);

  const lines = [...inputPaths, ...inputPaths.flatMap(describeFiles)];
  return createHash('sha256').update(lines.join('\n')).digest('hex');
}

/**
 * Runs each builder whose inputs differ from those of its last successful run.
 *
 * @param {Array<{name: string, inputPaths: string[], usesAgencyData?: boolean, importModule: Function}>} builders
 * @param {{rootDirectory: string, agencyDirectory: string|null, log: Function}} options - absolute paths
 */
export async function runBuilders(builders, { rootDirectory, agencyDirectory, log }) {
  if (agencyDirectory && !existsSync(agencyDirectory)) {
    throw new Error(`AGENCY_DATA_DIRECTORY is ${agencyDirectory}, which does not exist`);
  }

  for (const builder of builders) {
    const outputDirectory = path.join(rootDirectory, 'assets/generated', builder.name);
    const fingerprintPath = path.join(outputDirectory, FINGERPRINT_FILE_NAME);
    const fingerprint = calculateFingerprint(builder, { rootDirectory, agencyDirectory });
    if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, 'utf8') === fingerprint) continue;

    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    const { buildAsset } = await builder.importModule();
    await buildAsset({ outputDirectory, agencyDirectory, rootDirectory, log });
    // Written last, so that an interrupted build is stale on the next run.
    writeFileSync(fingerprintPath, fingerprint);
    log(`Built ${path.relative(rootDirectory, outputDirectory)}`);
  }
}
