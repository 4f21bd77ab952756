import { useSession } from '../../contexts/SessionContext';

/** Earlier stages have no lock: they show nothing of the holder's. */
export function useIsAppLocked(): boolean {
  return useSession(
    state => state.isLocked && state.session?.stage === 'active',
  );
}
