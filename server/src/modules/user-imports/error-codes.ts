export const userImportErrorCodes = [] as const;
