import { ApiError } from '@orilla/contract/errors';
import { exchangeRoutes, type Exchange } from '@orilla/contract/exchange';
import { transactionRoutes } from '@orilla/contract/transactions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton } from '../../../test/app/actions';
import { PIN } from '../../../test/app/createAppFixture';
import { createDeferred } from '../../../test/app/createDeferred';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import {
  enterAmount,
  EXCHANGE,
  getConfirmButton,
  openExchange,
} from '../../../test/app/openExchange';
import { renderApp } from '../../../test/app/renderApp';
import { NetworkError } from '../../services/ApiClient';
import {
  readPendingKey,
  removePendingKey,
  savePendingKey,
} from '../../services/pendingRequestStorage';

const { createExchange } = exchangeRoutes;
const { resolveIdempotencyKey } = transactionRoutes;
const LOST_REPLY = new NetworkError('The connection was reset');
const APPLIED = {
  outcome: 'applied',
  transactionId: EXCHANGE.debitTransactionId,
} as const;

async function prepareExchange() {
  const app = await openExchange();
  await enterAmount('50');
  return app;
}

async function confirmWithFailures(...errors: Error[]) {
  const app = await prepareExchange();
  errors.forEach(error => app.api.failNext(createExchange, error));
  await pressButton('Confirm exchange');
  return app;
}

async function confirmWithDeferredReply() {
  const app = await prepareExchange();
  const reply = createDeferred<Exchange>();
  app.api.setResponse(createExchange, () => reply.promise);
  await pressButton('Confirm exchange');
  return { ...app, reply };
}

function findReceipt() {
  return screen.findByRole('heading', { name: 'Receipt' });
}

function findChecking() {
  return screen.findByText('Checking your last request');
}

test('sends one request for a double tap', async () => {
  const { api } = await prepareExchange();
  const button = getConfirmButton();

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await findReceipt();

  expect(api.getRequests(createExchange)).toHaveLength(1);
});

test('saves the key before sending', async () => {
  const { api } = await prepareExchange();
  const savedKey = createDeferred<Promise<string | null>>();
  api.setResponse(createExchange, () => {
    savedKey.resolve(readPendingKey());
    return EXCHANGE;
  });

  await pressButton('Confirm exchange');

  expect(await savedKey.promise).toBe(
    api.getRequests(createExchange)[0]?.idempotencyKey,
  );
});

test('removes the key once the receipt is shown', async () => {
  await prepareExchange();

  await pressButton('Confirm exchange');
  await findReceipt();

  expect(await readPendingKey()).toBeNull();
});

test('shows a refusal on the form without retrying', async () => {
  const { api } = await confirmWithFailures(
    new ApiError('account_locked', 'The account is locked'),
  );
  await advanceTime(5000);

  expect(screen.getByText(/no money can leave it/)).toBeOnTheScreen();
  expect(api.getRequests(createExchange)).toHaveLength(1);
});

test('retries a lost reply with the same key', async () => {
  const { api } = await confirmWithFailures(LOST_REPLY);
  await findReceipt();

  const [firstRequest, retry] = api.getRequests(createExchange);
  expect(retry).toEqual(firstRequest);
});

test.each([
  ['two lost replies', LOST_REPLY, LOST_REPLY],
  [
    'two server errors',
    new ApiError('internal_error', '500'),
    new ApiError('service_unavailable', '503'),
  ],
  [
    'a lost reply and a refused retry',
    LOST_REPLY,
    new ApiError('rate_limited', '429'),
  ],
])(
  'says "Checking" and then shows the receipt after %s',
  async (_name, firstError, secondError) => {
    const { api } = await confirmWithFailures(firstError, secondError);
    await findChecking();

    api.setResponse(resolveIdempotencyKey, APPLIED);

    expect(await findReceipt()).toBeOnTheScreen();
  },
);

test('returns to the filled form when the server never applied the request', async () => {
  const { api } = await confirmWithFailures(LOST_REPLY, LOST_REPLY);
  api.setResponse(resolveIdempotencyKey, { outcome: 'cancelled' });
  await screen.findByText('Nothing was sent');

  await pressButton('Continue');
  await pressButton('Confirm exchange');

  expect(await findReceipt()).toBeOnTheScreen();
});

test('sends nothing new while an earlier outcome is unknown', async () => {
  const { api } = await confirmWithFailures(LOST_REPLY, LOST_REPLY);
  await advanceTime(2000);
  await pressButton('Check later');

  await pressButton('Exchange');
  await enterAmount('50');
  await pressButton('Confirm exchange');
  await findChecking();

  expect(api.getRequests(createExchange)).toHaveLength(2);
});

test('shows the receipt when the holder left the form before the reply', async () => {
  const { api, reply } = await confirmWithDeferredReply();
  api.setResponse(resolveIdempotencyKey, APPLIED);
  await pressButton('Back');

  reply.resolve(EXCHANGE);

  expect(await findReceipt()).toBeOnTheScreen();
});

describe('after the app is closed during a request', () => {
  async function restartApp(options: { stage: 'active' | null }) {
    const { api: previousApi, device } = await confirmWithDeferredReply();
    await screen.unmountAsync();
    const api = createFakeApiClient();
    await renderApp({ api, device, ...options });
    if (options.stage === null) {
      await fillField('PIN', PIN);
    }
    return {
      api,
      key: previousApi.getRequests(createExchange)[0]?.idempotencyKey,
    };
  }

  test('shows the receipt of the saved key', async () => {
    const { api, key } = await restartApp({ stage: null });

    api.setResponse(resolveIdempotencyKey, APPLIED);
    await findReceipt();

    expect(api.getRequests(resolveIdempotencyKey)[0]?.body).toEqual({ key });
  });

  test('says that nothing was sent', async () => {
    const { api } = await restartApp({ stage: null });

    api.setResponse(resolveIdempotencyKey, { outcome: 'cancelled' });

    expect(await screen.findByText('Nothing was sent')).toBeOnTheScreen();
  });

  test('does not resolve the key for another holder', async () => {
    const { api } = await restartApp({ stage: 'active' });
    await advanceTime(5000);

    expect(api.getRequests(resolveIdempotencyKey)).toEqual([]);
  });
});

test('a late reply does not remove the key of a newer request', async () => {
  await savePendingKey('newer-key');

  await removePendingKey('older-key');

  expect(await readPendingKey()).toBe('newer-key');
});
