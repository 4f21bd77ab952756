import { randomUUID } from 'node:crypto';
import { buildPath } from '@orilla/contract/route';
import { approvalRoutes } from '@orilla/contract/staff/approvals';
import {
  bankFileRoutes,
  MAX_BANK_FILE_BYTES,
} from '@orilla/contract/staff/bankFiles';
import { describe, expect, test } from 'vitest';
import { buildStatement } from '../../../../../dev/bankMessages';
import { createSepaTestServer } from '../../../../../test/server/createSepaTestServer';
import { COLLECTION_ACCOUNT } from '../../../../../test/server/railFixtures';
import { fetchFilesJob } from '../exchangeFiles';
import { purgeFilesJob } from './purgeFiles';

const server = await createSepaTestServer();
const agent = await server.createStaff();
const approver = await server.createStaff();

function buildFile() {
  return buildStatement({
    id: 'STATEMENT',
    iban: COLLECTION_ACCOUNT.iban,
    entries: [{ amount: '25.50', bankReference: randomUUID() }],
  });
}

function uploadFile(body, headers = {}) {
  return server.api.inject({
    method: 'POST',
    url: `${bankFileRoutes.uploadFile.path}?name=statement.xml`,
    headers: {
      cookie: agent.cookie,
      'content-type': 'application/xml',
      ...headers,
    },
    body,
  });
}

function downloadFile(id) {
  return server.api.inject({
    url: buildPath(bankFileRoutes.downloadFile, { id }),
    headers: { cookie: agent.cookie },
  });
}

async function listFiles(query = {}) {
  return (await agent.request(bankFileRoutes.listFiles, { query })).items;
}

async function decideLatestApproval(decision) {
  const { items } = await approver.request(approvalRoutes.listApprovals);
  await approver.request(approvalRoutes.decideApproval, {
    params: { id: items[0].id },
    body: { decision },
  });
}

describe('an uploaded file', () => {
  test('shows its totals and is not imported before approval', async () => {
    await uploadFile(buildFile());
    await server.runJobs();
    expect((await listFiles())[0]).toMatchObject({
      status: 'awaiting_approval',
      result: { totals: [{ entryCount: 1, creditTotal: '25.5' }] },
    });
  });

  test.each([
    ['approved', 'processed'],
    ['rejected', 'not_approved'],
  ])('that is %s ends as %s', async (decision, expectedStatus) => {
    await uploadFile(buildFile());
    await decideLatestApproval(decision);
    await server.runJobs();
    expect((await listFiles())[0].status).toBe(expectedStatus);
  });

  test.each([
    ['is empty', '', 'empty'],
    ['is not XML', 'date;amount\n', 'not well-formed'],
  ])('is refused if it %s', async (_name, body, expectedMessage) => {
    expect((await uploadFile(body)).json()).toMatchObject({
      code: 'invalid_request',
      message: expect.stringContaining(expectedMessage),
    });
  });

  test('is refused by its declared size, before it is read', async () => {
    const response = await uploadFile('<Document/>', {
      'content-length': String(MAX_BANK_FILE_BYTES + 1),
    });
    expect(response.json().code).toBe('payload_too_large');
  });
});

describe("a file on the bank's server", () => {
  test('is fetched once', async () => {
    const { id } = await server.receiveFile(buildFile());
    await server.runJob(fetchFilesJob, {});
    expect((await listFiles())[0].id).toBe(id);
  });

  test('that was fetched half written is fetched again', async () => {
    const content = buildFile();
    const truncatedFile = await server.receiveFile(
      content.subarray(0, -40),
      'growing.xml',
    );
    const completeFile = await server.receiveFile(content, 'growing.xml');
    expect([truncatedFile.status, completeFile.status]).toEqual([
      'refused',
      'processed',
    ]);
  });

  test('that is too large is refused without a download', async () => {
    expect(
      await server.receiveFile(Buffer.alloc(MAX_BANK_FILE_BYTES + 1)),
    ).toMatchObject({
      status: 'refused',
      isDownloadable: false,
    });
  });

  test('that was refused needs a review until staff record one', async () => {
    const { id } = await server.receiveFile(Buffer.from('<html/>'));
    const listIds = async () =>
      (await listFiles({ needsReview: true })).map(file => file.id);
    expect(await listIds()).toContain(id);
    await agent.request(bankFileRoutes.markReviewed, { params: { id } });
    expect(await listIds()).not.toContain(id);
  });
});

describe('stored content', () => {
  test('is downloaded unchanged, with an audit entry', async () => {
    const content = buildFile();
    const { id } = await server.receiveFile(content);
    expect((await downloadFile(id)).rawPayload).toEqual(content);
    expect((await agent.listAuditActions()).at(-1)).toBe(
      'bank_file_downloaded',
    );
  });

  test('is purged after the retention period', async () => {
    const oldFile = await server.receiveFile(buildFile());
    server.clock.advance({ years: 5, days: 2 });
    const newFile = await server.receiveFile(buildFile());
    await server.runJob(purgeFilesJob, {});
    expect((await downloadFile(oldFile.id)).statusCode).toBe(404);
    expect((await downloadFile(newFile.id)).statusCode).toBe(200);
  });
});
