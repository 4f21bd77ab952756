import { useStore } from 'zustand';
import type { SessionState, SessionStore } from '../stores/sessionStore';
import { createRequiredContext } from './createRequiredContext';

export const [SessionContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionContext');

export function useSession<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useSessionStore(), selector);
}
