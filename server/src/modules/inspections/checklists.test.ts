import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createInspectionFixture } from '../../../test/inspection-fixtures.ts';

const createItems = (itemCount) =>
  Array.from({ length: itemCount }, (_value, index) => ({
    id: randomUUID(),
    text: `Item ${index + 1}`,
    section: 'Ladders',
  }));

const listNames = ({ body }) => body.items.map((template) => template.name);

describe('checklist templates', () => {
  it('gives a new organization six checklists', async () => {
    const { inspector } = await createInspectionFixture();

    const response = await inspector.get('/checklist-templates');

    expect(listNames(response)).toEqual([
      'Electrical',
      'Fire equipment',
      'Lifting gear',
      'PPE',
      'Scaffold check',
      'Site walk',
    ]);
  });

  it('creates a checklist with sections', async () => {
    const { inspector } = await createInspectionFixture();
    const items = createItems(2);

    const { body } = await inspector.post('/checklist-templates', { name: 'Ladders', items });

    expect(body).toMatchObject({ name: 'Ladders', items, auditEvents: [{ action: 'created' }] });
  });

  it('stores a new item order', async () => {
    const { inspector, template } = await createInspectionFixture();
    const items = template.items.toReversed();

    const { body } = await inspector.patch(`/checklist-templates/${template.id}`, {
      version: 1,
      items,
    });

    expect(body).toMatchObject({
      items,
      version: 2,
      auditEvents: [{ changes: [{ field: 'items' }] }],
    });
  });

  it('keeps the version when an edit changes nothing', async () => {
    const { inspector, template } = await createInspectionFixture();

    const { body } = await inspector.patch(`/checklist-templates/${template.id}`, {
      version: 1,
      items: template.items,
    });

    expect(body.version).toBe(1);
  });

  it('returns 409 for a stale version', async () => {
    const { inspector, template } = await createInspectionFixture();
    await inspector.patch(`/checklist-templates/${template.id}`, { version: 1, name: 'First' });

    const { body } = await inspector.patch(`/checklist-templates/${template.id}`, {
      version: 1,
      name: 'Second',
    });

    expect(body.code).toBe('STALE_VERSION');
  });

  it('returns 409 for a name in use, ignoring case', async () => {
    const { inspector } = await createInspectionFixture();

    const { body } = await inspector.post('/checklist-templates', {
      name: 'ppe',
      items: createItems(1),
    });

    expect(body.code).toBe('CHECKLIST_NAME_TAKEN');
  });

  it('returns 400 naming the limit for 301 items', async () => {
    const { inspector } = await createInspectionFixture();

    const { body } = await inspector.post('/checklist-templates', {
      name: 'Long',
      items: createItems(301),
    });

    expect(body.details).toEqual({ field: 'items', maximum: 300 });
  });

  it('lists an archived checklist only on request', async () => {
    const { inspector, template } = await createInspectionFixture();

    await inspector.patch(`/checklist-templates/${template.id}`, { version: 1, archived: true });

    expect(listNames(await inspector.get('/checklist-templates'))).not.toContain('Site walk');
    expect(listNames(await inspector.get('/checklist-templates?archived=true'))).toEqual([
      'Site walk',
    ]);
  });

  it('returns 403 for an edit without checklists.edit', async () => {
    const { reviewer, template } = await createInspectionFixture();

    const response = await reviewer.patch(`/checklist-templates/${template.id}`, { version: 1 });

    expect(response.status).toBe(403);
  });
});
