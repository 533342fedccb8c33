import { readServerSettings } from '../settings.js';

const REQUIRED_SETTINGS = { DATABASE_URL: 'postgres://127.0.0.1/sedgeline', UPLOAD_DIRECTORY: '/srv/uploads' };

const readSettings = (environment) => readServerSettings({ ...REQUIRED_SETTINGS, ...environment });

describe('readServerSettings', () => {
  it('defaults to plain HTTP on loopback with no trusted proxy', () => {
    expect(readSettings({ HOST: '', PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, TRUSTED_PROXIES: [] });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'sedgeline'],
    ['UPLOAD_DIRECTORY', ''],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['TLS_KEY_FILE', 'key.pem'],
    ['RESTORED_BACKUP_TIME', 'yesterday'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(name);
  });

  it.each(['127.0.0.1', '127.0.0.2', '::1', 'localhost'])('allows plain HTTP on %s', (HOST) => {
    expect(readSettings({ HOST })).toMatchObject({ HOST });
  });

  it.each(['0.0.0.0', '::', '192.0.2.7', '127.0.0.1.example.com'])('refuses plain HTTP on %s', (HOST) => {
    expect(() => readSettings({ HOST })).toThrow('TLS_CERTIFICATE_FILE');
  });

  it('allows any host with a certificate', () => {
    const settings = readSettings({ HOST: '0.0.0.0', TLS_CERTIFICATE_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' });

    expect(settings.HOST).toBe('0.0.0.0');
  });

  it('allows any host behind declared proxies', () => {
    const settings = readSettings({ HOST: '0.0.0.0', TRUSTED_PROXIES: '192.0.2.0/24, ::1' });

    expect(settings.TRUSTED_PROXIES).toEqual(['192.0.2.0/24', '::1']);
  });
});
