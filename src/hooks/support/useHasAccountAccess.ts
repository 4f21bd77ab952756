import { useSession } from '../../contexts/SessionContext';

/** False when support was opened from the PIN screen, without wallets, transactions or a socket. */
export function useHasAccountAccess(): boolean {
  return useSession(
    state => state.session?.stage === 'active' && !state.isLocked,
  );
}
