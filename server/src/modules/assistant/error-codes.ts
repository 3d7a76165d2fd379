export const assistantErrorCodes = [] as const;
