import { sessionTokensSchema, type SessionTokens } from '@orilla/contract/auth';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { SecureStorage } from '../services/DeviceServices';
import { holderStorage } from '../services/holderStorage';

const SESSION_KEY = 'session';
const SESSION_ID_KEY = 'sessionId';

const offlinePinSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  failureCount: z.int(),
});
export type OfflinePin = z.infer<typeof offlinePinSchema>;

const sessionSchema = sessionTokensSchema.extend({
  /** Generated on the device at sign-in; constant while the tokens rotate. */
  id: z.string(),
  isBiometricsEnabled: z.boolean(),
  /** While null, only the server can unlock the app. */
  offlinePin: offlinePinSchema.nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

export interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** True from launch until the holder signs in or unlocks the app. */
  isLocked: boolean;
  /** The server's refusal of an unlock that had already been granted offline. */
  lockError: Error | null;
  setLocked(isLocked: boolean, lockError?: Error): void;
  /** Sets `isRestored` even when it rejects. */
  restoreSession(): Promise<void>;
  startSession(tokens: SessionTokens): Promise<void>;
  updateSession(changes: Partial<Omit<Session, 'id'>>): Promise<void>;
  endSession(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

async function readSession(
  secureStorage: SecureStorage,
): Promise<Session | null> {
  const [json, sessionId] = await Promise.all([
    secureStorage.getItem(SESSION_KEY),
    holderStorage.getItem(SESSION_ID_KEY),
  ]);
  if (json === null) {
    return null;
  }
  const session = sessionSchema.parse(JSON.parse(json));
  // The iOS keychain survives a reinstall; holderStorage does not.
  if (session.id !== sessionId) {
    await secureStorage.removeItem(SESSION_KEY);
    return null;
  }
  return session;
}

export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    isLocked: true,
    lockError: null,
    setLocked: (isLocked, lockError) =>
      set({ isLocked, lockError: lockError ?? null }),

    async restoreSession() {
      try {
        set({ session: await readSession(secureStorage) });
      } finally {
        set({ isRestored: true });
      }
    },

    async startSession(tokens) {
      const session = {
        ...tokens,
        id: createUuid(),
        isBiometricsEnabled: false,
        offlinePin: null,
      };
      await holderStorage.clear();
      await holderStorage.setItem(SESSION_ID_KEY, session.id);
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session, isLocked: false });
    },

    async updateSession(changes) {
      const currentSession = get().session;
      if (currentSession) {
        const session = { ...currentSession, ...changes };
        set({ session });
        await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      }
    },

    async endSession() {
      set({ session: null });
      await Promise.all([
        secureStorage.removeItem(SESSION_KEY),
        holderStorage.clear(),
      ]);
    },
  }));
}
