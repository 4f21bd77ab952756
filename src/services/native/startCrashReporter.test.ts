import Bugsnag from '@bugsnag/react-native';
import { NativeModules } from 'react-native';
import { startCrashReporter } from './startCrashReporter';

const PROFILE_ID = '0194a7b2-0000-7000-8000-000000000001';
const DEVICE_ID = 'device-identifier';
const AMOUNT = '4321.87';
const REQUEST_URL = 'https://api.example/transfers';

// The real SDK runs; only its native module is a stand-in.
const nativeClient = NativeModules.BugsnagReactNative;

async function getLastPayload() {
  await jest.runOnlyPendingTimersAsync();
  return nativeClient.dispatchAsync.mock.lastCall[0];
}

test('does not start Bugsnag without a key', () => {
  startCrashReporter(false).reportError(new Error('Render failed'));

  expect(nativeClient.configure).not.toHaveBeenCalled();
});

describe('with a key', () => {
  let reporter;

  beforeAll(() => {
    nativeClient.configure.mockReturnValue({
      apiKey: 'a'.repeat(32),
      autoTrackSessions: false,
      logger: null,
      user: { id: DEVICE_ID },
    });
    nativeClient.getPayloadInfoAsync.mockResolvedValue({
      breadcrumbs: [{ type: 'request', metadata: { url: REQUEST_URL } }],
      device: { id: DEVICE_ID, locale: 'es_AR', model: 'iPhone17,1' },
      deviceMetadata: { timezone: 'America/Lima' },
    });
    reporter = startCrashReporter(true);
  });

  beforeEach(() => reporter.setProfileId(PROFILE_ID));

  test.each([
    ['a message', new Error(`Cannot send ${AMOUNT} to ${REQUEST_URL}`)],
    [
      'a multi-line message',
      new Error(`Cannot send\n${AMOUNT}\n${REQUEST_URL}`),
    ],
    ['a cause', new Error('Send failed', { cause: new Error(AMOUNT) })],
    ['a request body', new Error('Send failed', { cause: { amount: AMOUNT } })],
    ['a thrown object', { url: REQUEST_URL, body: { amount: AMOUNT } }],
  ])('omits the amount and URL held by %s', async (_description, error) => {
    reporter.reportError(error);

    const json = JSON.stringify(await getLastPayload());
    expect(json).not.toContain(AMOUNT);
    expect(json).not.toContain(REQUEST_URL);
  });

  test('identifies the holder by profile id only', async () => {
    reporter.reportError(new Error('Render failed'));

    const { user, device, metadata, breadcrumbs } = await getLastPayload();
    expect({ user, device, metadata, breadcrumbs }).toEqual({
      user: { id: PROFILE_ID },
      device: { model: 'iPhone17,1' },
      metadata: {},
      breadcrumbs: [],
    });
  });

  test('keeps the error class and stack trace', async () => {
    reporter.reportError(new TypeError('Render failed'));

    const [error] = (await getLastPayload()).errors;
    expect(error.errorClass).toBe('TypeError');
    expect(error.stacktrace[0].file).toContain('startCrashReporter.test');
  });

  test('has no user after sign-out', async () => {
    reporter.setProfileId(null);
    reporter.reportError(new Error('Render failed'));

    expect((await getLastPayload()).user).toEqual({});
  });

  test('passes no breadcrumb to the native layer', () => {
    Bugsnag.leaveBreadcrumb('Request', { url: REQUEST_URL });

    expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
  });
});
