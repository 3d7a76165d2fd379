import { screen } from '@testing-library/react-native';
import { COLLEAGUE, SITE } from '../../../dev/in-memory-server/account';
import { pressButton, renderApp, typeText } from '../../../test/render-app';

const RECORD = { id: 'record-1', number: null, title: 'Pump', date: '2027-03-01', site: SITE };

function createResults(record) {
  const user = { ...COLLEAGUE, trade: null, contractorCompany: null, disabled: false };
  return {
    groups: record
      ? [{ recordType: record.recordType, items: [{ ...RECORD, ...record }], hasMore: true }]
      : [],
    users: { items: [user], hasMore: false },
  };
}

async function renderSearch({ record, permissions } = {}) {
  const session = await renderApp({
    path: 'modules',
    permissions,
    handlers: { searchRecords: () => createResults(record) },
  });
  await pressButton('Search');
  await typeText('Search by text or number', 'pa');
  await screen.findByText(COLLEAGUE.displayName);
  return session;
}

describe('search', () => {
  it.each([
    ['task', 'in_progress', 'In progress'],
    ['incident', 'investigating', 'Investigating'],
    ['permit', 'active', 'Active'],
    ['permit', 'suspended', 'Work stopped'],
    ['permit', 'closed', 'Closed'],
    ['inspection', 'in_review', 'In review'],
    ['scaffold', 'unsafe', 'Red tag'],
    ['jha', 'signed', 'Signed'],
    ['deviation', 'expired', 'Expired'],
    ['observation', 'unsafe', 'Unsafe'],
  ])('words the %s status %s', async (recordType, status, expectedLabel) => {
    await renderSearch({ record: { recordType, status } });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('words the category that titles an observation without a note', async () => {
    await renderSearch({
      record: { recordType: 'observation', status: 'safe', title: 'tools_equipment' },
    });

    expect(screen.getByText('Tools and equipment')).toBeOnTheScreen();
  });

  it('requests a longer list for "See all"', async () => {
    const { server } = await renderSearch({ record: { recordType: 'task', status: 'open' } });

    await pressButton('See all');

    expect(server.listRequests('searchRecords').at(-1).args).toEqual([{ search: 'pa', limit: 50 }]);
  });

  it('gives a worker no link to a person', async () => {
    await renderSearch();

    expect(screen.queryByRole('button', { name: /Asha Patel/ })).toBeNull();
  });

  it('opens a person in Manpower for a user with manpower.read', async () => {
    const { server } = await renderSearch({ permissions: ['manpower.read'] });

    await pressButton(/Asha Patel/);

    expect(server.listRequests('listManpower')[0].args[0]).toMatchObject({ search: 'Asha Patel' });
  });
});
