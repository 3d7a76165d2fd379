import { screen, waitFor } from '@testing-library/react-native';
import {
  createAdminHandlers,
  createImportHandlers,
  createUserImport,
  issueTwoBatches,
} from '../../../../dev/in-memory-server/admin';
import { createRefusal } from '../../../../dev/in-memory-server/server';
import { advanceTime, pressButton, renderApp } from '../../../../test/render-app';

function renderAdmin(handlers, services) {
  return renderApp({
    path: 'admin',
    permissions: ['admin.manage'],
    handlers: { ...createAdminHandlers(), ...handlers },
    services,
  });
}

describe('the import', () => {
  async function uploadFile(handlers, sizeBytes = 100) {
    const pickDocument = async () => ({ name: 'people.csv', sizeBytes, file: new Blob(['csv']) });
    const session = await renderAdmin(handlers, { documentPicker: { pickDocument } });
    await pressButton(/From a CSV or Excel file/);
    await pressButton('Choose a file');
    return session;
  }

  it('refuses a file over 10 MB without uploading it', async () => {
    const { server } = await uploadFile({}, 11 * 1024 * 1024);

    expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
    expect(server.listRequests('previewUserImport')).toEqual([]);
  });

  it('names the encoding that a refused file must have', async () => {
    const refusal = createRefusal(422, 'IMPORT_FILE_NOT_UTF8', { encoding: 'UTF-8' });

    await uploadFile({ previewUserImport: () => Promise.reject(refusal) });

    expect(await screen.findByText(/not saved as UTF-8/)).toBeOnTheScreen();
  });

  it('gives the row and reason of a refusal, and no import button', async () => {
    const counts = { ...createUserImport().counts, refused: 1 };
    const row = {
      rowNumber: 7,
      outcome: 'refused',
      username: 'li.wei',
      displayName: 'Li Wei',
      changes: [],
      openingBalances: [],
      errors: [{ code: 'UNKNOWN_SITE', field: 'sites', value: 'Mars' }],
    };

    await uploadFile(createImportHandlers(createUserImport({ counts, allowedActions: [] }), [row]));

    expect(await screen.findByText('Row 7 · li.wei')).toBeOnTheScreen();
    expect(screen.getByText('There is no site called “Mars”.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).not.toBeOnTheScreen();
  });

  it('shows the processed row count while applying', async () => {
    const userImport = createUserImport();
    await uploadFile({
      ...createImportHandlers(userImport),
      applyUserImport: () => new Promise(() => {}),
    });
    await pressButton('Import 2,000 people');

    userImport.processedRowCount = 500;
    await advanceTime(1000);

    expect(await screen.findByText('Importing: 500 of 2,000 rows')).toBeOnTheScreen();
  });

  it('completes when the server finishes after the apply response was lost', async () => {
    const userImport = createUserImport();
    const applyUserImport = () => Promise.reject(new Error('Network Error'));
    await uploadFile({ ...createImportHandlers(userImport), applyUserImport });
    await pressButton('Import 2,000 people');

    userImport.appliedAt = '2027-01-04T08:00:00Z';
    await advanceTime(1000);

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  });

  it('asks for the file again when the preview is stale', async () => {
    const applyUserImport = () => Promise.reject(createRefusal(409, 'IMPORT_PREVIEW_STALE'));
    await uploadFile({ ...createImportHandlers(createUserImport()), applyUserImport });

    await pressButton('Import 2,000 people');

    expect(await screen.findByRole('button', { name: 'Choose a file again' })).toBeOnTheScreen();
  });
});

describe('one-time passwords', () => {
  async function openPasswords(issueOneTimePasswords, services) {
    const session = await renderAdmin({ issueOneTimePasswords }, services);
    await pressButton(/first sign-in/);
    return session;
  }

  it('shares the batches as one file, in order', async () => {
    const { services } = await openPasswords(issueTwoBatches);
    await pressButton('Issue 2 passwords');

    await pressButton('Share the file');

    const [, content] = services.sharing.shareCsv.mock.calls[0];
    expect(new TextDecoder().decode(content)).toBe('first\nsecond\n');
  });

  it('asks before leaving, because the share sheet may have been cancelled', async () => {
    const confirm = jest.fn(async () => false);
    await openPasswords(issueTwoBatches, { dialogs: { confirm } });
    await pressButton('Issue 2 passwords');
    await pressButton('Share the file');

    await pressButton('Done');

    expect(confirm.mock.lastCall[0].title).toBe('Do you have the file?');
    expect(screen.getByText('2 passwords are ready')).toBeOnTheScreen();
  });

  it('repeats a lost batch with the same request', async () => {
    const issue = jest
      .fn(issueTwoBatches)
      .mockImplementationOnce(issueTwoBatches)
      .mockRejectedValueOnce(new Error('Network Error'));
    await openPasswords(issue);
    await pressButton('Issue 2 passwords');

    await pressButton('Continue');

    await screen.findByText('2 passwords are ready');
    expect(issue.mock.calls[2]).toEqual(issue.mock.calls[1]);
  });

  it('replaces no unused password when the confirmation is declined', async () => {
    const confirm = jest.fn(async () => false);
    const { server } = await openPasswords(issueTwoBatches, { dialogs: { confirm } });
    await pressButton(/Replace unused passwords too/, 'switch');

    await pressButton('Issue 5 passwords');

    await waitFor(() => expect(confirm).toHaveBeenCalled());
    expect(server.listRequests('issueOneTimePasswords')).toEqual([]);
  });
});
