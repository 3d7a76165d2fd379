import type {
  ListCorrectiveActionsParams,
  ListTasksParams,
} from '../../api/generated/lanyard.schemas';

export type TaskRoutes = {
  TaskList: { filters?: ListTasksParams } | undefined;
  ActionTracker: { filters?: ListCorrectiveActionsParams } | undefined;
  ActionInsights: { siteId?: string } | undefined;
  TaskDetail: { id: string };
  TaskForm: { corrective?: boolean } | undefined;
  TaskEdit: { id: string; outboxItemId?: string };
  TaskCompletion: { id: string };
};
