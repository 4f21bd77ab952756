import { buildReceipt } from '../../../test/app/fixtures';
import { getReceiptSteps } from './getReceiptSteps';

const TIMESTAMP = '2027-01-08T10:41:00.000Z';

function describeSteps(overrides) {
  const receipt = buildReceipt({
    type: 'transfer_out',
    completedAt: null,
    ...overrides,
  });
  return getReceiptSteps(receipt).map(step => `${step.name}: ${step.status}`);
}

test('an unsubmitted payout is waiting to be sent', () => {
  expect(describeSteps({ status: 'pending' })).toEqual([
    'confirmed: done',
    'sending: current',
    'arriving: upcoming',
  ]);
});

test('a submitted stablecoin payout is waiting for delivery', () => {
  expect(
    describeSteps({
      status: 'pending',
      submittedAt: TIMESTAMP,
      beneficiary: { kind: 'crypto' },
    }),
  ).toEqual(['confirmed: done', 'sentToNetwork: done', 'arriving: current']);
});

test('a failed payout omits the steps that never happened', () => {
  expect(describeSteps({ status: 'failed' })).toEqual([
    'confirmed: done',
    'failed: failed',
  ]);
});

test('a reversed payout keeps its delivery', () => {
  expect(
    describeSteps({
      status: 'reversed',
      submittedAt: TIMESTAMP,
      completedAt: TIMESTAMP,
    }),
  ).toEqual([
    'confirmed: done',
    'sentToBank: done',
    'delivered: done',
    'reversed: failed',
  ]);
});

test('an exchange has no timeline', () => {
  expect(describeSteps({ type: 'exchange_out' })).toEqual([]);
});
