import { t } from 'i18next';
import type { ScaffoldDetail, ScaffoldOption } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import type { Formatters } from '../../i18n/formatters';

/** `currentTag` is the tag as the screen shows it, which may be later than `scaffold`. */
export function buildScaffoldPdf(
  scaffold: ScaffoldDetail,
  currentTag: ScaffoldOption,
  formatters: Formatters,
): PdfDocument {
  const formatTime = (time: string | null) => time && formatters.formatFullDateTime(time);
  const { state, redReason, dueAt } = currentTag;
  return {
    fileName: scaffold.tag,
    title: `${t('scaffolds.scaffold')} ${scaffold.tag}`,
    subtitle: `${t(`scaffolds.state.${state}`)} · ${t(`scaffolds.instruction.${state}`)}`,
    sections: [
      {
        facts: [
          [t('common.site'), scaffold.site.name],
          [t('scaffolds.location'), scaffold.location],
          [t('common.reason'), redReason],
          [t('scaffolds.validUntil'), formatTime(dueAt)],
          [t('scaffolds.dismantledAt'), formatTime(scaffold.dismantledAt)],
        ],
      },
      {
        heading: t('scaffolds.permits'),
        facts: scaffold.permits.map(({ number, title }) => [number, title]),
      },
      ...scaffold.inspections.map((inspection) => ({
        heading: [
          t(`scaffolds.result.${inspection.result}`),
          formatTime(inspection.inspectedAt),
          inspection.inspector.displayName,
        ].join(' · '),
        text: inspection.reason ?? t('scaffolds.instruction.in_date'),
        photoIds: inspection.photos,
      })),
      buildTimelineSection('scaffold', scaffold.auditEvents, formatters),
    ],
  };
}
