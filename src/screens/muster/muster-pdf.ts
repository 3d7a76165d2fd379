import i18next from 'i18next';
import type { AuditEvent } from '../../api/generated/lanyard.schemas';
import type { RollCall } from '../../api/muster';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import type { Formatters } from '../../i18n/formatters';
import { describeEntry, describeOutcome, formatAffiliation } from './muster-wording';
import { ENTRY_STATUSES, type RollCallEntry, type RollCallOutcome } from './roll-call';

interface MusterReport {
  muster: RollCall;
  entries: RollCallEntry[];
  outcome: RollCallOutcome;
  /** When the server last answered, in milliseconds. */
  fetchedAt: number;
  /** Undefined without a connection, when the roll call is exported alone. */
  auditEvents: AuditEvent[] | undefined;
}

export function buildMusterPdf(
  { muster, entries, outcome, fetchedAt, auditEvents }: MusterReport,
  formatters: Formatters,
): PdfDocument {
  const { formatFullDateTime, formatTime } = formatters;
  const { title, message } = describeOutcome(outcome, formatters);
  const entrySections = ENTRY_STATUSES.map((status) => {
    const rows = entries
      .filter((entry) => entry.status === status)
      .map((entry) => [
        entry.displayName,
        formatAffiliation(entry),
        entry.selfReportedAt ? formatTime(entry.selfReportedAt) : '',
        describeEntry(entry, formatters),
      ]);
    const headings = [
      i18next.t('muster.visitor.name'),
      i18next.t('muster.report.affiliation'),
      i18next.t('muster.figures.selfReported'),
      i18next.t('common.status'),
    ];
    return {
      heading: `${i18next.t(`muster.statuses.${status}`)} · ${rows.length}`,
      table: { headings, rows },
    };
  });
  return {
    fileName: muster.number,
    title: `${muster.number} · ${muster.site.name}`,
    subtitle: `${i18next.t(`muster.kinds.${muster.kind}`)} · ${i18next.t(`muster.states.${muster.status}`)}`,
    sections: [
      {
        text: `${title}\n${message}`,
        facts: [
          [i18next.t('muster.report.asOf'), formatFullDateTime(fetchedAt)],
          [
            i18next.t('muster.report.started'),
            `${formatFullDateTime(muster.startedAt)} · ${muster.starter.displayName}`,
          ],
          [
            i18next.t('muster.report.ended'),
            muster.endedAt &&
              [formatFullDateTime(muster.endedAt), muster.ender?.displayName]
                .filter(Boolean)
                .join(' · '),
          ],
          [i18next.t('muster.report.instructions'), muster.instructions],
          [
            i18next.t('muster.audit.muster.fields.suspendedPermitCount'),
            String(muster.suspendedPermitCount),
          ],
          [i18next.t('common.commentLabel'), muster.endComment],
        ],
      },
      ...entrySections,
      auditEvents !== undefined && buildTimelineSection('muster', auditEvents, formatters),
    ],
  };
}
