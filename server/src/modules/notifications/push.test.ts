import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { insertNotification } from '../../../test/notification-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';
import { createPushSender } from '../../integrations/push-sender.ts';
import { pushRelayJob } from './jobs.ts';

/** A relay on loopback that answers with `status` and records the messages that it accepts. */
async function startMockRelay() {
  const relay = { status: 200, messages: [] };
  const server = createServer(async (request, response) => {
    const { messages } = await json(request);
    if (relay.status === 200) relay.messages.push(...messages);
    response.writeHead(relay.status, { Connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { relay, url: `http://127.0.0.1:${server.address().port}/push` };
}

/** A user with a registered device and one notification that the job has not yet relayed. */
async function createRegisteredDevice(userOptions) {
  const { relay, url } = await startMockRelay();
  const pushSender = createPushSender({ PUSH_RELAY_URL: url });
  const organization = await createTestOrganization({ integrations: { pushSender } });
  const user = await organization.createUser(userOptions);
  const token = randomUUID();
  await user.put('/push-token', { token });
  const notificationId = await insertNotification(organization, user);
  const runRelayJob = () => organization.runJob(pushRelayJob);
  return { relay, organization, user, token, notificationId, runRelayJob };
}

describe('the push relay job', () => {
  it("posts a notification in its reader's language to their tokens", async () => {
    const { relay, token, notificationId, runRelayJob } = await createRegisteredDevice({
      language: 'es',
    });

    await runRelayJob();

    expect(relay.messages).toMatchObject([
      { tokens: [token], notificationId, title: 'Tarea asignada', recordType: 'task' },
    ]);
  });

  it('posts once across concurrent and repeated runs', async () => {
    const { relay, runRelayJob } = await createRegisteredDevice();

    await Promise.all([runRelayJob(), runRelayJob()]);
    await runRelayJob();

    expect(relay.messages).toHaveLength(1);
  });

  it("does not post again when the job's transaction fails after the relay accepted", async () => {
    const { relay, organization, runRelayJob } = await createRegisteredDevice();
    const failingJob = {
      ...pushRelayJob,
      run: (context) => pushRelayJob.run(context).then(() => Promise.reject(new Error('crash'))),
    };
    await expect(organization.runJob(failingJob)).rejects.toThrow('crash');

    await runRelayJob();

    expect(relay.messages).toHaveLength(1);
  });

  it('retries after the relay fails', async () => {
    const { relay, runRelayJob } = await createRegisteredDevice();
    relay.status = 503;
    await expect(runRelayJob()).rejects.toThrow('status 503');
    relay.status = 200;

    await runRelayJob();

    expect(relay.messages).toHaveLength(1);
  });

  it.each([
    ['has been read', ({ user }) => user.post('/notifications/read-all')],
    ['is a day old', ({ organization }) => organization.setTime('2027-03-02T09:15:00+05:30')],
    ['is muted', ({ user, token }) => user.put('/push-token', { token, mutedKinds: ['tasks'] })],
    ['is for a device that signed out', ({ user }) => user.post('/auth/logout')],
  ])('skips a notification that %s', async (_description, changeState) => {
    const device = await createRegisteredDevice();
    await changeState(device);

    await device.runRelayJob();

    expect(device.relay.messages).toEqual([]);
  });
});

describe('PUT /push-token', () => {
  it('gives a token to the last user who registered it', async () => {
    const { relay, organization, token, runRelayJob } = await createRegisteredDevice();
    const nextUser = await organization.createUser();
    const notificationId = await insertNotification(organization, nextUser);

    await nextUser.put('/push-token', { token });
    await runRelayJob();

    expect(relay.messages).toMatchObject([{ tokens: [token], notificationId }]);
  });

  it("replaces the session's earlier token", async () => {
    const { relay, user, runRelayJob } = await createRegisteredDevice();
    const newToken = randomUUID();

    await user.put('/push-token', { token: newToken });
    await runRelayJob();

    expect(relay.messages).toMatchObject([{ tokens: [newToken] }]);
  });
});
