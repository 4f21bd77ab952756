import type { ServerContext } from '../context';
import { countRows } from '../overview/countRows';

export function countPendingChecks({
  database,
}: ServerContext): Promise<number> {
  return countRows(
    database,
    database
      .selectFrom('kycChecks')
      .select('id')
      .where('status', '=', 'pending'),
  );
}
