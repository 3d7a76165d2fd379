export const assistantErrorCodes = ['ASSISTANT_UNAVAILABLE'] as const;
