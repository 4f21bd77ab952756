import type { ServerContext } from '../context';
import { countRows } from '../overview/countRows';

export function countOpenTickets({ database }: ServerContext): Promise<number> {
  return countRows(
    database,
    database.selectFrom('tickets').select('id').where('status', '=', 'open'),
  );
}
