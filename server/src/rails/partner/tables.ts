import type { Generated } from 'kysely';

export interface PartnerEventsTable {
  id: string;
  type: string;
  response: Generated<Record<string, unknown>>;
  receivedAt: Date;
}

declare module '../../database/tables' {
  interface Tables {
    partnerEvents: PartnerEventsTable;
  }
}
