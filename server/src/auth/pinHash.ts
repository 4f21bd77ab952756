import { hash, verify } from '@node-rs/argon2';
import type { Settings } from '../settings';
import { deriveKey } from './secrets';

// There are only a million PINs: the pepper keeps a copy of the database from being searched.
function getPepper(settings: Settings): Buffer {
  return deriveKey(settings, 'pin-pepper');
}

export function hashPin(settings: Settings, pin: string): Promise<string> {
  return hash(pin, { secret: getPepper(settings) });
}

export function matchesPinHash(
  settings: Settings,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  return verify(pinHash, pin, { secret: getPepper(settings) });
}
