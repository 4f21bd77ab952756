import type { ServerContext } from '../../server/src/context';
import { withLedger } from '../../server/src/ledger/withLedger';
import {
  endRestriction,
  startRestriction,
  type NewRestriction,
} from '../../server/src/wallets/restrictions';

/** Starts a maintenance or freeze, and returns the function that ends it. */
export async function restrictWallet(
  context: ServerContext,
  details: Omit<NewRestriction, 'message'>,
): Promise<() => Promise<unknown>> {
  const profileIds = details.profileId ? [details.profileId] : [];
  const message = { en: 'Back soon', es: 'Volvemos pronto' };
  const { id } = await withLedger(context, profileIds, ledger =>
    startRestriction(ledger, { ...details, message }),
  );
  return () =>
    withLedger(context, profileIds, ledger => endRestriction(ledger, id));
}
