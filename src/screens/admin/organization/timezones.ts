/** "America/Mexico_City" gives "Mexico City, America". */
export function formatTimezoneName(name: string): string {
  return name.replace(/_/g, ' ').split('/').reverse().join(', ');
}

/** 330 gives "UTC+05:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  const totalMinutes = Math.abs(offsetMinutes);
  const parts = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  const time = parts.map((part) => String(part).padStart(2, '0')).join(':');
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${time}`;
}
