import { screen } from '@testing-library/react-native';
import {
  APPROVER,
  createDeviationHandlers,
  createDeviationRecord,
} from '../../../dev/in-memory-server/deviations';
import { pressButton, renderApp, typeText } from '../../../test/render-app';

function renderDeviations(path, { approvers = [APPROVER], fields } = {}) {
  const handlers = createDeviationHandlers(createDeviationRecord(fields), approvers);
  return renderApp({ path, permissions: ['deviations.request'], handlers });
}

async function fillRequest() {
  await pressButton('Request a deviation');
  await typeText('Standard deviated from', 'Weekly pump test');
  await typeText('Justification', 'The pump is under repair.');
  await typeText('Compensating controls', 'A hired pump stands by.');
}

describe('a deviation', () => {
  it('requires an approver when the site has several', async () => {
    await renderDeviations('deviations', { approvers: [APPROVER, { ...APPROVER, id: 'user-3' }] });
    await fillRequest();

    await pressButton('Send request');

    expect(await screen.findByText('Choose who approves it.')).toBeOnTheScreen();
  });

  it('names the site’s only approver by default', async () => {
    const { server } = await renderDeviations('deviations');
    await fillRequest();

    await pressButton('Send request');

    await screen.findByText('Request sent');
    expect(server.listRequests('createDeviation')[0].args[0].approverId).toBe(APPROVER.id);
  });

  it('is sent without an approver when nobody is eligible', async () => {
    const fields = { status: 'pending', approver: null, hasApprover: false, allowedActions: [] };
    const { server } = await renderDeviations('deviations', { approvers: [], fields });
    await fillRequest();

    await pressButton('Send request');

    expect(await screen.findByText('Nobody can decide this yet')).toBeOnTheScreen();
    expect(server.listRequests('createDeviation')[0].args[0]).not.toHaveProperty('approverId');
  });

  it('opens while it is unsent', async () => {
    const { server } = await renderDeviations('deviations', { approvers: [] });
    await fillRequest();
    server.isReachable = false;

    await pressButton('Send request');

    expect(await screen.findByText('A hired pump stands by.')).toBeOnTheScreen();
  });

  it('is renewed as a linked request that runs on from its expiry', async () => {
    const { server } = await renderDeviations('deviations/deviation-1');
    await pressButton('Request renewal');

    await pressButton('Send request');

    await screen.findByText('Request sent');
    expect(server.listRequests('createDeviation')[0].args[0]).toMatchObject({
      previousId: 'deviation-1',
      approverId: APPROVER.id,
      expiresAt: '2027-04-04',
    });
  });

  it('shows as expired on its expiry date even when the cached status is approved', async () => {
    await renderDeviations('deviations/deviation-1', { fields: { expiresAt: '2027-03-01' } });

    expect(await screen.findByText(/no longer applies/)).toBeOnTheScreen();
  });
});
