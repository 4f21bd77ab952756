import { randomUUID } from 'node:crypto';
import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import { restoreRoutes } from '@orilla/contract/staff/restore';
import { buildSamplePayee } from '../../dev/samples/buildSamplePayee';
import { test } from './support/consoleTest';

const MET_CONDITIONS = {
  isSettlingPeriodOver: true,
  isLedgerConsistent: true,
  areRailsMatched: true,
  areStatementsCurrent: true,
  areDebitsResolved: true,
  areChainAlertsResolved: true,
};

test('the latest report and a past one', async ({ openStaffPage }) => {
  const { page, capture } = await openStaffPage({ path: '/reconciliation' });
  await capture('latest');
  await page.locator('tbody td').last().click();
  await capture('past');
});

test('a difference and a shortfall', async ({ openStaffPage }) => {
  const { page, capture, captureDialog, stubRoute } = await openStaffPage();
  await stubRoute(reconciliationRoutes.listReconciliations, {
    nextCursor: null,
    items: [
      {
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        ledgerDiscrepancyCount: 1,
        coverage: [
          {
            currency: 'EUR',
            owedAmount: '900.00',
            heldAmount: '987.50',
            surplus: '87.50',
          },
          {
            currency: 'PEN',
            owedAmount: '250.00',
            heldAmount: '0.00',
            surplus: '-250.00',
          },
        ],
        railLines: [
          {
            rail: 'SEPA',
            currency: 'EUR',
            status: 'different',
            bookBalance: '1000.00',
            railBalance: '987.50',
            difference: '-12.50',
            statementDate: '2026-03-02',
          },
          {
            rail: 'PE',
            currency: 'PEN',
            status: 'unavailable',
            bookBalance: '250.00',
            railBalance: null,
            difference: null,
            statementDate: null,
          },
        ],
      },
    ],
  });
  await page.goto('#/reconciliation');
  await capture('difference');
  await captureDialog('Adjust', 'correction');
});

test('the checklist after a restore', async ({ openStaffPage }) => {
  const { page, capture, captureDialog, stubRoute } = await openStaffPage();
  await stubRoute(restoreRoutes.getPause, {
    isPaused: true,
    conditions: {
      ...MET_CONDITIONS,
      areStatementsCurrent: false,
      areRailsMatched: false,
    },
  });
  await page.goto('#/reconciliation');
  await capture('restore');

  await stubRoute(restoreRoutes.getPause, {
    isPaused: true,
    conditions: MET_CONDITIONS,
  });
  await page.reload();
  await captureDialog('Resume outgoing money', 'resume');
});

test('a chain alert', async ({ openStaffPage }) => {
  const { page, capture, captureDialog, stubRoute } = await openStaffPage();
  await stubRoute(chainAlertRoutes.listAlerts, {
    items: [
      {
        id: randomUUID(),
        network: 'ERC20',
        sender: buildSamplePayee('Sender', 'USDC').accountRef,
        transfer: {
          hash: `0x${'5e0c91a7'.repeat(8)}`,
          recipient: buildSamplePayee('Recipient', 'USDC').accountRef,
          currency: 'USDC',
          amount: '1250.000000',
        },
        matchingPayouts: [{ id: randomUUID(), reference: '7K2M-Q9XD' }],
        createdAt: new Date().toISOString(),
      },
    ],
  });
  await page.goto('#/reconciliation');
  await capture('chain-alert');
  await captureDialog('Close alert', 'chain-alert');
});
