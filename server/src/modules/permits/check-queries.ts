import sql, { raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildUserReference } from '../../database/fragments.ts';
import type { CaptureTime } from '../../time/capture-time.ts';
import type { GasReadingName, GasReadings, HeightCheck } from './check-schemas.ts';
import { buildPermitTypeCondition } from './visibility.ts';

/** Puts the gas test in force first: the latest by capture time, and a failure in a tie. */
export const GAS_TEST_ORDER = sql`g.captured_at DESC, g.passed, g.received_at DESC, g.id`;

/**
 * Like `GAS_TEST_ORDER`, but a failure stays first until a later pass by someone who neither
 * recorded it nor was declared unfit in it.
 */
const HEIGHT_CHECK_ORDER = sql`
  NOT h.passed AND NOT EXISTS (
    SELECT FROM height_checks later
    WHERE later.permit_id = h.permit_id AND later.captured_at > h.captured_at
      AND later.passed AND later.recorder_id <> h.recorder_id
      AND NOT h.declarations @> jsonb_build_array(jsonb_build_object(
        'user', jsonb_build_object('id', later.recorder_id), 'fitness', 'unfit'
      ))
  ) DESC,
  h.captured_at DESC, h.passed, h.received_at DESC, h.id
`;

function buildRecordedCheckFields(tableAlias: string): Sql {
  const check = raw(tableAlias);
  return sql`
    'id', ${check}.id, 'permitId', ${check}.permit_id, 'passed', ${check}.passed,
    'comment', ${check}.comment, 'recorder', ${buildUserReference(`${tableAlias}.recorder_id`)},
    'capturedAt', ${check}.captured_at, 'recordedOffline', ${check}.recorded_offline,
    'receivedAt', ${check}.received_at
  `;
}

/** The `GasTest[]` of the permit `p`, as JSON. */
export const GAS_TEST_LIST = sql`(
  SELECT coalesce(json_agg(json_build_object(
    ${buildRecordedCheckFields('g')}, 'oxygenPercent', g.oxygen_percent,
    'flammablesPercentLel', g.flammables_percent_lel,
    'hydrogenSulphidePpm', g.hydrogen_sulphide_ppm, 'carbonMonoxidePpm', g.carbon_monoxide_ppm,
    'failedReadings', g.failed_readings
  ) ORDER BY ${GAS_TEST_ORDER}), '[]')
  FROM gas_tests g WHERE g.permit_id = p.id
)`;

/** The `HeightCheck[]` of the permit `p`, as JSON. */
export const HEIGHT_CHECK_LIST = sql`(
  SELECT coalesce(json_agg(json_build_object(
    ${buildRecordedCheckFields('h')}, 'checks', h.checks, 'declarations', h.declarations,
    'fitnessDeclared', h.fitness_declared
  ) ORDER BY ${HEIGHT_CHECK_ORDER}), '[]')
  FROM height_checks h WHERE h.permit_id = p.id
)`;

/** Selects the `user_id` of each crew member of `p` whom the height check in force omits. */
export const UNDECLARED_CREW_QUERY = sql`
  SELECT crew.user_id FROM permit_crew_members crew
  WHERE crew.permit_id = p.id AND ${buildPermitTypeCondition('work_at_height')}
  EXCEPT
  SELECT (declaration #>> '{user,id}')::uuid FROM jsonb_array_elements((
    SELECT h.declarations FROM height_checks h WHERE h.permit_id = p.id
    ORDER BY ${HEIGHT_CHECK_ORDER} LIMIT 1
  )) declaration
`;

/** The `HeightCheckState` of the permit `p`, or NULL unless it covers work at height. */
export const HEIGHT_CHECK_STATE = sql`(
  CASE WHEN ${buildPermitTypeCondition('work_at_height')} THEN coalesce((
    SELECT CASE
      WHEN NOT in_force.passed THEN 'failed'
      WHEN NOT in_force.fitness_declared OR EXISTS (${UNDECLARED_CREW_QUERY}) THEN 'fitness_missing'
      ELSE 'passed'
    END
    FROM (
      SELECT h.passed, h.fitness_declared FROM height_checks h WHERE h.permit_id = p.id
      ORDER BY ${HEIGHT_CHECK_ORDER} LIMIT 1
    ) in_force
  ), 'missing') END
)`;

interface NewCheckRow extends CaptureTime {
  id: string;
  permitId: string;
  comment: string | null;
}

const CHECK_COLUMNS = sql`
  id, org_id, permit_id, comment, recorder_id, captured_at, recorded_offline, received_at
`;

function buildCheckValues({ actor, now }: RequestContext, check: NewCheckRow): Sql {
  return sql`
    ${check.id}, ${actor.orgId}, ${check.permitId}, ${check.comment}, ${actor.id}, ${check.time},
    ${check.recordedOffline}, ${now}
  `;
}

export async function insertGasTest(
  context: RequestContext,
  test: NewCheckRow & GasReadings & { failedReadings: GasReadingName[] },
): Promise<void> {
  await context.database.execute(sql`
    INSERT INTO gas_tests (
      ${CHECK_COLUMNS}, oxygen_percent, flammables_percent_lel, hydrogen_sulphide_ppm,
      carbon_monoxide_ppm, failed_readings
    )
    VALUES (
      ${buildCheckValues(context, test)}, ${test.oxygenPercent}, ${test.flammablesPercentLel},
      ${test.hydrogenSulphidePpm}, ${test.carbonMonoxidePpm}, ${test.failedReadings}
    )
  `);
}

export async function insertHeightCheck(
  context: RequestContext,
  check: NewCheckRow & Pick<HeightCheck, 'checks' | 'declarations' | 'fitnessDeclared' | 'passed'>,
): Promise<void> {
  await context.database.execute(sql`
    INSERT INTO height_checks (${CHECK_COLUMNS}, checks, declarations, fitness_declared, passed)
    VALUES (
      ${buildCheckValues(context, check)}, ${JSON.stringify(check.checks)},
      ${JSON.stringify(check.declarations)}, ${check.fitnessDeclared}, ${check.passed}
    )
  `);
}
