import type { SavedBill } from '@orilla/contract/bills';

/** A customer's account at a biller, whether saved or not. */
export type Bill = Pick<SavedBill, 'biller' | 'customerRef' | 'nickname'>;
