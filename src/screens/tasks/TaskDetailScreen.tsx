import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { UnsentComment } from '../../features/safety-records/UnsentComment';
import type { TaskOutboxItem } from '../../features/tasks/unsent-changes';
import { Timeline } from '../../features/timeline/Timeline';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useDrafts } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import type { LocalTask } from './local-task';
import { TaskFactsCard, TaskSummaryCard } from './TaskCards';
import { TaskFooter } from './TaskFooter';
import { TaskMenu } from './TaskMenu';
import { useTask } from './use-task';
import { useTaskProgressActions } from './use-task-actions';

/** Says what the task is waiting for, when its status alone does not. */
function TaskNotice({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const name = task.assignee.displayName;
  if (task.needsReassignment) {
    return (
      <Notice
        tone="danger"
        icon="person-remove"
        title={t('tasks.needsReassignment')}
        message={t('tasks.detail.assigneeDisabled', { name })}
      />
    );
  }
  if (task.status === 'done') {
    if (task.allowedActions.includes('verify'))
      return <Notice tone="info" icon="eye" message={t('tasks.detail.readyToVerify')} />;
    if (!task.hasVerifier) return <Notice tone="warning" message={t('tasks.detail.noVerifier')} />;
    return <Notice tone="info" icon="hourglass" message={t('tasks.detail.awaitingVerification')} />;
  }
  const lastReopening = task.auditEvents.filter((event) => event.action === 'reopened').at(-1);
  if (task.status !== 'in_progress' || !lastReopening?.comment) return null;
  return (
    <Notice
      tone="warning"
      icon="arrow-undo"
      title={t('tasks.detail.sentBack', { name: lastReopening.actor?.displayName })}
      message={lastReopening.comment}
    />
  );
}

/** The rows omit the task's title, which is just above. A waiting comment shows in the follow-up. */
function UnsentChanges({ id, items }: { id: string; items: TaskOutboxItem[] }) {
  const { t } = useTranslation();
  const editDrafts = useDrafts(`task.${id}.edit`);
  const completionDrafts = useDrafts(`task.${id}.completion`);
  return (
    <UnsentRows
      items={items
        .filter((item) => item.operation !== 'createTask')
        .filter((item) => item.operation !== 'addTaskComment' || item.status === 'failed')
        .map((item) => ({ ...item, title: t(`tasks.unsentChange.${item.operation}`) }))}
      drafts={[
        ...editDrafts.map((draft) => ({ ...draft, title: t('tasks.unsentChange.editTask') })),
        ...completionDrafts.map((draft) => ({ ...draft, title: t('tasks.completion.title') })),
      ]}
    />
  );
}

function EvidenceSection({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const { addPhotos } = useTaskProgressActions(task);
  const canAdd = task.allowedActions.includes('addPhotos');
  if (!canAdd && task.photos.length === 0) return null;
  return (
    <Section title={t('tasks.detail.evidence')}>
      <PhotoGrid photoIds={task.photos} onAdd={canAdd ? addPhotos : undefined} />
    </Section>
  );
}

function FollowUpSection({
  task,
  unsentItems,
}: {
  task: LocalTask;
  unsentItems: TaskOutboxItem[];
}) {
  const { t } = useTranslation();
  const unsentComments = unsentItems.filter(
    (item) => item.text && ['addTaskComment', 'completeTask'].includes(item.operation),
  );
  return (
    <Timeline
      recordType="task"
      events={task.auditEvents}
      omittedFields={['status']}
      title={t('tasks.detail.followUp')}
    >
      {unsentComments.length > 0 &&
        unsentComments.map((item) => <UnsentComment key={item.id} item={item} />)}
    </Timeline>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { query, creation, unsentItems, storedTask, isPartial } = useTask(id);
  return (
    <QueryScreen query={query} renderFooter={(task) => <TaskFooter task={task} />}>
      {(task) => (
        <>
          <TaskMenu task={task} storedTask={storedTask} />
          <UnsentRecordNotice creation={creation} />
          <TaskSummaryCard task={task} />
          <UnsentChanges id={id} items={unsentItems} />
          {isPartial && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t('tasks.detail.partial')}
            />
          )}
          {task.status === (storedTask?.status ?? 'open') && <TaskNotice task={task} />}
          <TaskFactsCard task={task} />
          <EvidenceSection task={task} />
          <FollowUpSection task={task} unsentItems={unsentItems} />
        </>
      )}
    </QueryScreen>
  );
}
