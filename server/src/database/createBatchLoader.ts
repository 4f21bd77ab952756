import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 200;

/**
 * Returns a function whose calls within one turn of the event loop share one `runBatch`, which
 * answers in the order of its inputs. Nothing is cached.
 */
export function createBatchLoader<Input, Output>(
  runBatch: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
  return input => loader.load(input);
}
