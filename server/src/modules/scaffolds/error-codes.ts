export const scaffoldErrorCodes = [] as const;
