import { expect, test, vi } from 'vitest';
import { createBatchLoader } from './createBatchLoader';

function createDoubler() {
  const runBatch = vi.fn(async inputs => inputs.map(input => input * 2));
  return { runBatch, load: createBatchLoader(runBatch) };
}

test('concurrent calls share one batch and get their own outputs', async () => {
  const { runBatch, load } = createDoubler();

  expect(await Promise.all([load(1), load(2), load(3)])).toEqual([2, 4, 6]);
  expect(runBatch).toHaveBeenCalledOnce();
});

test('a repeated input is loaded again', async () => {
  const { runBatch, load } = createDoubler();

  await load(1);
  await load(1);

  expect(runBatch).toHaveBeenCalledTimes(2);
});

test('a batch holds at most 200 inputs', async () => {
  const { runBatch, load } = createDoubler();

  await Promise.all(Array.from({ length: 201 }, (_, index) => load(index)));

  expect(runBatch.mock.calls.map(([inputs]) => inputs.length)).toEqual([
    200, 1,
  ]);
});

test('a failed batch rejects only its own calls', async () => {
  const { runBatch, load } = createDoubler();
  runBatch.mockRejectedValueOnce(new Error('Connection terminated'));

  await expect(load(1)).rejects.toThrow('Connection terminated');
  expect(await load(1)).toBe(2);
});
