import sql, { raw, type Sql } from 'sql-template-tag';
import { isModuleEnabled } from '../../access/actor.ts';
import type { ModuleId } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { buildSiteReference } from '../../database/fragments.ts';
import type { RecordNumberPrefix } from '../../database/record-numbers.ts';
import { MAX_NAME_LENGTH } from '../../http/schemas.ts';
import {
  buildDeviationStatus,
  buildDeviationVisibilityCondition,
} from '../deviations/visibility.ts';
import { buildIncidentVisibilityCondition } from '../incidents/visibility.ts';
import { buildInspectionVisibilityCondition } from '../inspections/visibility.ts';
import { buildJhaVisibilityCondition } from '../jhas/visibility.ts';
import { buildObservationVisibilityCondition } from '../observations/visibility.ts';
import {
  buildAwaitingClosureConfirmationCondition,
  buildPermitActiveCondition,
  buildPermitStatus,
  buildPermitVisibilityCondition,
} from '../permits/visibility.ts';
import { buildScaffoldState, buildScaffoldVisibilityCondition } from '../scaffolds/visibility.ts';
import { buildTaskSearchCondition } from '../tasks/list-conditions.ts';
import { buildTaskVisibilityCondition } from '../tasks/visibility.ts';
import type { SearchRecordType } from './schemas.ts';

/** How search and the assistant read one record type. No expression reads a private field. */
export interface RecordSource {
  recordType: SearchRecordType;
  module: ModuleId;
  tableName: string;
  /** The alias that the module's visibility predicate expects. */
  alias: string;
  visibilityCondition: Sql;
  numberPrefix?: RecordNumberPrefix;
  /** Replaces the common text search, where the module's list has its own. */
  buildSearchCondition?: (search: string) => Sql;
  number: Sql;
  title: Sql;
  status: Sql;
  date: Sql;
  /** Sorts the newest record first. */
  order: Sql;
}

/** The sources of the organization's enabled modules. */
export function listRecordSources(context: RequestContext): RecordSource[] {
  const { organization, actor, now, today } = context;
  const buildLocalDate = (time: Sql) => sql`(${time} AT TIME ZONE ${organization.timezone})::date`;
  const sources: RecordSource[] = [
    {
      recordType: 'task',
      module: 'tasks',
      tableName: 'tasks',
      alias: 't',
      visibilityCondition: buildTaskVisibilityCondition(actor),
      numberPrefix: 'TSK',
      buildSearchCondition: buildTaskSearchCondition,
      number: sql`t.number`,
      title: sql`t.title`,
      status: sql`t.status`,
      date: sql`t.due_date`,
      order: sql`t.created_at DESC`,
    },
    {
      recordType: 'incident',
      module: 'incidents',
      tableName: 'incidents',
      alias: 'i',
      visibilityCondition: buildIncidentVisibilityCondition(actor),
      numberPrefix: 'INC',
      number: sql`i.number`,
      title: sql`i.description`,
      status: sql`i.status`,
      date: buildLocalDate(sql`i.occurred_at`),
      order: sql`i.occurred_at DESC`,
    },
    {
      recordType: 'permit',
      module: 'permits',
      tableName: 'permits',
      alias: 'p',
      visibilityCondition: buildPermitVisibilityCondition(actor),
      numberPrefix: 'PTW',
      number: sql`p.number`,
      title: sql`p.title`,
      status: sql`(CASE
        WHEN ${buildPermitActiveCondition(now)} AND p.suspended_at IS NOT NULL THEN 'suspended'
        WHEN ${buildAwaitingClosureConfirmationCondition(now)} THEN 'awaitingClosureConfirmation'
        ELSE ${buildPermitStatus(now)}
      END)`,
      date: buildLocalDate(sql`p.starts_at`),
      order: sql`p.starts_at DESC`,
    },
    {
      recordType: 'inspection',
      module: 'inspections',
      tableName: 'inspections',
      alias: 'ins',
      visibilityCondition: buildInspectionVisibilityCondition(actor),
      numberPrefix: 'INS',
      number: sql`ins.number`,
      title: sql`ins.template_name`,
      status: sql`ins.status`,
      date: buildLocalDate(sql`ins.submitted_at`),
      order: sql`ins.submitted_at DESC`,
    },
    {
      recordType: 'scaffold',
      module: 'scaffolds',
      tableName: 'scaffolds',
      alias: 'sc',
      visibilityCondition: buildScaffoldVisibilityCondition(actor),
      number: sql`sc.tag`,
      title: sql`sc.location`,
      status: buildScaffoldState(organization, now),
      date: buildLocalDate(sql`sc.created_at`),
      order: sql`sc.created_at DESC`,
    },
    {
      recordType: 'jha',
      module: 'jhas',
      tableName: 'jhas',
      alias: 'j',
      visibilityCondition: buildJhaVisibilityCondition(actor),
      numberPrefix: 'JHA',
      number: sql`j.number`,
      title: sql`j.job`,
      status: sql`j.status`,
      date: buildLocalDate(sql`j.created_at`),
      order: sql`j.created_at DESC`,
    },
    {
      recordType: 'deviation',
      module: 'deviations',
      tableName: 'deviations',
      alias: 'd',
      visibilityCondition: buildDeviationVisibilityCondition(actor),
      numberPrefix: 'DEV',
      number: sql`d.number`,
      title: sql`d.standard`,
      status: buildDeviationStatus(today),
      date: sql`d.expiry_date`,
      order: sql`d.created_at DESC`,
    },
    {
      recordType: 'observation',
      module: 'observations',
      tableName: 'observations',
      alias: 'ob',
      visibilityCondition: buildObservationVisibilityCondition(actor),
      number: sql`NULL::text`,
      title: sql`coalesce(nullif(ob.note, ''), ob.category)`,
      status: sql`ob.kind`,
      date: sql`ob.observed_on`,
      // Without the id, the order within a day would reveal when an anonymous row was inserted.
      order: sql`ob.observed_on DESC, ob.id DESC`,
    },
  ];
  return sources.filter((source) => isModuleEnabled(organization, source.module));
}

/** The columns of a `RecordSummary`. */
export function buildSummaryColumns(source: RecordSource): Sql {
  return sql`${source.recordType}::text AS record_type, ${raw(source.alias)}.id,
    ${source.number} AS number, left(${source.title}, ${MAX_NAME_LENGTH}) AS title,
    ${source.status} AS status, ${source.date} AS date,
    ${buildSiteReference(`${source.alias}.site_id`)} AS site`;
}

/** `FROM ... WHERE ...` for the rows of `source` that the actor may read. */
export function buildVisibleRowsClause({ actor }: RequestContext, source: RecordSource): Sql {
  const alias = raw(source.alias);
  return sql`FROM ${raw(source.tableName)} ${alias}
    WHERE ${alias}.org_id = ${actor.orgId} AND ${source.visibilityCondition}`;
}
