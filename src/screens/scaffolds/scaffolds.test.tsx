import { screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { createScaffold, createScaffoldHandlers } from '../../../dev/in-memory-server/scaffolds';
import { createRefusal } from '../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';

const { id } = createScaffold();
const permissions = ['scaffolds.read', 'scaffolds.inspect'];

function renderScaffold(fields) {
  return renderApp({
    path: `scaffolds/${id}`,
    permissions,
    handlers: createScaffoldHandlers(createScaffold(fields)),
  });
}

async function renderRegister(scannedText) {
  const Preview = ({ onQrCodeScan }) => (
    <Pressable role="button" aria-label="Read code" onPress={() => onQrCodeScan(scannedText)} />
  );
  const session = await renderApp({
    path: 'scaffolds',
    permissions,
    handlers: createScaffoldHandlers(createScaffold()),
    services: { camera: { requestPermission: async () => true, Preview } },
  });
  await screen.findByText('SC-009');
  return session;
}

async function saveInspection(result, reason) {
  await pressButton('Inspect scaffold');
  await pressButton(result, 'radio');
  if (reason) await typeText('What is wrong?', reason);
  await pressButton('Save inspection');
}

describe('a scaffold tag', () => {
  it('shows a cached green tag as due once dueAt has passed', async () => {
    await renderScaffold({ dueAt: '2027-03-01T03:00:00Z' });

    expect(await screen.findByText('Inspect before use')).toBeOnTheScreen();
  });

  it('dates an inspection from the choice of its result, not from its submission', async () => {
    const { server } = await renderScaffold();
    await pressButton('Inspect scaffold');
    await pressButton('Green tag', 'radio');
    const resultTime = Date.now();
    await advanceTime(600_000);

    await pressButton('Save inspection');

    const [, { capturedAt }] = server.listRequests('inspectScaffold')[0].args;
    expect(Math.abs(Date.parse(capturedAt) - resultTime)).toBeLessThan(60_000);
  });

  it('leaves renewals of a green tag out of the timeline', async () => {
    const auditEvents = ['taggedGreen', 'taggedGreen', 'taggedRed', 'taggedGreen'].map(
      (action, index) => ({ id: index, action, changes: [], at: '2027-02-28T03:00:00Z' }),
    );

    await renderScaffold({ auditEvents });

    expect(await screen.findAllByText(/tagged it green/)).toHaveLength(2);
  });

  it('requires a reason for red', async () => {
    const { server } = await renderScaffold();

    await saveInspection('Red tag');

    expect(await screen.findByText('Say what is wrong with the scaffold.')).toBeOnTheScreen();
    expect(server.listRequests('inspectScaffold')).toEqual([]);
  });

  it('names the active permits when confirming red', async () => {
    const { services } = await renderScaffold({ activePermitCount: 2 });

    await saveInspection('Red tag', 'Tie removed');

    await screen.findByText('Inspection saved');
    expect(services.dialogs.confirm.mock.calls[0][0].message).toBe(
      'This suspends 2 active permits and tells their crews.',
    );
  });

  it('turns red at once offline, and says that nobody has been told', async () => {
    const { server } = await renderScaffold();
    await screen.findByText('Safe to use');
    server.isReachable = false;

    await saveInspection('Red tag', 'Tie removed');

    expect(await screen.findByText('Do not use')).toBeOnTheScreen();
    expect(screen.getByText(/^Nobody has been told yet/)).toBeOnTheScreen();
  });

  it('stays red while a green inspection is unsent', async () => {
    const { server } = await renderScaffold({ tagStatus: 'red', state: 'unsafe', dueAt: null });
    await screen.findByText('Do not use');
    server.isReachable = false;

    await saveInspection('Green tag');

    await screen.findByText('Pending');
    expect(screen.getByText('Do not use')).toBeOnTheScreen();
  });

  it('is sent as red although an earlier inspection was refused', async () => {
    const { server } = await renderScaffold();
    server.isReachable = false;
    await saveInspection('Green tag');
    server.handlers.inspectScaffold = (_id, { result }) => {
      if (result === 'green') throw createRefusal(422, 'UPLOAD_MISSING');
      return createScaffold({ tagStatus: 'red' });
    };
    server.isReachable = true;
    await advanceTime(6000);

    await saveInspection('Red tag', 'Tie removed');

    expect(await screen.findByText('Inspection saved')).toBeOnTheScreen();
  });
});

describe('a scaffold that is registered offline', () => {
  async function registerOffline() {
    const { server } = await renderRegister();
    server.isReachable = false;
    await pressButton('Register');
    await typeText('Tag number', 'SC-100');
    await typeText('Location', 'Tank 3');
    await pressButton('Register scaffold');
    return server;
  }

  it('opens as not to be used', async () => {
    await registerOffline();

    expect(await screen.findByRole('heading', { name: 'Do not use' })).toBeOnTheScreen();
  });

  it('holds its inspection back while its registration is refused', async () => {
    const server = await registerOffline();
    await saveInspection('Green tag');
    server.handlers.registerScaffold = () => {
      throw createRefusal(409, 'SCAFFOLD_TAG_TAKEN', { tag: 'SC-100' });
    };

    server.isReachable = true;
    await advanceTime(6000);

    expect(screen.getByText('SC-100 is already used at this site.')).toBeOnTheScreen();
    expect(server.listRequests('inspectScaffold')).toEqual([]);
  });
});

describe('scanning', () => {
  it('opens a scaffold offline from the prefetched options', async () => {
    const { server } = await renderRegister(`lanyard://scaffolds/${id}`);
    server.isReachable = false;

    await pressButton('Scan tag');
    await pressButton('Read code');

    expect(await screen.findByText('Safe to use')).toBeOnTheScreen();
  });

  it('refuses a code that is not a scaffold link', async () => {
    await renderRegister(`lanyard://tasks/${id}`);

    await pressButton('Scan tag');
    await pressButton('Read code');

    expect(await screen.findByText('That is not a Lanyard scaffold label.')).toBeOnTheScreen();
  });
});
