import { profileRoutes } from '@orilla/contract/profile';
import { buildPath } from '@orilla/contract/route';
import { holderRoutes } from '@orilla/contract/staff/holders';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readArchive } from '../../../test/readArchive';
import { createHolderWithHistory } from '../../../test/server/createHolderWithHistory';
import { createPrivacyTestServer } from '../../../test/server/createPrivacyTestServer';
import { eraseHolder } from '../../../test/server/deletionRequests';
import { fetchTransactions } from '../../../test/server/moneyRequests';
import { TEST_PRICES } from '../../../test/server/railFixtures';
import { createLockCode } from '../../../test/server/securityRequests';
import { signUp } from '../../../test/server/signUp';
import { verifyLedger } from '../ledger/verifyLedger';
import { setPrices } from '../rates/setPrices';
import { TABLE_POLICIES } from './personalData';
import { purgeSealedRecordsJob } from './sealedRecords';

const server = await createPrivacyTestServer();
const { database, pool, settings } = server.context;

/** Searches every row of every schema, in text and binary columns. */
async function findTablesContaining(value: string | Buffer) {
  const patterns = [`%${Buffer.from(value).toString('hex')}%`];
  if (typeof value === 'string') {
    patterns.push(`%${value}%`);
  }
  const tableNames = [];
  for (const { schema, name } of await database.introspection.getTables()) {
    const { rowCount } = await pool.query(
      `select from ${schema}.${name} as row where row::text ilike any ($1)`,
      [patterns],
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

function downloadSealedRecord({ cookie }, id: string) {
  return server.api.inject({
    url: buildPath(holderRoutes.downloadSealedRecord, { id }),
    headers: { cookie },
  });
}

await setPrices(server.context, TEST_PRICES);
const admin = await server.createStaff({ role: 'admin' });
const otherHolder = await createHolderWithHistory(server, 'Walter Vecino');
const holder = await createHolderWithHistory(server, 'Ximena Borrable');
// Queues a message to the other holder too.
await createLockCode(otherHolder);
const image = await database
  .selectFrom('identityImages')
  .innerJoin('kycChecks', 'passportImageId', 'identityImages.id')
  .select(['identityImages.id', 'encryptedJpeg'])
  .where('kycChecks.profileId', '=', holder.profileId)
  .executeTakeFirstOrThrow();

async function searchDatabase() {
  return {
    name: await findTablesContaining('Borrable'),
    email: await findTablesContaining(holder.email),
    phone: await findTablesContaining(holder.profile.phone.slice(-10)),
    image: await findTablesContaining(image.encryptedJpeg),
    otherName: await findTablesContaining('Vecino'),
    otherEmail: await findTablesContaining(otherHolder.email),
  };
}

// Both searches run here, because the job queue is emptied before each test.
const tablesBefore = await searchDatabase();
await eraseHolder(server, holder);
const tablesAfter = await searchDatabase();

test('every table of the database has a policy', async () => {
  const tableNames = (await database.introspection.getTables())
    .filter(table => table.schema === 'public' && !table.isView)
    .map(table =>
      table.name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
    );

  expect(TABLE_POLICIES.map(([name]) => name).sort()).toEqual(
    tableNames.sort(),
  );
});

test('the search covers the job queue', () => {
  expect(tablesBefore.phone).toContain('_private_jobs');
});

test.each(['name', 'email', 'phone', 'image'])(
  "no table holds the holder's %s",
  label => {
    expect(tablesBefore[label]).not.toEqual([]);
    expect(tablesAfter[label]).toEqual([]);
  },
);

test("another holder's data stays", () => {
  const { otherName, otherEmail } = tablesBefore;

  expect(tablesAfter).toMatchObject({ otherName, otherEmail });
});

test('the ledger still balances', async () => {
  expect(await verifyLedger(database)).toEqual([]);
});

test('the holder gets a last e-mail, which mentions the sealed record', () => {
  expect(
    server.outbox.mails.findLast(mail => mail.to === holder.email),
  ).toMatchObject({
    subject: 'Your Orilla account has been deleted',
    text: expect.stringContaining('sealed'),
  });
});

test('the e-mail signs up afresh, with no history', async () => {
  const newHolder = await signUp(server, holder);

  const profile = await newHolder.request(profileRoutes.getProfile);
  expect(profile.id).not.toBe(holder.profileId);
  expect(await fetchTransactions(newHolder)).toEqual([]);
});

describe('the console', () => {
  const params = { id: holder.profileId };

  test.each(
    server.api.contractRoutes.filter(
      ({ method, path }) =>
        method === 'GET' && /^\/staff\/holders\/:id[^:]*$/.test(path),
    ),
  )('reads $path', async route => {
    const response = await server.api.inject({
      url: buildPath(route, params),
      headers: { cookie: admin.cookie },
    });

    expect(response.statusCode).toBe(200);
  });

  test('reads every receipt', async () => {
    const { items } = await admin.request(holderRoutes.listTransactions, {
      query: { profileId: holder.profileId },
    });

    const receipts = await Promise.all(
      items.map(({ id }) =>
        admin.request(holderRoutes.getReceipt, { params: { id } }),
      ),
    );

    expect(receipts.map(receipt => receipt.type)).toEqual([
      'transfer_out',
      'transfer_in',
      'withdrawal',
      'card_payment',
      'topup',
      'bill',
      'deposit',
      'deposit',
    ]);
  });

  test('does not list the holder', async () => {
    const { items } = await admin.request(holderRoutes.searchHolders, {
      query: {},
    });

    expect(items.map(item => item.id)).not.toContain(holder.profileId);
  });
});

describe('the sealed record', () => {
  test('holds the identity and nothing else', async () => {
    const response = await downloadSealedRecord(admin, holder.profileId);

    const files = readArchive(response.rawPayload);
    const { fullName, email, phone } = holder.profile;
    expect(files['profiles.json']).toMatchObject([{ fullName, email, phone }]);
    expect(
      await sharp(files[`photos/${image.id}.jpg`]).metadata(),
    ).toMatchObject({ format: 'jpeg' });
    expect(files['transactions.json']).toBeUndefined();
  });

  test('is refused to an agent', async () => {
    const response = await downloadSealedRecord(
      await server.createStaff(),
      holder.profileId,
    );

    expect(response.statusCode).toBe(403);
  });

  test('is audited when it is opened', async () => {
    const otherAdmin = await server.createStaff({ role: 'admin' });

    await downloadSealedRecord(otherAdmin, holder.profileId);

    expect(await otherAdmin.listAuditActions()).toContain(
      'sealed_record_opened',
    );
  });

  test('is not kept if money never moved', async () => {
    const unfundedHolder = await server.createHolder();

    await eraseHolder(server, unfundedHolder);

    const response = await downloadSealedRecord(
      admin,
      unfundedHolder.profileId,
    );
    expect(response.statusCode).toBe(404);
  });

  test('is purged when the retention period ends', async () => {
    async function getStatusAfter(years: number) {
      server.clock.advance({ years });
      await server.runJob(purgeSealedRecordsJob, {});
      return (await downloadSealedRecord(admin, holder.profileId)).statusCode;
    }

    expect(await getStatusAfter(settings.RETENTION_YEARS - 1)).toBe(200);
    expect(await getStatusAfter(1.01)).toBe(404);
  });
});
