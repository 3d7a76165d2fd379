import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildAuditEventList } from '../audit/queries.ts';
import type {
  ChecklistTemplate,
  ChecklistTemplateDetail,
  NewChecklistTemplate,
} from './checklist-schemas.ts';

const TEMPLATE_COLUMNS = sql`ct.id, ct.name, ct.items, ct.archived, ct.version, ct.updated_at`;

export function selectChecklistTemplates(
  { database, organization }: ServiceContext,
  archived: boolean,
) {
  return database.queryRows<ChecklistTemplate>(sql`
    SELECT ${TEMPLATE_COLUMNS} FROM checklist_templates ct
    WHERE ct.org_id = ${organization.id} AND ct.archived = ${archived}
    ORDER BY lower(ct.name), ct.id
  `);
}

export function selectChecklistTemplate({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<
    Omit<ChecklistTemplateDetail, 'schedules' | 'allowedActions'>
  >(sql`
    SELECT ${TEMPLATE_COLUMNS}, ${buildAuditEventList('checklistTemplate', 'ct.id')} AS audit_events
    FROM checklist_templates ct WHERE ct.org_id = ${organization.id} AND ct.id = ${id}
  `);
}

export function lockChecklistTemplate({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<ChecklistTemplate>(sql`
    SELECT ${TEMPLATE_COLUMNS} FROM checklist_templates ct
    WHERE ct.org_id = ${organization.id} AND ct.id = ${id} FOR NO KEY UPDATE
  `);
}

export function insertChecklistTemplate(
  { database, organization, now }: ServiceContext,
  { name, items }: NewChecklistTemplate,
) {
  return database.queryRow<{ id: string }>(sql`
    INSERT INTO checklist_templates (org_id, name, items, updated_at)
    VALUES (${organization.id}, ${name}, ${JSON.stringify(items)}, ${now})
    RETURNING id
  `);
}

export async function updateChecklistTemplate(
  { database, organization, now }: ServiceContext,
  { id, name, items, archived }: ChecklistTemplate,
) {
  await database.execute(sql`
    UPDATE checklist_templates
    SET name = ${name}, items = ${JSON.stringify(items)}, archived = ${archived},
      updated_at = ${now}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${id}
  `);
}
