import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;
const MAX_DISPATCH_DELAY_MS = 10;

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. */
function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<unknown> {
  return new Promise(resolve => {
    const timeout = setTimeout(resolve, timeoutMs);
    void promise.then(resolve, resolve).finally(() => clearTimeout(timeout));
  });
}

/**
 * Returns a function whose concurrent calls share one `runBatch`, which answers in the order of
 * its inputs. Nothing is cached.
 */
export function createBatchLoader<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let lastBatch = Promise.resolve<Output[]>([]);

  function startBatch(inputs: readonly Input[]): Promise<Output[]> {
    lastBatch = runBatch(inputs);
    return lastBatch;
  }

  // Calls accumulate while the last batch runs, so batches grow with the load.
  async function scheduleBatch(dispatch: () => void): Promise<void> {
    await waitUntilSettled(lastBatch, MAX_DISPATCH_DELAY_MS);
    setImmediate(dispatch);
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: scheduleBatch,
  });
  return input => loader.load(input);
}
