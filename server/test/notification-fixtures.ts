import { randomUUID } from 'node:crypto';

/** Stores an unread notification for `user` at the current time, and returns its id. */
export async function insertNotification(
  organization,
  user,
  title = 'Task assigned',
  columns = {},
) {
  const id = randomUUID();
  await organization.insertRows('notifications', [
    {
      id,
      user_id: user.id,
      kind: 'tasks',
      localized_text: {
        en: { title, body: 'Due today' },
        es: { title: 'Tarea asignada', body: 'Vence hoy' },
      },
      record_type: 'task',
      record_id: randomUUID(),
      created_at: organization.dependencies.getCurrentTime(),
      ...columns,
    },
  ]);
  return id;
}
