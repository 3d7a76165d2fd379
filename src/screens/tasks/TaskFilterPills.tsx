import { useTranslation } from 'react-i18next';
import {
  TaskPriority,
  TaskSource,
  TaskState,
  TaskStatus,
} from '../../api/generated/lanyard.schemas';
import type { TaskFilters } from '../../api/tasks';
import { FilterPill } from '../../components/FilterPill';
import { useHasPermission } from '../../features/access';
import { createOptionFilter, createSiteFilter } from '../../features/filters/filter-definitions';
import {
  FilterRow,
  RemovablePill,
  TogglePill,
  type FilterDefinition,
} from '../../features/filters/FilterControls';
import { createEnumOptions } from '../../features/options';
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

export function TaskFilterPills({ list }: { list: TaskListController }) {
  const { t } = useTranslation();
  const isSupervisor = useHasPermission('tasks.manage');
  const { filters, updateFilters } = list;
  const { scope, state, status, assigneeId, contractorCompany } = filters;
  const filterState = { params: filters, changeFilters: updateFilters };
  const hasScopePill =
    list.collection === 'correctiveActions' && (isSupervisor || scope !== undefined);
  const trackerScope = scope ?? 'team';
  const sourceOptions = createEnumOptions(TaskSource, (value) => t(`tasks.source.${value}`));
  const priorityOptions = createEnumOptions(TaskPriority, (value) =>
    t(`tasks.priorityBadge.${value}`),
  );

  const pills: (FilterDefinition | false)[] = [
    { key: 'progress', value: status ?? state, pill: <ProgressPill list={list} /> },
    state !== undefined &&
      status !== undefined && {
        key: 'state',
        value: state,
        pill: (
          <RemovablePill
            label={t(`tasks.state.${state}`)}
            onRemove={() => updateFilters({ state: undefined })}
          />
        ),
      },
    contractorCompany !== undefined && {
      key: 'contractorCompany',
      value: contractorCompany,
      pill: (
        <RemovablePill
          label={contractorCompany}
          onRemove={() => updateFilters({ contractorCompany: undefined })}
        />
      ),
    },
    {
      key: 'dueDate',
      value: filters.from ?? filters.to,
      pill: (
        <DueDatePill range={filters} onChange={({ from, to }) => updateFilters({ from, to })} />
      ),
    },
    (scope !== 'mine' || assigneeId !== undefined) && {
      key: 'assigneeId',
      value: assigneeId,
      pill: <AssigneePill list={list} />,
    },
    hasScopePill && {
      key: 'scope',
      value: scope,
      pill: (
        <TogglePill
          label={t(`tasks.scope.${trackerScope}`)}
          value={scope !== undefined}
          onChange={(isOn) => updateFilters({ scope: isOn && trackerScope })}
        />
      ),
    },
    createOptionFilter(filterState, 'source', t('tasks.fields.source'), sourceOptions),
    createOptionFilter(filterState, 'priority', t('tasks.fields.priority'), priorityOptions),
    createSiteFilter(filterState),
  ];
  return <FilterRow pills={pills.filter((pill) => pill !== false)} />;
}
