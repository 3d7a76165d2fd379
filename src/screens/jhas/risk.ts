import i18next from 'i18next';
import type { JhaRisk } from '../../api/generated/lanyard.schemas';
import type { Tone } from '../../theme/theme';

const MIN_MEDIUM_SCORE = 5;
const MIN_HIGH_SCORE = 15;

const BAND_TONES = { low: 'success', medium: 'warning', high: 'danger' } as const;

function getRiskBand(score: number): keyof typeof BAND_TONES {
  if (score >= MIN_HIGH_SCORE) return 'high';
  return score >= MIN_MEDIUM_SCORE ? 'medium' : 'low';
}

export function calculateRiskScore(risk: JhaRisk | null): number | null {
  return risk && risk.likelihood * risk.severity;
}

export function getRiskTone(score: number): Tone {
  return BAND_TONES[getRiskBand(score)];
}

/** "12 · Medium". */
export function getRiskLabel(score: number): string {
  return i18next.t('jhas.risk.score', {
    score,
    band: i18next.t(`jhas.risk.bands.${getRiskBand(score)}`),
  });
}
