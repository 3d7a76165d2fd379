import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { SITE } from '../../../dev/in-memory-server/account';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { createTaskHandlers } from '../../../dev/in-memory-server/tasks';
import { createFakeServices } from '../../../test/fake-services';
import { advanceTime, launchApp, pressButton, renderApp, typeText } from '../../../test/render-app';
import { draftStore } from '../../store/draft-store';

const TITLE_LABEL = 'What needs doing?';

async function openTaskForm(options = {}) {
  const session = await renderApp({ path: 'tasks', handlers: createTaskHandlers([]), ...options });
  await pressButton('New task');
  return session;
}

async function createTaskOffline(server) {
  await typeText(TITLE_LABEL, 'Fix the gate');
  server.isReachable = false;
  await pressButton('Create task');
  await screen.findByText('Pending');
}

/** Drops the drafts from memory, so that they can only come back from storage. */
async function restartApp(services) {
  await screen.unmount();
  const storedDrafts = await AsyncStorage.getItem('lanyard.drafts');
  await draftStore.useStore.setState({ drafts: [] });
  await AsyncStorage.setItem('lanyard.drafts', storedDrafts);
  await draftStore.useStore.persist.rehydrate();
  await launchApp(services, 'tasks');
}

async function restoreConnection(server) {
  server.isReachable = true;
  await advanceTime(6000);
}

describe('creating a task', () => {
  it('requires a title', async () => {
    const { server } = await openTaskForm();

    await pressButton('Create task');

    expect(await screen.findByText('Fill this in to continue.')).toBeOnTheScreen();
    expect(server.listRequests('createTask')).toEqual([]);
  });

  it('defaults the assignee to the creator and the due date to that of the priority', async () => {
    const { server, user } = await openTaskForm();
    await typeText(TITLE_LABEL, 'Fix the gate');
    await pressButton('High', 'radio');

    await pressButton('Create task');

    await screen.findByText('Task created');
    expect(server.listRequests('createTask')[0].args[0]).toMatchObject({
      assigneeId: user.id,
      dueDate: '2027-03-02',
    });
  });

  it('returns the task to its creator when the site changes', async () => {
    await openTaskForm({ profile: { sites: [SITE, { ...SITE, id: 'site-2', name: 'Jetty' }] } });
    await pressButton('Assignee: Sam Reed');
    await pressButton(/Asha Patel/, 'radio');
    await screen.findByRole('button', { name: 'Assignee: Asha Patel' });

    await pressButton('Site: Main site');
    await pressButton('Jetty', 'radio');

    expect(await screen.findByRole('button', { name: 'Assignee: Sam Reed' })).toBeOnTheScreen();
  });

  it('restores a draft after a restart', async () => {
    const { services } = await openTaskForm();
    await typeText(TITLE_LABEL, 'Fix the gate');
    await advanceTime(1000);

    await restartApp(services);
    await pressButton(/Draft/);

    expect(await screen.findByDisplayValue('Fix the gate')).toBeOnTheScreen();
  });

  it('offers the gallery when the camera is denied', async () => {
    const camera = { ...createFakeServices().camera, requestPermission: async () => false };
    await openTaskForm({ services: { camera } });

    await pressButton('Camera');
    await screen.findByText(/Allow it in Settings/);
    await pressButton('Gallery');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });
});

describe('a task that was created offline', () => {
  it('can be started and finished, and its changes arrive after it', async () => {
    const tasks = [];
    const { server } = await openTaskForm({ handlers: createTaskHandlers(tasks) });
    await createTaskOffline(server);
    await pressButton('Start');
    await pressButton('Mark done');
    await screen.findByRole('progressbar', { name: 'Done' });

    await restoreConnection(server);

    expect(tasks).toMatchObject([{ title: 'Fix the gate', status: 'done' }]);
    expect(screen.queryByText('Pending')).not.toBeOnTheScreen();
  });

  it('can be edited from Unsent items after a 422', async () => {
    const { server } = await openTaskForm();
    const { createTask } = server.handlers;
    server.handlers.createTask = () => {
      throw createRefusal(422, 'USER_NOT_AT_SITE', { field: 'assigneeId' });
    };
    await createTaskOffline(server);
    await restoreConnection(server);
    server.handlers.createTask = createTask;

    await pressButton(/Not sent/);
    await pressButton('Edit');
    await screen.findByDisplayValue('Fix the gate');
    await typeText(TITLE_LABEL, 'Fix the north gate');
    await pressButton('Create task');

    expect(await screen.findByRole('heading', { name: 'Fix the north gate' })).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  it('is hidden from another user, and is not sent for them', async () => {
    const { server } = await openTaskForm();
    await createTaskOffline(server);
    await screen.unmount();

    const otherSession = await renderApp({
      path: 'tasks',
      profile: { id: 'user-3', username: 'other.user' },
      handlers: createTaskHandlers([]),
    });
    await advanceTime(6000);

    expect(screen.getByText('Nothing to do')).toBeOnTheScreen();
    expect(screen.queryByText('Fix the gate')).not.toBeOnTheScreen();
    expect(otherSession.server.listRequests('createTask')).toEqual([]);
  });
});
