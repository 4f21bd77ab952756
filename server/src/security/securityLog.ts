import type { Page, PageQuery } from '@orilla/contract/common';
import type {
  SecurityEvent,
  SecurityEventType,
} from '@orilla/contract/security';
import { uuidv7 } from 'uuidv7';
import { mapPage, selectPageById } from '../database/pagination';
import type { Database } from '../database/tables';
import type { Ledger } from '../ledger/withLedger';

/** The holder, and the device that an event concerns. A `HolderSession` is one. */
export interface EventSubject {
  profileId: string;
  deviceName?: string | null;
}

export async function recordSecurityEvent(
  { database, clock, live }: Pick<Ledger, 'database' | 'clock' | 'live'>,
  { profileId, deviceName }: EventSubject,
  type: SecurityEventType,
): Promise<void> {
  await database
    .insertInto('securityEvents')
    .values({
      profileId,
      id: uuidv7(),
      type,
      deviceName,
      createdAt: clock.now(),
    })
    .execute();
  live.publish(profileId, { type: 'changed', paths: ['/security'] });
}

export async function listSecurityEvents(
  database: Database,
  profileId: string,
  pageQuery: PageQuery,
): Promise<Page<SecurityEvent>> {
  const query = database
    .selectFrom('securityEvents')
    .select(['id', 'type', 'deviceName', 'createdAt'])
    .where('profileId', '=', profileId);
  const page = await selectPageById(query, 'id', pageQuery);
  return mapPage(page, row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));
}
