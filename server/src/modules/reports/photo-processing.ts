import sharp from 'sharp';
import { DOMAIN_RULES } from '../../domain-rules.js';
import { createRuleError } from '../../http/problem.js';

export interface ProcessedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

/** Bounds the memory used by decoding. The app sends at most 4.2 million. */
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_EDGE_PIXELS = 384;

/** The leading bytes of JPEG, PNG and WebP files, in hex. Anything else, such as SVG, never reaches a decoder. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function encodeJpeg(input: Buffer, maxEdgePixels: number): Promise<Buffer> {
  // sharp writes no metadata unless it is asked to, so EXIF, GPS and XMP tags are dropped here.
  return sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Re-encodes an upload as an upright JPEG without metadata. Throws a 422 problem unless it decodes as a photo. */
export async function processPhoto(upload: Buffer, photoIndex: number): Promise<ProcessedPhoto> {
  const detail = `photos[${photoIndex}] must be a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXELS} pixels`;
  const invalidPhotoError = createRuleError('photos', 'invalid_photo', detail);
  if (!PHOTO_SIGNATURE.test(upload.toString('hex', 0, 12))) throw invalidPhotoError;

  const image = await encodeJpeg(upload, DOMAIN_RULES.report.maxPhotoEdgePixels).catch(() => {
    throw invalidPhotoError;
  });
  return { image, thumbnail: await encodeJpeg(image, THUMBNAIL_EDGE_PIXELS) };
}
