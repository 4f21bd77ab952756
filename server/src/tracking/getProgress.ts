import type { Receipt, TransactionStatus } from '@orilla/contract/transactions';

interface Step {
  name: 'confirmed' | 'sent' | 'delivered' | 'failed' | 'reversed';
  /** Null for a step that is still to come. */
  occurredAt: string | null;
}

interface Progress {
  status: TransactionStatus;
  steps: Step[];
}

/** Describes a payment from its recipient's side. */
export function getProgress(receipt: Receipt): Progress {
  const { status, instantTransfer } = receipt;
  const firstStep: Step = { name: 'confirmed', occurredAt: receipt.createdAt };
  if (instantTransfer) {
    const { creditedAt } = instantTransfer;
    return {
      status: creditedAt ? 'completed' : 'pending',
      steps: [firstStep, { name: 'delivered', occurredAt: creditedAt }],
    };
  }

  const steps: Step[] = [
    firstStep,
    { name: 'sent', occurredAt: receipt.submittedAt },
    { name: 'delivered', occurredAt: receipt.completedAt },
  ];
  if (status === 'failed' || status === 'reversed') {
    steps.push({ name: status, occurredAt: receipt.updatedAt });
  }
  return {
    status,
    steps: steps.filter(step => status === 'pending' || step.occurredAt),
  };
}
