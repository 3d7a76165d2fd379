import sql, { raw, type Sql } from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildUserReference } from '../../database/fragments.ts';
import type { RecordType } from '../../http/schemas.ts';
import type { FieldChange } from './schemas.ts';

export interface NewAuditEvent {
  recordType: RecordType;
  recordId: string;
  /** A past-tense verb in camelCase. The app's catalogue words it under `timeline.<recordType>`. */
  action: string;
  changes?: FieldChange[];
  comment?: string | null;
}

export async function insertAuditEvents(
  context: Pick<ServiceContext, 'database' | 'organization' | 'actor' | 'now'>,
  events: NewAuditEvent[],
): Promise<void> {
  const { database, organization, actor, now } = context;
  await database.execute(sql`
    INSERT INTO audit_events (
      org_id, record_type, record_id, action, actor_id, changes, comment, created_at
    )
    SELECT ${organization.id}, "recordType", "recordId", action, ${actor?.id ?? null},
      coalesce(changes, '[]'), comment, ${now}
    FROM json_to_recordset(${JSON.stringify(events)})
      AS event ("recordType" text, "recordId" uuid, action text, changes jsonb, comment text)
  `);
}

/**
 * The `AuditEvent[]` of the record whose id is in `column`, oldest first, as JSON. Clients choose
 * ids, so only `recordType` and the id together identify a record.
 */
export function buildAuditEventList(recordType: RecordType, column: string): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', event.id, 'action', event.action, 'actor', ${buildUserReference('event.actor_id')},
      'changes', event.changes, 'comment', event.comment, 'at', event.created_at
    ) ORDER BY event.created_at, event.id), '[]')
    FROM audit_events event
    WHERE event.record_id = ${raw(column)} AND event.record_type = ${recordType}
  )`;
}
