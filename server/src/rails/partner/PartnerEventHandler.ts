import type { PartnerEvent } from '@orilla/contract/partner/event';
import type { Database } from '../../database/tables';
import type { Ledger } from '../../ledger/withLedger';

export type EventResponse = Record<string, unknown>;

export interface PartnerEventHandler<Data = unknown> {
  event: PartnerEvent<Data>;
  /** Finds the holder to lock. An event without one is refused and not recorded. */
  findProfileId(database: Database, data: Data): Promise<string | undefined>;
  /** Runs once per event id, in the transaction that records the id. */
  apply(
    ledger: Ledger,
    profileId: string,
    data: Data,
  ): Promise<EventResponse | void>;
}

export function definePartnerEventHandler<Data>(
  handler: PartnerEventHandler<Data>,
): PartnerEventHandler {
  return handler;
}
