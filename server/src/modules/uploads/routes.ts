import { defineFileOperation, defineOperation } from '../../http/operation.ts';
import { IdParamsSchema } from '../../http/schemas.ts';
import {
  AnonymousPhotoUploadSchema,
  MAX_PHOTO_BYTES,
  PhotoQuerySchema,
  PhotoUploadSchema,
  UploadSchema,
} from './schemas.ts';
import { getPhoto, storePhoto } from './service.ts';

/** Leaves room for the multipart boundaries and the `id` field. */
const MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + 16 * 1024;

export const uploadOperations = [
  defineOperation({
    operationId: 'uploadPhoto',
    method: 'post',
    path: '/uploads',
    summary: 'Store a JPEG, PNG or WebP photo; repeating an id stores nothing twice',
    permissions: [],
    maxMultipartBytes: MAX_UPLOAD_BODY_BYTES,
    managesTransaction: true,
    body: PhotoUploadSchema,
    response: UploadSchema,
    handler: (context, { body }) => storePhoto(context, body, context.actor.id),
  }),
  defineOperation({
    operationId: 'uploadAnonymousPhoto',
    method: 'post',
    path: '/uploads/anonymous',
    summary: 'Store a photo with no uploader and no time of day',
    permissions: [],
    isAnonymous: true,
    maxMultipartBytes: MAX_UPLOAD_BODY_BYTES,
    managesTransaction: true,
    body: AnonymousPhotoUploadSchema,
    response: UploadSchema,
    handler: (context, { body }) => storePhoto(context, body, null),
  }),
  defineFileOperation({
    operationId: 'getPhoto',
    method: 'get',
    path: '/uploads/{id}',
    summary: 'Get a photo that the caller uploaded, or whose record they can read',
    permissions: [],
    params: IdParamsSchema,
    query: PhotoQuerySchema,
    mediaType: 'image/jpeg',
    handler: (context, { params, query }) => getPhoto(context, params.id, query.size),
  }),
];
