export const inspectionErrorCodes = [] as const;
