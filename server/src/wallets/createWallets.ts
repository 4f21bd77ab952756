import { CURRENCIES } from '@orilla/contract/currency';
import { v7 as uuidv7 } from 'uuid';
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
