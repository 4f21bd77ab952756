import type { Network } from '@orilla/contract/currency';
import type { RailDependencies } from '../../server/src/createContext';
import type { DepositAddressRail } from '../../server/src/rails/chains/DepositAddressRail';
import { createPartnerRails } from '../../server/src/rails/partner/createPartnerRails';
import { createJsonPriceFeed } from '../../server/src/rails/priceFeeds/createJsonPriceFeed';
import type { Rails } from '../../server/src/rails/Rails';
import { deriveChainAddress, deriveIban, SANDBOX_BIC } from './accountNumbers';
import { createBalanceStandIn } from './balances/createBalanceStandIn';
import { createPayoutStandIn } from './payouts/createPayoutStandIn';

function createAddressStandIn(network: Network): DepositAddressRail {
  return {
    deriveAddress: index => deriveChainAddress(network, `deposit/${index}`),
  };
}

/** The partner's rails and the price feeds are the production adapters; the others are stand-ins. */
export function createSandboxRails({
  database,
  settings,
  logger,
}: RailDependencies): Partial<Rails> {
  const partnerRails = createPartnerRails(settings, logger);
  return {
    ...partnerRails,
    priceFeeds: settings.MARKET_PRICE_FEEDS?.map(createJsonPriceFeed),
    payouts: {
      ...partnerRails.payouts,
      SEPA: createPayoutStandIn(database, 'SEPA'),
      TRC20: createPayoutStandIn(database, 'TRC20'),
      ERC20: createPayoutStandIn(database, 'ERC20'),
    },
    balances: {
      ...partnerRails.balances,
      SEPA: createBalanceStandIn('SEPA'),
      TRC20: createBalanceStandIn('TRC20'),
      ERC20: createBalanceStandIn('ERC20'),
    },
    collectionAccount: {
      holderName: 'Orilla Client Funds',
      iban: deriveIban('collection'),
      bic: SANDBOX_BIC,
    },
    depositAddresses: {
      TRC20: createAddressStandIn('TRC20'),
      ERC20: createAddressStandIn('ERC20'),
    },
  };
}
