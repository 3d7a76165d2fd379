export const jhaErrorCodes = ['JHA_STEPS_CHANGED', 'JHA_HAS_NO_STEPS', 'NOT_ON_JHA_CREW'] as const;
