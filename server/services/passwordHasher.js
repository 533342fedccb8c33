import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 32 MiB per hash.
const PRODUCTION_COST = { N: 2 ** 15, r: 8, p: 3 };
const MAX_MEMORY_BYTES = 256 * 1024 * 1024;
const SALT_BYTES = 16;
const KEY_BYTES = 32;

/**
 * Creates a scrypt hasher. A hash is `scrypt$N$r$p$salt$key`, so it still verifies after the cost is raised.
 *
 * @param {{N: number, r: number, p: number}} [cost] - scrypt parameters for new hashes
 * @returns {{hashPassword: Function, verifyPassword: Function}}
 */
export function createPasswordHasher(cost = PRODUCTION_COST) {
  async function hashPassword(password) {
    const salt = randomBytes(SALT_BYTES);
    const key = await deriveKey(password, salt, cost);
    return ['scrypt', cost.N, cost.r, cost.p, salt.toString('base64'), key.toString('base64')].join('$');
  }

  async function verifyPassword(password, passwordHash) {
    if (!passwordHash) {
      // Takes the same time as for a wrong password, so that timing does not reveal which accounts exist.
      await hashPassword(password);
      return false;
    }
    const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
    const key = await deriveKey(password, Buffer.from(salt, 'base64'), { N: Number(N), r: Number(r), p: Number(p) });
    return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
  }

  return { hashPassword, verifyPassword };
}

// Keyboards differ in whether they compose accented letters.
function deriveKey(password, salt, cost) {
  return promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { ...cost, maxmem: MAX_MEMORY_BYTES });
}
