/** Generates the events of one simulation run. An event's `choice` selects its target among those that exist by then. */
import fc from 'fast-check';
import { PHONE_COUNT } from './simulation.js';

const MAX_EVENT_COUNT = 150;
const MAX_SCRIPTED_REQUEST_COUNT = 4;

// The keys name the functions of userActions.js.
const ACTION_WEIGHTS = {
  editAnswer: 24,
  clearAnswer: 2,
  createSheet: 2,
  createProject: 1,
  attachPhoto: 1,
  renameRecord: 3,
  reshapeFeature: 2,
  deleteRecord: 2,
  restoreRecord: 3,
  completeSheet: 4,
  reopenSheet: 3,
  resolveConflict: 5,
  acceptMerges: 1,
  retryItem: 3,
  discardItem: 1,
  discardProject: 1,
  toggleMember: 3,
  skewClock: 2,
};

// The keys name the handlers of runEvent.js.
const FAULT_WEIGHTS = {
  none: 20,
  dropRequest: 2,
  dropReply: 3,
  delayRequest: 2,
  expireToken: 1,
  failServer: 1,
  showPortal: 1,
  fillDisk: 1,
};

function defineWeightedName(weights) {
  return fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

function defineEvent(type, fields) {
  return fc.record({ type: fc.constant(type), phoneIndex: fc.nat(PHONE_COUNT - 1), ...fields });
}

const actionEvent = defineEvent('action', {
  name: defineWeightedName(ACTION_WEIGHTS),
  choice: fc.nat(999),
  secondChoice: fc.nat(999),
});

// In flight, phoneIndex counts from the syncing phone, which itself gets a good share of the actions.
const inFlightEvent = fc.option(
  fc.oneof(
    actionEvent.map((event) => ({ ...event, phoneIndex: 0 })),
    actionEvent,
    defineEvent('sync', { requests: fc.constant([]) }),
  ),
  { freq: 2 },
);

const request = fc.record({
  fault: defineWeightedName(FAULT_WEIGHTS),
  beforeServer: inFlightEvent,
  afterServer: inFlightEvent,
});

const event = fc.oneof(
  { weight: 12, arbitrary: actionEvent },
  {
    weight: 7,
    arbitrary: defineEvent('sync', { requests: fc.array(request, { maxLength: MAX_SCRIPTED_REQUEST_COUNT }) }),
  },
  { weight: 1, arbitrary: defineEvent('restart') },
  { weight: 1, arbitrary: defineEvent('lateDelivery') },
);

export const scenario = fc.array(event, { maxLength: MAX_EVENT_COUNT, size: 'max' });
