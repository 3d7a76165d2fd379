import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAttendanceOrganization, getTimestamp } from '../../../test/attendance-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const PATH = '/regularization-requests';

async function createRequester() {
  const organization = await createAttendanceOrganization();
  const { worker, supervisor } = organization;
  const requestCorrection = (
    localIn = '02-26T06:00',
    localOut = '02-26T14:00',
    { user = worker, ...fields } = {},
  ) =>
    user.post(PATH, {
      date: `2027-${localIn.slice(0, 5)}`,
      requestedIn: getTimestamp(localIn),
      requestedOut: getTimestamp(localOut),
      reason: 'Phone battery died',
      ...fields,
    });
  const decideRequest = ({ body }, decision = 'approve', user = supervisor) =>
    user.post(`/approvals/${body.id}/decision`, { decision, comment: 'Checked the gate log' });
  const getDay = async (day = '02-26') => (await worker.get(`/attendance/days/2027-${day}`)).body;
  return { ...organization, requestCorrection, decideRequest, getDay };
}

describe('POST /regularization-requests', () => {
  it('saves a pending request and notifies the supervisor', async () => {
    const { supervisor, requestCorrection, listNotifications } = await createRequester();

    const { body } = await requestCorrection();

    expect(body).toMatchObject({ status: 'pending', hasApprover: true, allowedActions: [] });
    expect(await listNotifications(supervisor)).toMatchObject([{ recordId: body.id }]);
  });

  it('says when nobody else can decide', async () => {
    const { supervisor, requestCorrection } = await createRequester();

    expect(
      (await requestCorrection(undefined, undefined, { user: supervisor })).body.hasApprover,
    ).toBe(false);
  });

  it.each([
    ['REGULARIZATION_TOO_OLD', '01-29T06:00', '01-29T14:00', {}],
    ['REGULARIZATION_DAY_NOT_OVER', '03-01T06:00', '03-01T08:00', {}],
    ['CLOCK_OUT_BEFORE_CLOCK_IN', '02-26T14:00', '02-26T14:00', {}],
    ['REGULARIZATION_IN_FUTURE', '02-28T22:00', '03-01T09:16', {}],
    ['REGULARIZATION_TOO_LONG', '02-26T06:00', '02-27T06:01', {}],
    ['REGULARIZATION_WRONG_DAY', '02-26T06:00', '02-26T14:00', { date: '2027-02-25' }],
  ])('returns 422 %s', async (code, localIn, localOut, fields) => {
    const { requestCorrection } = await createRequester();

    expect(await requestCorrection(localIn, localOut, fields)).toMatchObject({
      status: 422,
      body: { code },
    });
  });

  it('accepts the oldest permitted day from a phone in Los Angeles', async () => {
    const { worker, requestCorrection } = await createRequester();
    const { oldestRegularizationDate } = (await worker.get('/attendance/history')).body;

    const { body } = await requestCorrection(undefined, undefined, {
      date: oldestRegularizationDate,
      requestedIn: '2027-01-29T16:30:00-08:00',
      requestedOut: '2027-01-30T00:30:00-08:00',
    });

    expect(body).toMatchObject({ date: '2027-01-30', requestedIn: getTimestamp('01-30T06:00') });
  });

  it("accepts a clock-in after midnight for the previous day's night shift", async () => {
    const { requestCorrection } = await createRequester();

    expect(
      (await requestCorrection('02-27T00:30', '02-27T06:00', { date: '2027-02-26' })).status,
    ).toBe(200);
  });

  it("returns 409 for times that overlap another day's record", async () => {
    const { worker, recordShift, requestCorrection } = await createRequester();
    await recordShift(worker, '02-27T06:00', '02-27T14:00');

    expect((await requestCorrection('02-26T22:00', '02-27T06:10')).body).toMatchObject({
      code: 'ATTENDANCE_OVERLAP',
      details: { field: 'requestedOut', date: '2027-02-27' },
    });
  });

  it('keeps one of two concurrent requests for a day', async () => {
    const { requestCorrection } = await createRequester();

    const responses = await Promise.all([requestCorrection(), requestCorrection()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns 409 for an id that is in use', async () => {
    const { requestCorrection } = await createRequester();
    const id = randomUUID();
    await requestCorrection('02-25T06:00', '02-25T14:00', { id });

    expect((await requestCorrection('02-26T06:00', '02-26T14:00', { id })).body.code).toBe(
      'DUPLICATE_ID',
    );
  });

  it('stops offering the action while a request is pending', async () => {
    const { requestCorrection, getDay } = await createRequester();

    await requestCorrection();

    expect(await getDay()).toMatchObject({
      regularization: { status: 'pending' },
      allowedActions: [],
    });
  });
});

describe('a forgotten clock-out', () => {
  async function reportForgottenClockOut() {
    const requester = await createRequester();
    const { body: record } = await requester.clockAt('03-01T06:02', requester.worker, 'in');
    requester.setLocalTime('03-01T17:00');
    const request = await requester.requestCorrection('03-01T06:02', '03-01T14:10');
    return { ...requester, record, request };
  }

  it('leaves the headcount when it is reported', async () => {
    const { supervisor } = await reportForgottenClockOut();

    expect((await supervisor.get('/headcount')).body.sites[0].total).toBe(0);
  });

  it('no longer prompts on Home', async () => {
    const { worker } = await reportForgottenClockOut();

    expect((await worker.get('/home')).body.attendance).toMatchObject({
      openRecord: null,
      missedClockOutDate: null,
    });
  });

  it('is replaced on approval, while a later record of the day stays open', async () => {
    const { worker, record, request, clockAt, decideRequest, getDay } =
      await reportForgottenClockOut();
    await clockAt('03-01T19:00', worker, 'in');

    await decideRequest(request);

    expect((await getDay('03-01')).records).toMatchObject([
      { id: record.id, status: 'regularized', clockOut: getTimestamp('03-01T14:10') },
      { clockOut: null, missedClockOut: false },
    ]);
  });

  it('does not block the next clock-in after a later day is regularized', async () => {
    const { worker, clockAt, setLocalTime, requestCorrection, decideRequest } =
      await createRequester();
    await clockAt('02-25T06:00', worker, 'in');
    setLocalTime('02-27T05:00');
    await decideRequest(await requestCorrection('02-26T06:00', '02-26T14:00'));

    const { status } = await clockAt('02-27T06:00', worker, 'in');

    expect(status).toBe(200);
  });
});

describe('deciding a request', () => {
  it('regularizes a day without records, across midnight', async () => {
    const { requestCorrection, decideRequest, getDay } = await createRequester();

    await decideRequest(await requestCorrection('02-26T22:00', '02-27T06:00'));

    expect(await getDay()).toMatchObject({
      status: 'regularized',
      workedMinutes: 480,
      records: [{ shift: 'C' }],
    });
  });

  it('merges the overlapped records and keeps their times in the audit events', async () => {
    const { worker, recordShift, setLocalTime, requestCorrection, decideRequest, getDay } =
      await createRequester();
    await recordShift(worker, '02-26T07:00', '02-26T10:00');
    await recordShift(worker, '02-26T11:00', '02-26T13:00');
    setLocalTime('03-01T09:00');

    await decideRequest(await requestCorrection());

    const { workedMinutes, auditEvents } = await getDay();
    const originalTimes = auditEvents
      .slice(-2)
      .flatMap(({ changes }) => changes.map(({ from }) => from));
    expect(workedMinutes).toBe(480);
    expect(originalTimes).toEqual(
      ['02-26T07:00', '02-26T10:00', '02-26T11:00', '02-26T13:00'].map(getTimestamp),
    );
  });

  it('keeps the original times on the request after approval', async () => {
    const { worker, clockAt, setLocalTime, requestCorrection, decideRequest } =
      await createRequester();
    await clockAt('02-26T06:02', worker, 'in');
    setLocalTime('03-01T09:00');
    const request = await requestCorrection();

    await decideRequest(request);

    expect((await worker.get(`${PATH}/${request.body.id}`)).body.recordedTimes).toMatchObject([
      { clockOut: null, isReplaced: true },
    ]);
  });

  it('leaves the day open to a new request after a rejection', async () => {
    const { requestCorrection, decideRequest, getDay } = await createRequester();

    await decideRequest(await requestCorrection(), 'reject');

    expect(await getDay()).toMatchObject({ records: [], allowedActions: ['regularize'] });
  });

  it('applies one of two concurrent approvals', async () => {
    const { worker, requestCorrection, decideRequest, listNotifications } = await createRequester();
    const request = await requestCorrection();

    const responses = await Promise.all([decideRequest(request), decideRequest(request)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await listNotifications(worker)).toMatchObject([
      { title: 'Your regularization was approved' },
    ]);
  });

  it("returns 409 when another day's record has since overlapped the times", async () => {
    const { requestCorrection, decideRequest } = await createRequester();
    const nightRequest = await requestCorrection('02-26T22:00', '02-27T07:00');
    await decideRequest(await requestCorrection('02-27T06:00', '02-27T14:00'));

    expect((await decideRequest(nightRequest)).body.code).toBe('ATTENDANCE_OVERLAP');
  });

  it("returns 403 for the supervisor's own request", async () => {
    const { supervisor, requestCorrection, decideRequest } = await createRequester();
    const request = await requestCorrection(undefined, undefined, { user: supervisor });

    expect((await decideRequest(request)).status).toBe(403);
  });

  it('returns 403 to the supervisor of another site', async () => {
    const { createUser, createSite, requestCorrection, decideRequest } = await createRequester();
    const otherSupervisor = await createUser({
      roles: ['supervisor'],
      sites: [await createSite()],
    });

    expect(
      (await decideRequest(await requestCorrection(), 'approve', otherSupervisor)).status,
    ).toBe(403);
  });
});

describe('a request on a day of approved leave', () => {
  it('shows the clash to the approver', async () => {
    const { worker, supervisor, insertLeave, requestCorrection } = await createRequester();
    await insertLeave(worker, '02-26');
    const { body } = await requestCorrection();

    expect((await supervisor.get(`${PATH}/${body.id}`)).body).toMatchObject({
      hasLeaveClash: true,
      allowedActions: ['approve', 'reject'],
    });
  });

  it('leaves the balance unchanged', async () => {
    const { worker, insertLeave, requestCorrection, decideRequest } = await createRequester();
    await insertLeave(worker, '02-26');

    const { status } = await decideRequest(await requestCorrection());

    const balances = await pool.queryRows(
      sql`SELECT remaining_days FROM leave_balances WHERE user_id = ${worker.id}`,
    );
    expect({ status, balances }).toEqual({ status: 200, balances: [{ remainingDays: 5 }] });
  });
});

describe('reading requests', () => {
  it("pages through the caller's own requests, latest day first", async () => {
    const { worker, supervisor, requestCorrection } = await createRequester();
    await requestCorrection('02-24T06:00', '02-24T14:00', { user: supervisor });
    await requestCorrection('02-25T06:00', '02-25T14:00');
    await requestCorrection('02-26T06:00', '02-26T14:00');
    const { nextCursor } = (await worker.get(`${PATH}?limit=1`)).body;

    const { body } = await worker.get(`${PATH}?search=battery&cursor=${nextCursor}`);

    expect(body.items).toMatchObject([{ date: '2027-02-25' }]);
  });

  it("returns 403 for a colleague's request", async () => {
    const { createUser, requestCorrection } = await createRequester();
    const { body } = await requestCorrection();
    const colleague = await createUser();

    expect((await colleague.get(`${PATH}/${body.id}`)).status).toBe(403);
  });
});
