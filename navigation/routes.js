/** Route names. The comments give each route's params. */
export const ROUTES = {
  signIn: 'SignIn',
  home: 'Home',

  // The tabs of `home`.
  projects: 'Projects',
  syncStatus: 'SyncStatus',
  library: 'Library',
  settings: 'Settings',

  projectEditor: 'ProjectEditor', // { projectId? }
  members: 'Members', // { projectId }
  project: 'Project', // { projectId }
  recentlyDeleted: 'RecentlyDeleted', // { projectId? }
  mapLayers: 'MapLayers', // { projectId }
  acreage: 'Acreage', // { projectId }
  unknownPlants: 'UnknownPlants', // { projectId }
  identifyPlant: 'IdentifyPlant', // { projectId, unknownName }
  export: 'Export', // { projectId, datasheetIds? }

  // The tabs of `project`.
  projectMap: 'ProjectMap',
  projectList: 'ProjectList',

  newSamplePoint: 'NewSamplePoint', // { projectId, sourceDatasheetId?, mode? }
  samplePoint: 'SamplePoint', // { samplePointId }
  correctPosition: 'CorrectPosition', // { projectId, samplePointId }
  addDatasheet: 'AddDatasheet', // { samplePointId }
  form: 'Form', // { datasheetId, fieldId? }
  featureDrawing: 'FeatureDrawing', // { projectId, featureId? }
  feature: 'Feature', // { featureId }

  camera: 'Camera', // { projectId, parentId }
  photos: 'Photos', // { projectId, parentId? }
  photoViewer: 'PhotoViewer', // { projectId, parentId?, photoId }

  conflictReview: 'ConflictReview', // { conflictId }
  document: 'Document', // { topic }
  plantList: 'PlantList',
  locationSettings: 'LocationSettings',
  account: 'Account',
  about: 'About',
};
