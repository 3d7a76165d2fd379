export const uploadErrorCodes = ['UPLOAD_MISSING', 'TOO_MANY_PHOTOS'] as const;
