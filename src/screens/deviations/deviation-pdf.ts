import { t } from 'i18next';
import type { DeviationDetail } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import type { Formatters } from '../../i18n/formatters';
import { getCurrentStatus } from './deviation-status';

export function buildDeviationPdf(deviation: DeviationDetail, formatters: Formatters): PdfDocument {
  const { number, previous, renewal } = deviation;
  const subtitleParts = [
    `${t('deviations.deviation')} ${number}`,
    previous && t('deviations.renewalOf', { number: previous.number }),
    renewal && t('deviations.renewedBy', { number: renewal.number }),
  ];
  return {
    fileName: number,
    title: deviation.standard,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    sections: [
      {
        facts: [
          [
            t('common.status'),
            t(`deviations.status.${getCurrentStatus(deviation, formatters.getToday())}`),
          ],
          [t('common.site'), deviation.site.name],
          [
            t('deviations.expiresAt'),
            formatters.formatDateWithPattern(deviation.expiresAt, 'd MMM yyyy'),
          ],
          [t('deviations.requester'), deviation.requester.displayName],
          [t('deviations.approver'), deviation.approver?.displayName],
        ],
      },
      { heading: t('deviations.justification'), text: deviation.justification },
      { heading: t('deviations.controls'), text: deviation.compensatingControls },
      buildTimelineSection('deviation', deviation.auditEvents, formatters),
    ],
  };
}
