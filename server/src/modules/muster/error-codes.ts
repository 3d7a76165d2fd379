export const musterErrorCodes = [] as const;
