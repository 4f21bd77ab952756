import type { WalletList } from '@orilla/contract/wallets';
import type { ServerContext } from '../context';
import {
  ACCOUNT_JSON_SQL,
  parseAccount,
  type AccountJson,
} from '../ledger/account';
import { getLastKnownPrices } from '../rates/getPrices';
import { toWalletList } from './toWalletList';

const SELECT_ACCOUNTS = `
  select (select ${ACCOUNT_JSON_SQL} from profiles where id = requested.value::uuid) as account
  from json_array_elements_text($1) with ordinality as requested
  order by ordinality`;

/** Returns the wallet list of each of `profileIds`, in order. */
export async function listWallets(
  { pool, database, clock }: ServerContext,
  profileIds: readonly string[],
): Promise<WalletList[]> {
  const [{ rows }, prices] = await Promise.all([
    pool.query<{ account: AccountJson }>({
      name: 'select_accounts',
      text: SELECT_ACCOUNTS,
      values: [JSON.stringify(profileIds)],
    }),
    getLastKnownPrices(database),
  ]);
  const now = clock.now();
  return rows.map(row => toWalletList(parseAccount(row.account, now), prices));
}
