export const siteErrorCodes = [] as const;
