import { toAmountString } from '@orilla/contract/amount';
import {
  LETTER_VALIDITY_DAYS,
  type BalanceLetter,
  type BalanceLetterRequest,
} from '@orilla/contract/balanceLetters';
import { CURRENCIES } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import { addDays } from 'date-fns/addDays';
import { uuidv7 } from 'uuidv7';
import type { ServerContext } from '../context';
import { consumeDocumentLimit } from '../documents/consumeDocumentLimit';
import { findActiveIban } from '../iban/findActiveIban';
import {
  getAccount,
  getAvailableBalance,
  type Account,
} from '../ledger/account';
import { computeTokenHash } from '../publicPages/linkTokens';
import {
  getEuroValue,
  getLastKnownPrices,
  type Prices,
} from '../rates/getPrices';
import { toBalanceLetter } from './letterRecords';
import type { StatedBalance } from './tables';

/** The euro wallet and every other that is not at zero, so that no debt is left out. */
function listStatedBalances(account: Account, prices: Prices): StatedBalance[] {
  return CURRENCIES.flatMap(currency => {
    const balance = getAvailableBalance(account.wallets[currency]);
    if (currency !== 'EUR' && balance.eq('0')) {
      return [];
    }
    const amount = toAmountString(balance, currency);
    const euroValue = getEuroValue(prices, currency, amount);
    return { currency, amount, euroValue: toAmountString(euroValue, 'EUR') };
  });
}

function assertLetterAllowed({ kycStatus, wallets }: Account): void {
  if (kycStatus !== 'approved') {
    throw new ApiError(
      'kyc_required',
      'A balance letter needs an approved identity',
    );
  }
  const frozenWallet = Object.values(wallets).find(
    wallet => wallet.restriction?.status === 'frozen',
  );
  if (frozenWallet) {
    throw new ApiError(
      'letter_unavailable',
      `The ${frozenWallet.currency} wallet is frozen, so its balance cannot be stated as available`,
    );
  }
}

export async function issueLetter(
  context: ServerContext,
  profileId: string,
  request: BalanceLetterRequest,
): Promise<BalanceLetter> {
  const { database, clock, settings } = context;
  const now = clock.now();
  const account = await getAccount({ database, now }, profileId);
  assertLetterAllowed(account);
  await consumeDocumentLimit(context, profileId);

  const prices = await getLastKnownPrices(database);
  const activeIban = await findActiveIban(database, profileId);
  const id = uuidv7();
  const row = await database
    .insertInto('balanceLetters')
    .values({
      ...request,
      id,
      profileId,
      tokenHash: computeTokenHash(settings, id),
      iban: activeIban?.iban,
      balances: JSON.stringify(listStatedBalances(account, prices)),
      createdAt: now,
      expiresAt: addDays(now, LETTER_VALIDITY_DAYS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toBalanceLetter(settings, row);
}
