import { ApiError } from '@orilla/contract/errors';
import type { Carrier } from '@orilla/contract/topups';
import type { Database } from '../database/tables';

export async function listCarriers(database: Database): Promise<Carrier[]> {
  const carriers = await database
    .selectFrom('carriers')
    .selectAll()
    .orderBy('name')
    .execute();
  if (carriers.length === 0) {
    throw new ApiError('rail_unavailable', 'No catalogue has been synced');
  }
  return carriers;
}
