import {
  isStablecoin,
  STABLECOIN_NETWORKS,
  type Currency,
  type Network,
  type Stablecoin,
} from '@orilla/contract/currency';
import type { DepositInstructions } from '@orilla/contract/deposits';
import { ApiError } from '@orilla/contract/errors';
import type { ServerContext } from '../context';
import { findActiveIban } from '../iban/findActiveIban';
import { getProfile } from '../profiles/getProfile';
import { requireRail } from '../rails/requireRail';
import { ensureDepositAddress } from './depositAddresses';
import { ensureDepositReference } from './depositReferences';
import { ensureLocalAccount } from './localAccounts';

const LOCAL_ACCOUNT_KINDS = { ARS: 'ar_cbu', PEN: 'pe_cci' } as const;

/** Defaults to the coin's first network, and refuses one that the coin is not issued on. */
export function resolveDepositNetwork(
  currency: Stablecoin,
  network: Network = STABLECOIN_NETWORKS[currency][0],
): Network {
  if (!STABLECOIN_NETWORKS[currency].includes(network)) {
    throw new ApiError(
      'currency_mismatch',
      `${currency} cannot be deposited on ${network}`,
    );
  }
  return network;
}

async function getEuroInstructions(
  { database, rails }: ServerContext,
  profileId: string,
): Promise<DepositInstructions> {
  const ownIban = await findActiveIban(database, profileId);
  if (ownIban) {
    const { fullName } = await getProfile(database, profileId);
    return { kind: 'iban', ...ownIban, holderName: fullName, reference: null };
  }
  return {
    kind: 'iban',
    ...requireRail(rails.collectionAccount, 'EUR deposits'),
    reference: await ensureDepositReference(database, profileId),
  };
}

export async function getDepositInstructions(
  context: ServerContext,
  profileId: string,
  request: { currency: Currency; network?: Network },
): Promise<DepositInstructions> {
  const { currency } = request;
  if (isStablecoin(currency)) {
    const network = resolveDepositNetwork(currency, request.network);
    const address = await ensureDepositAddress(context, profileId, network);
    return { kind: 'crypto', network, address };
  }
  if (currency === 'EUR') {
    return getEuroInstructions(context, profileId);
  }
  return {
    kind: LOCAL_ACCOUNT_KINDS[currency],
    ...(await ensureLocalAccount(context, profileId, currency)),
  };
}
