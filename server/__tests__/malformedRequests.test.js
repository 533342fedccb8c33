import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { flattenFields } from '@sedgeline/domain/records/changes.js';
import { ENTITIES } from '@sedgeline/domain/records/entities.js';
import {
  MAX_ANSWER_COUNT,
  MAX_PUSH_ITEM_COUNT,
  MAX_REQUEST_BYTES,
  MAX_TEXT_LENGTH,
} from '@sedgeline/domain/records/limits.js';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createWetlandAnswers } from '../../dev/sampleAnswers.js';
import { MAX_VALUE_COUNT } from '../sanitizeJson.js';
import {
  buildEdit,
  buildFeature,
  buildLargeAnswers,
  buildMapLayer,
  buildPhoto,
  buildPoint,
  buildProject,
  buildSheet,
  getTime,
} from './support/items.js';
import { PASSWORD, setUpApi, STORE_TYPES } from './support/testApi.js';

const EMPTY_PUSH = { deviceId: 'device', sentAt: getTime(0), items: [] };

// Each case is [method, path, the field that the message must name, body].
const INVALID_REQUESTS = [
  ['POST', '/auth/login', 'body', undefined],
  ['POST', '/auth/login', 'body', []],
  ['POST', '/auth/login', 'email', { password: PASSWORD }],
  ['POST', '/auth/login', 'email', { email: 'a\0@example.com', password: PASSWORD }],
  ['POST', '/auth/login', 'password', { email: 'a@example.com', password: { $ne: null } }],
  ['POST', '/auth/refresh', 'refreshToken', { refreshToken: 7 }],
  ['POST', '/auth/logout', 'refreshToken', { refreshToken: 7 }],
  ['POST', '/auth/password', 'newPassword', { currentPassword: PASSWORD, newPassword: 'short' }],
  ['POST', '/projects', 'id', buildProject({ id: '7' })],
  ['POST', '/projects', 'name', buildProject({ name: ' \0 ' })],
  ['POST', '/projects', 'name', buildProject({ name: 'x'.repeat(121) })],
  ['POST', '/projects', 'region', buildProject({ region: 'Mars' })],
  ['POST', '/projects', 'state', buildProject({ state: 'ZZ' })],
  ['POST', '/projects/7/members', 'id', { email: 'a@example.com' }],
  ['POST', `/projects/${randomUUID()}/members`, 'email', { email: 'not an email' }],
  ['DELETE', `/projects/${randomUUID()}/members/%00`, 'email', undefined],
  ['POST', '/sync/push', 'deviceId', { ...EMPTY_PUSH, deviceId: '\0' }],
  ['POST', '/sync/push', 'sentAt', { ...EMPTY_PUSH, sentAt: 'yesterday' }],
  ['POST', '/sync/push', 'items', { ...EMPTY_PUSH, items: {} }],
  ['POST', '/sync/push', 'items', { ...EMPTY_PUSH, items: range(MAX_PUSH_ITEM_COUNT + 1) }],
  ['GET', '/sync/pull?since=2027-02-30T00:00:00Z', 'since', undefined],
  ['GET', '/sync/pull?since=0000-01-01T00:00:00Z', 'since', undefined],
  ['GET', '/sync/pull?projectId=1&projectId=2', 'projectId', undefined],
  ['GET', '/sync/pull?afterId=%27', 'afterId', undefined],
  ['GET', '/sync/pull?limit=0', 'limit', undefined],
  ['POST', '/photos', 'id', undefined],
  ['GET', '/photos/..%2F..%2Fsecret', 'id', undefined],
];

// Each case is [the field that the message must name, fields that replace those of a valid sample point item].
const INVALID_ITEMS = [
  ['item.id', { id: undefined }],
  ['item.entity', { entity: 'user' }],
  ['item.entityId', { entityId: '7' }],
  ['item.projectId', { projectId: null }],
  ['item.op', { op: 'drop' }],
  ['item.baseVersion', { baseVersion: -1 }],
  ['item.updatedAt', { updatedAt: 'noon' }],
  ['item.fieldUpdatedAt.label', { fieldUpdatedAt: { label: 7 } }],
  ['changes.label', { changes: { 'label\0\ud83c': 7 } }],
  ['item.changes', { changes: [] }],
  ['changes.label', { changes: {} }],
  ['changes.lat', { changes: { lat: 91 } }],
  ['changes.satellites', { changes: { satellites: 2 ** 31 } }],
  ['changes.capturedAt', { changes: { capturedAt: '0000-01-01T00:00:00Z' } }],
  ['changes.constructor', { changes: { constructor: 1 } }],
  ['changes.answers.slope', { changes: { 'answers.slope': 1 } }],
];

// Each case is [description, the field that the message must name, changes to a datasheet].
const INVALID_ANSWERS = [
  ['answers that are not an object', 'changes.answers', { answers: null }],
  ['answers under a key with NUL', 'changes.answers', { 'answers\0': { slope: 2 } }],
  ['overlong text', 'answers.remarks', { 'answers.remarks': 'x'.repeat(MAX_TEXT_LENGTH + 1) }],
  ['too many values', 'answers.list', { 'answers.list': range(MAX_VALUE_COUNT) }],
  ['overlong text under a key with NUL', 'answers.remarks', { 'answers.remarks\0': 'x'.repeat(MAX_TEXT_LENGTH + 1) }],
  ['a __proto__ path', '__proto__', { 'answers.__proto__': { polluted: true } }],
  ['a __proto__ key', '__proto__', JSON.parse('{"__proto__": {"polluted": true}}')],
  ['a nested __proto__ key', '__proto__', JSON.parse('{"answers.plant:1": {"__proto__": {"polluted": true}}}')],
  ['a __proto__ key that hides behind NUL', '__proto__', { 'answers.plant:1': { '__pro\0to__': { polluted: true } } }],
  ['too many answers', 'answers', { answers: { ...range(MAX_ANSWER_COUNT + 1) } }],
  ['answers that are too large together', 'answers', { answers: buildLargeAnswers(101) }],
];

const buildErrorMatcher = (field) => ({ error: { message: expect.stringContaining(field) } });

describe.each(STORE_TYPES)('bad input on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let client, projectId, point, sheet;

  function pushRawAnswer(rawJson) {
    const push = { ...EMPTY_PUSH, items: [buildEdit(sheet, { 'answers.slope': 'RAW_JSON' })] };
    return client.request('POST', '/sync/push', JSON.stringify(push).replace('"RAW_JSON"', rawJson));
  }

  beforeEach(async () => {
    client = await api.signUp();
    projectId = await api.createProject(client);
    point = buildPoint(projectId);
    sheet = buildSheet(point);
    await client.pushItems([point, sheet]);
  });

  it.each(INVALID_REQUESTS)('%s %s names an invalid %s', async (method, path, field, body) => {
    expect(await client.request(method, path, body)).toMatchObject({ status: 422, body: buildErrorMatcher(field) });
  });

  it.each([
    ['truncated JSON', 400, '{"deviceId":', {}],
    ['corrupt gzip', 400, '{}', { 'Content-Encoding': 'gzip' }],
    ['an unknown encoding', 415, '{}', { 'Content-Encoding': 'rot13' }],
    ['a form body', 415, 'a=1', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['an oversized body', 413, ' '.repeat(MAX_REQUEST_BYTES + 1), {}],
    [
      'gzip that expands past the limit',
      413,
      gzipSync(Buffer.alloc(MAX_REQUEST_BYTES * 4)),
      { 'Content-Encoding': 'gzip' },
    ],
  ])('refuses %s with %i', async (description, status, body, headers) => {
    const response = await client.request('POST', '/sync/push', body, headers);

    expect(response).toMatchObject({ status, body: { error: { code: expect.any(String) } } });
  });

  it('accepts a gzipped push', async () => {
    const body = gzipSync(JSON.stringify({ ...EMPTY_PUSH, items: [buildPoint(projectId)] }));

    const response = await client.request('POST', '/sync/push', body, { 'Content-Encoding': 'gzip' });

    expect(response.body.results).toMatchObject([{ statusCode: 200 }]);
  });

  it('refuses broken percent-encoding in a path', async () => {
    expect(await client.request('GET', '/photos/%E0%A4%A')).toMatchObject({
      status: 400,
      body: buildErrorMatcher('path'),
    });
  });

  it('replies to an unknown route with the error body', async () => {
    expect(await client.request('GET', '/users')).toMatchObject({
      status: 404,
      body: { error: { code: 'route_not_found' } },
    });
  });

  it.each(INVALID_ITEMS)('names an invalid %s and accepts the next item', async (field, fields) => {
    const results = await client.pushItems([{ ...buildPoint(projectId), ...fields }, buildPoint(projectId)]);

    expect(results).toMatchObject([{ statusCode: 422, ...buildErrorMatcher(field) }, { statusCode: 200 }]);
  });

  it.each(INVALID_ANSWERS)('refuses %s', async (description, field, changes) => {
    expect(await client.pushItem(buildEdit(sheet, changes))).toMatchObject({
      statusCode: 422,
      ...buildErrorMatcher(field),
    });
  });

  it.each([
    ['100,000 nesting levels', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['a number that overflows', '1e999'],
  ])('refuses an answer with %s', async (description, rawJson) => {
    const { body } = await pushRawAnswer(rawJson);

    expect(body.results).toMatchObject([{ statusCode: 422, ...buildErrorMatcher('answers.slope') }]);
  });

  it.each([
    ['another entity', () => point.entityId],
    ['the project', () => projectId],
  ])('refuses a new record with the id of %s', async (description, getTakenId) => {
    const result = await client.pushItem({ ...buildFeature(projectId), entityId: getTakenId() });

    expect(result).toMatchObject({ statusCode: 422, ...buildErrorMatcher('entityId') });
  });

  it.each([
    ['NUL', 'peat\0 moss', 'peat moss'],
    ['an unpaired surrogate', 'cut \ud83c', 'cut \ufffd'],
    ['emoji', '🌿 ʻōhiʻa', '🌿 ʻōhiʻa'],
    ['SQL and an escaped NUL', "'; drop table users; \\u0000", "'; drop table users; \\u0000"],
  ])('stores text that holds %s', async (description, text, expected) => {
    await client.pushItems([buildEdit(point, { note: text }), buildEdit(sheet, { 'answers.row': { [text]: text } })]);

    expect((await client.pullRecord(point)).note).toBe(expected);
    expect((await client.pullRecord(sheet)).answers.row).toEqual({ [expected]: expected });
  });

  it('refuses a push whose conflicts would copy a large sheet hundreds of times, and stores none', async () => {
    await client.pushItem(buildEdit(sheet, { answers: buildLargeAnswers(90) }));

    const { status } = await client.sendPush(range(MAX_PUSH_ITEM_COUNT).map(() => buildEdit(sheet, {})));

    expect(status).toBe(413);
    expect(await client.pullRecords(projectId, 'conflict')).toEqual([]);
  });

  it('gives a result for any JSON in any field', async () => {
    const completeSheet = buildSheet(point, { answers: createWetlandAnswers(), status: 'complete' });
    const validItems = [point, completeSheet, buildFeature(projectId), buildPhoto(sheet), buildMapLayer(projectId)];
    const arbitraryItem = fc.constantFrom(...validItems).chain((item) => {
      const answerPaths = Object.keys(item.changes.answers ?? {}).map((fieldId) => `answers.${fieldId}`);
      const arbitraryPath = fc.constantFrom(...Object.keys(ENTITIES[item.entity].schema.shape), ...answerPaths);
      return fc.tuple(arbitraryPath, fc.jsonValue({ stringUnit: 'binary' })).map(([path, value]) => {
        const changes = { ...flattenFields(item.changes), [path]: value };
        return { ...item, id: randomUUID(), entityId: randomUUID(), changes };
      });
    });

    const { body } = await client.sendPush(fc.sample(arbitraryItem, { numRuns: MAX_PUSH_ITEM_COUNT, seed: 1 }));

    expect(body.results).toHaveLength(MAX_PUSH_ITEM_COUNT);
  });
});
