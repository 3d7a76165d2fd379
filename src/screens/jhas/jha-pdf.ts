import i18next from 'i18next';
import type { Jha, JhaRisk } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import type { Formatters } from '../../i18n/formatters';
import { calculateRiskScore, getRiskLabel } from './risk';

function formatRisk(risk: JhaRisk | null): string {
  const score = calculateRiskScore(risk);
  return score === null ? '' : getRiskLabel(score);
}

export function buildJhaPdf(jha: Jha, formatters: Formatters): PdfDocument {
  const { t } = i18next;
  return {
    fileName: jha.number,
    title: jha.job,
    subtitle: `${t('jhas.title')} ${jha.number}`,
    sections: [
      {
        facts: [
          [t('common.status'), t(`jhas.statuses.${jha.status}`)],
          [t('common.site'), jha.site.name],
          [t('jhas.fields.creator'), jha.creator.displayName],
          [t('modules.permits'), jha.permits.map(({ number }) => number).join(', ')],
        ],
      },
      {
        heading: t('jhas.fields.steps'),
        table: {
          headings: [
            t('jhas.fields.step'),
            t('jhas.fields.hazard'),
            t('jhas.risk.riskBefore'),
            t('jhas.fields.control'),
            t('jhas.risk.riskAfter'),
          ],
          rows: jha.steps.map((step, index) => [
            `${index + 1}. ${step.text}`,
            step.hazard,
            formatRisk(step.riskBefore),
            `${step.control}\n(${t(`jhas.controlLevels.${step.controlLevel}`)})`,
            formatRisk(step.riskAfter),
          ]),
        },
      },
      {
        heading: t('jhas.fields.crew'),
        facts: jha.crew.map(({ displayName, signedAt }) => [
          displayName,
          signedAt
            ? t('jhas.detail.signedAt', { time: formatters.formatFullDateTime(signedAt) })
            : t('jhas.detail.notSigned'),
        ]),
      },
      buildTimelineSection('jha', jha.auditEvents, formatters),
    ],
  };
}
