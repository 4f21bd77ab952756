import type { Ledger } from './withLedger';

export function assertHolderLocked(ledger: Ledger, profileId: string): void {
  if (!ledger.lockedProfileIds.includes(profileId)) {
    throw new Error(`Profile ${profileId} was not passed to withLedger`);
  }
}
