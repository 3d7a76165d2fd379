import { createRefusal } from '../../dev/in-memory-server/server';
import { createTestSession, PASSWORD } from '../../test/test-session';
import { httpClient } from '../api/client';
import { clearSession, startSession } from '../api/session';
import '../i18n';
import { useConnectionStore } from '../store/connection-store';
import { outboxStore } from '../store/outbox-store';
import { enqueueRequest, sendEnqueuedItem, sendOutbox } from './outbox';

async function createOutbox() {
  const storedTitles = [];
  const storeTask = ({ title }) => (storedTitles.push(title), { title });
  const session = await createTestSession({ handlers: { createTask: storeTask } });
  const enqueueTask = (title, options) =>
    enqueueRequest(session.user.id, {
      operation: 'createTask',
      args: [{ title }],
      recordId: title,
      title,
      icon: 'checkbox',
      ...options,
    });
  const sendAll = () => sendOutbox(session.services, { ignoresBackoff: true });
  const refuseOnce = (error) => {
    session.server.handlers.createTask = jest.fn(storeTask).mockRejectedValueOnce(error);
  };
  return { ...session, storedTitles, enqueueTask, sendAll, refuseOnce };
}

const listStatuses = () => outboxStore.useStore.getState().items.map((item) => item.status);

describe('an attempt that gets no valid answer', () => {
  it.each([
    [500, 'INTERNAL_ERROR'],
    [429, 'RATE_LIMITED'],
    [403, 'PASSWORD_CHANGE_REQUIRED'],
  ])('stays pending after %i %s', async (status, code) => {
    const { enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(status, code));
    await enqueueTask('A');

    await sendAll();

    expect(listStatuses()).toEqual(['pending']);
  });

  it.each([200, 403])("stays pending after a portal's HTML with status %i", async (status) => {
    const { enqueueTask, sendAll } = await createOutbox();
    httpClient.defaults.adapter = async () => ({
      status,
      headers: { 'content-type': 'text/html' },
      data: '<html></html>',
    });
    await enqueueTask('A');

    await sendAll();

    expect(listStatuses()).toEqual(['pending']);
  });

  it('is aborted at 20 s when the transport never settles', async () => {
    const { services, enqueueTask } = await createOutbox();
    const adapter = jest.fn(() => new Promise(() => {}));
    httpClient.defaults.adapter = adapter;

    const outcome = sendEnqueuedItem(services, await enqueueTask('A'));
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toEqual({ status: 'pending' });
    expect(adapter.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('is repeated with the same idempotency key', async () => {
    const { server, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(new Error('The response was lost'));
    const { id } = await enqueueTask('A');

    await sendAll();
    await sendAll();

    expect(server.listRequests('createTask').map((request) => request.idempotencyKey)).toEqual([
      id,
      id,
    ]);
  });

  it('is not repeated by the timer before its backoff ends', async () => {
    const { services, storedTitles, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(500, 'INTERNAL_ERROR'));
    await enqueueTask('A');
    await sendAll();

    await sendOutbox(services, { ignoresBackoff: false });
    expect(storedTitles).toEqual([]);
    jest.advanceTimersByTime(5000);
    await sendOutbox(services, { ignoresBackoff: false });

    expect(storedTitles).toEqual(['A']);
  });
});

describe('order', () => {
  it('holds back only the later items of a refused record', async () => {
    const { storedTitles, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(422, 'USER_NOT_AT_SITE'));
    await enqueueTask('A');
    await enqueueTask('Comment on A', { recordId: 'A' });
    await enqueueTask('B');

    await sendAll();

    expect(storedTitles).toEqual(['B']);
    expect(listStatuses()).toEqual(['failed', 'pending']);
  });

  it('sends nothing past a pending item with the same order key', async () => {
    const { storedTitles, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(500, 'INTERNAL_ERROR'));
    await enqueueTask('In', { orderKey: 'clock' });
    await enqueueTask('Out', { orderKey: 'clock' });

    await sendAll();
    await sendAll();

    expect(storedTitles).toEqual(['In', 'Out']);
  });

  it('sends a second form while the first still uploads', async () => {
    const { services, server, storedTitles, enqueueTask } = await createOutbox();
    let finishUpload;
    const upload = new Promise((resolve) => (finishUpload = resolve));
    server.handlers.uploadPhoto = () => upload;
    await services.photoFiles.storePhoto('photo-1', 'file:///a.jpg');
    const firstOutcome = sendEnqueuedItem(
      services,
      await enqueueTask('A', { photoIds: ['photo-1'] }),
    );

    await sendEnqueuedItem(services, await enqueueTask('B'));
    finishUpload({ id: 'photo-1' });
    await firstOutcome;

    expect(storedTitles).toEqual(['B', 'A']);
  });

  it('sends while NetInfo says unreachable and the API answers', async () => {
    const { storedTitles, enqueueTask, sendAll } = await createOutbox();
    await enqueueTask('A');
    useConnectionStore.setState({ isOnline: false });

    await sendAll();

    expect(storedTitles).toEqual(['A']);
  });
});

describe('photos', () => {
  const photoIds = ['photo-1', 'photo-2', 'photo-3'];

  async function createOutboxWithPhotos() {
    const outbox = await createOutbox();
    await Promise.all(
      photoIds.map((id) => outbox.services.photoFiles.storePhoto(id, 'file:///a.jpg')),
    );
    await outbox.enqueueTask('A', { photoIds });
    const listUploadedIds = () =>
      outbox.server.listRequests('uploadPhoto').map(({ args }) => args[0].get('id'));
    return { ...outbox, listUploadedIds };
  }

  it('repeats only the failed upload, and sends the record after the last one', async () => {
    const { server, storedTitles, sendAll, listUploadedIds } = await createOutboxWithPhotos();
    server.handlers.uploadPhoto = jest
      .fn(() => ({}))
      .mockResolvedValueOnce({})
      .mockRejectedValueOnce(new Error('No signal'));

    await sendAll();
    expect(storedTitles).toEqual([]);
    await sendAll();

    expect(listUploadedIds()).toEqual(['photo-1', 'photo-2', 'photo-2', 'photo-3']);
    expect(storedTitles).toEqual(['A']);
  });

  it('uploads again when the server has removed the earlier uploads', async () => {
    const { sendAll, refuseOnce, listUploadedIds } = await createOutboxWithPhotos();
    refuseOnce(createRefusal(500, 'INTERNAL_ERROR'));
    await sendAll();
    refuseOnce(createRefusal(422, 'UPLOAD_MISSING'));

    await sendAll();

    expect(listUploadedIds()).toEqual([...photoIds, ...photoIds]);
    expect(listStatuses()).toEqual([]);
  });

  it('deletes the files only after the record is acknowledged', async () => {
    const { services, sendAll, refuseOnce } = await createOutboxWithPhotos();
    refuseOnce(createRefusal(500, 'INTERNAL_ERROR'));

    await sendAll();
    expect(services.photoFiles.listPhotoIds()).toEqual(photoIds);
    await sendAll();

    expect(services.photoFiles.listPhotoIds()).toEqual([]);
  });
});

describe('sessions', () => {
  it('sends each item once after an expired session is renewed', async () => {
    const { services, storedTitles, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(401, 'SESSION_REQUIRED'));
    await enqueueTask('A');
    await enqueueTask('B');
    await sendAll();
    expect(storedTitles).toEqual([]);

    await startSession(services, { username: 'sam.reed', password: PASSWORD });
    await sendAll();

    expect(storedTitles).toEqual(['A', 'B']);
  });

  it("does not send an item under another user's session", async () => {
    const { services, enqueueTask } = await createOutbox();
    await enqueueTask('A');
    await clearSession(services);
    const otherSession = await createTestSession({ profile: { id: 'user-2' } });

    await sendOutbox(otherSession.services, { ignoresBackoff: true });

    expect(otherSession.server.listRequests('createTask')).toEqual([]);
    expect(listStatuses()).toEqual(['pending']);
  });
});

describe('an item that no form waits for', () => {
  const listAlertBodies = (services) =>
    [...services.localNotifications.notifications.values()].map(({ body }) => body);

  it('raises an alert when it is refused', async () => {
    const { services, enqueueTask, sendAll, refuseOnce } = await createOutbox();
    refuseOnce(createRefusal(422, 'USER_NOT_AT_SITE'));
    await enqueueTask('A');

    await sendAll();

    expect(listAlertBodies(services)).toEqual([expect.stringContaining('could not be sent')]);
  });

  it('raises an alert when nobody can approve it', async () => {
    const { services, server, enqueueTask, sendAll } = await createOutbox();
    server.handlers.createLeaveRequest = () => ({ hasApprover: false });
    await enqueueTask('Leave', { operation: 'createLeaveRequest' });

    await sendAll();

    expect(listAlertBodies(services)).toEqual([expect.stringContaining('nobody else')]);
  });
});
