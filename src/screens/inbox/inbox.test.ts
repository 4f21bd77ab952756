import { noticeRoutes } from '@orilla/contract/notices/inbox';
import { ticketRoutes } from '@orilla/contract/tickets';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/app/actions';
import { renderApp } from '../../../test/app/renderApp';
import { buildNotice, TICKET } from '../../../test/app/supportFixtures';
import { usePreferencesStore } from '../../stores/preferencesStore';

const DEPOSIT_NOTICE = buildNotice({
  kind: 'money_received',
  params: {
    transactionId: 'transaction-id',
    amount: '25.5',
    currency: 'EUR',
    counterparty: 'Acme',
  },
});

async function openInbox(notice) {
  const { api } = await renderApp();
  api.setResponse(noticeRoutes.listNotices, {
    items: [notice],
    nextCursor: null,
  });
  api.setResponse(noticeRoutes.markRead, {});
  await pressButton('Notices');
}

test('amounts are masked while balances are hidden', async () => {
  usePreferencesStore.setState({ hideBalances: true });
  await openInbox(DEPOSIT_NOTICE);
  expect(
    await screen.findByText('You received •••• EUR from Acme.'),
  ).toBeOnTheScreen();
});

test('an unknown kind asks for an update', async () => {
  await openInbox(buildNotice({ kind: 'newer_kind' }));
  expect(
    await screen.findByText('Update Orilla to read it.'),
  ).toBeOnTheScreen();
});

test('a toast opens its notice’s target', async () => {
  const { api, liveSocket } = await renderApp();
  api.setResponse(ticketRoutes.getTicket, TICKET);
  await liveSocket.emitEvent({ type: 'notice', notice: buildNotice() });
  await pressButton(/Support replied/);

  expect(await screen.findByText('I need help')).toBeOnTheScreen();
});

test('a transaction’s notice adds no toast to that of its live event', async () => {
  const { liveSocket } = await renderApp();
  await liveSocket.emitEvent({ type: 'notice', notice: DEPOSIT_NOTICE });
  expect(screen.queryByText('Money received')).toBeNull();
});
