import { t } from 'i18next';
import type { Task } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import type { Formatters } from '../../i18n/formatters';

export function buildTaskPdf(task: Task, formatters: Formatters): PdfDocument {
  const formatFullDate = (date: string) => formatters.formatDateWithPattern(date, 'd MMM yyyy');
  const source = [t(`tasks.source.${task.source}`), task.sourceNumber, task.sourceRecord?.title];
  return {
    fileName: task.number,
    title: task.title,
    subtitle: `${task.number} · ${t(task.corrective ? 'tasks.correctiveAction' : 'tasks.task')}`,
    sections: [
      {
        text: task.description,
        facts: [
          [t('common.status'), t(`tasks.status.${task.status}`)],
          [t('tasks.fields.priority'), t(`tasks.priority.${task.priority}`)],
          [t('tasks.fields.assignee'), task.assignee.displayName],
          [t('tasks.fields.dueDate'), formatFullDate(task.dueDate)],
          [
            t('tasks.fields.originalDueDate'),
            task.originalDueDate === task.dueDate ? null : formatFullDate(task.originalDueDate),
          ],
          [
            t('tasks.fields.completedAt'),
            task.completedAt && formatters.formatFullDateTime(task.completedAt),
          ],
          [t('common.site'), task.site.name],
          [t('tasks.fields.source'), source.filter(Boolean).join(' · ')],
          [t('tasks.fields.creator'), task.creator.displayName],
        ],
      },
      { heading: t('tasks.detail.evidence'), photoIds: task.photos },
      buildTimelineSection('task', task.auditEvents, formatters),
    ],
  };
}
