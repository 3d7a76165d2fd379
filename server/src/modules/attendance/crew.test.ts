import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';

async function createCrew() {
  const organization = await createAttendanceOrganization();
  const colleague = await organization.createTeamMember();
  const clockCrew = (direction, users, fields) =>
    organization.supervisor.post('/attendance/clock-crew', {
      direction,
      siteId: organization.site.id,
      userIds: users.map((user) => user.id),
      ...fields,
    });
  return { ...organization, colleague, clockCrew };
}

describe('POST /attendance/clock-crew', () => {
  it('clocks several users in and records who did it', async () => {
    const { worker, colleague, clockCrew } = await createCrew();

    const { body } = await clockCrew('in', [worker, colleague]);

    const expectedRecord = { inEvidence: { recordedBy: { displayName: 'Meera' }, position: null } };
    expect(body).toMatchObject({ records: [expectedRecord, expectedRecord], skipped: [] });
  });

  it('closes a record that the user opened', async () => {
    const { worker, clockAt, setLocalTime, clockCrew } = await createCrew();
    await clockAt('03-01T06:00', worker, 'in');
    setLocalTime('03-01T14:00');

    const { body } = await clockCrew('out', [worker]);

    expect(body.records).toMatchObject([
      {
        clockOut: getTimestamp('03-01T14:00'),
        outEvidence: { recordedBy: { displayName: 'Meera' } },
      },
    ]);
  });

  it('skips a user who is already clocked in', async () => {
    const { worker, colleague, clockAt, clockCrew } = await createCrew();
    await clockAt('03-01T06:00', worker, 'in');

    expect((await clockCrew('in', [worker, colleague])).body).toMatchObject({
      records: [{ userId: colleague.id }],
      skipped: [{ user: { id: worker.id }, code: 'ALREADY_CLOCKED_IN' }],
    });
  });

  it('skips a user whose closed record overlaps a delayed event', async () => {
    const { worker, colleague, recordShift, clockCrew } = await createCrew();
    await recordShift(worker, '03-01T06:00', '03-01T14:00');

    const { body } = await clockCrew('in', [worker, colleague], {
      capturedAt: getTimestamp('03-01T07:00'),
    });

    expect(body).toMatchObject({
      records: [{ userId: colleague.id, inEvidence: { recordedOffline: true } }],
      skipped: [{ code: 'ATTENDANCE_OVERLAP' }],
    });
  });

  it('notifies a user once, even when listed twice', async () => {
    const { worker, clockCrew, listNotifications } = await createCrew();

    const { body } = await clockCrew('in', [worker, worker]);

    expect(await listNotifications(worker)).toMatchObject([
      { title: 'Meera clocked you in', body: '1 March at 09:15', recordId: body.records[0].id },
    ]);
  });

  it('returns 403 when the supervisor lists herself', async () => {
    const { supervisor, clockCrew } = await createCrew();

    expect(await clockCrew('in', [supervisor])).toMatchObject({
      status: 403,
      body: { code: 'OWN_RECORD' },
    });
  });

  it('returns 422 for a user of another site', async () => {
    const { createUser, createSite, clockCrew } = await createCrew();
    const otherUser = await createUser({ sites: [await createSite()] });

    expect((await clockCrew('in', [otherUser])).body.code).toBe('USER_NOT_AT_SITE');
  });
});
