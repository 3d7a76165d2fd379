import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildFilter, buildLocalDateFilter, buildUserReference } from '../../database/fragments.ts';
import type { RecordType } from '../../http/schemas.ts';
import type { AuditLogEntry, AuditLogQuery } from './log-schemas.ts';

function buildLabel(tableName: string, expression: string): Sql {
  return sql`(SELECT ${raw(expression)} FROM ${raw(tableName)} r WHERE r.id = e.record_id)`;
}

const OWNER_NAME = '(SELECT display_name FROM users WHERE id = r.user_id)';
const SITE_NAME = '(SELECT name FROM sites WHERE id = r.site_id)';

/** A label holds no private field, and never the reporter of an observation. */
const RECORD_LABELS: Record<RecordType, Sql> = {
  organization: buildLabel('organizations', 'r.name'),
  site: buildLabel('sites', 'r.name'),
  role: buildLabel('roles', 'r.name'),
  user: buildLabel('users', 'r.display_name'),
  roster: buildLabel('roster_entries', OWNER_NAME),
  leaveType: buildLabel('leave_types', 'r.name'),
  leaveRequest: buildLabel('leave_requests', OWNER_NAME),
  attendanceRecord: buildLabel('attendance_records', OWNER_NAME),
  regularizationRequest: buildLabel('regularization_requests', OWNER_NAME),
  task: buildLabel('tasks', "r.number || ' · ' || r.title"),
  incident: buildLabel('incidents', 'r.number'),
  observation: buildLabel('observations', SITE_NAME),
  checklistTemplate: buildLabel('checklist_templates', 'r.name'),
  inspection: buildLabel('inspections', "concat_ws(' · ', r.number, r.template_name)"),
  jha: buildLabel('jhas', "r.number || ' · ' || r.job"),
  scaffold: buildLabel('scaffolds', 'r.tag'),
  deviation: buildLabel('deviations', "r.number || ' · ' || r.standard"),
  permit: buildLabel('permits', "r.number || ' · ' || r.title"),
  muster: buildLabel('musters', 'r.number'),
};

const RECORD_LABEL = sql`CASE e.record_type ${join(
  Object.entries(RECORD_LABELS).map(([recordType, label]) => sql`WHEN ${recordType} THEN ${label}`),
  ' ',
)} END`;

export function selectAuditLog(
  { database, organization }: ServiceContext,
  { actorId, recordType, recordId, from, to, limit }: AuditLogQuery,
  before?: [string, number],
) {
  return database.queryRows<AuditLogEntry>(sql`
    SELECT e.id, e.action, ${buildUserReference('e.actor_id')} AS actor, e.changes, e.comment,
      e.created_at AS at, e.record_type, e.record_id, ${RECORD_LABEL} AS record_label
    FROM audit_events e
    WHERE e.org_id = ${organization.id}
      ${buildFilter(actorId, (id) => sql`e.actor_id = ${id}`)}
      ${buildFilter(recordType, (type) => sql`e.record_type = ${type}`)}
      ${buildFilter(recordId, (id) => sql`e.record_id = ${id}`)}
      ${buildLocalDateFilter('e.created_at', { from, to }, organization.timezone)}
      ${buildFilter(before, ([at, id]) => sql`(e.created_at, e.id) < (${at}, ${id})`)}
    ORDER BY e.created_at DESC, e.id DESC LIMIT ${limit + 1}
  `);
}
