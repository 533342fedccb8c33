import { DeviceEventEmitter, Networking } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { postGzipped } from '../postGzipped.js';

const REQUEST_ID = 7;
const url = 'https://api.example.test/sync/push';
const text = '{"items":[]}';

// React Native's own class, over a fake of its native module.
global.XMLHttpRequest = XMLHttpRequest;
const sendRequest = jest.spyOn(Networking, 'sendRequest').mockImplementation((...parameters) => {
  const onRequestCreated = parameters.find((parameter) => typeof parameter === 'function');
  onRequestCreated(REQUEST_ID);
});
const abortRequest = jest.spyOn(Networking, 'abortRequest').mockImplementation(() => {});

function startPost(signal = new AbortController().signal) {
  return postGzipped({ url, text, headers: { 'Content-Type': 'application/json' }, signal });
}

const emitNativeEvent = (name, ...values) => DeviceEventEmitter.emit(name, [REQUEST_ID, ...values]);

it('gives the native module a string with Content-Encoding: gzip, which is what it compresses', async () => {
  const reply = startPost();
  emitNativeEvent('didCompleteNetworkResponse', null);
  await reply;

  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  expect(sendRequest.mock.lastCall.slice(0, 5)).toEqual(['POST', undefined, url, headers, text]);
});

it('resolves to the status and body of a refusal', async () => {
  const reply = startPost();

  emitNativeEvent('didReceiveNetworkResponse', 413, {}, url);
  emitNativeEvent('didReceiveNetworkData', '{"error":{}}');
  emitNativeEvent('didCompleteNetworkResponse', null);

  await expect(reply).resolves.toEqual({ status: 413, body: '{"error":{}}' });
});

it.each([
  ['fails', 'Connection reset', false],
  ['times out in the system', 'The request timed out.', true],
])('rejects when the connection %s', async (description, message, isTimeout) => {
  const reply = startPost();

  emitNativeEvent('didCompleteNetworkResponse', message, isTimeout);

  await expect(reply).rejects.toThrow(message);
});

it('aborts the native request when its signal aborts', async () => {
  const controller = new AbortController();
  const reply = startPost(controller.signal);

  controller.abort();

  await expect(reply).rejects.toThrow('aborted');
  expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
