import { screen, waitFor } from '@testing-library/react-native';
import { createChecklist } from '../../../../dev/in-memory-server/inspections';
import { createRefusal } from '../../../../dev/in-memory-server/server';
import { chooseMenuAction, pressButton, renderApp } from '../../../../test/render-app';

function createDetail(fields) {
  return {
    ...createChecklist(2),
    schedules: [],
    auditEvents: [],
    allowedActions: ['edit'],
    ...fields,
  };
}

describe('editing a checklist', () => {
  it('saves the new order over the latest version after a conflict', async () => {
    const { server } = await renderApp({
      path: 'inspections/checklists/checklist-1',
      permissions: ['checklists.edit', 'inspections.run'],
      handlers: {
        getChecklistTemplate: () => createDetail(),
        editChecklistTemplate: () => {
          throw createRefusal(409, 'STALE_VERSION');
        },
      },
    });
    await chooseMenuAction('Edit checklist');
    await pressButton('Move item 2 up');
    server.handlers.getChecklistTemplate = () => createDetail({ name: 'Daily walk', version: 2 });
    await pressButton('Save checklist');
    await screen.findByDisplayValue('Daily walk');

    await pressButton('Save checklist');

    await waitFor(() => expect(server.listRequests('editChecklistTemplate')).toHaveLength(2));
    expect(server.listRequests('editChecklistTemplate')[1].args[1]).toMatchObject({
      version: 2,
      name: 'Daily walk',
      items: [{ id: 'item-2' }, { id: 'item-1' }],
    });
  });
});
