import { NETWORKS } from '@orilla/contract/currency';
import { describeDepositAddressRail } from '../../test/server/describeDepositAddressRail';
import { createSandboxRails } from './createSandboxRails';

const { depositAddresses } = createSandboxRails({ settings: {} });

for (const network of NETWORKS) {
  describeDepositAddressRail(
    'The sandbox stand-in',
    network,
    depositAddresses[network],
  );
}
