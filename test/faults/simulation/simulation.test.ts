import { test } from 'vitest';
import { OPTIONS } from '../options';
import { runEpoch } from './runEpoch';

const EPOCH_SIZE = 5000;

const epochs = Array.from(
  { length: Math.ceil(OPTIONS.operations / EPOCH_SIZE) },
  (_value, index) => ({
    seed: OPTIONS.seed + index,
    operationCount: Math.min(
      EPOCH_SIZE,
      OPTIONS.operations - index * EPOCH_SIZE,
    ),
  }),
);

test.each(epochs)(
  'the server agrees with the model over $operationCount operations of seed $seed',
  runEpoch,
);
