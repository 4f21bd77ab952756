import type { ServerContext } from '../../context';
import { allocateDerivationIndex } from '../../deposits/depositAddresses';
import { raiseAlert } from './alerts';

/**
 * Run it on a restored database before any server starts. It stops signing, and takes the next
 * `lostAddressCount` derivation indexes out of use, since holders may have been given them after
 * the backup. Their addresses are still watched: money sent to them goes to suspense.
 */
export async function prepareChainsAfterRestore(
  context: ServerContext,
  lostAddressCount: number,
): Promise<void> {
  const { database, clock, rails } = context;
  const chains = Object.values(rails.chains ?? {});
  if (chains.length === 0) {
    return;
  }
  for (const { network } of chains) {
    await raiseAlert({ ...context, network }, clock.now().toISOString(), {
      kind: 'restored_backup',
    });
  }
  for (let count = 0; count < lostAddressCount; count++) {
    const derivationIndex = await allocateDerivationIndex(database);
    const addresses = chains.map(({ network, keys }) => ({
      network,
      derivationIndex,
      address: keys.deriveAddress(derivationIndex),
    }));
    await database.insertInto('depositAddresses').values(addresses).execute();
  }
}
