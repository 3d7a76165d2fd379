import i18next from 'i18next';
import { GasReadingName, type PermitGasLimits } from '../../../api/generated/lanyard.schemas';
import type { Formatters } from '../../../i18n/formatters';

export const GAS_READING_NAMES = Object.values(GasReadingName);

const UPPER_LIMIT_NAMES = {
  flammablesPercentLel: 'flammablesMaxPercentLel',
  hydrogenSulphidePpm: 'hydrogenSulphideMaxPpm',
  carbonMonoxidePpm: 'carbonMonoxideMaxPpm',
} as const;

const MAX_FRACTION_DIGITS = 3;

/** Repeats the server's comparison, so that a failure shows while offline. */
export function isWithinLimit(
  name: GasReadingName,
  value: number,
  limits: PermitGasLimits,
): boolean {
  if (name === 'oxygenPercent')
    return value >= limits.oxygenMinPercent && value <= limits.oxygenMaxPercent;
  return value < limits[UPPER_LIMIT_NAMES[name]];
}

export function formatGasValue(
  name: GasReadingName,
  value: number,
  { formatNumber }: Formatters,
): string {
  return `${formatNumber(value, MAX_FRACTION_DIGITS)} ${i18next.t(`permits.gas.units.${name}`)}`;
}

export function formatGasReading(
  name: GasReadingName,
  readings: Record<GasReadingName, number>,
  formatters: Formatters,
): string {
  return `${i18next.t(`permits.gas.readings.${name}`)} ${formatGasValue(name, readings[name], formatters)}`;
}

export function formatGasLimit(
  name: GasReadingName,
  limits: PermitGasLimits,
  formatters: Formatters,
): string {
  if (name !== 'oxygenPercent') {
    return i18next.t('permits.gas.upperLimit', {
      maximum: formatGasValue(name, limits[UPPER_LIMIT_NAMES[name]], formatters),
    });
  }
  return i18next.t('permits.gas.range', {
    minimum: formatters.formatNumber(limits.oxygenMinPercent, MAX_FRACTION_DIGITS),
    maximum: formatGasValue(name, limits.oxygenMaxPercent, formatters),
  });
}
