import { screen } from '@testing-library/react-native';
import { COLLEAGUE, createProfile } from '../../../dev/in-memory-server/account';
import { createPermit, createPermitHandlers } from '../../../dev/in-memory-server/permits';
import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/render-app';

const MINUTE_MS = 60_000;
const HEIGHT_CHECK_NAMES = [
  'Harness',
  'Lanyard',
  'Anchor',
  'Edge protection',
  'Dropped objects',
  'Rescue plan',
  'Weather',
];

const createTimestamp = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();

async function renderPermit(fields, handlers) {
  const permit = createPermit(fields);
  const session = await renderApp({
    path: `permits/${permit.id}`,
    handlers: { ...createPermitHandlers(permit), ...handlers },
  });
  await screen.findByText(permit.title);
  return session;
}

describe('a permit', () => {
  it('explains what blocks activation and sends nothing', async () => {
    const { server } = await renderPermit({
      readiness: [{ kind: 'fire_watch', state: 'missing', recordId: null }],
    });

    await pressButton('Activate');

    expect(await screen.findByText('This must be put right first.')).toBeOnTheScreen();
    expect(server.listRequests('activatePermit')).toEqual([]);
  });

  it('cannot be activated offline', async () => {
    const { server } = await renderPermit();
    server.isReachable = false;

    await pressButton('Activate');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
  });

  it('shows an offline stop as stopped, and says that nobody has been told', async () => {
    const { server } = await renderPermit({ status: 'active', allowedActions: ['suspend'] });
    server.isReachable = false;

    await pressButton('Stop work');
    await typeText('What is wrong?', 'Smell of gas');
    await pressButton('Stop work now');

    expect(await screen.findByText('Work stopped')).toBeOnTheScreen();
    expect(screen.getByText(/^Nobody has been told yet/)).toBeOnTheScreen();
  });

  it('can be stopped without typing', async () => {
    const { server } = await renderPermit({ status: 'active', allowedActions: ['suspend'] });
    await pressButton('Stop work');

    await pressButton('Gas or fumes', 'radio');
    await pressButton('Stop work now');

    expect(server.listRequests('suspendPermit')[0].args[1].reason).toBe('Gas or fumes');
  });

  it('can be stopped offline while its cached copy is still approved', async () => {
    const { server } = await renderPermit();
    server.isReachable = false;
    await advanceTime(MINUTE_MS);

    await chooseMenuAction(/^Stop work/);
    await typeText('What is wrong?', 'Smell of gas');
    await pressButton('Stop work now');

    expect(await screen.findByText(/^Nobody has been told yet/)).toBeOnTheScreen();
  });

  it('shows an offline stop on the board', async () => {
    const permit = createPermit({ status: 'active', allowedActions: ['suspend'] });
    const { server } = await renderApp({ path: 'permits', handlers: createPermitHandlers(permit) });
    await pressButton(new RegExp(permit.title));
    await pressButton('Stop work');
    server.isReachable = false;

    await typeText('What is wrong?', 'Smell of gas');
    await pressButton('Stop work now');

    // The board is hidden under the detail screen, which has the other badge.
    expect(
      await screen.findAllByText('Work stopped', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  it('offers no second hand-back while the first is in the outbox', async () => {
    const { server } = await renderPermit({ status: 'active', allowedActions: ['close'] });
    await pressButton('Hand back');
    server.isReachable = false;

    await pressButton(/The whole crew is out/, 'checkbox');
    await pressButton(/The area is safe/, 'checkbox');
    await pressButton('Confirm hand-back');

    await screen.findByText('Pending');
    expect(screen.queryByRole('button', { name: 'Hand back' })).toBeNull();
  });

  it('words the cause of an automatic suspension in the timeline', async () => {
    const suspension = {
      id: 1,
      action: 'suspended',
      actor: COLLEAGUE,
      changes: [{ field: 'suspensionCause', to: 'scaffold' }],
      comment: 'SC-001',
      at: createTimestamp(0),
    };

    await renderPermit({ auditEvents: [suspension] });

    expect(screen.getByText('Scaffold SC-001 was tagged red or dismantled.')).toBeOnTheScreen();
  });

  it('offers its requester a new request once it is rejected', async () => {
    await renderPermit({ status: 'rejected', requester: createProfile(), allowedActions: [] });

    await pressButton('Request again');

    expect(await screen.findByText(/^Copied from PTW-0001/)).toBeOnTheScreen();
  });

  it('names only the first members of a large crew', async () => {
    const crew = ['Ana', 'Ben', 'Carla', 'Dev'].map((name) => ({ id: name, displayName: name }));

    await renderPermit({ status: 'requested', crew });

    expect(screen.getByText('Ana, Ben and 2 more')).toBeOnTheScreen();
  });

  it('lists its fire watch with the crew', async () => {
    await renderPermit({ fireWatch: COLLEAGUE, crewNotClockedIn: [COLLEAGUE] });

    await pressButton(/Crew of/);

    expect(await screen.findByText('Fire watch · Not clocked in')).toBeOnTheScreen();
  });

  it('stops showing as active when its end passes offline', async () => {
    const { server } = await renderPermit({ status: 'active', end: createTimestamp(MINUTE_MS) });
    server.isReachable = false;

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('Awaiting hand-back')).toBeOnTheScreen();
  });

  it('shows a gas test as due when it lapses offline', async () => {
    const { server } = await renderPermit({
      gasTests: [
        {
          id: 'test-1',
          passed: true,
          recorder: COLLEAGUE,
          capturedAt: createTimestamp(-119 * MINUTE_MS),
        },
      ],
      gasTestDueAt: createTimestamp(MINUTE_MS),
      readiness: [{ kind: 'gas_test', state: 'met', recordId: 'test-1' }],
    });
    server.isReachable = false;

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('A new gas test is due')).toBeOnTheScreen();
  });

  it('is not handed back until the area is confirmed safe', async () => {
    const { server } = await renderPermit({ status: 'active', allowedActions: ['close'] });
    await pressButton('Hand back');
    await pressButton(/The whole crew is out/, 'checkbox');

    await pressButton('Confirm hand-back');

    expect(await screen.findByText('Confirm this before you hand back.')).toBeOnTheScreen();
    expect(server.listRequests('closePermit')).toEqual([]);
  });

  it('sends only the end when it is extended', async () => {
    const { server } = await renderPermit({
      end: '2027-03-01T10:00:00.000Z',
      allowedActions: ['amend'],
    });
    await chooseMenuAction('Change crew or end');

    await pressButton('+2 h', 'radio');
    await pressButton('Save');

    await screen.findByText('Permit updated');
    expect(server.listRequests('amendPermit')[0].args[1]).toEqual({
      version: 1,
      end: '2027-03-01T12:00:00.000Z',
      comment: '',
    });
  });
});

describe('a check', () => {
  it('marks a gas reading that equals its limit as outside it', async () => {
    await renderPermit({ allowedActions: ['recordGasTest'] });
    await chooseMenuAction('Record gas test');

    await typeText('Flammables', '10,0');

    expect(screen.getByText('Outside the limit')).toBeOnTheScreen();
  });

  it('dates a gas test from its last reading, not from its submission', async () => {
    const { server } = await renderPermit({ allowedActions: ['recordGasTest'] });
    await chooseMenuAction('Record gas test');
    await advanceTime(10 * MINUTE_MS);
    for (const name of ['Oxygen', 'Flammables', 'Hydrogen sulphide', 'Carbon monoxide'])
      await typeText(name, name === 'Oxygen' ? '20.9' : '0');
    const readingTime = Date.now();
    await advanceTime(10 * MINUTE_MS);

    await pressButton('Save gas test');

    const [, { capturedAt }] = server.listRequests('recordGasTest')[0].args;
    expect(Math.abs(Date.parse(capturedAt) - readingTime)).toBeLessThan(MINUTE_MS);
  });

  it('needs a fitness declaration from each crew member', async () => {
    const { server } = await renderPermit({ allowedActions: ['recordHeightCheck'] });
    await chooseMenuAction('Do height check');
    for (const name of HEIGHT_CHECK_NAMES) await pressButton(`${name}: OK`, 'radio');

    await pressButton('Save height check');

    expect(await screen.findByText('Choose an answer.')).toBeOnTheScreen();
    expect(server.listRequests('recordHeightCheck')).toEqual([]);
  });
});

describe('a request', () => {
  it('suggests the hazards of an additional type', async () => {
    await renderApp({ path: 'permits', handlers: createPermitHandlers(createPermit()) });
    await pressButton('Request a permit');

    await pressButton('Confined space', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Lack of oxygen' })).toBeOnTheScreen();
  });

  it('opens as pending when it is submitted offline', async () => {
    const { server } = await renderApp({
      path: 'permits',
      handlers: createPermitHandlers(createPermit()),
    });
    await pressButton('Request a permit');
    server.isReachable = false;
    await typeText('What is the job?', 'Change filter');
    await typeText('Area or equipment', 'Unit 2');
    await typeText('Other hazards', 'Wasps');

    await pressButton('Send for approval');

    expect(await screen.findByRole('heading', { name: 'Change filter' })).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('tells the requester when nobody can approve it', async () => {
    const permit = createPermit({ status: 'requested', allowedActions: [] });
    await renderPermit(permit, {
      getPermit: (id) => ({ ...permit, id }),
      createPermit: () => ({ ...permit, hasApprover: false }),
    });
    await chooseMenuAction('Copy to a new request');

    await pressButton('Send for approval');

    expect(await screen.findByText(/nobody else at this site can approve it/)).toBeOnTheScreen();
  });
});
