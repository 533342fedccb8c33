import { BlockList, isIP } from 'node:net';
import { timestampSchema } from '@sedgeline/domain/records/schemas.js';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { parseInput } from './validation.js';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_535;

const LOOPBACK_ADDRESSES = new BlockList();
LOOPBACK_ADDRESSES.addSubnet('127.0.0.0', 8, 'ipv4');
LOOPBACK_ADDRESSES.addAddress('::1', 'ipv6');

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP address or a CIDR subnet');

const storageSchema = z.object({
  DATABASE_URL: z.string('required').regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address'),
  UPLOAD_DIRECTORY: z.string('required'),
});

const serverSchema = storageSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(MAX_PORT).default(DEFAULT_PORT),
  TLS_CERTIFICATE_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  RESTORED_BACKUP_TIME: timestampSchema.optional(),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/**
 * @param {object} environment - such as `process.env`
 * @param {'DATABASE_URL'|'UPLOAD_DIRECTORY'} name
 * @returns {string} the setting's value
 * @throws {Error} when it is missing or invalid
 */
export function readStorageSetting(environment, name) {
  return parseInput(storageSchema.shape[name], omitEmptyValues(environment)[name], name);
}

/**
 * @param {object} environment - such as `process.env`
 * @returns {object} the server's settings under their environment names, with defaults; see docs/deployment.md
 * @throws {Error} naming the setting that is missing or invalid, or that would expose plain HTTP to a network
 */
export function readServerSettings(environment) {
  const settings = parseInput(serverSchema, omitEmptyValues(environment));
  const { HOST, TLS_CERTIFICATE_FILE, TLS_KEY_FILE, TRUSTED_PROXIES } = settings;

  if (Boolean(TLS_CERTIFICATE_FILE) !== Boolean(TLS_KEY_FILE)) {
    throw new Error('TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together');
  }
  const servesPlainHttp = !TLS_CERTIFICATE_FILE && TRUSTED_PROXIES.length === 0;
  if (servesPlainHttp && !isLoopback(HOST)) {
    throw new Error(`HOST is ${HOST}, which needs TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES`);
  }
  return settings;
}

function omitEmptyValues(environment) {
  return omitBy(environment, (value) => value === '');
}

function isLoopback(host) {
  const ipVersion = isIP(host);
  return ipVersion === 0 ? host === 'localhost' : LOOPBACK_ADDRESSES.check(host, `ipv${ipVersion}`);
}
