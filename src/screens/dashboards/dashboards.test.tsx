import { screen, waitFor } from '@testing-library/react-native';
import { createInjuryRates, createSafetyDashboard } from '../../../dev/in-memory-server/dashboards';
import { pressButton, renderApp } from '../../../test/render-app';

const listNoItems = () => ({ items: [], nextCursor: null });

function renderDashboard(fields) {
  return renderApp({
    path: 'dashboards/safety',
    permissions: ['dashboards.read', 'safetyRecords.read'],
    handlers: {
      getSafetyDashboard: () => createSafetyDashboard(fields),
      listIncidents: listNoItems,
      listDashboardOpenActions: listNoItems,
    },
  });
}

const findButton = (name) => screen.findByRole('button', { name });

async function expectLastParams(server, operation, expectedParams) {
  await waitFor(() =>
    expect(server.listRequests(operation).at(-1)?.args).toEqual([expectedParams]),
  );
}

describe('the safety dashboard', () => {
  it('compares compliance with the previous period', async () => {
    await renderDashboard();

    expect(
      await findButton('Inspection compliance: 92%, 2 inspections, Up 3 points'),
    ).toBeOnTheScreen();
  });

  it('shows no change without a whole previous period', async () => {
    await renderDashboard({ hasPreviousPeriod: false });
    await screen.findByText('No full earlier period to compare with yet');

    expect(screen.queryAllByText(/^(Up \d|Down \d|No change)/)).toEqual([]);
  });

  it('shows the cases and hours of a rate', async () => {
    await renderDashboard();

    expect(await screen.findAllByLabelText(/TRIR\): 20, 1 case in 10,000 hours/)).not.toEqual([]);
  });

  it('shows no rate without clocked hours', async () => {
    const rates = createInjuryRates(0);
    await renderDashboard({
      injuries: { current: rates, previous: rates, lastLostTimeInjury: null },
    });

    expect(
      await findButton('Lost-time frequency (LTIF): –, 0 cases, no clocked hours'),
    ).toBeOnTheScreen();
  });

  it('reads an empty month to a screen reader', async () => {
    await renderDashboard();

    expect(await findButton('January 2027: 0 incidents, 0 of severity 4 or 5')).toBeOnTheScreen();
  });

  it("opens a month's incidents with that month's dates", async () => {
    const { server } = await renderDashboard();

    await pressButton(/^February 2027/);

    await expectLastParams(server, 'listIncidents', { from: '2027-02-01', to: '2027-02-28' });
  });

  it('opens its own action list for a user without the action tracker', async () => {
    const { server } = await renderDashboard();

    await pressButton('Overdue: 5');

    await expectLastParams(server, 'listDashboardOpenActions', { overdue: true });
  });

  it('requests the chosen period', async () => {
    const { server } = await renderDashboard();
    await pressButton('Last 6 months');

    await pressButton('Last 30 days', 'radio');

    await expectLastParams(server, 'getSafetyDashboard', { period: 'last30Days' });
  });

  it('omits the section of a disabled module', async () => {
    await renderDashboard({ observations: null });
    await screen.findByText('Corrective actions');

    expect(screen.queryByText('Observations')).toBeNull();
  });

  it('exports its three charts in the PDF', async () => {
    const { services } = await renderDashboard();

    await pressButton('Export as PDF');

    const [, html] = services.sharing.sharePdf.mock.calls[0];
    expect(html.match(/<img src="data:image\/svg\+xml/g)).toHaveLength(3);
  });
});
