import type { NoticeTarget } from './defineNotice';

export function getReceiptTarget({
  transactionId,
}: {
  transactionId: string;
}): NoticeTarget {
  return { name: 'Receipt', params: { transactionId } };
}
