export const organizationErrorCodes = [] as const;
