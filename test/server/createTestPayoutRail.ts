import { vi, type Mock } from 'vitest';
import type { SubmissionResult } from '../../server/src/outgoing/OutgoingKind';
import type {
  Payout,
  PayoutRail,
} from '../../server/src/rails/payout/PayoutRail';

/** Accepts every payout and reports it as pending until `setResult` says otherwise. */
export interface TestPayoutRail extends PayoutRail {
  submit: Mock<PayoutRail['submit']>;
  enquire: Mock<PayoutRail['enquire']>;
  setResult(payoutId: string, result: SubmissionResult): void;
  getSubmissions(payoutId: string): Payout[];
}

export function createTestPayoutRail(): TestPayoutRail {
  const results = new Map<string, SubmissionResult>();
  const submit = vi.fn<PayoutRail['submit']>(async ({ id }) => {
    const result = results.get(id) ?? { status: 'pending' };
    results.set(id, result);
    return result;
  });
  return {
    submit,
    enquire: vi.fn<PayoutRail['enquire']>(
      async id => results.get(id) ?? { status: 'unknown' },
    ),
    setResult: (id, result) => results.set(id, result),
    getSubmissions: id =>
      submit.mock.calls.flat().filter(payout => payout.id === id),
  };
}
