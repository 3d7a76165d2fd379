export function useClockOutReminder(): void {}
