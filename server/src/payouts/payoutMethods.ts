import { toAmountString } from '@orilla/contract/amount';
import type { Beneficiary } from '@orilla/contract/beneficiaries';
import {
  CURRENCIES,
  DECIMAL_PLACES,
  isStablecoin,
  STABLECOIN_NETWORKS,
} from '@orilla/contract/currency';
import type { PayoutMethod } from '@orilla/contract/payouts';
import type { ServerContext } from '../context';
import type { PayoutRailName } from '../rails/payout/PayoutRail';

type Destination = Pick<Beneficiary, 'currency' | 'network'>;
type PayoutConfiguration = Pick<ServerContext, 'rails' | 'settings'>;

const BANK_RAILS = { EUR: 'SEPA', ARS: 'AR', PEN: 'PE' } as const;

const EXPECTED_MINUTES: Record<PayoutRailName, number> = {
  SEPA: 24 * 60,
  AR: 15,
  PE: 60,
  TRC20: 10,
  ERC20: 30,
};

export function getPayoutRailName({
  currency,
  network,
}: Destination): PayoutRailName {
  const railName = isStablecoin(currency) ? network : BANK_RAILS[currency];
  if (!railName) {
    throw new Error(`A ${currency} destination needs a network`);
  }
  return railName;
}

export function getPayoutMethod(
  { rails, settings }: PayoutConfiguration,
  destination: Destination,
): PayoutMethod {
  const { currency, network } = destination;
  const railName = getPayoutRailName(destination);
  const smallestUnit = `1e-${DECIMAL_PLACES[currency]}`;
  return {
    currency,
    network,
    available: rails.payouts?.[railName] !== undefined,
    minimumAmount: toAmountString(
      network ? settings.STABLECOIN_MINIMUM_PAYOUT : smallestUnit,
      currency,
    ),
    expectedMinutes: EXPECTED_MINUTES[railName],
  };
}

export function listPayoutMethods(
  configuration: PayoutConfiguration,
): PayoutMethod[] {
  return CURRENCIES.flatMap(currency => {
    const networks = isStablecoin(currency)
      ? STABLECOIN_NETWORKS[currency]
      : [null];
    return networks.map(network =>
      getPayoutMethod(configuration, { currency, network }),
    );
  });
}
