import { createPasswordHasher } from '../services/passwordHasher.js';

describe('createPasswordHasher', () => {
  const fastHasher = createPasswordHasher({ N: 16, r: 1, p: 1 });

  it('uses 32 MiB of scrypt by default', async () => {
    expect(await createPasswordHasher().hashPassword('password')).toMatch(/^scrypt\$32768\$8\$3\$/);
  });

  it('salts each hash', async () => {
    expect(await fastHasher.hashPassword('password')).not.toBe(await fastHasher.hashPassword('password'));
  });

  it('verifies a hash that was made at another cost', async () => {
    const passwordHash = await fastHasher.hashPassword('password');

    expect(await createPasswordHasher().verifyPassword('password', passwordHash)).toBe(true);
  });

  it('accepts an accented letter whether or not the keyboard composed it', async () => {
    const passwordHash = await fastHasher.hashPassword('ci\u00e9naga');

    expect(await fastHasher.verifyPassword('cie\u0301naga', passwordHash)).toBe(true);
  });
});
