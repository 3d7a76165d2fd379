import sql, { raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildDeviationStatus } from '../deviations/visibility.ts';
import { INSPECTION_COMPLIANCE_PERCENT } from '../inspections/visibility.ts';
import { buildPermitParticipantCondition, buildPermitStatus } from '../permits/visibility.ts';
import { buildScaffoldInDateCondition } from '../scaffolds/visibility.ts';
import type { SearchRecordType } from '../search/schemas.ts';
import { buildTaskOverdueCondition } from '../tasks/visibility.ts';

const MAX_FIELD_LENGTH = 500;

/** What the assistant reads of one record type, beyond its `RecordSource`. */
interface RecordTopic {
  /** English and Spanish word prefixes with which a question asks about this type. */
  terms: string[];
  /** A JSON object. It holds no injury details, and nothing about an observation's reporter. */
  details: Sql;
  /** The records that still need attention. */
  currentCondition: Sql;
  /** Sorts the most urgent of those first. Without it, the newest is first. */
  currentOrder?: Sql;
  /** Of the current records, those that belong to the actor and go with every question. */
  ownCondition?: Sql;
}

function buildExcerpt(expression: string): Sql {
  return sql`left(${raw(expression)}, ${MAX_FIELD_LENGTH})`;
}

function buildDisplayName(column: string): Sql {
  return sql`(SELECT display_name FROM users WHERE id = ${raw(column)})`;
}

export function getRecordTopics(context: RequestContext): Record<SearchRecordType, RecordTopic> {
  const { organization, actor, now, today } = context;
  const buildLocalTime = (column: string) =>
    sql`to_char(${raw(column)} AT TIME ZONE ${organization.timezone}, 'YYYY-MM-DD HH24:MI')`;
  return {
    task: {
      terms: ['task', 'action', 'overdue', 'tarea', 'accion', 'vencid', 'atrasad'],
      details: sql`json_build_object(
        'description', ${buildExcerpt('t.description')}, 'dueDate', t.due_date,
        'isOverdue', ${buildTaskOverdueCondition(today)}, 'priority', t.priority,
        'isCorrectiveAction', t.corrective, 'assignee', ${buildDisplayName('t.assignee_id')}
      )`,
      currentCondition: sql`t.stage = 'active'`,
      currentOrder: sql`t.due_date`,
      ownCondition: sql`t.assignee_id = ${actor.id}`,
    },
    incident: {
      terms: ['incident', 'near miss', 'accident', 'investiga'],
      details: sql`json_build_object(
        'type', i.type, 'severity', i.severity, 'occurredAt', ${buildLocalTime('i.occurred_at')},
        'description', ${buildExcerpt('i.description')},
        'rootCause', ${buildExcerpt('i.root_cause')}, 'processSafetyTier', i.psm_tier
      )`,
      currentCondition: sql`i.status <> 'closed'`,
    },
    permit: {
      terms: ['permit', 'permiso'],
      details: sql`json_build_object(
        'types', p.type || p.additional_types, 'location', p.location,
        'start', ${buildLocalTime('p.starts_at')}, 'end', ${buildLocalTime('p.ends_at')},
        'hazards', ${buildExcerpt("array_to_string(p.hazards, '; ')")},
        'requester', ${buildDisplayName('p.requester_id')}
      )`,
      currentCondition: sql`${buildPermitStatus(now)} IN ('requested', 'approved', 'active')`,
      currentOrder: sql`p.status = 'active' DESC, p.starts_at`,
      ownCondition: buildPermitParticipantCondition(actor.id),
    },
    inspection: {
      terms: ['inspection', 'compliance', 'checklist', 'inspeccion', 'cumplimiento'],
      details: sql`json_build_object(
        'passCount', ins.pass_count, 'failCount', ins.fail_count,
        'compliancePercent', ${INSPECTION_COMPLIANCE_PERCENT}
      )`,
      currentCondition: sql`ins.status IN ('in_review', 'returned')`,
    },
    scaffold: {
      terms: ['scaffold', 'andamio'],
      details: sql`json_build_object(
        'tagStatus', sc.tag_status, 'lastInspectedAt', ${buildLocalTime('sc.last_inspected_at')}
      )`,
      currentCondition: sql`sc.tag_status <> 'dismantled'`,
      currentOrder: sql`${buildScaffoldInDateCondition(organization, now)}, sc.tag`,
    },
    jha: {
      terms: ['jha', 'hazard analysis', 'analisis de riesgo'],
      details: sql`json_build_object('steps', (
        SELECT ${buildExcerpt("string_agg(concat_ws(' / ', step->>'text', step->>'hazard', step->>'control'), '; ')")}
        FROM jsonb_array_elements(j.steps) step
      ))`,
      currentCondition: sql`j.status = 'draft'`,
    },
    deviation: {
      terms: ['deviation', 'desviacion'],
      details: sql`json_build_object(
        'expiresAt', d.expiry_date, 'justification', ${buildExcerpt('d.justification')},
        'compensatingControls', ${buildExcerpt('d.compensating_controls')}
      )`,
      currentCondition: sql`${buildDeviationStatus(today)} IN ('pending', 'approved')`,
      currentOrder: sql`d.expiry_date`,
    },
    observation: {
      terms: ['observation', 'observacion'],
      details: sql`json_build_object('category', ob.category, 'note', ${buildExcerpt('ob.note')})`,
      currentCondition: sql`ob.kind = 'unsafe'`,
    },
  };
}
