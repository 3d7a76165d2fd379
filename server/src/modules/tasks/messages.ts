import type { NotificationText } from '../notifications/notify.ts';

export interface TaskLabel {
  number: string;
  title: string;
}

function formatTaskLabel({ number, title }: TaskLabel): string {
  return `${number} · ${title}`;
}

/** Names the first of `tasks` and counts the others. */
function formatTaskLabels(tasks: TaskLabel[], language: 'en' | 'es'): string {
  const firstLabel = tasks.slice(0, 1).map(formatTaskLabel).join();
  const otherCount = tasks.length - 1;
  if (otherCount === 0) return firstLabel;
  return language === 'en'
    ? `${firstLabel}, and ${otherCount} more`
    : `${firstLabel} y ${otherCount} más`;
}

function createText(tasks: TaskLabel[], titles: { en: string; es: string }): NotificationText {
  return {
    en: { title: titles.en, body: formatTaskLabels(tasks, 'en') },
    es: { title: titles.es, body: formatTaskLabels(tasks, 'es') },
  };
}

function formatTaskCount(tasks: TaskLabel[]) {
  return tasks.length === 1
    ? { en: 'a task', es: 'una tarea' }
    : { en: `${tasks.length} tasks`, es: `${tasks.length} tareas` };
}

export function createAssignedText(actorName: string, tasks: TaskLabel[]): NotificationText {
  const { en, es } = formatTaskCount(tasks);
  return createText(tasks, {
    en: `${actorName} assigned you ${en}`,
    es: `${actorName} te asignó ${es}`,
  });
}

export function createRemindedText(actorName: string, tasks: TaskLabel[]): NotificationText {
  const { en, es } = formatTaskCount(tasks);
  return createText(tasks, {
    en: `${actorName} reminded you about ${en}`,
    es: `${actorName} te recuerda ${es}`,
  });
}

const EVENT_PHRASES = {
  dueDateMoved: { en: 'moved the due date of your task', es: 'cambió la fecha límite de tu tarea' },
  commented: { en: 'commented on a task', es: 'comentó en una tarea' },
  completed: {
    en: 'finished a task for you to verify',
    es: 'terminó una tarea para que la verifiques',
  },
  verified: { en: 'verified your work', es: 'verificó tu trabajo' },
  reopened: { en: 'sent a task back to you', es: 'te devolvió una tarea' },
  deleted: { en: 'deleted your task', es: 'eliminó tu tarea' },
};
export type TaskEvent = keyof typeof EVENT_PHRASES;

export function createEventText(event: TaskEvent, actorName: string, task: TaskLabel) {
  const { en, es } = EVENT_PHRASES[event];
  return createText([task], { en: `${actorName} ${en}`, es: `${actorName} ${es}` });
}

interface FollowUpCounts {
  overdueCount: number;
  dueTomorrowCount: number;
  escalatedCount: number;
}

export function createFollowUpText(counts: FollowUpCounts, tasks: TaskLabel[]): NotificationText {
  const { overdueCount, dueTomorrowCount, escalatedCount } = counts;
  const phrases = [
    { count: overdueCount, en: 'overdue', es: 'con retraso' },
    { count: dueTomorrowCount, en: 'due tomorrow', es: 'para mañana' },
    {
      count: escalatedCount,
      en: 'at your site overdue by 3 days or more',
      es: 'de tu centro con 3 días de retraso o más',
    },
  ].filter(({ count }) => count > 0);
  return createText(tasks, {
    en: phrases
      .map(({ count, en }) => `${count} ${count === 1 ? 'task' : 'tasks'} ${en}`)
      .join(', '),
    es: phrases
      .map(({ count, es }) => `${count} ${count === 1 ? 'tarea' : 'tareas'} ${es}`)
      .join(', '),
  });
}
