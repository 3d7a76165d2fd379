export const jhaErrorCodes = [] as const;
