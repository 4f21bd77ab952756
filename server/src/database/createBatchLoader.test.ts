import { expect, test, vi } from 'vitest';
import { createBatchLoader } from './createBatchLoader';

function createDoublingBatch() {
  return vi.fn(async (inputs: readonly number[]) =>
    inputs.map(input => input * 2),
  );
}

test('concurrent calls share one batch', async () => {
  const runBatch = createDoublingBatch();
  const loadDouble = createBatchLoader(runBatch);

  expect(await Promise.all([loadDouble(1), loadDouble(2)])).toEqual([2, 4]);
  expect(runBatch).toHaveBeenCalledTimes(1);
});

test('a batch that never settles does not block the next', async () => {
  const runBatch = createDoublingBatch().mockReturnValueOnce(
    new Promise(() => {}),
  );
  const loadDouble = createBatchLoader(runBatch);
  void loadDouble(1);
  await vi.waitUntil(() => runBatch.mock.calls.length > 0);

  expect(await loadDouble(2)).toBe(4);
});

test('a rejected batch does not reject the next', async () => {
  const runBatch = createDoublingBatch().mockRejectedValueOnce(
    new Error('Connection lost'),
  );
  const loadDouble = createBatchLoader(runBatch);
  await expect(loadDouble(1)).rejects.toThrow('Connection lost');

  expect(await loadDouble(2)).toBe(4);
});
