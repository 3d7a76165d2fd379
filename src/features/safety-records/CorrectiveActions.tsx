import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import type { SourceTask } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Formatters } from '../../i18n/formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { PdfSection } from '../export/pdf-document';
import { UnsentRows } from '../outbox/UnsentRows';
import { SourceTaskRows } from '../tasks/SourceTaskRows';

/** The corrective actions that the user has added to the record `sourceId` and that are unsent. */
export function useUnsentActionItems(sourceId: string) {
  return useOperationItems(['addIncidentAction', 'addObservationAction'], sourceId);
}

interface CorrectiveActionSectionProps {
  source: { id: string; tasks: SourceTask[] };
  /** Undefined for a user who may not add one. */
  onAdd?: () => void;
}

export function CorrectiveActionSection({
  source: { id, tasks },
  onAdd,
}: CorrectiveActionSectionProps) {
  const { t } = useTranslation();
  const unsentItems = useUnsentActionItems(id);
  const drafts = useDrafts(`correctiveAction.${id}`);
  const hasActions = tasks.length + unsentItems.length + drafts.length > 0;
  if (!hasActions && !onAdd) return null;
  return (
    <Section
      title={t('safetyRecords.correctiveActions.title')}
      action={onAdd && hasActions ? { label: t('common.add'), onPress: onAdd } : undefined}
    >
      <SourceTaskRows tasks={tasks} />
      <UnsentRows
        items={unsentItems.map((item) => ({ ...item, title: item.args[1].title }))}
        drafts={drafts}
      />
      {!hasActions && (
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
