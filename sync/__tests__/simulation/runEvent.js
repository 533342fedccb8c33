import { RecordError } from '../../../db/RecordError.js';
import {
  dropReply,
  dropRequest,
  forwardRequest,
  PUSH,
  replyWithError,
  replyWithPortalPage,
  restoreNetwork,
} from '../support/network.js';
import { PHONE_COUNT, PHONE_LOGINS } from './simulation.js';
import * as userActions from './userActions.js';

const FAULT_HANDLERS = {
  none: forwardRequest,
  dropRequest,
  dropReply,
  expireToken: replyWithError(401),
  failServer: replyWithError(503),
  showPortal: replyWithPortalPage(200),
  delayRequest(request, send, { simulation }) {
    simulation.delayedRequests.push(send);
    return dropRequest();
  },
  // The phone gets the reply and cannot store it, as when the app is killed at that moment.
  fillDisk(request, send, { phone }) {
    phone.disk.shouldFailWrite = () => true;
    return send();
  },
};

/** Sends a request, and records what the server did with a push, whether or not the phone learns of it. */
async function sendAndRecordResults(simulation, phone, request, send) {
  const response = await send();
  const text = await response.text();
  if (request.route === PUSH && response.ok) {
    const { items } = request.body;
    const { results } = JSON.parse(text);
    simulation.answeredItems.push(...items.map((item, index) => ({ phone, item, result: results[index] })));

    const entries = await simulation.server.store.listEntries(
      'datasheet',
      items.map((item) => item.entityId),
    );
    const sheets = entries.map((entry) => entry.record);
    simulation.lockedSheets.push(...sheets.filter((sheet) => sheet.status === 'synced_locked'));
  }
  return new Response(text, { status: response.status });
}

async function runSync(simulation, { phoneIndex, requests }) {
  const phone = simulation.phones[phoneIndex];
  if (phone.workspace.engine.state.getState().isSyncing) return;

  // The client would take an error of the simulation for a network failure, so it is rethrown after the sync.
  const inFlightErrors = [];
  async function runInFlight(event) {
    if (!event) return;
    const shiftedEvent = { ...event, phoneIndex: (phoneIndex + event.phoneIndex) % PHONE_COUNT };
    await runEvent(simulation, shiftedEvent).catch((error) => inFlightErrors.push(error));
  }

  const script = [...requests];
  phone.handleRequest = async (request, send) => {
    const { fault = 'none', beforeServer, afterServer } = script.shift() ?? {};
    await runInFlight(beforeServer);
    const sendRequest = () => sendAndRecordResults(simulation, phone, request, send);
    const response = await FAULT_HANDLERS[fault](request, sendRequest, { simulation, phone });
    await runInFlight(afterServer);
    return response;
  };
  await phone.startSync();

  restoreNetwork(phone);
  phone.disk.shouldFailWrite = () => false;
  if (inFlightErrors.length > 0) throw inFlightErrors[0];
  if (phone.session.status === 'signedOut') await phone.client.signIn(PHONE_LOGINS[phoneIndex]);
}

async function runAction(simulation, event) {
  const phone = simulation.phones[event.phoneIndex];
  try {
    await userActions[event.name]({ ...event, simulation, phone });
  } catch (error) {
    // The screen shows these failures, so the user knows that the action did not happen.
    const isExpected = error instanceof RecordError || error.message.includes('disk is full');
    if (!isExpected) throw error;
  }
}

const EVENT_RUNNERS = {
  action: runAction,
  sync: runSync,
  restart: (simulation, event) => simulation.phones[event.phoneIndex].restartApp(),
  lateDelivery: (simulation) => simulation.delayedRequests.shift()?.(),
};

export async function runEvent(simulation, event) {
  await EVENT_RUNNERS[event.type](simulation, event);
}

/** Syncs every phone twice on a healthy network: once to push all work, and once to pull it. */
export async function settlePhones(simulation) {
  for (const phoneIndex of [...simulation.phones.keys(), ...simulation.phones.keys()]) {
    await runSync(simulation, { phoneIndex, requests: [] });
  }
}
