import { expect, test } from 'vitest';
import { decryptBytes, encryptBytes } from './encryption';

const settings = { SECRET_KEY: 'a'.repeat(32) };
const scope = { purpose: 'document', recordId: '1' };
const plaintext = Buffer.from('confidential content');
const encrypted = encryptBytes(settings, scope, plaintext);

test('decryption restores the plaintext', () => {
  expect(decryptBytes(settings, scope, encrypted)).toEqual(plaintext);
});

test('the same plaintext encrypts differently each time', () => {
  expect(encryptBytes(settings, scope, plaintext)).not.toEqual(encrypted);
});

test.each([{ purpose: 'other' }, { recordId: '2' }])(
  'decryption fails in the scope %o',
  change => {
    expect(() =>
      decryptBytes(settings, { ...scope, ...change }, encrypted),
    ).toThrow('authenticate');
  },
);

test('a truncated ciphertext fails to decrypt', () => {
  expect(() =>
    decryptBytes(settings, scope, encrypted.subarray(0, -1)),
  ).toThrow('authenticate');
});
