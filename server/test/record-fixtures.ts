import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { formatRecordNumber } from '../src/database/record-numbers.ts';
import { pool } from './test-server.ts';

/**
 * Functions that insert one row in any state, for tests that read across modules. Each takes
 * column overrides and returns the row. A row belongs to `owner` at the main site by default.
 */
export async function createRecordFixtures(organization) {
  const owner = await organization.createUser();
  const approver = await organization.createUser();
  const now = organization.dependencies.getCurrentTime();
  const template = await pool.queryRow(sql`
    INSERT INTO checklist_templates (org_id, name, items)
    VALUES (${organization.orgId}, 'Fixture checklist', '[]') RETURNING id
  `);
  let rowCount = 0;

  function defineFixture(tableName, numberPrefix, defaults) {
    return async (columns) => {
      rowCount += 1;
      const row = {
        id: randomUUID(),
        site_id: organization.site.id,
        ...(numberPrefix && { number: formatRecordNumber(numberPrefix, 9000 + rowCount) }),
        ...defaults,
        ...columns,
      };
      await organization.insertRows(tableName, [row]);
      return row;
    };
  }

  const position = { lat: 10, lng: 76 };
  const insertIncident = defineFixture('incidents', 'INC', {
    type: 'near_miss',
    severity: 2,
    occurred_at: now,
    description: 'Incident',
    reporter_id: owner.id,
    created_at: now,
    ...position,
  });

  return {
    owner,
    insertIncident,
    /** An incident with one `injured_persons` row for each of `injuredPersons`. */
    async insertInjury(injuredPersons, columns) {
      const incident = await insertIncident({ type: 'injury', ...columns });
      for (const person of injuredPersons) {
        await organization.insertRows('injured_persons', [{ incident_id: incident.id, ...person }]);
      }
      return incident;
    },
    insertTask: defineFixture('tasks', 'TSK', {
      title: 'Task',
      assignee_id: owner.id,
      creator_id: owner.id,
      due_date: '2027-03-10',
      original_due_date: '2027-03-10',
      priority: 'medium',
      source: 'manual',
      corrective: true,
      created_at: now,
      updated_at: now,
    }),
    insertObservation: defineFixture('observations', null, {
      kind: 'unsafe',
      category: 'housekeeping',
      anonymous: false,
      reporter_id: owner.id,
      observed_on: '2027-03-01',
      observed_at: now,
      ...position,
    }),
    insertInspection: defineFixture('inspections', 'INS', {
      template_id: template.id,
      template_name: 'Checklist',
      inspector_id: owner.id,
      status: 'in_review',
      pass_count: 1,
      fail_count: 0,
      submitted_at: now,
      created_at: now,
    }),
    insertJha: defineFixture('jhas', 'JHA', { job: 'Job', creator_id: owner.id, created_at: now }),
    insertScaffold: defineFixture('scaffolds', null, {
      tag: 'SC-001',
      location: 'Location',
      created_at: now,
    }),
    insertDeviation: defineFixture('deviations', 'DEV', {
      standard: 'Standard',
      justification: 'Justification',
      compensating_controls: 'Controls',
      expiry_date: '2027-06-01',
      requester_id: owner.id,
      approver_id: approver.id,
      created_at: now,
    }),
    insertPermit: defineFixture('permits', 'PTW', {
      type: 'general',
      title: 'Permit',
      location: 'Location',
      starts_at: '2027-03-01T08:00:00+05:30',
      ends_at: '2027-03-01T16:00:00+05:30',
      hazards: [],
      requester_id: owner.id,
      created_at: now,
      ...position,
    }),
    insertAttendanceRecord: defineFixture('attendance_records', null, {
      user_id: owner.id,
      work_date: '2027-03-01',
      shift: 'A',
      clock_in: '2027-03-01T06:00:00+05:30',
    }),
  };
}

/** Inserts one record of each searchable type whose text is `text`, with `columns` on each. */
export async function insertRecordOfEachType(fixtures, text, columns) {
  return {
    task: await fixtures.insertTask({ title: text, ...columns }),
    incident: await fixtures.insertIncident({ description: text, ...columns }),
    permit: await fixtures.insertPermit({ title: text, ...columns }),
    inspection: await fixtures.insertInspection({ template_name: text, ...columns }),
    scaffold: await fixtures.insertScaffold({ location: text, ...columns }),
    jha: await fixtures.insertJha({ job: text, ...columns }),
    deviation: await fixtures.insertDeviation({ standard: text, ...columns }),
    observation: await fixtures.insertObservation({ note: text, ...columns }),
  };
}
