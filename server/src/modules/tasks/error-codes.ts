export const taskErrorCodes = [] as const;
