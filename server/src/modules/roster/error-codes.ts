export const rosterErrorCodes = [] as const;
