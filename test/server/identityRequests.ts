import { kycRoutes } from '@orilla/contract/kyc';
import sharp from 'sharp';
import { buildReading } from '../locations';
import type { TestHolder } from './createTestHolder';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function submitIdentityCheck(
  holder: TestHolder,
  {
    passport,
    body = buildReading(),
  }: {
    passport?: Buffer<ArrayBuffer>;
    body?: ReturnType<typeof buildReading>;
  } = {},
) {
  const jpeg = await createImage().jpeg().toBuffer();
  return holder.request(kycRoutes.submitCheck, {
    body,
    files: { passport: new Blob([passport ?? jpeg]), selfie: new Blob([jpeg]) },
  });
}
