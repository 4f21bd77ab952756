import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import { afterAll, expect, test } from 'vitest';
import { createChainTestServer } from '../../../test/server/chains/createChainTestServer';
import { startAnvil } from '../../../test/server/chains/startAnvil';
import { markAsRestored } from '../../../test/server/markAsRestored';
import { requestAndApprove } from '../../../test/server/requestAndApprove';
import { getTransactionRow } from '../ledger/posting';

const anvil = await startAnvil();
afterAll(anvil.stop);

test('after a restore, two staff members match a mined transfer to its payout', async () => {
  const server = await createChainTestServer(
    'ERC20',
    await anvil.createEnvironment(),
  );
  server.context.settings.RESTORE_SKIPPED_ADDRESSES = 2;
  await anvil.setEtherBalance(server.hotWalletAddress, '1');
  await anvil.sendTokens(server.hotWalletAddress, 'USDT', '100');
  await anvil.mineBlock();
  const withdrawal = await server.queueWithdrawal('20');
  await server.syncChain();
  await anvil.finalizeBlocks();
  await server.deleteAttempts();
  await markAsRestored(server.context);
  await server.syncChain();

  const staff = await server.createStaff();
  const { items } = await staff.request(chainAlertRoutes.listAlerts);
  expect(items).toMatchObject([{ matchingPayouts: [{ id: withdrawal.id }] }]);
  await requestAndApprove(server, chainAlertRoutes.requestResolution, {
    params: { id: items[0].id },
    body: { paidPayoutId: withdrawal.id, evidence: 'Restore' },
  });
  await server.runJobs();

  expect(await getTransactionRow(server.context, withdrawal.id)).toMatchObject({
    status: 'completed',
  });
  expect(await anvil.getTokenUnits(withdrawal.payeeAddress, 'USDT')).toBe(
    20_000_000n,
  );
});
