export const leaveErrorCodes = [] as const;
