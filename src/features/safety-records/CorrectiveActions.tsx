import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import type { SourceTask } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Formatters } from '../../i18n/formatters';
import type { PdfSection } from '../export/pdf-document';
import { SourceTaskRows } from '../tasks/SourceTaskRows';

interface CorrectiveActionSectionProps {
  tasks: SourceTask[];
  /** Undefined for a user who may not add one. */
  onAdd?: () => void;
}

export function CorrectiveActionSection({ tasks, onAdd }: CorrectiveActionSectionProps) {
  const { t } = useTranslation();
  const hasTasks = tasks.length > 0;
  if (!hasTasks && !onAdd) return null;
  return (
    <Section
      title={t('safetyRecords.correctiveActions.title')}
      action={onAdd && hasTasks ? { label: t('common.add'), onPress: onAdd } : undefined}
    >
      {hasTasks ? (
        <SourceTaskRows tasks={tasks} />
      ) : (
        <RowGroup>
          <ListRow
            icon="flag-outline"
            title={t('safetyRecords.correctiveActions.none')}
            subtitle={t('safetyRecords.correctiveActions.noneHint')}
            onPress={onAdd}
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function buildCorrectiveActionSection(
  tasks: SourceTask[],
  formatters: Formatters,
): PdfSection {
  const { t } = i18next;
  return {
    heading: t('safetyRecords.correctiveActions.title'),
    table: {
      headings: [
        t('tasks.correctiveAction'),
        t('tasks.fields.assignee'),
        t('tasks.fields.dueDate'),
        t('common.status'),
      ],
      rows: tasks.map((task) => [
        `${task.number} · ${task.title}`,
        task.assignee.displayName,
        formatters.formatDateWithPattern(task.dueDate, 'd MMM yyyy'),
        t(`tasks.status.${task.status}`),
      ]),
    },
  };
}
