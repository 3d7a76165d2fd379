import { isDeepStrictEqual } from 'node:util';
import { hasPermission, type Actor } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import { ConflictError, NotFoundError, requireCurrentVersion } from '../../errors/api-error.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import {
  insertChecklistTemplate,
  lockChecklistTemplate,
  selectChecklistTemplate,
  updateChecklistTemplate,
} from './checklist-queries.ts';
import type {
  ChecklistTemplateAction,
  ChecklistTemplateDetail,
  ChecklistTemplateEdit,
  NewChecklistTemplate,
} from './checklist-schemas.ts';
import { listSchedules } from './schedule-service.ts';

function listAllowedActions(actor: Actor, isArchived: boolean): ChecklistTemplateAction[] {
  const canEdit = hasPermission(actor, 'checklists.edit');
  if (isArchived) return canEdit ? ['restore'] : [];
  const actions: ChecklistTemplateAction[] = [];
  if (hasPermission(actor, 'inspections.run')) actions.push('start');
  if (canEdit) actions.push('edit', 'schedule', 'archive');
  return actions;
}

function mapNameConflict<Result>(write: Promise<Result>, name: string): Promise<Result> {
  return mapConstraintErrors(write, {
    checklist_templates_name_key: () =>
      new ConflictError('CHECKLIST_NAME_TAKEN', `name (${name}) is used by another checklist`, {
        field: 'name',
      }),
  });
}

export async function getChecklistTemplate(
  context: RequestContext,
  id: string,
): Promise<ChecklistTemplateDetail> {
  const template = await selectChecklistTemplate(context, id);
  if (!template) throw new NotFoundError('checklistTemplate', id);
  return {
    ...template,
    schedules: await listSchedules(context, { templateId: id }),
    allowedActions: listAllowedActions(context.actor, template.archived),
  };
}

export async function createChecklistTemplate(
  context: RequestContext,
  input: NewChecklistTemplate,
) {
  const { id } = await mapNameConflict(insertChecklistTemplate(context, input), input.name);
  await insertAuditEvents(context, [
    { recordType: 'checklistTemplate', recordId: id, action: 'created' },
  ]);
  return getChecklistTemplate(context, id);
}

export async function editChecklistTemplate(
  context: RequestContext,
  id: string,
  edit: ChecklistTemplateEdit,
) {
  const template = await lockChecklistTemplate(context, id);
  if (!template) throw new NotFoundError('checklistTemplate', id);
  requireCurrentVersion(edit.version, template.version);

  const { name = template.name, items = template.items, archived = template.archived } = edit;
  const changes = listFieldChanges(
    { name: template.name, itemCount: template.items.length, archived: template.archived },
    { name, itemCount: items.length, archived },
  );
  if (!isDeepStrictEqual(items, template.items)) changes.push({ field: 'items' });
  if (changes.length > 0) {
    const update = updateChecklistTemplate(context, { ...template, name, items, archived });
    await mapNameConflict(update, name);
    await insertAuditEvents(context, [
      { recordType: 'checklistTemplate', recordId: id, action: 'edited', changes },
    ]);
  }
  return getChecklistTemplate(context, id);
}
