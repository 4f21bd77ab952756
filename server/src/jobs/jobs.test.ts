import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestServer } from '../../../test/server/createTestServer';
import { createJobHandler, enqueueJob } from './job';
import { recordHeartbeat } from './recordHeartbeat';
import { startWorker } from './startWorker';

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

test('a started worker runs a new job', async () => {
  const worker = await startWorker(server.context, features);
  const payload = new Promise(resolve => handleJob.mockImplementation(resolve));
  await enqueueJob(database, job, { value: 4 });
  expect(await payload).toEqual({ value: 4 });
  await worker.stop();
});

test("a locked job is released only after its worker's heartbeat stops", async () => {
  const { pool } = server.context;
  await enqueueJob(database, job, { value: 5 });
  await recordHeartbeat(database, 'killed-pool');
  await pool.query(
    `update graphile_worker._private_jobs set locked_by = 'killed-pool', locked_at = now() - interval '1 minute'`,
  );
  await recordHeartbeat(database, 'running-pool');
  await server.runJobs();
  expect(handleJob).not.toHaveBeenCalled();

  await pool.query(
    `update worker_heartbeats set seen_at = now() - interval '1 minute'`,
  );
  await recordHeartbeat(database, 'running-pool');
  await server.runJobs();
  expect(handleJob).toHaveBeenCalledExactlyOnceWith({ value: 5 });
});
