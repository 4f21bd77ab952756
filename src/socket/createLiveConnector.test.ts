import { UNAUTHENTICATED_CLOSE_CODE } from '@orilla/contract/liveEvents';
import { createFakeDevice } from '../../test/app/createFakeDevice';
import { buildTokens } from '../../test/app/fixtures';
import { createSessionStore } from '../stores/sessionStore';
import { createLiveConnector } from './createLiveConnector';

const MAX_BACKOFF_MS = 10_000;

const FakeWebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
Object.assign(globalThis, { WebSocket: FakeWebSocket });

function getLastSocket() {
  return FakeWebSocket.mock.results.at(-1)?.value;
}

async function connectListener() {
  const sessionStore = createSessionStore(createFakeDevice().secureStorage);
  const { startSession, updateSession } = sessionStore.getState();
  await startSession({ ...buildTokens(), token: 'first' });
  const connect = createLiveConnector(
    'https://orilla.example/api/',
    sessionStore,
    () => updateSession({ token: 'second' }).then(() => 'second'),
  );
  const listener = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  return { listener, disconnect: connect(listener) };
}

test('sends the token in the first message, not in the URL', async () => {
  await connectListener();

  getLastSocket().onopen();

  expect(FakeWebSocket).toHaveBeenCalledWith('wss://orilla.example/api/live');
  expect(getLastSocket().send).toHaveBeenCalledWith('{"token":"first"}');
});

test('skips events of an unknown type', async () => {
  const { listener } = await connectListener();

  getLastSocket().onmessage({ data: '{"type":"newer"}' });
  getLastSocket().onmessage({ data: '{"type":"ready"}' });

  expect(listener.onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test('reconnects after the connection drops', async () => {
  await connectListener();

  await getLastSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  expect(FakeWebSocket).toHaveBeenCalledTimes(2);
});

test('reconnects with a refreshed token after the token is refused', async () => {
  await connectListener();

  await getLastSocket().onclose({ code: UNAUTHENTICATED_CLOSE_CODE });
  jest.advanceTimersByTime(MAX_BACKOFF_MS);
  getLastSocket().onopen();

  expect(getLastSocket().send).toHaveBeenCalledWith('{"token":"second"}');
});

test('does not reconnect after the listener disconnects', async () => {
  const { disconnect } = await connectListener();
  await getLastSocket().onclose({ code: 1006 });

  disconnect();
  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  expect(FakeWebSocket).toHaveBeenCalledTimes(1);
});
