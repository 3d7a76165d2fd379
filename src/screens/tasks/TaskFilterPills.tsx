import { useTranslation } from 'react-i18next';
import {
  TaskPriority,
  TaskSource,
  TaskState,
  TaskStatus,
} from '../../api/generated/lanyard.schemas';
import type { TaskFilters } from '../../api/tasks';
import { FilterPill } from '../../components/FilterPill';
import { Pill, PillRow } from '../../components/Pill';
import { useHasPermission } from '../../features/access';
import { createEnumOptions } from '../../features/options';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { useUserOptions } from '../../features/users/use-user-options';
import { DueDatePill } from './DueDatePill';
import type { TaskListController } from './use-task-list';

/** One pill offers both the `state` and the `status` filter, which users do not tell apart. */
type Progress = TaskState | TaskStatus;

const PROGRESS_CHOICES: Progress[] = [
  'unverified',
  'overdue',
  'on_track',
  'open',
  'in_progress',
  'to_verify',
  'verified',
];

function isTaskStatus(progress: Progress): progress is TaskStatus {
  return progress in TaskStatus;
}

function createProgressFilters(progress: Progress | undefined): TaskFilters {
  return progress && isTaskStatus(progress)
    ? { status: progress, state: undefined }
    : { status: undefined, state: progress };
}

function ProgressPill({ list }: { list: TaskListController }) {
  const { t } = useTranslation();
  const progress = list.filters.status ?? list.filters.state;
  const choices = new Set(progress ? [...PROGRESS_CHOICES, progress] : PROGRESS_CHOICES);
  return (
    <FilterPill
      label={t('common.status')}
      options={[...choices].map((value) => ({
        value,
        label: isTaskStatus(value) ? t(`tasks.status.${value}`) : t(`tasks.state.${value}`),
      }))}
      value={progress}
      onChange={(value) => list.updateFilters(createProgressFilters(value))}
    />
  );
}

function AssigneePill({ list }: { list: TaskListController }) {
  const { t } = useTranslation();
  const { siteId, assigneeId } = list.filters;
  const options = useUserOptions(siteId);
  // The directory omits a disabled user, whom only the rows can name.
  const unlistedAssignee = options.some((option) => option.value === assigneeId)
    ? undefined
    : list.tasks.find((task) => task.assignee.id === assigneeId)?.assignee;
  return (
    <FilterPill
      label={t('tasks.fields.assignee')}
      options={
        unlistedAssignee
          ? [{ value: unlistedAssignee.id, label: unlistedAssignee.displayName }, ...options]
          : options
      }
      value={assigneeId}
      onChange={(value) => list.updateFilters({ assigneeId: value })}
    />
  );
}

function RemovablePill({ label, onRemove }: { label: string; onRemove: () => void }) {
  return <Pill role="checkbox" icon="close" label={label} isSelected onPress={onRemove} />;
}

export function TaskFilterPills({ list }: { list: TaskListController }) {
  const { t } = useTranslation();
  const isSupervisor = useHasPermission('tasks.manage');
  const { filters, updateFilters } = list;
  const { scope, state, status, contractorCompany } = filters;
  const hasScopePill = list.collection === 'correctiveActions' && (isSupervisor || scope);
  const trackerScope = scope ?? 'team';
  return (
    <PillRow>
      <ProgressPill list={list} />
      {state && status && (
        <RemovablePill
          label={t(`tasks.state.${state}`)}
          onRemove={() => updateFilters({ state: undefined })}
        />
      )}
      {contractorCompany !== undefined && (
        <RemovablePill
          label={contractorCompany}
          onRemove={() => updateFilters({ contractorCompany: undefined })}
        />
      )}
      <DueDatePill range={filters} onChange={({ from, to }) => updateFilters({ from, to })} />
      {(scope !== 'mine' || filters.assigneeId) && <AssigneePill list={list} />}
      {hasScopePill && (
        <Pill
          role="checkbox"
          label={t(`tasks.scope.${trackerScope}`)}
          isSelected={scope !== undefined}
          onPress={() => updateFilters({ scope: scope ? undefined : trackerScope })}
        />
      )}
      <FilterPill
        label={t('tasks.fields.source')}
        options={createEnumOptions(TaskSource, (value) => t(`tasks.source.${value}`))}
        value={filters.source}
        onChange={(source) => updateFilters({ source })}
      />
      <FilterPill
        label={t('tasks.fields.priority')}
        options={createEnumOptions(TaskPriority, (value) => t(`tasks.priorityBadge.${value}`))}
        value={filters.priority}
        onChange={(priority) => updateFilters({ priority })}
      />
      <SiteFilterPill siteId={filters.siteId} onChange={(siteId) => updateFilters({ siteId })} />
    </PillRow>
  );
}
