import { emptySchema } from '@orilla/contract/common';
import { networkSchema, type Network } from '@orilla/contract/currency';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Feature } from '../../Feature';
import { createJobHandler, enqueueJob, type Job } from '../../jobs/job';
import { describeError } from './describeError';
import { syncChain } from './syncChain';

const pollChainJob: Job<{ network: Network }> = {
  name: 'poll_chain',
  payloadSchema: z.object({ network: networkSchema }),
};

/** A schedule fires once a minute at most, so each poll enqueues the next and this starts the first. */
export const startChainPollingJob: Job = {
  name: 'start_chain_polling',
  payloadSchema: emptySchema,
  schedule: '* * * * *',
};

function schedulePoll(
  { database }: ServerContext,
  network: Network,
  delaySeconds = 0,
): Promise<void> {
  const key = `chain:${network}`;
  return enqueueJob(
    database,
    pollChainJob,
    { network },
    { key, queueName: key, delaySeconds },
  );
}

async function startChainPolling(context: ServerContext): Promise<void> {
  for (const { network } of Object.values(context.rails.chains ?? {})) {
    await schedulePoll(context, network);
  }
}

async function pollChain(
  context: ServerContext,
  { network }: { network: Network },
): Promise<void> {
  if (!context.rails.chains?.[network]) {
    return;
  }
  try {
    await syncChain(context, network);
  } catch (error) {
    context.logger.error(
      { network, cause: describeError(error) },
      'Chain poll failed',
    );
  }
  await schedulePoll(context, network, context.settings.CHAIN_POLL_SECONDS);
}

export const chainsFeature: Feature = {
  jobHandlers: [
    createJobHandler(startChainPollingJob, startChainPolling),
    createJobHandler(pollChainJob, pollChain),
  ],
};
