export const scaffoldErrorCodes = [
  'SCAFFOLD_TAG_TAKEN',
  'SCAFFOLD_REASON_REQUIRED',
  'SCAFFOLD_DISMANTLED',
] as const;
