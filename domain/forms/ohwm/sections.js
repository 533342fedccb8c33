import { EXPLANATIONS_FIELD } from '../explanations.js';
import { createNoticeField, createRemarksField, groupFields } from '../fieldBuilders.js';
import { createHeaderFields } from '../headerFields.js';
import { INDICATOR_GROUPS } from './indicators.js';

const helpTopic = 'ohwm#steps';

export const BASIS = 'Based on ENG Form 6250, the Corps’ rapid OHWM field identification data sheet.';

const RESOURCE_LABELS = {
  usedGageData: 'Gage data',
  usedLidar: 'LiDAR',
  usedGeologicMaps: 'Geologic maps',
  usedClimaticData: 'Climatic data',
  usedSatelliteImagery: 'Satellite imagery',
  usedLandUseMaps: 'Land use maps',
  usedAerialPhotos: 'Aerial photos',
  usedTopographicMaps: 'Topographic maps',
  usedOtherResource: 'Other',
};

export const WIDTH_FIELD = { id: 'ohwmWidth', type: 'number', label: 'OHWM width', unit: 'ft' };
export const DEPTH_FIELD = {
  id: 'ohwmDepth',
  type: 'number',
  label: 'OHWM depth',
  hint: 'From the mark down to the deepest part of the bed.',
  unit: 'ft',
};

const SITE_FIELDS = [
  createNoticeField('basis', BASIS),
  ...createHeaderFields('Project', [
    { id: 'projectNumber', type: 'text', label: 'Project ID #', carriesOver: true },
    { id: 'projectSite', label: 'Site name' },
    'investigators',
    'samplingDate',
    'samplingTime',
    'position',
  ]),
  ...groupFields('Step 1 · Remote and online resources', [
    {
      id: 'resources',
      type: 'chipList',
      label: 'Resources used to evaluate the site',
      items: Object.entries(RESOURCE_LABELS).map(([id, label]) => ({ id, label })),
    },
    {
      id: 'otherResource',
      type: 'text',
      label: 'Other resource',
      required: true,
      isVisible: (answers) => answers.usedOtherResource === true,
    },
    createRemarksField('landUseAndFlowNotes', 'Land use and flow conditions', {
      hint: 'As those resources show them. Note any recent flood or drought.',
    }),
  ]),
  createRemarksField('siteConditions', 'Site conditions during the assessment', {
    group: 'Step 2 · Site conditions',
    hint: 'Changes in channel shape, deposition, erosion, vegetation and sediment, and disturbances such as bridges, riprap or landslides.',
  }),
  EXPLANATIONS_FIELD,
];

export const INDICATORS_NOTICE = createNoticeField(
  'indicators',
  'Step 3. Check only the indicators that you used to locate the mark. You may note whether each lies just below, at or just above it.',
);

const INDICATOR_FIELDS = [
  INDICATORS_NOTICE,
  ...INDICATOR_GROUPS,
  createRemarksField('otherIndicators', 'Other observed indicators', { group: 'Other' }),
];

export const PHOTO_LOG_FIELD = {
  id: 'photoLog',
  type: 'photoLog',
  label: 'Photo log',
  hint: 'The exported sheet numbers these photos in the order taken. Each caption is its description.',
  subfields: [createRemarksField('missingPhotoReason', 'If there is no photo log, explain why')],
};

const RATIONALE_FIELDS = [
  ...groupFields('Step 4 · Additional information', [
    {
      id: 'needsAdditionalInformation',
      type: 'yesNo',
      label: 'Is more information needed to support this determination?',
    },
    createRemarksField('additionalInformation', 'Additional information', {
      required: true,
      isVisible: (answers) => answers.needsAdditionalInformation === true,
    }),
  ]),
  ...groupFields('Step 5 · Rationale', [
    createRemarksField('rationale', 'Rationale for the location of the OHWM', {
      hint: 'Weigh each indicator for relevance, strength and reliability.',
      required: true,
      requiredMessage: 'Explain why you put the mark where you did.',
    }),
    createRemarksField('additionalNotes', 'Additional observations or notes'),
  ]),
  ...groupFields('Dimensions · not on ENG Form 6250', [WIDTH_FIELD, DEPTH_FIELD]),
  PHOTO_LOG_FIELD,
];

export const SECTIONS = [
  { id: 'site', title: 'Site', helpTopic, fields: SITE_FIELDS },
  { id: 'indicators', title: 'Indicators', helpTopic, fields: INDICATOR_FIELDS },
  { id: 'rationale', title: 'Rationale', helpTopic: 'ohwm#evidence', isCopyable: false, fields: RATIONALE_FIELDS },
];
