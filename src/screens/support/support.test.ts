import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { MAX_MESSAGE_LENGTH, ticketRoutes } from '@orilla/contract/tickets';
import { walletRoutes } from '@orilla/contract/wallets';
import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, pressButton } from '../../../test/app/actions';
import { createDeferred } from '../../../test/app/createDeferred';
import { createFakeApiClient } from '../../../test/app/createFakeApiClient';
import { buildWalletList } from '../../../test/app/fixtures';
import { renderApp } from '../../../test/app/renderApp';
import { buildNotice, TICKET } from '../../../test/app/supportFixtures';
import { NetworkError } from '../../services/ApiClient';

const COMPOSER_LABEL = 'Write a message';

async function openHelp() {
  const app = await renderApp();
  app.api.setResponse(ticketRoutes.listTickets, {
    items: [TICKET],
    nextCursor: null,
  });
  app.api.setResponse(ticketRoutes.getTicket, TICKET);
  app.api.setResponse(ticketRoutes.sendMessage, TICKET);
  await pressButton('Account');
  await pressButton(/^Help/);
  return app;
}

async function openThread() {
  const app = await openHelp();
  await pressButton(/I need help/);
  return app;
}

async function sendMessage(text) {
  await fillField(COMPOSER_LABEL, text);
  await pressButton('Send message');
}

function countMessageIds(api) {
  return new Set(
    api
      .getRequests(ticketRoutes.sendMessage)
      .map(({ body }) => body.clientMessageId),
  ).size;
}

test.each([
  ['FEES?', 'What does an exchange cost?'],
  ['I forgot my PIN again', 'Why is my PIN locked?'],
  ['zzzz', 'No answer matches'],
])('the search "%s" shows "%s"', async (searchText, expectedText) => {
  await openHelp();
  await fillField('Search for an answer', searchText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('How do I add money?')).toBeNull();
});

test('an empty new ticket shows both errors and is not sent', async () => {
  const { api } = await openHelp();
  await pressButton('Contact support');
  await pressButton('Send message');

  expect(screen.getByText('Choose a topic.')).toBeOnTheScreen();
  expect(screen.getByText('Tell us how we can help.')).toBeOnTheScreen();
  expect(api.getRequests(ticketRoutes.createTicket)).toEqual([]);
});

test('the wallet status sheet opens a ticket with the wallet linked', async () => {
  const api = createFakeApiClient();
  const walletList = buildWalletList({ ARS: { status: 'maintenance' } });
  api.setResponse(walletRoutes.listWallets, walletList);
  await renderApp({ api });
  await pressButton('More information');
  await pressButton('Contact support');
  await advanceTime(1000);
  await fillField('Message', 'When does it end?');
  await pressButton('Send message');

  const pesoWallet = walletList.items.find(
    ({ currency }) => currency === 'ARS',
  );
  expect(api.getRequests(ticketRoutes.createTicket)).toMatchObject([
    { body: { topic: 'wallet', linkedWalletId: pesoWallet.id } },
  ]);
});

describe('after a failed send', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await openThread());
    api.failNext(ticketRoutes.sendMessage, new NetworkError('No response'));
    await sendMessage('Any news?');
  });

  test('the text stays in the composer', () => {
    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue(
      'Any news?',
    );
  });

  test('a retry has the same id', async () => {
    await pressButton('Send message');
    expect(api.getRequests(ticketRoutes.sendMessage)).toHaveLength(2);
    expect(countMessageIds(api)).toBe(1);
  });

  test('an edited text has a new id', async () => {
    await sendMessage('Any news yet?');
    expect(countMessageIds(api)).toBe(2);
  });
});

test('the same text after a success has a new id', async () => {
  const { api } = await openThread();
  await sendMessage('Yes');
  await sendMessage('Yes');
  expect(countMessageIds(api)).toBe(2);
});

test('text that is typed during a send is kept', async () => {
  const { api } = await openThread();
  const response = createDeferred();
  api.setResponse(ticketRoutes.sendMessage, () => response.promise);
  await sendMessage('First.');
  await fillField(COMPOSER_LABEL, 'First. Second');
  response.resolve(TICKET);
  await advanceTime(0);

  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Second');
});

test('a text past the limit is explained and not sent', async () => {
  const { api } = await openThread();
  await sendMessage('a'.repeat(MAX_MESSAGE_LENGTH + 1));

  expect(screen.getByText(/at most 4000 characters/)).toBeOnTheScreen();
  expect(api.getRequests(ticketRoutes.sendMessage)).toEqual([]);
});

test('an answer shows no toast over its own thread', async () => {
  const { liveSocket } = await openThread();
  await liveSocket.emitEvent({ type: 'notice', notice: buildNotice() });
  expect(screen.queryByText('Support replied')).toBeNull();
});

test('reading a reply in its thread marks its notice read', async () => {
  const { api } = await openHelp();
  api.setResponse(ticketRoutes.getTicket, {
    ...TICKET,
    messages: [{ ...TICKET.messages[0], author: 'agent' }],
  });
  await pressButton(/I need help/);
  await screen.findByLabelText(COMPOSER_LABEL);

  expect(api.getRequests(noticeRoutes.markRepliesRead)).toMatchObject([
    { body: { ticketId: TICKET.id } },
  ]);
});
