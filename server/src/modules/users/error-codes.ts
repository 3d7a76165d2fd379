export const userErrorCodes = ['USERNAME_TAKEN'] as const;
