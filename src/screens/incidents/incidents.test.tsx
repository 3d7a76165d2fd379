import { screen, waitFor } from '@testing-library/react-native';
import { COLLEAGUE } from '../../../dev/in-memory-server/account';
import { createIncident, createIncidentHandlers } from '../../../dev/in-memory-server/incidents';
import { pressButton, renderApp, typeText } from '../../../test/render-app';

async function openReportForm(handlers = {}) {
  const session = await renderApp({
    path: 'incidents',
    handlers: { ...createIncidentHandlers(), ...handlers },
  });
  await pressButton('Report an incident');
  return session;
}

async function fillReport(severityLabel = '2 · Minor') {
  await pressButton('Fire', 'radio');
  await pressButton(severityLabel, 'radio');
  await typeText('What happened?', 'Smoke from the panel');
}

function openIncident(fields) {
  return renderApp({
    path: 'incidents/incident-1',
    permissions: ['incidents.investigate'],
    handlers: createIncidentHandlers(createIncident(fields)),
  });
}

async function waitForArguments(server, operation) {
  await waitFor(() => expect(server.listRequests(operation)).toHaveLength(1));
  return server.listRequests(operation)[0].args;
}

describe('the incident report', () => {
  it('sends capturedAt in place of an unchanged occurredAt', async () => {
    const { server } = await openReportForm();
    await fillReport();

    await pressButton('Send report');

    const [report] = await waitForArguments(server, 'reportIncident');
    expect(report).toMatchObject({ type: 'fire', severity: 2, capturedAt: expect.any(String) });
    expect(report).not.toHaveProperty('occurredAt');
  });

  it('requires a type, a severity and a description', async () => {
    await openReportForm();

    await pressButton('Send report');

    expect(await screen.findAllByText('Choose one to continue.')).toHaveLength(2);
    expect(screen.getByText('Fill this in to continue.')).toBeOnTheScreen();
  });

  it('says that nobody has been told of an unsent serious incident', async () => {
    const { server } = await openReportForm();
    await fillReport('4 · Serious');
    server.isReachable = false;

    await pressButton('Send report');

    expect(await screen.findByText(/^Nobody has been told yet/)).toBeOnTheScreen();
  });

  it('opens while it is unsent, with the injured that it names', async () => {
    const { server } = await openReportForm();
    await fillReport();
    await pressButton('Add an injured visitor');
    await typeText('Visitor’s name', 'Joseph Mathew');
    server.isReachable = false;

    await pressButton('Send report');

    expect(await screen.findByText('Joseph Mathew · Visitor')).toBeOnTheScreen();
  });

  it('keeps the typed description when the assistant’s draft is not confirmed', async () => {
    await openReportForm({
      generateAssistantDraft: () => ({ type: 'incidentDescription', description: 'Drafted text' }),
    });
    await typeText('What happened?', 'smoke panel');
    await pressButton('Draft with the assistant');
    await pressButton('Write a draft');
    await screen.findByText('Drafted text');

    await pressButton('Close');

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('smoke panel');
  });

  it('says "Offline – try later" when the assistant is asked offline', async () => {
    const { server } = await openReportForm();
    await pressButton('Draft with the assistant');
    await typeText('Your notes', 'smoke panel');
    server.isReachable = false;

    await pressButton('Write a draft');

    expect(await screen.findByText('Offline – try later')).toBeOnTheScreen();
  });
});

describe('the investigation', () => {
  it('sends only the changed findings', async () => {
    const { server } = await openIncident({
      injured: [{ user: COLLEAGUE, visitorName: null, outcome: 'lost_time', dayCount: 4 }],
      injuredCount: 1,
    });
    await pressButton('Record findings');
    await typeText('Root cause', 'No guard');

    await pressButton('Save findings');

    expect(await waitForArguments(server, 'editIncident')).toEqual([
      'incident-1',
      { rootCause: 'No guard', version: 1 },
    ]);
  });

  it('shows findings that were saved offline', async () => {
    const { server } = await openIncident();
    await pressButton('Record findings');
    await typeText('Root cause', 'No guard');
    server.isReachable = false;

    await pressButton('Save findings');

    expect(await screen.findByText('No guard')).toBeOnTheScreen();
  });

  it('lists an action that was added offline by its title', async () => {
    const { server } = await openIncident();
    await pressButton(/No actions yet/);
    await typeText('What must be done?', 'Fit a guard');
    await pressButton(/^Who does it/);
    await pressButton(/You/, 'radio');
    server.isReachable = false;

    await pressButton('Add action');

    expect(await screen.findByRole('button', { name: /Fit a guard.*Pending/ })).toBeOnTheScreen();
  });

  it('refetches the blockers when the closing screen opens', async () => {
    const { server } = await openIncident();
    await pressButton('More actions');
    const requestCount = server.listRequests('getIncident').length;

    await pressButton('Review and close');

    await waitFor(() => expect(server.listRequests('getIncident')).toHaveLength(requestCount + 1));
  });

  it('lists a deleted action with its reason on the closing screen', async () => {
    const deletion = {
      id: 1,
      action: 'actionDeleted',
      actor: COLLEAGUE,
      changes: [{ field: 'task', from: 'TSK-0007 · Fit a guard', to: null }],
      comment: 'The pump is scrapped',
      at: new Date().toISOString(),
    };
    await openIncident({ deletedTaskEvents: [deletion] });

    await pressButton('More actions');
    await pressButton('Review and close');

    expect(await screen.findByText('TSK-0007 · Fit a guard')).toBeOnTheScreen();
    expect(screen.getByText(/The pump is scrapped/)).toBeOnTheScreen();
  });

  it('counts the injured whose details are redacted', async () => {
    await openIncident({ injuredCount: 2, allowedActions: ['comment'] });

    expect(await screen.findByText('2 injured people’s details are private')).toBeOnTheScreen();
  });

  it('shows an offline comment as pending', async () => {
    const { server } = await openIncident();
    await pressButton('Comment');
    await typeText('Comment', 'Area is taped off');
    server.isReachable = false;

    await pressButton('Send');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText('Area is taped off')).toBeOnTheScreen();
  });
});
