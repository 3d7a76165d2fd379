export const incidentErrorCodes = [] as const;
