import { screen, waitFor } from '@testing-library/react-native';
import { createProfile } from '../../../dev/in-memory-server/account';
import { createJha, createJhaHandlers, STEP } from '../../../dev/in-memory-server/jhas';
import { createRefusal } from '../../../dev/in-memory-server/server';
import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/render-app';
import { draftStore } from '../../store/draft-store';

function openJha(fields) {
  return renderApp({ path: 'jhas/jha-1', handlers: createJhaHandlers(createJha(fields)) });
}

async function openNewForm({ handlers, profile } = {}) {
  const session = await renderApp({
    path: 'jhas',
    profile,
    handlers: { ...createJhaHandlers(), ...handlers },
  });
  await pressButton('New JHA');
  return session;
}

async function waitForBody(server, operation) {
  await waitFor(() => expect(server.listRequests(operation)).toHaveLength(1));
  return server.listRequests(operation)[0].args.at(-1);
}

describe('a new JHA', () => {
  it('copies the job and steps of an earlier one', async () => {
    const { server } = await openNewForm();
    await pressButton('Start from an earlier JHA');
    await pressButton(/Replace a pump seal/);
    await screen.findByText(STEP.hazard);

    await pressButton('Save JHA');

    expect(await waitForBody(server, 'createJha')).toMatchObject({
      job: 'Replace a pump seal',
      steps: [STEP],
    });
  });

  it('names an unfinished step', async () => {
    await openNewForm();
    await typeText('What is the job?', 'Paint the tank');
    await pressButton('Add a step');
    await pressButton('Done');

    await pressButton('Save JHA');

    expect(await screen.findByText('Finish or remove step 1.')).toBeOnTheScreen();
  });

  it('takes only the drafted steps that the user kept', async () => {
    const steps = [STEP, { ...STEP, text: 'Drain the casing' }];
    const { server } = await openNewForm({
      handlers: { generateAssistantDraft: () => ({ type: 'jhaSteps', job: 'Seal', steps }) },
    });
    await typeText('What is the job?', 'Change the seal');
    await pressButton('Draft steps with the assistant');
    await pressButton('Write a draft');
    await pressButton(/Drain the casing/, 'checkbox');
    await pressButton('Add 1 step');
    await screen.findByRole('button', { name: 'Edit step 1' });

    await pressButton('Save JHA');

    expect(await waitForBody(server, 'createJha')).toMatchObject({
      job: 'Change the seal',
      steps: [STEP],
    });
  });

  it('has no assistant button when the module is off', async () => {
    const organization = { ...createProfile().organization, disabledModules: ['assistant'] };

    await openNewForm({ profile: { organization } });

    await screen.findByRole('button', { name: 'Add a step' });
    expect(screen.queryByText('Draft steps with the assistant')).toBeNull();
  });

  it('keeps a prefilled form apart from an existing draft', async () => {
    const { services } = await openNewForm();
    await typeText('What is the job?', 'Paint the tank');
    await advanceTime(1000);
    await screen.unmount();
    await launchApp(services, 'jhas/jha-1');

    await chooseMenuAction('Copy to a new JHA');

    expect(await screen.findByLabelText('What is the job?')).toHaveDisplayValue(
      'Replace a pump seal',
    );
    expect(draftStore.useStore.getState().drafts).toMatchObject([
      { values: { job: 'Paint the tank' } },
    ]);
  });
});

describe('a JHA written offline', () => {
  async function saveCopyOffline() {
    const { server } = await openJha();
    await chooseMenuAction('Copy to a new JHA');
    server.isReachable = false;
    await pressButton('Save JHA');
    await screen.findByText(/^Nobody else can see this yet/);
    return server;
  }

  it('shows its steps', async () => {
    await saveCopyOffline();

    expect(screen.getByText(STEP.control)).toBeOnTheScreen();
  });

  it('cannot be signed once the server has refused it', async () => {
    const server = await saveCopyOffline();
    server.handlers.createJha = () => {
      throw createRefusal(403, 'NOT_PERMITTED');
    };

    server.isReachable = true;
    await advanceTime(60_000);

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
  });

  it('sends the author’s signature after the JHA itself', async () => {
    const server = await saveCopyOffline();
    await pressButton('Sign');
    await screen.findByText('Signed on this phone');

    server.isReachable = true;
    await advanceTime(60_000);

    const { id } = await waitForBody(server, 'createJha');
    expect(server.listRequests('signJha')).toMatchObject([{ args: [id, { stepsVersion: 1 }] }]);
  });
});

describe('editing a JHA', () => {
  it('shows steps that were changed offline, without the signatures that they clear', async () => {
    const { server } = await openJha();
    await chooseMenuAction('Edit JHA');
    await pressButton('Edit step 1');
    await typeText('What could hurt someone?', 'Stored pressure');
    server.isReachable = false;

    await pressButton('Save JHA');

    expect(await screen.findByText('0 of 2 signed')).toBeOnTheScreen();
    expect(screen.getByText('Stored pressure')).toBeOnTheScreen();
  });

  it('does not save changed steps until the user accepts the consequences', async () => {
    const { server, services } = await openJha({ runningPermitCount: 2 });
    services.dialogs.confirm.mockResolvedValue(false);
    await chooseMenuAction('Edit JHA');
    await pressButton('Edit step 1');
    await typeText('What could hurt someone?', 'Stored pressure');

    await pressButton('Save JHA');

    await waitFor(() => expect(services.dialogs.confirm).toHaveBeenCalled());
    expect(services.dialogs.confirm.mock.calls[0][0].message).toMatch(
      /clears 1 signature.*suspends 2 active permits/,
    );
    expect(server.listRequests('editJha')).toEqual([]);
  });

  it('sends a new job name without the steps or a warning', async () => {
    const { server, services } = await openJha();
    await chooseMenuAction('Edit JHA');
    await typeText('What is the job?', 'Replace the seal of P-204');

    await pressButton('Save JHA');

    expect(await waitForBody(server, 'editJha')).toEqual({
      job: 'Replace the seal of P-204',
      version: 1,
    });
    expect(services.dialogs.confirm).not.toHaveBeenCalled();
  });
});

describe('signing a JHA', () => {
  async function queueOutdatedSignature() {
    const { server } = await openJha();
    await screen.findByText(STEP.hazard);
    server.isReachable = false;
    await pressButton('Sign');
    await screen.findByText('Pending');
    server.handlers.signJha = () => {
      throw createRefusal(409, 'JHA_STEPS_CHANGED', { number: 'JHA-0001' });
    };
    server.isReachable = true;
    await advanceTime(60_000);
    return server;
  }

  it('shows an offline signature as pending', async () => {
    const { server } = await openJha();
    await screen.findByText(STEP.hazard);
    server.isReachable = false;

    await pressButton('Sign');

    expect(await screen.findByText('Signed on this phone')).toBeOnTheScreen();
  });

  it('explains the refusal of a queued signature for earlier steps', async () => {
    await queueOutdatedSignature();

    expect(await screen.findByText(/The steps of JHA-0001 changed/)).toBeOnTheScreen();
  });

  it('replaces a refused signature when the user signs again', async () => {
    const server = await queueOutdatedSignature();
    await screen.findByText('Not sent');
    server.handlers.signJha = () => createJha();

    await pressButton('Sign');

    expect(await screen.findByText('You signed this JHA')).toBeOnTheScreen();
    expect(screen.queryByText('Not sent')).toBeNull();
  });
});
