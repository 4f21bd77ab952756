import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../test/server/createTestServer';
import {
  createImage,
  submitIdentityCheck,
} from '../../../test/server/identityRequests';

const server = await createTestServer();
afterAll(server.close);
const agent = await server.createStaff();

async function uploadPassport(passport?: Buffer) {
  return submitIdentityCheck(await server.createHolder(), { passport });
}

function fetchImage(url, { cookie } = agent) {
  return server.api.inject({ url, headers: { cookie } });
}

async function getStoredMetadata(passport) {
  const { passportImagePath } = await uploadPassport(passport);
  return sharp((await fetchImage(passportImagePath)).rawPayload).metadata();
}

async function createTruncatedImage(format) {
  const bytes = await createImage(1200, 800).toFormat(format).toBuffer();
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** Returns a small PNG whose header declares `side` × `side` pixels. */
async function createPixelBomb(side) {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(side, 16);
  png.writeUInt32BE(side, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('a rotated photo with GPS tags', async () => {
  const photo = await createImage(60, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  test('is stored upright', async () => {
    expect(await getStoredMetadata(photo)).toMatchObject({
      width: 40,
      height: 60,
    });
  });

  test('loses its tags', async () => {
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata(photo)).exif).toBeUndefined();
  });
});

test.each(['png', 'webp'])('stores a %s as a JPEG', async format => {
  const image = await createImage().toFormat(format).toBuffer();

  expect((await getStoredMetadata(image)).format).toBe('jpeg');
});

test('scales a large photo down', async () => {
  const photo = await createImage(4000, 2000).jpeg().toBuffer();

  expect(await getStoredMetadata(photo)).toMatchObject({
    width: 2592,
    height: 1296,
  });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a PDF', Buffer.from('%PDF-1.7')],
  ['an SVG', Buffer.from('<svg width="9" height="9"></svg>')],
  ['a JPEG signature alone', Buffer.from('ffd8ffe0', 'hex')],
  ['a truncated JPEG', await createTruncatedImage('jpeg')],
  ['a truncated PNG', await createTruncatedImage('png')],
  ['a truncated WebP', await createTruncatedImage('webp')],
])('refuses %s', async (_name, passport) => {
  await expect(uploadPassport(passport)).rejects.toMatchObject({
    code: 'image_invalid',
    details: { file: 'passport' },
  });
});

test.each([7072, 60_000])('refuses an image %i pixels square', async side => {
  await expect(
    uploadPassport(await createPixelBomb(side)),
  ).rejects.toMatchObject({ code: 'image_too_large' });
});

test('stores images encrypted', async () => {
  const { profileId, selfiePath } = await uploadPassport();
  const jpeg = (await fetchImage(selfiePath)).rawPayload;

  const rows = await server.context.database
    .selectFrom('identityImages')
    .select('encryptedJpeg')
    .where('profileId', '=', profileId)
    .execute();

  expect(
    rows.map(row => row.encryptedJpeg.includes(jpeg.subarray(0, 16))),
  ).toEqual([false, false]);
});

test('serves an image that browsers must not cache', async () => {
  const { selfiePath } = await uploadPassport();

  expect((await fetchImage(selfiePath)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

test('audits every view', async () => {
  const viewer = await server.createStaff();
  const { selfiePath } = await uploadPassport();

  await fetchImage(selfiePath, viewer);
  await fetchImage(selfiePath, viewer);

  const actions = await viewer.listAuditActions();
  expect(
    actions.filter(action => action === 'identity_image_viewed'),
  ).toHaveLength(2);
});
