export const observationErrorCodes = ['OBSERVATION_NOT_UNSAFE', 'PHOTO_NOT_ANONYMOUS'] as const;
