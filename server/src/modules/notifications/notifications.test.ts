import { describe, expect, it } from 'vitest';
import { insertNotification } from '../../../test/notification-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';

const listTitles = (body) => body.items.map((notification) => notification.title);

/** A user and a colleague. The user has three notifications with the same timestamp. */
async function createNotifiedUser(userOptions) {
  const organization = await createTestOrganization();
  const user = await organization.createUser(userOptions);
  const colleague = await organization.createUser();
  await insertNotification(organization, colleague);
  const ids = [];
  for (const title of ['First', 'Second', 'Third']) {
    ids.push(await insertNotification(organization, user, title));
  }
  return { user, colleague, ids };
}

describe('GET /notifications', () => {
  it("lists the caller's notifications, newest first, with the unread count", async () => {
    const { user } = await createNotifiedUser();

    const { body } = await user.get('/notifications');

    expect(listTitles(body)).toEqual(['Third', 'Second', 'First']);
    expect(body.unreadCount).toBe(3);
  });

  it("uses the reader's language", async () => {
    const { user } = await createNotifiedUser({ language: 'es' });

    const { body } = await user.get('/notifications');

    expect(body.items[0]).toMatchObject({ title: 'Tarea asignada', body: 'Vence hoy' });
  });

  it('continues after the cursor', async () => {
    const { user } = await createNotifiedUser();
    const { nextCursor } = (await user.get('/notifications?limit=2')).body;

    const { body } = await user.get(`/notifications?cursor=${nextCursor}`);

    expect(listTitles(body)).toEqual(['First']);
  });
});

describe('marking notifications as read', () => {
  it('marks one', async () => {
    const { user, ids } = await createNotifiedUser();

    const { body } = await user.post(`/notifications/${ids[1]}/read`);

    expect(body).toEqual({ unreadCount: 2 });
    expect(listTitles((await user.get('/notifications?read=false')).body)).toEqual([
      'Third',
      'First',
    ]);
  });

  it("returns 404 for another user's notification", async () => {
    const { colleague, ids } = await createNotifiedUser();

    expect((await colleague.post(`/notifications/${ids[0]}/read`)).status).toBe(404);
  });

  it("marks all of the caller's and nobody else's", async () => {
    const { user, colleague } = await createNotifiedUser();

    const { body } = await user.post('/notifications/read-all');

    expect(body).toEqual({ unreadCount: 0 });
    expect((await colleague.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
  });
});

describe('GET /notifications/new', () => {
  it('returns those after afterId, oldest first', async () => {
    const { user, ids } = await createNotifiedUser();

    const { body } = await user.get(`/notifications/new?afterId=${ids[0]}`);

    expect(listTitles(body)).toEqual(['Second', 'Third']);
  });

  it('returns an unseen one that precedes afterId because it committed later', async () => {
    const { user, ids } = await createNotifiedUser();

    const { body } = await user.get(
      `/notifications/new?afterId=${ids[2]}&seenIds=${ids[0]},${ids[2]}`,
    );

    expect(listTitles(body)).toEqual(['Second']);
  });

  it('returns none after the latest', async () => {
    const { user, ids } = await createNotifiedUser();

    const { body } = await user.get(`/notifications/new?afterId=${ids[2]}`);

    expect(body).toEqual({ unreadCount: 3, items: [] });
  });

  it('returns the unread ones without afterId', async () => {
    const { user, ids } = await createNotifiedUser();
    await user.post(`/notifications/${ids[1]}/read`);

    expect(listTitles((await user.get('/notifications/new')).body)).toEqual(['First', 'Third']);
  });
});
