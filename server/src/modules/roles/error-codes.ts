export const roleErrorCodes = [
  'ROLE_NAME_TAKEN',
  'ROLE_IN_USE',
  'PERMISSION_NOT_ASSIGNABLE',
] as const;
