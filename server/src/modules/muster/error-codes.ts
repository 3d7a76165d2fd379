export const musterErrorCodes = [
  'MUSTER_ALREADY_RUNNING',
  'MUSTER_ENDED',
  'MUSTER_HAS_UNACCOUNTED',
  'MUSTER_COMMENT_REQUIRED',
] as const;
