import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createMuster, createMusterEntry } from '../../../dev/in-memory-server/muster';
import { advanceTime, pressButton, renderApp, typeText } from '../../../test/render-app';

const ALL_CLEAR = 'Everyone on the list is accounted for';
const UNVERIFIED = 'Not verified with the server';

async function renderMuster(fields) {
  const muster = createMuster(fields);
  const session = await renderApp({
    path: `musters/${muster.id}`,
    permissions: muster.entries ? ['muster.run'] : [],
    handlers: { getMusterChanges: () => muster, endMuster: () => muster },
  });
  await screen.findByRole('heading', { name: muster.site.name });
  return session;
}

function renderAllClear() {
  return renderMuster({
    entries: [createMusterEntry('Ana', { status: 'confirmed' })],
    allClearAt: new Date().toISOString(),
  });
}

const listDisplayedNames = () =>
  screen.getAllByText(/^(Ana|Ben|Zoe)$/).map((text) => text.props.children);

describe('the all-clear', () => {
  it('shows while the server gives it', async () => {
    await renderAllClear();

    expect(screen.getByText(ALL_CLEAR)).toBeOnTheScreen();
  });

  it('is withdrawn when the connection is lost', async () => {
    const { server } = await renderAllClear();
    server.isReachable = false;

    await advanceTime(6000);

    expect(screen.getByText(UNVERIFIED)).toBeOnTheScreen();
  });

  it('is withdrawn when the server stops answering', async () => {
    const { server } = await renderAllClear();
    server.handlers.getMusterChanges = () => new Promise(() => {});

    await advanceTime(21_000);

    expect(screen.getByText(UNVERIFIED)).toBeOnTheScreen();
  });

  it('does not follow from confirming the last person offline', async () => {
    const { server } = await renderMuster({ entries: [createMusterEntry('Ana')] });
    server.isReachable = false;

    await pressButton('Confirm Ana safe');

    expect(await screen.findByText('Confirmed safe · not sent yet')).toBeOnTheScreen();
    expect(screen.getByText(UNVERIFIED)).toBeOnTheScreen();
  });

  it('is withdrawn as soon as the server has stored a person as missing', async () => {
    const { server } = await renderAllClear();
    const entries = [createMusterEntry('Ana', { checkedInAt: new Date().toISOString() })];
    server.handlers.recordMusterCheckIn = () => createMuster({ entries });
    server.handlers.getMusterChanges = () => new Promise(() => {});
    await pressButton(/^Ana/);

    await pressButton(/^Mark missing/);

    await screen.findByText('Ana marked missing');
    expect(screen.getByText('1 person not accounted for')).toBeOnTheScreen();
  });

  it('does not follow from a self-report', async () => {
    await renderMuster({ entries: [createMusterEntry('Ana', { status: 'self_reported' })] });

    expect(screen.getByText('1 person not accounted for')).toBeOnTheScreen();
  });

  it('does not follow from an empty list', async () => {
    await renderMuster({ entries: [] });

    expect(screen.getByText('Nobody is on the list')).toBeOnTheScreen();
  });
});

describe('the roll call', () => {
  it('lists the missing first', async () => {
    await renderMuster({
      entries: [createMusterEntry('Ana', { status: 'confirmed' }), createMusterEntry('Zoe')],
    });

    expect(listDisplayedNames()).toEqual(['Zoe', 'Ana']);
  });

  it('keeps a row in position right after it is confirmed', async () => {
    const { server } = await renderMuster({
      entries: [createMusterEntry('Ana'), createMusterEntry('Ben')],
    });
    server.isReachable = false;

    await pressButton('Confirm Ana safe');

    await screen.findByText('Confirmed safe · not sent yet');
    expect(listDisplayedNames()).toEqual(['Ana', 'Ben']);
  });

  it('merges a poll into the entries that it holds', async () => {
    const { server } = await renderMuster({
      entries: [createMusterEntry('Ana'), createMusterEntry('Zoe')],
    });
    const entries = [createMusterEntry('Ana', { status: 'confirmed' })];
    server.handlers.getMusterChanges = () => createMuster({ entries, rollCallChecksum: 2 });

    await advanceTime(6000);

    expect(screen.getByLabelText('1 of 2 confirmed')).toBeOnTheScreen();
  });

  it('is loaded whole when the merged entries do not match the checksum', async () => {
    const { server } = await renderMuster({ entries: [createMusterEntry('Ana')] });
    const entries = [createMusterEntry('Ana'), createMusterEntry('Ben')];
    server.handlers.getMusterChanges = (_id, params) =>
      createMuster({ entries: params?.since ? [] : entries, rollCallChecksum: 2 });

    await advanceTime(6000);

    expect(listDisplayedNames()).toEqual(['Ana', 'Ben']);
  });

  it('keeps every stored check-in while the poll does not answer', async () => {
    const { server } = await renderMuster({
      entries: ['Ana', 'Ben', 'Zoe'].map((name) => createMusterEntry(name)),
    });
    const confirmation = { status: 'confirmed', checkedInAt: new Date().toISOString() };
    server.handlers.getMusterChanges = () => new Promise(() => {});

    for (const name of ['Ana', 'Ben']) {
      server.handlers.recordMusterCheckIn = () =>
        createMuster({ entries: [createMusterEntry(name, confirmation)] });
      await pressButton(`Confirm ${name} safe`);
      await screen.findByText(`${name} confirmed safe`);
    }

    expect(screen.getByText('1 person not accounted for')).toBeOnTheScreen();
  });

  it('dials a missing person', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderMuster({ entries: [createMusterEntry('Ana', { phone: '+91 555 0100' })] });

    await pressButton('Call Ana');

    expect(openUrl).toHaveBeenCalledWith('tel:+915550100');
  });

  it('renders only the visible rows of 2,000', async () => {
    await renderMuster({
      entries: Array.from({ length: 2000 }, (_, index) => createMusterEntry(`Worker ${index}`)),
    });

    expect(screen.getAllByText(/^Worker \d+$/).length).toBeLessThan(50);
  });

  it('is not ended without acknowledging the unaccounted', async () => {
    const { server } = await renderMuster({
      entries: [createMusterEntry('Ana')],
      unaccountedCount: 1,
    });
    await pressButton('End muster');
    await typeText('What is being done to find them?', 'The fire team is searching');

    await pressButton('End and keep the report');

    expect(await screen.findByText('Confirm this, or go back to the roll call.')).toBeOnTheScreen();
    expect(server.listRequests('endMuster')).toEqual([]);
  });
});

describe('a worker', () => {
  it('is told to find a supervisor when their report cannot be sent', async () => {
    const { server } = await renderMuster({ entries: null, allowedActions: ['reportSafe'] });
    server.isReachable = false;

    await pressButton('I’m safe');

    expect(await screen.findByText(/^Find your supervisor at the muster point/)).toBeOnTheScreen();
  });
});
