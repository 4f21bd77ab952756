import { readFile } from 'node:fs/promises';
import type { IdentityPhotoKind } from '@orilla/contract/kyc';
import sharp, { type Sharp } from 'sharp';

export interface Specimen {
  fullName: string;
  birthDate: string;
  expiryDate: string;
}

async function loadDrawing(fileName: string): Promise<Sharp> {
  const url = new URL(`../app/device/${fileName}`, import.meta.url);
  return sharp(await readFile(url));
}

/** Covers the blank fields of the camera's specimen passport. */
function drawFields({ fullName, birthDate, expiryDate }: Specimen): Buffer {
  const fields = Object.entries({
    Name: fullName.toUpperCase(),
    'Date of birth': birthDate,
    'Date of expiry': expiryDate,
  }).map(
    ([label, value], index) => `
      <text x="560" y="${270 + index * 115}" font-size="26" fill="#6d7570">${label}</text>
      <text x="560" y="${320 + index * 115}" font-size="44" fill="#27405c">${value}</text>`,
  );
  return Buffer.from(`
    <svg width="1420" height="1000" font-family="sans-serif">
      <rect x="110" y="210" width="1200" height="520" fill="#eef0e4"/>
      ${fields.join('')}
      <text x="560" y="675" font-size="88" font-weight="bold" fill="#b9253e">SPECIMEN</text>
    </svg>`);
}

async function encodeJpeg(image: Sharp): Promise<Blob> {
  return new Blob([new Uint8Array(await image.jpeg().toBuffer())]);
}

export async function drawSpecimens(
  specimen: Specimen,
): Promise<Record<IdentityPhotoKind, Blob>> {
  const face = await loadDrawing('specimenFace.svg');
  const portrait = await face.clone().resize(340, 440).toBuffer();
  const passport = (await loadDrawing('specimenPassport.svg')).composite([
    { input: drawFields(specimen) },
    { input: portrait, left: 150, top: 240 },
  ]);
  return {
    passport: await encodeJpeg(passport),
    selfie: await encodeJpeg(face),
  };
}
