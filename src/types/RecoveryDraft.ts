import type { RecoveryRequest } from '@orilla/contract/recovery';

/** A field is empty until its step is done. */
export type RecoveryDraft = Omit<RecoveryRequest, 'locale'>;
