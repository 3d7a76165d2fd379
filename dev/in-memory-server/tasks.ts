import type { Task, TaskSummary } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, createProfile, SITE } from './account';
import { createRefusal, type Handlers } from './server';

const SUMMARY: TaskSummary = {
  overdueCount: 0,
  onTrackCount: 1,
  todayCount: 0,
  thisWeekCount: 1,
  laterCount: 0,
  toVerifyCount: 0,
  needsReassignmentCount: 0,
};

/** An open task that a colleague assigned to the signed-in user. */
export function createTaskRecord(fields: Partial<Task> = {}): Task {
  const { id, displayName } = createProfile();
  return {
    id: 'task-1',
    number: 'TSK-0001',
    title: 'Replace pump guard',
    description: 'The guard is cracked.',
    status: 'open',
    priority: 'medium',
    corrective: false,
    source: 'manual',
    sourceId: null,
    sourceNumber: null,
    sourceRecord: null,
    site: SITE,
    assignee: { id, displayName },
    creator: COLLEAGUE,
    dueDate: '2027-03-05',
    originalDueDate: '2027-03-05',
    overdue: false,
    group: 'thisWeek',
    needsReassignment: false,
    allowedActions: ['edit', 'start', 'complete', 'comment', 'addPhotos'],
    photos: [],
    hasVerifier: true,
    completedAt: null,
    createdAt: '2027-02-26T04:00:00Z',
    updatedAt: '2027-02-26T04:00:00Z',
    version: 1,
    auditEvents: [],
    ...fields,
  };
}

/** The handlers read and change `tasks` in place, so a test can play another user through it. */
export function createTaskHandlers(tasks: Task[]): Handlers {
  function getTask(id: string): Task {
    const task = tasks.find((candidate) => candidate.id === id);
    if (!task) throw createRefusal(404, 'NOT_FOUND');
    return task;
  }
  const updateTask = (id: string, fields: Partial<Task>) => Object.assign(getTask(id), fields);
  const listTasks = () => ({ items: tasks, nextCursor: null });

  return {
    listTasks,
    listCorrectiveActions: listTasks,
    getTaskSummary: () => SUMMARY,
    getCorrectiveActionSummary: () => SUMMARY,
    getTask,
    createTask({ id, title }) {
      const task = createTaskRecord({ id, title, number: `TSK-000${tasks.length + 1}` });
      tasks.push(task);
      return task;
    },
    editTask(id, { version, ...fields }) {
      if (version !== getTask(id).version) throw createRefusal(409, 'STALE_VERSION');
      return updateTask(id, { ...fields, version: version + 1 });
    },
    deleteTask(id) {
      tasks.splice(tasks.indexOf(getTask(id)), 1);
      return {};
    },
    startTask: (id) => updateTask(id, { status: 'in_progress' }),
    completeTask: (id) => updateTask(id, { status: 'done', allowedActions: ['comment'] }),
    verifyTask: (id) => updateTask(id, { status: 'verified', allowedActions: ['comment'] }),
    reopenTask: (id) => updateTask(id, { status: 'in_progress', allowedActions: ['comment'] }),
    addTaskComment: (id) => getTask(id),
    addTaskPhotos: (id, { photos }) =>
      updateTask(id, { photos: [...getTask(id).photos, ...photos] }),
    reassignTasks: ({ taskIds }) => ({ taskIds, skippedTaskIds: [] }),
    remindTaskAssignees: ({ taskIds }) => ({ taskIds, skippedTaskIds: [] }),
  };
}
