import { addHours, addMinutes } from 'date-fns';
import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import { buildScaffoldDueTime } from '../scaffolds/visibility.ts';
import { GAS_TEST_ORDER } from './check-queries.ts';
import { NOTIFIABLE_PERMIT_COLUMNS, type NotifiablePermit } from './notifications.ts';
import { GAS_TEST_VALIDITY_HOURS } from './readiness.ts';
import type { StoredPermit } from './schemas.ts';
import { buildPermitActiveCondition } from './visibility.ts';

const END_WARNING_MINUTES = 30;
const GAS_TEST_WARNING_MINUTES = 15;
const SCAFFOLD_WARNING_HOURS = 2;

type DuePermit = NotifiablePermit & { dueAt: string };

export function selectEndingPermits({ database, organization, now }: ServiceContext) {
  return database.queryRows<DuePermit>(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS}, p.ends_at AS due_at FROM permits p
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)}
      AND p.ends_at <= ${addMinutes(now, END_WARNING_MINUTES)}
  `);
}

export function selectPermitsWithDueGasTest({ database, organization, now }: ServiceContext) {
  return database.queryRows<
    DuePermit &
      Pick<StoredPermit, 'type' | 'additionalTypes' | 'gasTestWaived'> & { testerId: string }
  >(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS}, p.type, p.additional_types, p.gas_test_waived,
      in_force.due_at, in_force.recorder_id AS tester_id
    FROM permits p, LATERAL (
      SELECT g.passed, g.recorder_id,
        g.captured_at + make_interval(hours => ${GAS_TEST_VALIDITY_HOURS}) AS due_at
      FROM gas_tests g WHERE g.permit_id = p.id ORDER BY ${GAS_TEST_ORDER} LIMIT 1
    ) in_force
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)} AND in_force.passed
      AND in_force.due_at < p.ends_at
      AND in_force.due_at <= ${addMinutes(now, GAS_TEST_WARNING_MINUTES)}
  `);
}

export function selectPermitsWithDueScaffold({ database, organization, now }: ServiceContext) {
  const dueTime = buildScaffoldDueTime(organization);
  return database.queryRows<DuePermit & { siteId: string; scaffoldId: string; tag: string }>(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS}, p.site_id, sc.id AS scaffold_id, sc.tag,
      ${dueTime} AS due_at
    FROM permits p
    JOIN permit_scaffolds link ON link.permit_id = p.id
    JOIN scaffolds sc ON sc.id = link.scaffold_id
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)}
      AND ${dueTime} < p.ends_at AND ${dueTime} <= ${addHours(now, SCAFFOLD_WARNING_HOURS)}
  `);
}
