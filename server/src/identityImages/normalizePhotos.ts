import { ApiError } from '@orilla/contract/errors';
import { MAX_IMAGE_PIXELS, type IdentityPhotoKind } from '@orilla/contract/kyc';
import sharp from 'sharp';

export type IdentityPhotos = Record<IdentityPhotoKind, Buffer>;

const MAX_STORED_SIDE_PIXELS = 2592;
const JPEG_QUALITY = 88;
/** JPEG, PNG or WebP, in hex. It keeps uploads away from sharp's other decoders, such as SVG. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

async function normalizePhoto(
  kind: IdentityPhotoKind,
  bytes: Buffer,
): Promise<Buffer> {
  function rejectAsInvalid(): never {
    throw new ApiError(
      'image_invalid',
      `"${kind}" is not a complete JPEG, PNG or WebP image`,
      { file: kind },
    );
  }

  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, SIGNATURE_BYTES))) {
    rejectAsInvalid();
  }
  // Some phones write JPEGs that decode with a warning, which the default `failOn` rejects.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  // Reads only the header.
  const { width, height } = await image.metadata().catch(rejectAsInvalid);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `"${kind}" is ${width} × ${height}, more than ${MAX_IMAGE_PIXELS} pixels`,
      { file: kind },
    );
  }
  return image
    .autoOrient()
    .resize(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectAsInvalid);
}

/** Decodes each upload and encodes it again as an upright JPEG without metadata. */
export async function normalizePhotos({
  passport,
  selfie,
}: IdentityPhotos): Promise<IdentityPhotos> {
  return {
    passport: await normalizePhoto('passport', passport),
    selfie: await normalizePhoto('selfie', selfie),
  };
}
