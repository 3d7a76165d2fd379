export const userErrorCodes = [
  'USERNAME_TAKEN',
  'LAST_ADMINISTRATOR',
  'UNKNOWN_ROLE',
  'UNKNOWN_SITE',
  'SITE_REQUIRED',
  'INVALID_SUPERVISOR',
] as const;
