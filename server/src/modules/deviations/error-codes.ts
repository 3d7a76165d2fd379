export const deviationErrorCodes = [] as const;
