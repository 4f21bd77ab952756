import type { PartnerEvent } from '@orilla/contract/partner/event';
import type { Database } from '../../database/tables';
import type { Ledger } from '../../ledger/withLedger';

export type EventResponse = Record<string, unknown>;

export interface PartnerEventHandler<Data = unknown> {
  event: PartnerEvent<Data>;
  /** Finds the holder to lock. */
  findProfileId(database: Database, data: Data): Promise<string | undefined>;
  /** Runs once per event id, in the transaction that records the id. */
  apply(
    ledger: Ledger,
    profileId: string,
    data: Data,
  ): Promise<EventResponse | void>;
  /** Replaces `apply` when no holder matches. Without it, such an event is refused and not recorded. */
  applyUnmatched?(ledger: Ledger, data: Data): Promise<void>;
}

export function definePartnerEventHandler<Data>(
  handler: PartnerEventHandler<Data>,
): PartnerEventHandler {
  return handler;
}
