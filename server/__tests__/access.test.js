import { uniq, zipObject } from 'es-toolkit';
import { gzipSync } from 'node:zlib';
import {
  buildDelete,
  buildEdit,
  buildFeature,
  buildMapLayer,
  buildPhoto,
  buildPoint,
  buildProject,
  buildSheet,
  getProjectTarget,
  JPEG_BYTES,
} from './support/items.js';
import { listRoutes } from './support/routeList.js';
import { PASSWORD, setUpApi, STORE_TYPES } from './support/testApi.js';

const ROLES = ['anonymous', 'nonMember', 'removedMember', 'member', 'lead'];

const EVERYONE = [200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200];
const MEMBERS = [401, 403, 403, 200, 200];
const LEAD = [401, 403, 403, 403, 200];
const NOBODY = [401, 403, 403, 403, 403];

// Each case is [route, expected status by role, (team) => [path, body]].
const ROUTE_CASES = [
  ['GET /health', EVERYONE, () => ['/health']],
  [
    'POST /auth/login',
    EVERYONE,
    ({ otherUser }) => ['/auth/login', { email: otherUser.user.email, password: PASSWORD }],
  ],
  ['POST /auth/refresh', EVERYONE, ({ otherUser }) => ['/auth/refresh', { refreshToken: otherUser.refreshToken }]],
  ['POST /auth/logout', SIGNED_IN, () => ['/auth/logout']],
  ['POST /auth/password', SIGNED_IN, () => ['/auth/password', { currentPassword: PASSWORD, newPassword: PASSWORD }]],
  ['GET /projects', SIGNED_IN, () => ['/projects']],
  ['POST /projects', LEAD, ({ projectId }) => ['/projects', buildProject({ id: projectId })]],
  [
    'POST /projects/:id/members',
    LEAD,
    ({ projectId, otherUser }) => [`/projects/${projectId}/members`, { email: otherUser.user.email }],
  ],
  [
    'DELETE /projects/:id/members/:email',
    LEAD,
    ({ projectId, member }) => [`/projects/${projectId}/members/${member.user.email}`],
  ],
  ['GET /sync/pull', MEMBERS, ({ projectId }) => [`/sync/pull?projectId=${projectId}`]],
  ['POST /photos', MEMBERS, ({ photo }) => [`/photos?id=${photo.entityId}`, JPEG_BYTES]],
  ['GET /photos/:id', MEMBERS, ({ photo }) => [`/photos/${photo.entityId}`]],
  ['POST /map-layers/:id/file', MEMBERS, ({ mapLayer }) => [`/map-layers/${mapLayer.entityId}/file`, gzipSync('{}')]],
  ['GET /map-layers/:id/file', MEMBERS, ({ mapLayer }) => [`/map-layers/${mapLayer.entityId}/file`]],
  ['POST /deletion-requests', [401, 201, 201, 201, 201], () => ['/deletion-requests']],
  ['GET /deletion-requests', SIGNED_IN, () => ['/deletion-requests']],
];

// Each case is [description, expected status by role, (team, the id of the caller's own project) => item].
const PUSH_CASES = [
  ['a new sample point', MEMBERS, ({ projectId }) => buildPoint(projectId)],
  ['a new datasheet', MEMBERS, ({ point }) => buildSheet(point)],
  ['a new feature', MEMBERS, ({ projectId }) => buildFeature(projectId)],
  ['an edit of a sample point', MEMBERS, ({ point }) => buildEdit(point, { label: 'SP-2' })],
  ['a delete of a photo', MEMBERS, ({ photo }) => buildDelete(photo)],
  ['a delete of a map layer', MEMBERS, ({ mapLayer }) => buildDelete(mapLayer)],
  ['a resolution of a conflict', MEMBERS, ({ conflict }) => buildEdit(conflict, { resolved: true })],
  ['an edit of the project', LEAD, ({ project }) => buildEdit(project, { name: 'Renamed' })],
  ['a delete of the project', LEAD, ({ project }) => buildDelete(project)],

  ...['project', 'point', 'sheet', 'feature', 'photo', 'mapLayer', 'conflict'].map((name) => [
    `the ${name}'s id under another project`,
    NOBODY,
    (team, projectId) => buildEdit({ ...team[name], projectId }, {}),
  ]),
  [
    'a new record in another project with a taken id',
    NOBODY,
    ({ point }, projectId) => ({ ...buildFeature(projectId), entityId: point.entityId }),
  ],
  [
    'a datasheet in another project than its point',
    NOBODY,
    ({ point }, projectId) => buildSheet({ ...point, projectId }),
  ],
  ['a photo in another project than its sheet', NOBODY, ({ sheet }, projectId) => buildPhoto({ ...sheet, projectId })],
  [
    "a link to another project's point",
    NOBODY,
    ({ point }, projectId) => buildFeature(projectId, { samplePointId: point.entityId }),
  ],
  [
    "another project's layer as the study area",
    NOBODY,
    ({ mapLayer }, projectId) => buildEdit(getProjectTarget(projectId), { studyAreaId: mapLayer.entityId }),
  ],
];

it('has an access case for every route', () => {
  const testedRoutes = [...ROUTE_CASES.map(([route]) => route), 'POST /sync/push'];

  expect(uniq(testedRoutes).sort()).toEqual(listRoutes());
});

describe.each(STORE_TYPES)('access on the %s store', (storeType) => {
  const api = setUpApi(storeType);
  let team;

  async function createRecords({ lead, member, projectId }) {
    const [point, feature, mapLayer] = [buildPoint(projectId), buildFeature(projectId), buildMapLayer(projectId)];
    const sheet = buildSheet(point);
    const photo = buildPhoto(sheet);
    await lead.pushItems([point, sheet, feature, photo, mapLayer]);
    await lead.request('POST', `/photos?id=${photo.entityId}`, JPEG_BYTES);
    await lead.request('POST', `/map-layers/${mapLayer.entityId}/file`, gzipSync('{}'));

    const result = await member.pushItem(buildEdit(sheet, { 'answers.slope': 2 }, { baseVersion: 0 }));
    const conflict = { entity: 'conflict', entityId: result.conflict.id, projectId };
    return { project: getProjectTarget(projectId), point, sheet, feature, photo, mapLayer, conflict };
  }

  async function getStatusByRole(getStatus) {
    const statuses = [];
    for (const role of ROLES) statuses.push(await getStatus(team[role]));
    return zipObject(ROLES, statuses);
  }

  beforeEach(async () => {
    const { lead, member, projectId } = await api.createTeam();
    const [nonMember, removedMember, otherUser] = await Promise.all([api.signUp(), api.signUp(), api.signUp()]);
    await lead.addMember(projectId, removedMember.user.email);
    await lead.removeMember(projectId, removedMember.user.email);
    const records = await createRecords({ lead, member, projectId });
    team = { anonymous: api.anonymous, nonMember, removedMember, member, lead, otherUser, projectId, ...records };
  });

  it.each(ROUTE_CASES)('%s gives %j', async (route, expectedStatuses, buildRequest) => {
    const [method] = route.split(' ');

    const statuses = await getStatusByRole(
      async (client) => (await client.request(method, ...buildRequest(team))).status,
    );

    expect(statuses).toEqual(zipObject(ROLES, expectedStatuses));
  });

  it.each(PUSH_CASES)('POST /sync/push of %s gives %j', async (description, expectedStatuses, buildItem) => {
    const statuses = await getStatusByRole(async (client) => {
      const ownProjectId = await api.createProject(client);
      const { status, body } = await client.sendPush([buildItem(team, ownProjectId)]);
      return body.results?.[0].statusCode ?? status;
    });

    expect(statuses).toEqual(zipObject(ROLES, expectedStatuses));
  });
});
