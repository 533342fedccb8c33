import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@sedgeline/domain/records/limits.js';
import { waitUntil } from '../../dev/testing/waitUntil.js';
import { buildMapLayer, buildPhoto, buildPoint, JPEG_BYTES } from './support/items.js';
import { setUpApi, STORE_TYPES } from './support/testApi.js';

const uploadDirectory = mkdtempSync(path.join(tmpdir(), 'sedgeline-files-'));

afterAll(() => rmSync(uploadDirectory, { recursive: true }));

describe.each(STORE_TYPES)('files on the %s store', (storeType) => {
  const api = setUpApi(storeType, { uploadDirectory });
  let lead, member, projectId, photo;

  const uploadPhoto = (bytes) =>
    lead.request('POST', `/photos?id=${photo.entityId}`, bytes, { 'Content-Type': 'image/jpeg' });
  const downloadPhoto = () => member.request('GET', `/photos/${photo.entityId}`);

  function listFileNames() {
    const projectDirectory = path.join(uploadDirectory, projectId);
    return existsSync(projectDirectory) ? readdirSync(projectDirectory) : [];
  }

  /** Sends the first bytes of a photo and leaves the request open. */
  function startUpload(headers) {
    const request = http.request(`${api.server.apiBaseUrl}/photos?id=${photo.entityId}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${member.accessToken}`, ...headers },
    });
    request.write(JPEG_BYTES);
    return request;
  }

  async function readStatus(request) {
    const [response] = await once(request, 'response');
    request.destroy();
    return response.statusCode;
  }

  beforeEach(async () => {
    ({ lead, member, projectId } = await api.createTeam());
    const point = buildPoint(projectId);
    photo = buildPhoto(point);
    await lead.pushItems([point, photo]);
  });

  it("serves a teammate's photo", async () => {
    const bytes = Buffer.concat([JPEG_BYTES, randomBytes(500_000)]);
    await uploadPhoto(bytes);

    const { body, headers } = await downloadPhoto();

    expect(body.equals(bytes)).toBe(true);
    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('names the file itself and delivers its key through a pull', async () => {
    const { nextCursor } = await member.pullPage({ projectId });
    await uploadPhoto(JPEG_BYTES);

    const { changes } = await member.pullPage({ projectId, ...nextCursor });

    const remoteKey = `${projectId}/${photo.entityId}.jpg`;
    expect(changes).toContainEqual({ entity: 'photo', record: expect.objectContaining({ remoteKey }) });
  });

  it('keeps the first file when an upload is repeated', async () => {
    const firstResponse = await uploadPhoto(JPEG_BYTES);

    const secondResponse = await uploadPhoto(Buffer.concat([JPEG_BYTES, JPEG_BYTES]));

    expect(secondResponse).toMatchObject({ status: 200, body: firstResponse.body });
    expect((await downloadPhoto()).body).toEqual(JPEG_BYTES);
  });

  it('says that a photo has no file yet', async () => {
    expect(await downloadPhoto()).toMatchObject({ status: 404, body: { error: { code: 'file_not_found' } } });
  });

  it('refuses a file whose record has not synced', async () => {
    const response = await lead.request('POST', `/photos?id=${randomUUID()}`, JPEG_BYTES);

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'record_not_found' } } });
  });

  it.each([
    ['HTML', Buffer.from('<script>alert(1)</script>'.repeat(50_000))],
    ['nothing', Buffer.alloc(0)],
  ])('refuses %s as a photo and keeps no file', async (description, bytes) => {
    const { status } = await uploadPhoto(bytes);

    expect([status, listFileNames()]).toEqual([415, []]);
  });

  it('refuses an oversized Content-Length before the body arrives', async () => {
    const request = startUpload({ 'Content-Length': MAX_PHOTO_BYTES + 1 });

    expect(await readStatus(request)).toBe(413);
  });

  it('refuses a chunked upload that grows past the limit and keeps no file', async () => {
    const request = startUpload();

    request.write(Buffer.alloc(MAX_PHOTO_BYTES));

    expect([await readStatus(request), listFileNames()]).toEqual([413, []]);
  });

  it('keeps nothing of an upload whose connection drops', async () => {
    const request = startUpload();
    await waitUntil(() => listFileNames().length === 1);

    request.destroy();

    await once(request, 'error');
    await waitUntil(() => listFileNames().length === 0);
    expect((await lead.pullRecord(photo)).remoteKey).toBeNull();
  });

  it('keeps nothing of an upload by a member who is removed meanwhile', async () => {
    const request = startUpload();
    await waitUntil(() => listFileNames().length === 1);
    await lead.removeMember(projectId, member.user.email);

    request.end();

    expect([await readStatus(request), listFileNames()]).toEqual([403, []]);
  });

  it.each([
    ['vector', gzipSync('{"type":"FeatureCollection","features":[]}')],
    ['imagery', Buffer.from('SQLite format 3\0 and its pages')],
  ])('serves the file of a %s layer byte for byte', async (kind, bytes) => {
    const mapLayer = buildMapLayer(projectId, { kind });
    await lead.pushItem(mapLayer);
    await lead.request('POST', `/map-layers/${mapLayer.entityId}/file`, bytes);

    const { body } = await member.request('GET', `/map-layers/${mapLayer.entityId}/file`);

    expect(body).toEqual(bytes);
  });

  it("refuses a layer file that does not match the layer's kind", async () => {
    const mapLayer = buildMapLayer(projectId, { kind: 'imagery' });
    await lead.pushItem(mapLayer);

    const { status } = await lead.request('POST', `/map-layers/${mapLayer.entityId}/file`, gzipSync('{}'));

    expect(status).toBe(415);
  });
});
