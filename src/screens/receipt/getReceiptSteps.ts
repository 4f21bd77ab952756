import type { Receipt } from '@orilla/contract/transactions';
import type { TimelineStep } from '../../components/Timeline';
import type { en } from '../../i18n/locales/en';

export interface ReceiptStep {
  name: keyof typeof en.receipt.steps;
  status: TimelineStep['status'];
  occurredAt: string | null;
}

type Milestone = Omit<ReceiptStep, 'status'>;

function getSentStepName({ type, beneficiary }: Receipt): Milestone['name'] {
  switch (type) {
    case 'bill':
      return 'sentToBiller';
    case 'topup':
      return 'sentToCarrier';
    default:
      return beneficiary?.kind === 'crypto' ? 'sentToNetwork' : 'sentToBank';
  }
}

/** Returns the stages of a successful transaction, or none if it is instant. */
function getMilestones(receipt: Receipt): Milestone[] {
  const { createdAt, submittedAt, completedAt } = receipt;
  if (receipt.instantTransfer) {
    return [];
  }
  switch (receipt.type) {
    case 'deposit':
      return [
        { name: 'detected', occurredAt: createdAt },
        {
          name: completedAt ? 'credited' : 'arriving',
          occurredAt: completedAt,
        },
      ];
    case 'withdrawal':
    case 'transfer_out':
    case 'bill':
    case 'topup':
      return [
        {
          name: receipt.conversion ? 'exchanged' : 'confirmed',
          occurredAt: createdAt,
        },
        {
          name: submittedAt ? getSentStepName(receipt) : 'sending',
          occurredAt: submittedAt,
        },
        {
          name: completedAt ? 'delivered' : 'arriving',
          occurredAt: completedAt,
        },
      ];
    case 'card_payment':
      return receipt.status === 'failed'
        ? []
        : [
            { name: 'cardUsed', occurredAt: createdAt },
            {
              name: completedAt ? 'collected' : 'awaitingMerchant',
              occurredAt: completedAt,
            },
          ];
    default:
      return [];
  }
}

export function getReceiptSteps(receipt: Receipt): ReceiptStep[] {
  const milestones = getMilestones(receipt);
  if (milestones.length === 0) {
    return [];
  }
  const doneSteps = milestones
    .filter(({ occurredAt }) => occurredAt !== null)
    .map((milestone): ReceiptStep => ({ ...milestone, status: 'done' }));
  const remainingSteps = milestones
    .filter(({ occurredAt }) => occurredAt === null)
    .map((milestone, index): ReceiptStep => ({
      ...milestone,
      status: index === 0 ? 'current' : 'upcoming',
    }));

  switch (receipt.status) {
    case 'pending':
      return [...doneSteps, ...remainingSteps];
    case 'completed':
      return doneSteps;
    case 'failed':
    case 'reversed':
      return [
        ...doneSteps,
        {
          name: receipt.status,
          status: 'failed',
          occurredAt: receipt.updatedAt,
        },
      ];
  }
}
