import {
  fileOutcomeSchema,
  type BankFile,
  type FileOutcome,
  type MessageType,
} from '@orilla/contract/staff/bankFiles';

const MESSAGE_TYPE_LABELS: Record<MessageType, string> = {
  'pain.001': 'Payment batch',
  'pain.002': 'Status report',
  'camt.053': 'Statement',
  'camt.054': 'Notification',
};

const OUTCOME_LABELS: Record<FileOutcome, string> = {
  batched: 'in the batch',
  credited: 'credited',
  completed: 'paid out',
  rejected: 'rejected',
  returned: 'returned',
  recalled: 'recalled',
  held: 'unmatched',
  repeated: 'already booked',
  pending: 'not final yet',
  unknown_payout: 'unknown',
  skipped: 'not booked',
};

export function formatMessageType({ messageType }: BankFile): string | null {
  return messageType && `${MESSAGE_TYPE_LABELS[messageType]} (${messageType})`;
}

export function listOutcomes({
  result,
}: BankFile): { label: string; count: string }[] {
  return fileOutcomeSchema.options.flatMap(outcome => {
    const count = result.outcomeCounts[outcome];
    return count
      ? { label: OUTCOME_LABELS[outcome], count: count.toLocaleString() }
      : [];
  });
}
