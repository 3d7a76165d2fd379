export const approvalErrorCodes = [] as const;
