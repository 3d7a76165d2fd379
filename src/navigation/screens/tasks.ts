import { prefetchOwnTasks } from '../../api/tasks';
import { ActionInsightsScreen } from '../../screens/tasks/ActionInsightsScreen';
import { ActionTrackerScreen } from '../../screens/tasks/ActionTrackerScreen';
import { TaskCompletionScreen } from '../../screens/tasks/TaskCompletionScreen';
import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskEditScreen } from '../../screens/tasks/TaskEditScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';
import { TaskListScreen } from '../../screens/tasks/TaskListScreen';
import type { TaskRoutes } from '../../types/routes/tasks';
import type { ScreenMap } from '../screen-map';

export const taskScreens: ScreenMap<TaskRoutes> = {
  TaskList: { component: TaskListScreen, titleKey: 'modules.tasks', prefetch: prefetchOwnTasks },
  ActionTracker: { component: ActionTrackerScreen, titleKey: 'modules.actionTracker' },
  ActionInsights: {
    component: ActionInsightsScreen,
    titleKey: 'tasks.insights.title',
    access: { moduleId: 'actionTracker', permissions: ['actions.track'] },
  },
  TaskDetail: {
    component: TaskDetailScreen,
    titleKey: 'tasks.task',
    access: { moduleId: 'tasks' },
  },
  TaskForm: {
    component: TaskFormScreen,
    titleKey: 'tasks.newTask',
    access: { moduleId: 'tasks', permissions: ['tasks.create'] },
  },
  TaskEdit: {
    component: TaskEditScreen,
    titleKey: 'tasks.edit.title',
    access: { moduleId: 'tasks' },
  },
  TaskCompletion: {
    component: TaskCompletionScreen,
    titleKey: 'tasks.completion.title',
    access: { moduleId: 'tasks' },
  },
};
