import type {
  ListCorrectiveActionsParams,
  ListTasksParams,
} from '../../api/generated/lanyard.schemas';

export type TaskRoutes = {
  TaskList: { filters?: ListTasksParams } | undefined;
  ActionTracker: { filters?: ListCorrectiveActionsParams } | undefined;
  TaskDetail: { id: string };
  TaskForm: undefined;
};
