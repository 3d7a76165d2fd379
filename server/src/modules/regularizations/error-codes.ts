export const regularizationErrorCodes = [] as const;
