import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './persisted-store';

const readStoredValue = async () => JSON.parse(await AsyncStorage.getItem('lanyard.test'));

describe('createPersistedStore', () => {
  it('keeps 30 stored drafts when one is saved before slow storage has answered', async () => {
    const storedText = JSON.stringify({
      state: { drafts: Array.from({ length: 30 }, String) },
      version: 1,
    });
    AsyncStorage.getItem.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 3000, storedText)),
    );
    const store = createPersistedStore('test', { drafts: [] });

    const update = store.update(({ drafts }) => ({ drafts: [...drafts, 'new'] }));
    await jest.advanceTimersByTimeAsync(3000);
    await update;

    expect((await readStoredValue()).state.drafts).toHaveLength(31);
  });

  it('applies the migrations after the stored version, in order', async () => {
    await AsyncStorage.setItem(
      'lanyard.test',
      JSON.stringify({ state: { steps: [] }, version: 2 }),
    );
    const migrations = ['to 2', 'to 3', 'to 4'].map((step) => (state) => ({
      steps: [...state.steps, step],
    }));

    await createPersistedStore('test', { steps: [] }, migrations).load();

    expect(await readStoredValue()).toEqual({ state: { steps: ['to 3', 'to 4'] }, version: 4 });
  });

  it('does not overwrite stored state that it could not read', async () => {
    await AsyncStorage.setItem(
      'lanyard.test',
      JSON.stringify({ state: { drafts: ['old'] }, version: 1 }),
    );
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));
    const store = createPersistedStore('test', { drafts: [] });

    await expect(store.update(() => ({ drafts: ['new'] }))).rejects.toThrow('Cannot read');

    expect((await readStoredValue()).state.drafts).toEqual(['old']);
  });

  it('rejects an update that storage could not write', async () => {
    const store = createPersistedStore('test', { drafts: [] });
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full'));

    await expect(store.update(() => ({ drafts: ['new'] }))).rejects.toThrow('Disk is full');
  });
});
