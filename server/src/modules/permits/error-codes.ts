export const permitErrorCodes = [] as const;
