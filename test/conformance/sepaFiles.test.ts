import { readdirSync, readFileSync } from 'node:fs';
import { XmlDocument } from 'libxml2-wasm';
import { uuidv7 } from 'uuidv7';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  buildNotification,
  buildStatement,
  buildStatusReport,
} from '../../dev/bankMessages';
import { computeTotals } from '../../server/src/rails/sepa/files/computeTotals';
import { buildPaymentFile } from '../../server/src/rails/sepa/iso20022/buildPaymentFile';
import { readBankMessage } from '../../server/src/rails/sepa/iso20022/readBankMessage';
import { sumAmounts } from '../../server/src/rails/sepa/iso20022/readStatement';
import { IBAN } from '../accountFixtures';
import { createSepaTestServer } from '../server/createSepaTestServer';
import { COLLECTION_ACCOUNT } from '../server/railFixtures';
import { getDataPath } from './dataFiles';
import { validateSchema } from './validateSchema';

const SAMPLE_NAMES = readdirSync(getDataPath('sepa/samples'));

const server = await createSepaTestServer();

function readSample(name) {
  return readFileSync(getDataPath(`sepa/samples/${name}`));
}

/** Queries a sample with libxml2, which shares no code with the server's reader. */
function selectTexts(name, xpath) {
  const document = XmlDocument.fromString(
    readSample(name)
      .toString()
      .replace(/xmlns=(["']).*?\1/, ''),
  );
  onTestFinished(() => document.dispose());
  return document.find(xpath).map(node => node.content.trim());
}

function sumTexts(texts) {
  return sumAmounts(texts.map(amount => ({ amount })));
}

function sumEntries(name, direction, amountFilter = '') {
  return sumTexts(
    selectTexts(
      name,
      `//Ntry[normalize-space(Sts)="BOOK"][CdtDbtInd="${direction}"]/Amt${amountFilter}`,
    ),
  );
}

async function getSuspenseTotal() {
  return sumAmounts(
    await server.context.database
      .selectFrom('journalEntries')
      .select('amount')
      .where('houseAccount', '=', 'suspense')
      .execute(),
  );
}

describe.each(SAMPLE_NAMES.filter(name => name.includes('camt')))(
  '%s',
  name => {
    test('is read with the totals of its booked entries', async () => {
      const totals = computeTotals(await readBankMessage(readSample(name)));
      expect(sumTexts(totals.map(row => row.creditTotal))).toEqual(
        sumEntries(name, 'CRDT'),
      );
      expect(sumTexts(totals.map(row => row.debitTotal))).toEqual(
        sumEntries(name, 'DBIT'),
      );
    });

    test('holds every euro once when it is imported twice for the collection account', async () => {
      const content = readSample(name)
        .toString()
        .replace(
          /<Acct>.*?<\/Acct>/gs,
          `<Acct><Id><IBAN>${COLLECTION_ACCOUNT.iban}</IBAN></Id></Acct>`,
        )
        // Some samples are copies of each other.
        .replace(/<AcctSvcrRef>|<Stmt>\s*<Id>/g, `$&${name}`);
      const previousTotal = await getSuspenseTotal();
      await server.receiveFile(Buffer.from(content));
      const file = await server.receiveFile(Buffer.from(content));
      const expectedChange = sumEntries(name, 'CRDT', '[@Ccy="EUR"]').minus(
        sumEntries(name, 'DBIT', '[@Ccy="EUR"]'),
      );
      expect(file.status).toBe('processed');
      expect((await getSuspenseTotal()).minus(previousTotal).toFixed()).toBe(
        expectedChange.toFixed(),
      );
    });
  },
);

describe.each(SAMPLE_NAMES.filter(name => !name.includes('camt')))(
  '%s',
  name => {
    test('is read with each of its statuses', async () => {
      const { batchStatus, transactionStatuses } = await readBankMessage(
        readSample(name),
      );
      expect(batchStatus.code).toBe(
        selectTexts(name, '//GrpSts | //PmtInfSts').at(-1),
      );
      expect(transactionStatuses.map(status => status.code)).toEqual(
        selectTexts(name, '//TxSts'),
      );
    });

    test('is queued for review, since its payments are unknown', async () => {
      expect(await server.receiveFile(readSample(name))).toMatchObject({
        status: 'processed',
        needsReview: true,
      });
    });
  },
);

describe('passes its schema', () => {
  const payee = { kind: 'iban', accountRef: IBAN, taxId: null };
  const payouts = ['Iñaki D’Ejemplo & <Hijos>', '李明', 'ß'.repeat(140)].map(
    name => ({
      id: uuidv7(),
      amount: '999999999.99',
      reference: '7K2M-Q9XD',
      senderName: name,
      payee: { ...payee, name },
    }),
  );
  const statement = {
    id: 'STATEMENT',
    iban: IBAN,
    entries: [
      {
        amount: '1.00',
        bankReference: 'A',
        debtorName: 'Marta',
        debtorIban: IBAN,
        remittance: 'Rent',
        returnCode: 'AC04',
      },
      { amount: '-2.00', batchReference: 'BATCH', payments: [] },
    ],
  };

  test.each([
    [
      'pain.001.001.09',
      buildPaymentFile({
        id: uuidv7(),
        createdAt: new Date(),
        account: COLLECTION_ACCOUNT,
        payouts,
      }),
    ],
    [
      'camt.053.001.08',
      buildStatement({ ...statement, closingBalance: '1.00' }),
    ],
    ['camt.054.001.08', buildNotification(statement)],
    [
      'pain.002.001.10',
      buildStatusReport({
        originalMessageId: 'BATCH',
        payments: [{ endToEndId: 'A', code: 'RJCT', reasonCode: 'AC04' }],
      }),
    ],
  ])('%s', (version, content) => {
    expect(() => validateSchema(content, version)).not.toThrow();
  });
});
