import sharp from 'sharp';
import type { ServiceContext } from '../../context.ts';
import { ApiError, ValidationError } from '../../errors/api-error.ts';

export const PHOTO_SIZES = ['thumbnail', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoFiles = Record<PhotoSize, Buffer>;

const MAX_PIXEL_COUNT = 50_000_000;
const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumbnail: 400, full: 1600 };

/** JPEG, PNG and WebP in hexadecimal. sharp would otherwise also parse formats such as SVG. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function createNotAnImageError(reason: string): ValidationError {
  return new ValidationError('NOT_AN_IMAGE', `file is not a JPEG, PNG or WebP image: ${reason}`, {
    field: 'file',
  });
}

function rejectUndecodableImage(error: Error): never {
  throw createNotAnImageError(error.message);
}

/** sharp writes no metadata unless asked, so the result has no position, time or device. */
function encodeJpeg(content: Buffer, size: PhotoSize): Promise<Buffer> {
  const edge = MAX_EDGE_PIXELS[size];
  return sharp(content, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

/** Decodes `content` and returns it upright in every size. Throws 413 or 422 for a bad image. */
export async function encodePhotoFiles(content: Buffer): Promise<PhotoFiles> {
  if (!SUPPORTED_SIGNATURE.test(content.toString('hex', 0, 12))) {
    throw createNotAnImageError('unsupported signature');
  }
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'IMAGE_TOO_LARGE',
      `pixelCount (${width * height}) exceeds maxPixelCount (${MAX_PIXEL_COUNT})`,
      { field: 'file', maxMegapixels: MAX_PIXEL_COUNT / 1_000_000 },
    );
  }
  const full = await encodeJpeg(content, 'full').catch(rejectUndecodableImage);
  return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
}

export function getPhotoKey(orgId: string, uploadId: string, size: PhotoSize): string {
  return `${orgId}/${uploadId}-${size}.jpg`;
}

export async function writePhotoFiles(
  { organization, dependencies }: ServiceContext,
  uploadId: string,
  files: PhotoFiles,
): Promise<void> {
  const { photoStorage } = dependencies.integrations;
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      photoStorage.writeFile(getPhotoKey(organization.id, uploadId, size), files[size]),
    ),
  );
}
