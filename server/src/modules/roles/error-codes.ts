export const roleErrorCodes = [] as const;
