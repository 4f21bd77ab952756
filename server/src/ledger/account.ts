import { Decimal } from '@orilla/contract/amount';
import type { Locale } from '@orilla/contract/common';
import type { Currency } from '@orilla/contract/currency';
import type { KycStatus } from '@orilla/contract/profile';
import { sql } from 'kysely';
import type { WalletRestrictionRow } from '../wallets/tables';
import type { Ledger } from './withLedger';

type Restriction = Pick<
  WalletRestrictionRow,
  'currency' | 'status' | 'message' | 'startsAt' | 'expectedEndAt'
>;

export interface WalletState {
  id: string;
  profileId: string;
  currency: Currency;
  balance: string;
  heldAmount: string;
  /** The maintenance or freeze that is in force. */
  restriction: Restriction | undefined;
}

/** A consistent snapshot of everything that decides whether a holder's money may move. */
export interface Account {
  profileId: string;
  /** Changes with every write to the profile row, and so with every money operation. */
  version: string;
  kycStatus: KycStatus;
  locale: Locale;
  displayCurrency: Currency;
  isLocked: boolean;
  pinLockedUntil: Date | null;
  wallets: Record<Currency, WalletState>;
}

export interface AccountJson extends Omit<
  Account,
  'pinLockedUntil' | 'wallets'
> {
  pinLockedUntil: string | null;
  wallets: [
    id: string,
    currency: Currency,
    balance: string,
    heldAmount: string,
  ][];
  restrictions: (Omit<Restriction, 'startsAt' | 'expectedEndAt'> & {
    startsAt: string;
    expectedEndAt: string | null;
  })[];
}

/** The SQL expression for the `AccountJson` of a row of `profiles`. */
export const ACCOUNT_JSON_SQL = `json_build_object(
  'profileId', profiles.id,
  'version', profiles.xmin::text,
  'kycStatus', profiles.kyc_status,
  'locale', profiles.locale,
  'displayCurrency', profiles.display_currency,
  'isLocked', profiles.locked_at is not null,
  'pinLockedUntil', profiles.pin_locked_until,
  'wallets', array(
    select array[id::text, currency, balance::text, held_amount::text]
    from wallets where profile_id = profiles.id
  ),
  'restrictions', array(
    select json_build_object(
      'currency', currency, 'status', status, 'message', message,
      'startsAt', starts_at, 'expectedEndAt', expected_end_at
    )
    from wallet_restrictions
    where ended_at is null and (profile_id = profiles.id or profile_id is null)
    order by status = 'frozen' desc, starts_at desc
  )
)`;

/** The select list item `account`, for a row `lookup` with a "profileId". */
export const ACCOUNT_COLUMN = `(
  select ${ACCOUNT_JSON_SQL} from profiles where id = lookup."profileId"
) as account`;

export function parseAccountJson(json: AccountJson, now: Date): Account {
  const { profileId } = json;
  const restrictions = json.restrictions
    .map(restriction => ({
      ...restriction,
      startsAt: new Date(restriction.startsAt),
      expectedEndAt: parseTimestamp(restriction.expectedEndAt),
    }))
    .filter(restriction => restriction.startsAt <= now);
  const wallets = {} as Account['wallets'];
  for (const [id, currency, balance, heldAmount] of json.wallets) {
    const restriction = restrictions.find(
      candidate => candidate.currency === currency,
    );
    wallets[currency] = {
      id,
      profileId,
      currency,
      balance,
      heldAmount,
      restriction,
    };
  }
  return {
    ...json,
    pinLockedUntil: parseTimestamp(json.pinLockedUntil),
    wallets,
  };
}

function parseTimestamp(timestamp: string | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

/** The snapshot includes what the open transaction has posted so far. */
export async function getAccount(
  { database, now }: Pick<Ledger, 'database' | 'now'>,
  profileId: string,
): Promise<Account> {
  const { account } = await database
    .selectFrom('profiles')
    .select(sql.raw<AccountJson>(ACCOUNT_JSON_SQL).as('account'))
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow();
  return parseAccountJson(account, now);
}

export function getAvailableBalance(wallet: WalletState): Decimal {
  return new Decimal(wallet.balance).minus(wallet.heldAmount);
}
