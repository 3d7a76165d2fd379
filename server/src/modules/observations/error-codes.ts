export const observationErrorCodes = [] as const;
