import { randomUUID } from 'node:crypto';
import type { BankFile } from '@orilla/contract/staff/bankFiles';
import type { SuspenseItem } from '@orilla/contract/staff/suspense';
import {
  buildNotification,
  buildStatement,
  type EntryInput,
  type StatementInput,
} from '../../dev/bankMessages';
import {
  fetchFilesJob,
  sendFilesJob,
} from '../../server/src/rails/sepa/exchangeFiles';
import { listFiles } from '../../server/src/rails/sepa/files/listFiles';
import { createSepaPayoutRail } from '../../server/src/rails/sepa/payouts/createSepaPayoutRail';
import { listItems } from '../../server/src/suspense/listItems';
import { createMoneyTestServer } from './createMoneyTestServer';
import { createTestBank, type TestBank } from './createTestBank';
import type { TestServer } from './createTestServer';
import { COLLECTION_ACCOUNT } from './railFixtures';

export interface SepaTestServer extends TestServer {
  bank: TestBank;
  /** Submits the pending payments and sends the queued ones to the bank. */
  sendPayouts(): Promise<void>;
  /** Publishes a file on the bank's server and imports it. */
  receiveFile(content: Buffer, name?: string): Promise<BankFile>;
  receiveStatement(
    entries: EntryInput[],
    options?: Partial<StatementInput>,
  ): Promise<BankFile>;
  receiveNotification(entries: EntryInput[]): Promise<BankFile>;
  getLatestSuspenseItem(): Promise<SuspenseItem>;
}

/** A money test server whose SEPA rail is the real adapter, on a bank in memory. */
export async function createSepaTestServer(): Promise<SepaTestServer> {
  const bank = createTestBank();
  const server = await createMoneyTestServer({
    createRails: dependencies => ({
      collectionAccount: COLLECTION_ACCOUNT,
      bankServer: bank,
      payouts: { SEPA: createSepaPayoutRail(dependencies) },
    }),
  });
  const { context } = server;

  function toStatement(entries: EntryInput[]): StatementInput {
    return { id: randomUUID(), iban: COLLECTION_ACCOUNT.iban, entries };
  }

  async function receiveFile(
    content: Buffer,
    name?: string,
  ): Promise<BankFile> {
    bank.publishFile(content, name);
    await server.runJob(fetchFilesJob, {});
    await server.runJobs();
    return (await listFiles(context, { limit: 1 })).items[0]!;
  }

  return {
    ...server,
    bank,
    async sendPayouts() {
      await server.runJobs();
      await server.runJob(sendFilesJob, {});
    },
    receiveFile,
    receiveStatement: (entries, options) =>
      receiveFile(buildStatement({ ...toStatement(entries), ...options })),
    receiveNotification: entries =>
      receiveFile(buildNotification(toStatement(entries))),
    getLatestSuspenseItem: async () =>
      (await listItems(context, { limit: 1 })).items[0]!,
  };
}
