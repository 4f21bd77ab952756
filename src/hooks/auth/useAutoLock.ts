import { useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { isSystemDialogOpen } from '../../services/systemDialogs';
import {
  createDeadline,
  getRemainingMs,
  type Deadline,
} from '../../utils/deadline';

export const LOCK_TIMEOUT_MS = 60_000;
export const SYSTEM_DIALOG_LOCK_TIMEOUT_MS = 10 * 60_000;

/**
 * Locks the app when it returns from the background after the timeout. Returns true while the
 * holder is in another app, so that content can be hidden before the first frame of the return.
 */
export function useAutoLock(): boolean {
  const setLocked = useSession(state => state.setLocked);
  const [isAway, setIsAway] = useState(false);

  useEffect(() => {
    let lockDeadline: Deadline | null = null;

    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background' && !lockDeadline) {
        const hasLeft = !isSystemDialogOpen();
        lockDeadline = createDeadline(
          hasLeft ? LOCK_TIMEOUT_MS : SYSTEM_DIALOG_LOCK_TIMEOUT_MS,
        );
        setIsAway(hasLeft);
      } else if (status === 'active' && lockDeadline) {
        if (getRemainingMs(lockDeadline) === 0) {
          Keyboard.dismiss();
          setLocked(true);
        }
        lockDeadline = null;
        setIsAway(false);
      }
    });
    return () => subscription.remove();
  }, [setLocked]);

  return isAway;
}
