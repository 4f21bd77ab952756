import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';

/** A staff session, or a command run on the server, which has no `staffId`. */
export interface Actor {
  staffId: string | null;
}

export interface AuditEvent {
  /** A noun and a past participle, such as `wallet_frozen`. The console shows "Wallet frozen". */
  action: string;
  profileId?: string | null;
  /** The record that the action read or changed. */
  targetId?: string;
}

/** Pass the action's own transaction, such as its `Ledger`, so that both commit or neither does. */
export async function recordAudit(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { staffId }: Actor,
  event: AuditEvent,
): Promise<void> {
  await database
    .insertInto('auditEntries')
    .values({ ...event, id: uuidv7(), staffId, createdAt: clock.now() })
    .execute();
}
