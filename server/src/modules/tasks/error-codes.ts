export const taskErrorCodes = ['TASK_REASON_REQUIRED'] as const;
