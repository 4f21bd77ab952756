import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestServer } from '../../../test/server/createTestServer';
import { startDatabaseProxy } from '../../../test/server/startDatabaseProxy';
import { connectDatabase } from '../database/connectDatabase';
import { createJobHandler, enqueueJob } from './job';
import { startWorker } from './startWorker';

const POLL_OPTIONS = { timeout: 45_000, interval: 250 };

const job = { name: 'sample', payloadSchema: z.object({ name: z.string() }) };

async function startProxiedWorker() {
  const handleJob = vi.fn();
  const handler = createJobHandler(job, async (_context, { name }) =>
    handleJob(name),
  );
  const server = await createTestServer({ features: [] });
  const { context } = server;
  const proxy = await startDatabaseProxy(context.settings.DATABASE_URL);
  const connection = connectDatabase(
    { connectionString: proxy.url },
    context.logger,
  );
  const worker = await startWorker({ ...context, ...connection }, [
    { jobHandlers: [handler] },
  ]);
  onTestFinished(async () => {
    await worker.stop();
    await connection.pool.end();
    await proxy.stop();
    await server.close();
  });

  /** Also ages locks and heartbeats, so that the test does not wait for their timeouts. */
  async function countJobs() {
    await context.pool.query(
      `update worker_heartbeats set seen_at = seen_at - interval '1 minute'`,
    );
    const { rowCount } = await context.pool.query(
      `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
    );
    return rowCount;
  }

  return { database: context.database, proxy, handleJob, countJobs };
}

test('a job whose fetch reply is lost still runs, and frees its queue', async () => {
  const { database, proxy, handleJob, countJobs } = await startProxiedWorker();

  proxy.cutAtMarker('lost-job');
  await enqueueJob(
    database,
    job,
    { name: 'lost-job' },
    { queueName: 'serial' },
  );
  await enqueueJob(
    database,
    job,
    { name: 'next-job' },
    { queueName: 'serial' },
  );

  await expect.poll(countJobs, POLL_OPTIONS).toBe(0);
  expect(handleJob.mock.calls.flat()).toEqual(
    expect.arrayContaining(['lost-job', 'next-job']),
  );
});

test('a worker that fails to record a completion keeps running jobs', async () => {
  const { database, proxy, handleJob, countJobs } = await startProxiedWorker();

  proxy.cutAtMarker('complete_job');
  await enqueueJob(database, job, { name: 'unrecorded-job' });

  await expect.poll(countJobs, POLL_OPTIONS).toBe(0);
  expect(handleJob).toHaveBeenCalledTimes(2);
});
