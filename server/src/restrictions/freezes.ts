import type { Currency } from '@orilla/contract/currency';
import { ApiError } from '@orilla/contract/errors';
import type { Freeze } from '@orilla/contract/staff/restrictions';
import { recordAudit, type Actor } from '../audit/recordAudit';
import type { Ledger } from '../ledger/withLedger';
import { endRestriction, startRestriction } from '../wallets/restrictions';
import type { WalletRestrictionRow } from '../wallets/tables';

function listFreezes(
  { database }: Ledger,
  profileId: string,
  currencies: Currency[],
): Promise<WalletRestrictionRow[]> {
  return database
    .selectFrom('walletRestrictions')
    .selectAll()
    .where('profileId', '=', profileId)
    .where('currency', 'in', currencies)
    .where('status', '=', 'frozen')
    .where('endedAt', 'is', null)
    .execute();
}

export async function freezeWallets(
  ledger: Ledger,
  actor: Actor,
  profileId: string,
  { currencies, message }: Freeze,
): Promise<void> {
  const unfrozenCurrencies = new Set(currencies);
  for (const freeze of await listFreezes(ledger, profileId, currencies)) {
    unfrozenCurrencies.delete(freeze.currency);
  }
  if (unfrozenCurrencies.size === 0) {
    throw new ApiError('conflict', `Already frozen: ${currencies.join(', ')}`);
  }
  for (const currency of unfrozenCurrencies) {
    const { id } = await startRestriction(ledger, {
      profileId,
      currency,
      status: 'frozen',
      message,
    });
    await recordAudit(ledger, actor, {
      action: 'wallet_frozen',
      profileId,
      targetId: id,
    });
  }
}

export async function unfreezeWallets(
  ledger: Ledger,
  actor: Actor,
  profileId: string,
  currencies: Currency[],
): Promise<void> {
  const freezes = await listFreezes(ledger, profileId, currencies);
  if (freezes.length === 0) {
    throw new ApiError('conflict', `Not frozen: ${currencies.join(', ')}`);
  }
  for (const { id } of freezes) {
    await endRestriction(ledger, id);
    await recordAudit(ledger, actor, {
      action: 'wallet_unfrozen',
      profileId,
      targetId: id,
    });
  }
}
