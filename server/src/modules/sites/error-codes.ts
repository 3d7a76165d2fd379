export const siteErrorCodes = ['SITE_NAME_TAKEN'] as const;
