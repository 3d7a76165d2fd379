import { max } from 'date-fns';
import type { RequestContext, ServiceContext } from '../../context.ts';
import { resolveCaptureTime, type CaptureTime } from '../../time/capture-time.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';
import { createEventText, type TaskEvent, type TaskLabel } from './messages.ts';

/** The capture time of an event, which a wrong phone clock cannot put before `earliestTime`. */
export function resolveEventTime(
  context: RequestContext,
  capturedAt: string | undefined,
  earliestTime: Date | string,
): CaptureTime {
  const { time, recordedOffline } = resolveCaptureTime(context, capturedAt);
  return { time: max([time, earliestTime]), recordedOffline };
}

/**
 * Adds an event to a task's timeline at its capture time. An event that was recorded offline also
 * gets a `receivedAt` change, which marks its time as phone-reported.
 */
export function recordTaskEvent(
  context: RequestContext,
  { changes = [], ...event }: Omit<NewAuditEvent, 'recordType'>,
  { time, recordedOffline }: CaptureTime = { time: context.now, recordedOffline: false },
): Promise<void> {
  const arrival = recordedOffline ? [{ field: 'receivedAt', to: context.now.toISOString() }] : [];
  return insertAuditEvents({ ...context, now: time }, [
    { ...event, recordType: 'task', changes: [...changes, ...arrival] },
  ]);
}

export function notifyTaskUsers(
  context: ServiceContext,
  { taskId, userIds, text }: { taskId: string; userIds: string[]; text: NotificationText },
): Promise<void> {
  return notifyUsers(context, {
    userIds,
    kind: 'tasks',
    text,
    recordType: 'task',
    recordId: taskId,
  });
}

export function notifyTaskEvent(
  context: RequestContext,
  event: TaskEvent,
  task: TaskLabel & { id: string },
  userIds: string[],
): Promise<void> {
  const text = createEventText(event, context.actor.displayName, task);
  return notifyTaskUsers(context, { taskId: task.id, userIds, text });
}
