export const approvalErrorCodes = ['REJECTION_COMMENT_REQUIRED'] as const;
