export const uploadErrorCodes = [
  'UPLOAD_MISSING',
  'TOO_MANY_PHOTOS',
  'NOT_AN_IMAGE',
  'IMAGE_TOO_LARGE',
] as const;
