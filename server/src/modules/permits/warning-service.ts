import { addHours, addMinutes } from 'date-fns';
import sql from 'sql-template-tag';
import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { ServiceContext } from '../../context.ts';
import { getLocalDateTime } from '../../time/dates.ts';
import { buildScaffoldDueTime } from '../scaffolds/visibility.ts';
import { GAS_TEST_ORDER } from './check-queries.ts';
import { createEndingText, createGasTestDueText, createScaffoldDueText } from './messages.ts';
import {
  NOTIFIABLE_PERMIT_COLUMNS,
  notifyPermitRecipients,
  type NotifiablePermit,
} from './notifications.ts';
import { GAS_TEST_VALIDITY_HOURS, isGasTestRequired } from './readiness.ts';
import type { StoredPermit } from './schemas.ts';
import { buildPermitActiveCondition } from './visibility.ts';

const END_WARNING_MINUTES = 30;
const GAS_TEST_WARNING_MINUTES = 15;
const SCAFFOLD_WARNING_HOURS = 2;

type DuePermit = NotifiablePermit & { dueAt: string };

function formatLocalTime({ organization }: ServiceContext, timestamp: string): string {
  return getLocalDateTime(new Date(timestamp), organization.timezone).slice(-5);
}

export async function warnOfEndingPermits(context: ServiceContext): Promise<void> {
  const { database, organization, now } = context;
  const permits = await database.queryRows<DuePermit>(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS}, p.ends_at AS due_at FROM permits p
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)}
      AND p.ends_at <= ${addMinutes(now, END_WARNING_MINUTES)}
  `);
  for (const permit of permits) {
    const text = createEndingText(permit, formatLocalTime(context, permit.dueAt));
    await notifyPermitRecipients(context, permit, text, {
      deduplicationKey: `permitEnd:${permit.id}:${permit.dueAt}`,
    });
  }
}

export async function warnOfDueGasTests(context: ServiceContext): Promise<void> {
  const { database, organization, now } = context;
  const permits = await database.queryRows<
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
  for (const permit of permits.filter(isGasTestRequired)) {
    await notifyPermitRecipients(
      context,
      { id: permit.id, recipientIds: [...permit.recipientIds, permit.testerId] },
      createGasTestDueText(permit, formatLocalTime(context, permit.dueAt)),
      { deduplicationKey: `permitGasTest:${permit.id}:${permit.dueAt}` },
    );
  }
}

export async function warnOfDueScaffolds(context: ServiceContext): Promise<void> {
  const { database, organization, now } = context;
  const dueTime = buildScaffoldDueTime(organization);
  const permits = await database.queryRows<
    DuePermit & { siteId: string; scaffoldId: string; tag: string }
  >(sql`
    SELECT ${NOTIFIABLE_PERMIT_COLUMNS}, p.site_id, sc.id AS scaffold_id, sc.tag,
      ${dueTime} AS due_at
    FROM permits p
    JOIN permit_scaffolds link ON link.permit_id = p.id
    JOIN scaffolds sc ON sc.id = link.scaffold_id
    WHERE p.org_id = ${organization.id} AND ${buildPermitActiveCondition(now)}
      AND ${dueTime} < p.ends_at AND ${dueTime} <= ${addHours(now, SCAFFOLD_WARNING_HOURS)}
  `);
  for (const permit of permits) {
    const inspectorIds = await selectPermissionHolderIds(
      context,
      'scaffolds.inspect',
      permit.siteId,
    );
    await notifyPermitRecipients(
      context,
      { id: permit.id, recipientIds: [...permit.recipientIds, ...inspectorIds] },
      createScaffoldDueText(permit, permit.tag),
      { deduplicationKey: `permitScaffold:${permit.id}:${permit.scaffoldId}:${permit.dueAt}` },
    );
  }
}
