export const organizationErrorCodes = [
  'UNKNOWN_TIMEZONE',
  'SHIFT_HAS_NO_DURATION',
  'GAS_LIMITS_INCONSISTENT',
] as const;
