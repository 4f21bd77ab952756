import type { Page, PageQuery } from '@orilla/contract/common';
import type { Device } from '@orilla/contract/security';
import { getIdleCutoff } from '../auth/refreshSession';
import type { HolderSession } from '../auth/Session';
import type { ServerContext } from '../context';
import { mapPage, selectPageById } from '../database/pagination';

export async function listDevices(
  { database, clock }: ServerContext,
  session: HolderSession,
  pageQuery: PageQuery,
): Promise<Page<Device>> {
  const query = database
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'stage', 'lastUsedAt'])
    .where('profileId', '=', session.profileId)
    .where('refreshedAt', '>', getIdleCutoff(clock.now()));
  const page = await selectPageById(query, 'id', pageQuery);
  return mapPage(page, row => ({
    id: row.id,
    name: row.deviceName,
    isCurrent: row.id === session.id,
    isPinProved: row.stage === 'active',
    lastUsedAt: row.lastUsedAt.toISOString(),
  }));
}
