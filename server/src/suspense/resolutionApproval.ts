import type { Currency } from '@orilla/contract/currency';
import type { Resolution } from '@orilla/contract/staff/suspense';
import type { ApprovalKind } from '../approvals/ApprovalKind';
import { toReference } from '../transactions/reference';
import { assignItem } from './assignItem';
import { startReturn } from './returnItem';
import { closeItem, lockHeldItem } from './suspenseRecords';

type ResolutionPayload = Resolution & {
  itemId: string;
  rail: string;
  currency: Currency;
  amount: string;
};

const ACTION_SUMMARIES: Record<Resolution['action'], string> = {
  assign: 'assign it to the holder',
  return: 'return it to its sender',
  write_off: 'write it off as Orilla’s own',
  dismiss: 'dismiss it without moving money',
};

export const resolutionApproval: ApprovalKind<ResolutionPayload> = {
  name: 'suspense_resolution',
  getSummary: ({ action, itemId, rail, currency, amount }) =>
    `Unmatched ${rail} payment ${toReference(itemId)} of ${amount} ${currency}: ${ACTION_SUMMARIES[action]}`,
  async applyAction(ledger, payload) {
    const item = await lockHeldItem(ledger.database, payload.itemId);
    switch (payload.action) {
      case 'assign':
        return assignItem(ledger, item, payload.profileId);
      case 'return':
        return startReturn(ledger, item);
      case 'write_off':
        return closeItem(ledger, item, 'written_off', 'adjustments');
      case 'dismiss':
        return closeItem(ledger, item, 'dismissed');
    }
  },
};
