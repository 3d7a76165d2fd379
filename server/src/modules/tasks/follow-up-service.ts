import sql from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { ServiceContext } from '../../context.ts';
import { addDaysToDate, getInstant } from '../../time/dates.ts';
import { groupByKey } from './group-by-key.ts';
import { createFollowUpText, type TaskLabel } from './messages.ts';
import { notifyTaskUsers } from './task-events.ts';

const FOLLOW_UP_TIME = '07:00';
const ESCALATION_DAYS = 3;

/** The values of `tasks.follow_up_level`. */
const LEVELS = { dueTomorrow: 1, overdue: 2, escalated: 3 };

interface AdvancedTask extends TaskLabel {
  id: string;
  siteId: string;
  assigneeId: string;
  previousLevel: number;
  level: number;
}

interface Reminder {
  userId: string;
  kind: keyof typeof LEVELS;
  task: AdvancedTask;
}

/** True for the first caller on `today`. */
async function claimDailyRun({ database, organization, today }: ServiceContext): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO task_follow_up_runs AS run (org_id, last_run_on) VALUES (${organization.id}, ${today})
    ON CONFLICT (org_id) DO UPDATE SET last_run_on = excluded.last_run_on
    WHERE run.last_run_on < excluded.last_run_on
  `);
  return rowCount > 0;
}

/**
 * Raises each unfinished task to the level that its due date has reached, and returns those tasks,
 * most urgent first. An ordinary task that a user assigned to themselves is never escalated.
 */
function advanceFollowUpLevels({ database, organization, today }: ServiceContext) {
  const tomorrow = addDaysToDate(today, 1);
  const level = sql`CASE
    WHEN due_date <= ${addDaysToDate(today, -ESCALATION_DAYS)}
      AND (corrective OR assignee_id <> creator_id) THEN ${LEVELS.escalated}
    WHEN due_date < ${today} THEN ${LEVELS.overdue}
    WHEN due_date = ${tomorrow} THEN ${LEVELS.dueTomorrow}
    ELSE 0
  END`;
  return database.queryRows<AdvancedTask>(sql`
    WITH due AS (
      SELECT id, number, title, site_id, assignee_id, due_date,
        follow_up_level AS previous_level, ${level} AS level
      FROM tasks
      WHERE org_id = ${organization.id} AND stage = 'active' AND due_date <= ${tomorrow}
        AND follow_up_level < ${level}
      ORDER BY id FOR UPDATE
    ), advanced AS (
      UPDATE tasks SET follow_up_level = due.level FROM due WHERE tasks.id = due.id
    )
    SELECT id, number, title, site_id, assignee_id, previous_level, level
    FROM due ORDER BY due_date, number
  `);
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
