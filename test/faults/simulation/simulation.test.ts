import { afterAll, test } from 'vitest';
import { OPTIONS } from '../options';
import { formatOutcomeCounts } from './outcomes';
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

const outcomeCounts = new Map();

afterAll(() => console.log(formatOutcomeCounts(outcomeCounts)));

test.each(epochs)(
  'the server agrees with the model over $operationCount operations of seed $seed',
  epoch => runEpoch({ ...epoch, outcomeCounts }),
);
