import { CURRENCIES } from '@orilla/contract/currency';
import { uuidv7 } from 'uuidv7';
import type { Database } from '../database/tables';

export async function createWallets(
  database: Database,
  profileId: string,
): Promise<void> {
  await database
    .insertInto('wallets')
    .values(CURRENCIES.map(currency => ({ id: uuidv7(), profileId, currency })))
    .execute();
}
