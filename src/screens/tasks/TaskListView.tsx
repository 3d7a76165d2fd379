import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskListItem } from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { StateMessageProps } from '../../components/StateMessage';
import { SearchField } from '../../components/TextField';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { TaskCard } from '../../features/tasks/TaskCard';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import { SelectionFooter } from './SelectionFooter';
import { TaskFilterPills } from './TaskFilterPills';
import type { TaskListController } from './use-task-list';
import { isTaskSelectable } from './use-task-selection';

function UnsentTaskRows({ isTracker }: { isTracker: boolean }) {
  const navigation = useNavigation();
  const creations = useOperationItems(['createTask']);
  const drafts = useDrafts(isTracker ? 'task.new.corrective' : 'task.new');
  return (
    <UnsentRows
      items={creations.filter(({ args: [creation] }) => !isTracker || creation.corrective)}
      drafts={drafts}
      onOpenItem={(item) => navigation.navigate('TaskDetail', { id: item.recordId })}
    />
  );
}

interface TaskListViewProps {
  list: TaskListController;
  /** Goes above the search field. */
  header: ReactNode;
  footer?: ReactNode;
  emptyState: StateMessageProps;
}

/** The search, filters and grouped rows that the task list and the action tracker share. */
export function TaskListView({ list, header, footer, emptyState }: TaskListViewProps) {
  const { t } = useTranslation();
  const { filters, search, query, summaryQuery, selection } = list;
  const { scope, state, ...otherFilters } = filters;
  const summary = summaryQuery.data;
  const isTracker = list.collection === 'correctiveActions';
  const isFiltered = Boolean(search) || Object.values(otherFilters).some(Boolean);
  const hasDefaultState = state === undefined || state === 'unverified' || state === 'unfinished';
  const isSearchNarrowed = Boolean(search) && Object.values(filters).some(Boolean);
  const unassignedCount = summary?.needsReassignmentCount ?? 0;

  function getGroupTitle({ group }: TaskListItem): string {
    const title = t(`tasks.group.${group}`);
    // The summary counts neither verified tasks nor these two filters.
    if (!summary || group === 'verified' || filters.status || state === 'needs_reassignment')
      return title;
    return `${title} · ${summary[`${group}Count`]}`;
  }

  function refetchWithSummary() {
    void summaryQuery.refetch();
    return query.refetch();
  }

  function clearFilters() {
    list.searchFieldProps.onChangeText('');
    list.replaceFilters({ scope, state: 'unverified' });
  }

  function renderTask(task: TaskListItem) {
    if (!isTaskSelectable(task)) return <TaskCard task={task} />;
    const onToggle = () => selection.toggleTask(task.id);
    return (
      <TaskCard
        task={task}
        selection={
          selection.isActive ? { isSelected: selection.isSelected(task.id), onToggle } : undefined
        }
        onLongPress={onToggle}
      />
    );
  }

  const noOverdueState: StateMessageProps = {
    icon: 'checkmark-done',
    tone: 'success',
    title: t('tasks.empty.noOverdueTitle'),
    message: t('tasks.empty.noOverdueMessage'),
  };
  return (
    <RecordList
      query={{ ...query, refetch: refetchWithSummary }}
      renderItem={renderTask}
      getGroupTitle={getGroupTitle}
      emptyState={state === 'overdue' ? noOverdueState : emptyState}
      onClearFilters={(isFiltered || !(hasDefaultState || state === 'overdue')) && clearFilters}
      footer={selection.isActive ? <SelectionFooter selection={selection} /> : footer}
      header={
        <>
          {header}
          <SearchField {...list.searchFieldProps} placeholder={t('common.searchByTextOrNumber')} />
          <TaskFilterPills list={list} />
          {isSearchNarrowed && (
            <Button
              variant="link"
              icon="search"
              label={t('tasks.filters.searchEverything')}
              onPress={() => list.replaceFilters({})}
            />
          )}
          {unassignedCount > 0 && hasDefaultState && !search && (
            <Notice
              tone="warning"
              icon="person-remove"
              message={t('tasks.needsReassignmentCount', { count: unassignedCount })}
              onPress={() => list.updateFilters({ state: 'needs_reassignment', status: undefined })}
            />
          )}
          <UnsentTaskRows isTracker={isTracker} />
        </>
      }
    />
  );
}
