import i18next from 'i18next';
import type { Tone } from '../../theme/theme';

/** The five-point scale of an incident's severity, and of both axes of the risk matrix. */
export const SCALE_LEVELS = [1, 2, 3, 4, 5] as const;

export const MIN_SERIOUS_SEVERITY = 4;

/** Narrows the API's number to a catalogue key. */
export function parseScaleLevel(value: number): (typeof SCALE_LEVELS)[number] {
  const level = SCALE_LEVELS.find((candidate) => candidate === value);
  if (!level) throw new Error(`value (${value}) must be an integer from 1 to 5`);
  return level;
}

export function getSeverityName(severity: number): string {
  return i18next.t(`safetyRecords.severities.${parseScaleLevel(severity)}`);
}

/** "4 · Serious". */
export function getSeverityLabel(severity: number): string {
  return i18next.t('safetyRecords.severityLabel', { severity, name: getSeverityName(severity) });
}

export function getSeverityTone(severity: number): Tone {
  if (severity >= MIN_SERIOUS_SEVERITY) return 'danger';
  return severity === 3 ? 'warning' : 'info';
}
