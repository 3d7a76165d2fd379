import { isModuleEnabled } from '../../access/actor.ts';
import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { ServiceContext } from '../../context.ts';
import { getInstant } from '../../time/dates.ts';
import {
  advanceFollowUpLevels,
  claimDailyRun,
  LEVELS,
  type AdvancedTask,
} from './follow-up-queries.ts';
import { groupByKey } from './group-by-key.ts';
import { createFollowUpText } from './messages.ts';
import { notifyTaskUsers } from './task-events.ts';

const FOLLOW_UP_TIME = '07:00';

interface Reminder {
  userId: string;
  kind: keyof typeof LEVELS;
  task: AdvancedTask;
}

/** A task can skip a level when the job missed a day, and then its assignee is still told. */
function listReminders(task: AdvancedTask, supervisorIds: string[]): Reminder[] {
  const { assigneeId, level, previousLevel } = task;
  if (level === LEVELS.dueTomorrow) return [{ userId: assigneeId, kind: 'dueTomorrow', task }];
  const overdueIds = previousLevel < LEVELS.overdue ? [assigneeId] : [];
  const escalationIds =
    level === LEVELS.escalated ? supervisorIds.filter((id) => !overdueIds.includes(id)) : [];
  return [
    ...overdueIds.map((userId): Reminder => ({ userId, kind: 'overdue', task })),
    ...escalationIds.map((userId): Reminder => ({ userId, kind: 'escalated', task })),
  ];
}

/** Once a day, sends each user one notification that gathers their reminders and escalations. */
export async function sendFollowUps(context: ServiceContext): Promise<void> {
  const { organization, now, today } = context;
  if (!isModuleEnabled(organization, 'tasks')) return;
  if (now < getInstant(today, FOLLOW_UP_TIME, organization.timezone)) return;
  if (!(await claimDailyRun(context))) return;

  const tasks = await advanceFollowUpLevels(context);
  const supervisorIdsBySite = new Map<string, string[]>();
  for (const siteId of new Set(tasks.map((task) => task.siteId))) {
    supervisorIdsBySite.set(
      siteId,
      await selectPermissionHolderIds(context, 'tasks.manage', siteId),
    );
  }
  const reminders = tasks.flatMap((task) =>
    listReminders(task, supervisorIdsBySite.get(task.siteId) ?? []),
  );

  for (const [userId, ownReminders] of groupByKey(reminders, (reminder) => reminder.userId)) {
    const countKind = (kind: Reminder['kind']) =>
      ownReminders.filter((reminder) => reminder.kind === kind).length;
    const text = createFollowUpText(
      {
        overdueCount: countKind('overdue'),
        dueTomorrowCount: countKind('dueTomorrow'),
        escalatedCount: countKind('escalated'),
      },
      ownReminders.map((reminder) => reminder.task),
    );
    await notifyTaskUsers(context, { taskId: ownReminders[0].task.id, userIds: [userId], text });
  }
}
