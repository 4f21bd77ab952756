import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import { bankFileRoutes } from '@orilla/contract/staff/bankFiles';
import { chainAlertRoutes } from '@orilla/contract/staff/chainAlerts';
import { correctionRoutes } from '@orilla/contract/staff/corrections';
import { overviewRoutes } from '@orilla/contract/staff/overview';
import { reconciliationRoutes } from '@orilla/contract/staff/reconciliation';
import {
  restoreRoutes,
  SETTLING_PERIOD_MINUTES,
} from '@orilla/contract/staff/restore';
import { suspenseRoutes } from '@orilla/contract/staff/suspense';
import { subMinutes } from 'date-fns/subMinutes';
import { uuidv7 } from 'uuidv7';
import { buildStatement } from '../../../dev/bankMessages';
import { withLedger } from '../../../server/src/ledger/withLedger';
import { raiseAlert } from '../../../server/src/rails/chains/alerts';
import { insertFile } from '../../../server/src/rails/sepa/files/fileRecords';
import { holdInSuspense } from '../../../server/src/suspense/holdInSuspense';
import { listItems } from '../../../server/src/suspense/listItems';
import { EVM_ADDRESS, IBAN } from '../../accountFixtures';
import type { TestServer } from '../../server/createTestServer';
import type { TestStaff } from '../../server/createTestStaff';
import { COLLECTION_ACCOUNT } from '../../server/railFixtures';
import { defineStaffRequest } from '../defineRequest';

const CORRECTION = {
  direction: 'increase',
  currency: 'EUR',
  amount: '10',
  evidence: 'Case 1',
} as const;

async function buildCorrectionInput(server: TestServer) {
  const { profileId } = await server.createHolder();
  return {
    body: { ...CORRECTION, profileId, offsetAccount: 'house' as const },
  };
}

function generateStatement() {
  const entry = {
    amount: '10',
    bankReference: randomUUID(),
    debtorName: 'Marta Ejemplo',
    debtorIban: IBAN,
    remittance: 'Rent',
  };
  return buildStatement({
    id: randomUUID(),
    iban: COLLECTION_ACCOUNT.iban,
    entries: [entry],
  });
}

async function selectRefusedFile({ context }: TestServer) {
  const id = uuidv7();
  await insertFile(context, {
    id,
    name: `${id}.xml`,
    status: 'refused',
    problem: 'The statement is for another account',
    content: generateStatement(),
  });
  return { params: { id } };
}

export async function selectNewSuspenseItem({ context }: TestServer) {
  await withLedger(context, [], ledger =>
    holdInSuspense(ledger, {
      rail: 'SEPA',
      key: randomUUID(),
      currency: 'EUR',
      amount: '10',
      reason: 'unknown_recipient',
      counterparty: 'Marta Ejemplo',
      senderAccount: IBAN,
    }),
  );
  const { items } = await listItems(context, { limit: 1 });
  return { params: { id: items[0]!.id } };
}

async function selectNewChainAlert({ context }: TestServer) {
  const key = randomUUID();
  await raiseAlert({ ...context, network: 'ERC20' }, key, {
    kind: 'unknown_nonce',
    sender: EVM_ADDRESS,
    nextNonce: 1,
  });
  const params = await context.database
    .selectFrom('chainAlerts')
    .select('id')
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
  return { params };
}

/** Pauses outgoing money, as after a restore, with every condition for its resumption met. */
async function prepareResumption(
  { context, clock }: TestServer,
  { request }: TestStaff,
) {
  const now = clock.now();
  await context.database
    .updateTable('databaseEpochs')
    .set({
      startedAt: subMinutes(now, SETTLING_PERIOD_MINUTES),
      resumedAt: null,
    })
    .execute();
  await context.database
    .updateTable('chainAlerts')
    .set({ resolvedAt: now })
    .execute();
  await request(reconciliationRoutes.createReconciliation);
  return {};
}

export const OPERATIONS_REQUESTS = [
  defineStaffRequest(overviewRoutes.getAttentionCounts),
  defineStaffRequest(overviewRoutes.getVolumes),

  defineStaffRequest(correctionRoutes.correctWallet, buildCorrectionInput),
  defineStaffRequest(correctionRoutes.correctRail, () => ({
    body: { ...CORRECTION, rail: 'SEPA' as const },
  })),
  defineStaffRequest(approvalRoutes.listApprovals),
  defineStaffRequest(approvalRoutes.decideApproval, async server => {
    const colleague = await server.createStaff();
    const { approvalId } = await colleague.request(
      correctionRoutes.correctWallet,
      await buildCorrectionInput(server),
    );
    return {
      params: { id: approvalId },
      body: { decision: 'approved' as const },
    };
  }),

  defineStaffRequest(bankFileRoutes.uploadFile, () => ({
    query: { name: 'statement.xml' },
    bodyFormat: 'xml' as const,
    body: String(generateStatement()),
  })),
  defineStaffRequest(bankFileRoutes.listFiles),
  defineStaffRequest(bankFileRoutes.getFile, selectRefusedFile),
  defineStaffRequest(bankFileRoutes.downloadFile, selectRefusedFile),
  defineStaffRequest(bankFileRoutes.markReviewed, selectRefusedFile),

  defineStaffRequest(suspenseRoutes.getItem, selectNewSuspenseItem),
  defineStaffRequest(suspenseRoutes.listItems),
  defineStaffRequest(suspenseRoutes.requestResolution, async server => ({
    ...(await selectNewSuspenseItem(server)),
    body: {
      action: 'assign' as const,
      profileId: (await server.createHolder()).profileId,
    },
  })),

  defineStaffRequest(chainAlertRoutes.requestResolution, async server => ({
    ...(await selectNewChainAlert(server)),
    body: { evidence: 'Case 1' },
  })),
  defineStaffRequest(chainAlertRoutes.listAlerts),

  defineStaffRequest(reconciliationRoutes.createReconciliation),
  defineStaffRequest(reconciliationRoutes.listReconciliations),
  defineStaffRequest(
    reconciliationRoutes.getReconciliation,
    async (_server, { request }) => ({
      params: {
        id: (await request(reconciliationRoutes.createReconciliation)).id,
      },
    }),
  ),
  defineStaffRequest(restoreRoutes.getPause, prepareResumption),
  defineStaffRequest(restoreRoutes.requestResumption, prepareResumption),
];
