import type { WalletList } from '@orilla/contract/wallets';
import type { ServerContext } from '../context';
import {
  ACCOUNT_JSON_SQL,
  parseAccountJson,
  type AccountJson,
} from '../ledger/account';
import { PRICES_JSON_SQL, type Prices } from '../rates/getPrices';
import { toWalletList } from './toWalletList';

const SELECT_ACCOUNTS = `
  select
    (select ${ACCOUNT_JSON_SQL} from profiles where id = requested.value::uuid) as account,
    ${PRICES_JSON_SQL} as prices
  from json_array_elements_text($1) with ordinality as requested
  order by ordinality`;

/** Returns the wallet list of each of `profileIds`, in order. */
export async function listWallets(
  { pool, clock }: ServerContext,
  profileIds: readonly string[],
): Promise<WalletList[]> {
  const { rows } = await pool.query<{ account: AccountJson; prices: Prices }>({
    name: 'select_accounts',
    text: SELECT_ACCOUNTS,
    values: [JSON.stringify(profileIds)],
  });
  const now = clock.now();
  return rows.map(({ account, prices }) =>
    toWalletList(parseAccountJson(account, now), prices),
  );
}
