import i18next from 'i18next';
import type { AuditEvent, RecordType } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';
import { describeAuditEvent } from '../timeline/audit-wording';
import type { PdfSection } from './pdf-document';

export function buildTimelineSection(
  recordType: RecordType,
  events: AuditEvent[],
  formatters: Formatters,
): PdfSection {
  return {
    heading: i18next.t('timeline.title'),
    facts: events.map((event) => {
      const { summary, changeLines } = describeAuditEvent(recordType, event, formatters);
      return [
        formatters.formatFullDateTime(event.at),
        [summary, ...changeLines, event.comment].filter(Boolean).join('\n'),
      ];
    }),
  };
}
