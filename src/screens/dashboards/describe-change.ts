import { t } from 'i18next';
import type { FigureNote } from '../../features/charts/chart-types';

interface ChangeOptions {
  hasPreviousPeriod: boolean;
  /** Without it, the change is neither good nor bad and stays uncoloured. */
  betterDirection?: 'up' | 'down';
  unit?: 'points';
}

/** Words the change since the previous period. There is none without that period or either value. */
export function describeChange(
  current: number | null,
  previous: number | null,
  { hasPreviousPeriod, betterDirection, unit }: ChangeOptions,
): FigureNote | undefined {
  if (!hasPreviousPeriod || current === null || previous === null) return undefined;
  const count = Number(Math.abs(current - previous).toFixed(2));
  if (count === 0) return { text: t('dashboards.change.none') };
  const direction = current > previous ? 'up' : 'down';
  const text =
    unit === 'points'
      ? t(`dashboards.change.${direction}Points`, { count })
      : t(`dashboards.change.${direction}`, { count });
  if (!betterDirection) return { text };
  return { text, color: direction === betterDirection ? 'success' : 'danger' };
}
