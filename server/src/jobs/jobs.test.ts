import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestServer } from '../../../test/server/createTestServer';
import { createJobHandler, enqueueJob } from './job';

const job = { name: 'sample', payloadSchema: z.object({ value: z.number() }) };
const handleJob = vi.fn();
const features = [
  {
    jobHandlers: [
      createJobHandler(job, async (_context, payload) => handleJob(payload)),
    ],
  },
];
const server = await createTestServer({ features });
const { database } = server.context;
afterAll(server.close);
beforeEach(() => {
  handleJob.mockReset();
});

test('a job enqueued in a rolled-back transaction never runs', async () => {
  const transaction = await database.startTransaction().execute();
  await enqueueJob(transaction, job, { value: 1 });
  await transaction.rollback().execute();
  await server.runJobs();
  expect(handleJob).not.toHaveBeenCalled();
});

test('a delayed job runs only after its delay', async () => {
  await server.createHolder();
  await enqueueJob(database, job, { value: 2 }, { delaySeconds: 3600 });
  await server.runJobs();
  expect(handleJob).not.toHaveBeenCalled();

  await server.advanceTime({ hours: 1 });
  await server.runJobs();
  expect(handleJob).toHaveBeenCalledExactlyOnceWith({ value: 2 });
});

test('a failed job is retried', async () => {
  handleJob.mockRejectedValueOnce(new Error('Rail timeout'));
  await enqueueJob(database, job, { value: 3 });
  await expect(server.runJobs()).rejects.toThrow('Rail timeout');
  await server.runJobs({ includeDelayed: true });
  expect(handleJob).toHaveBeenCalledTimes(2);
});
