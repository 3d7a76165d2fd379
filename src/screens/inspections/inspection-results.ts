import { t } from 'i18next';
import type {
  Inspection,
  InspectionResult,
  InspectionStatus,
} from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';

type ResultCounts = Pick<Inspection, 'passCount' | 'failCount' | 'naCount'>;

export const RESULT_STYLES: Record<InspectionResult, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'success', icon: 'checkmark' },
  fail: { tone: 'danger', icon: 'close' },
  na: { tone: 'neutral', icon: 'remove' },
};

export const STATUS_TONES: Record<InspectionStatus, Tone> = {
  in_review: 'info',
  accepted: 'success',
  returned: 'warning',
};

export function countResults(answers: { result: InspectionResult | null }[]): ResultCounts {
  const countResult = (result: InspectionResult) =>
    answers.filter((answer) => answer.result === result).length;
  return {
    passCount: countResult('pass'),
    failCount: countResult('fail'),
    naCount: countResult('na'),
  };
}

/** pass / (pass + fail) x 100, or null when nothing passed or failed. */
export function calculateCompliance({ passCount, failCount }: ResultCounts): number | null {
  return passCount + failCount === 0 ? null : (100 * passCount) / (passCount + failCount);
}

export function describeCompliance(counts: ResultCounts, { formatNumber }: Formatters): string {
  const percent = calculateCompliance(counts);
  return percent === null
    ? t('inspections.notApplicable')
    : t('inspections.compliance', { percent: formatNumber(percent) });
}

export function listResultSegments({ passCount, failCount, naCount }: ResultCounts) {
  return [
    { value: passCount, color: RESULT_STYLES.pass.tone },
    { value: failCount, color: RESULT_STYLES.fail.tone },
    { value: naCount, color: RESULT_STYLES.na.tone },
  ];
}
