import {
  isStablecoin,
  STABLECOIN_NETWORKS,
  type Currency,
  type Network,
} from '@orilla/contract/currency';
import {
  depositRoutes,
  type DepositInstructions,
} from '@orilla/contract/deposits';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from '../useApiQuery';

export interface DepositInstructionsState {
  currency: Currency;
  /** Empty for a currency that arrives by bank transfer. */
  networks: readonly Network[];
  network: Network | undefined;
  selectNetwork(network: Network): void;
  query: UseQueryResult<DepositInstructions>;
}

export function useDepositInstructions(
  currency: Currency,
): DepositInstructionsState {
  const networks = isStablecoin(currency) ? STABLECOIN_NETWORKS[currency] : [];
  const [selectedNetwork, selectNetwork] = useState<Network>();
  const network =
    networks.find(item => item === selectedNetwork) ?? networks[0];
  const query = useApiQuery(depositRoutes.getDepositInstructions, {
    query: { currency, network },
  });

  return { currency, networks, network, selectNetwork, query };
}
