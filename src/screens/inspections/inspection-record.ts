import { t } from 'i18next';
import {
  InspectionResult,
  type AuditEvent,
  type FieldChange,
  type InspectionDetail,
} from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import { buildCorrectiveActionSection } from '../../features/safety-records/CorrectiveActions';
import type { Formatters } from '../../i18n/formatters';
import { describeCompliance } from './inspection-results';

const ITEM_FIELD_PATTERN = /^item\.(\d+)$/;

export type AnsweredItem = ReturnType<typeof listAnsweredItems>[number];

/** Each item with its number and answer, and its corrective task unless that was deleted. */
export function listAnsweredItems({ items, answers, tasks }: InspectionDetail) {
  return items.flatMap((item, index) => {
    const answer = answers[index];
    return answer
      ? {
          ...item,
          ...answer,
          number: index + 1,
          task: tasks.find(({ id }) => id === answer.taskId),
        }
      : [];
  });
}

function describeResult(value: FieldChange['to']): string {
  const result = Object.values(InspectionResult).find((candidate) => candidate === value);
  return t(result ? `inspections.result.${result}` : 'common.none');
}

/** Words the changes named `item.<number>`, for which the catalogue cannot hold a key each. */
export function describeAnswerChanges(events: AuditEvent[]): AuditEvent[] {
  return events.map((event) => ({
    ...event,
    changes: event.changes.map((change) => {
      const number = ITEM_FIELD_PATTERN.exec(change.field)?.[1];
      if (!number) return change;
      return {
        field: 'answer',
        to: t('inspections.answerChange', {
          number,
          from: describeResult(change.from),
          to: describeResult(change.to),
        }),
      };
    }),
  }));
}

export function buildInspectionPdf(
  inspection: InspectionDetail,
  formatters: Formatters,
): PdfDocument {
  const answeredItems = listAnsweredItems(inspection);
  const counts = `${t('inspections.result.pass')} ${inspection.passCount} · ${t('inspections.result.fail')} ${inspection.failCount} · ${t('inspections.result.na')} ${inspection.naCount}`;
  return {
    fileName: inspection.number,
    title: inspection.templateName,
    subtitle: `${t('inspections.inspection')} ${inspection.number} · ${describeCompliance(inspection, formatters)}`,
    sections: [
      {
        facts: [
          [t('common.status'), t(`inspections.status.${inspection.status}`)],
          [
            t('common.site'),
            [inspection.site.name, inspection.location].filter(Boolean).join(' · '),
          ],
          [t('inspections.inspector'), inspection.inspector.displayName],
          [t('inspections.submittedStep'), formatters.formatFullDateTime(inspection.submittedAt)],
          [t('inspections.reviewer'), inspection.reviewer?.displayName],
          [t('inspections.answers'), counts],
        ],
      },
      {
        heading: t('inspections.answers'),
        table: {
          headings: [t('inspections.item'), t('inspections.resultLabel'), t('common.commentLabel')],
          rows: answeredItems.map(({ number, section, text, result, comment }) => [
            `${number}. ${section ? `${section}: ` : ''}${text}`,
            describeResult(result),
            comment ?? '',
          ]),
        },
      },
      buildCorrectiveActionSection(inspection.tasks, formatters),
      ...answeredItems.map(
        ({ number, text, photo }) =>
          photo !== null && { heading: `${number}. ${text}`, photoIds: [photo] },
      ),
      buildTimelineSection('inspection', describeAnswerChanges(inspection.auditEvents), formatters),
    ],
  };
}
