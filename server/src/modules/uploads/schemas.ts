import { z } from '@hono/zod-openapi';
import { IdSchema } from '../../http/schemas.ts';
import { PHOTO_SIZES } from './photo-files.ts';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export const PhotoUploadSchema = z
  .object({
    id: IdSchema,
    file: z.instanceof(File).openapi({ type: 'string', format: 'binary' }),
  })
  .openapi('PhotoUpload');
export type PhotoUpload = z.infer<typeof PhotoUploadSchema>;

export const AnonymousPhotoUploadSchema = z
  .object({
    ...PhotoUploadSchema.shape,
    id: z
      .uuidv4()
      .toLowerCase()
      .openapi({ description: 'Version 4, since other versions encode a time' }),
  })
  .openapi('AnonymousPhotoUpload');

export const UploadSchema = z.object({ id: IdSchema }).openapi('Upload');

export const PhotoQuerySchema = z.object({
  size: z.enum(PHOTO_SIZES).openapi('PhotoSize').optional(),
});
