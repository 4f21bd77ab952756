import { holderStorage } from './holderStorage';

// Only the idempotency key is stored, because a request body may hold a PIN.
const STORAGE_KEY = 'pendingIdempotencyKey';

export function readPendingKey(): Promise<string | null> {
  return holderStorage.getItem(STORAGE_KEY);
}

export function savePendingKey(idempotencyKey: string): Promise<void> {
  return holderStorage.setItem(STORAGE_KEY, idempotencyKey);
}

/** Keeps any other key, which a late reply to an earlier session must not erase. */
export async function removePendingKey(idempotencyKey: string): Promise<void> {
  if ((await readPendingKey()) === idempotencyKey) {
    await holderStorage.removeItem(STORAGE_KEY);
  }
}
