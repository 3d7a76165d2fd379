import { describe, expect, it } from 'vitest';
import { createInspectionFixture } from '../../../test/inspection-fixtures.ts';

async function createScheduleFixture() {
  const fixture = await createInspectionFixture();
  const { organization, inspector, template } = fixture;
  const createSchedule = (fields = {}) =>
    inspector.post('/inspection-schedules', {
      siteId: organization.site.id,
      templateId: template.id,
      inspectorId: inspector.id,
      frequency: 'weekly',
      startDate: '2027-03-01',
      ...fields,
    });
  const listSchedules = async () => (await inspector.get('/inspection-schedules')).body.items;
  return { ...fixture, createSchedule, listSchedules };
}

describe('inspection schedules', () => {
  it.each([
    ['2027-03-02', 'upcoming'],
    ['2027-03-01', 'due'],
    ['2027-02-28', 'overdue'],
  ])('reads a start date of %s as %s on 1 March', async (startDate, expectedState) => {
    const { createSchedule } = await createScheduleFixture();

    const { body } = await createSchedule({ startDate });

    expect(body).toMatchObject({ dueDate: startDate, state: expectedState });
  });

  it('moves to the next occurrence after an inspection on the local due date', async () => {
    const { organization, createSchedule, listSchedules, submitInspection } =
      await createScheduleFixture();
    organization.setTime('2027-03-01T02:00:00+05:30');
    await createSchedule();

    await submitInspection();

    expect(await listSchedules()).toMatchObject([{ dueDate: '2027-03-08', state: 'upcoming' }]);
  });

  it('returns 422 for an inspector who may not run inspections', async () => {
    const { worker, createSchedule } = await createScheduleFixture();

    const { body } = await createSchedule({ inspectorId: worker.id });

    expect(body.code).toBe('INSPECTOR_NOT_ELIGIBLE');
  });

  it('returns 409 for a second schedule of one checklist at a site', async () => {
    const { createSchedule } = await createScheduleFixture();
    await createSchedule();

    const { body } = await createSchedule({ frequency: 'daily' });

    expect(body.code).toBe('INSPECTION_SCHEDULE_EXISTS');
  });

  it('notifies the inspector to whom it is reassigned', async () => {
    const { organization, inspector, createSchedule } = await createScheduleFixture();
    const colleague = await organization.createUser({ roles: ['safety_officer'] });
    const { body } = await createSchedule();

    await inspector.patch(`/inspection-schedules/${body.id}`, {
      version: 1,
      inspectorId: colleague.id,
    });

    expect(await organization.listNotifications(colleague)).toMatchObject([
      { body: 'Site walk at Main site, every week' },
    ]);
  });

  it('deletes a schedule', async () => {
    const { inspector, createSchedule, listSchedules } = await createScheduleFixture();
    const { body } = await createSchedule();

    await inspector.delete(`/inspection-schedules/${body.id}`);

    expect(await listSchedules()).toEqual([]);
  });

  it('returns 403 for a change from another site', async () => {
    const { organization, createSchedule } = await createScheduleFixture();
    const sites = [await organization.createSite()];
    const otherSiteOfficer = await organization.createUser({ roles: ['safety_officer'], sites });
    const { body } = await createSchedule();

    const response = await otherSiteOfficer.delete(`/inspection-schedules/${body.id}`);

    expect(response.status).toBe(403);
  });

  it('hides the schedule of an archived checklist', async () => {
    const { inspector, template, createSchedule, listSchedules } = await createScheduleFixture();
    await createSchedule();

    await inspector.patch(`/checklist-templates/${template.id}`, { version: 1, archived: true });

    expect(await listSchedules()).toEqual([]);
  });

  it('lists the users who may run inspections at the site', async () => {
    const { organization, inspector } = await createScheduleFixture();

    const { body } = await inspector.get(
      `/inspection-schedules/inspectors?siteId=${organization.site.id}`,
    );

    expect(body.items).toEqual([{ id: inspector.id, displayName: inspector.displayName }]);
  });
});

describe('inspections on Home', () => {
  const getSummary = async (user) => (await user.get('/home')).body.inspections;

  it('shows a due checklist to its inspector', async () => {
    const { inspector, createSchedule } = await createScheduleFixture();

    await createSchedule();

    expect(await getSummary(inspector)).toMatchObject({
      dueCount: 1,
      due: [{ templateName: 'Site walk' }],
    });
  });

  it('leaves out a checklist that is not yet due', async () => {
    const { inspector, createSchedule } = await createScheduleFixture();

    await createSchedule({ startDate: '2027-03-02' });

    expect(await getSummary(inspector)).toMatchObject({ dueCount: 0, due: [] });
  });

  it('counts an inspection in review for the reviewer and not for its inspector', async () => {
    const { inspector, reviewer, submitInspection } = await createScheduleFixture();

    await submitInspection();

    expect((await getSummary(reviewer)).reviewCount).toBe(1);
    expect((await getSummary(inspector)).reviewCount).toBe(0);
  });

  it('counts a returned inspection for its inspector', async () => {
    const { inspector, reviewer, submitInspection } = await createScheduleFixture();
    const { body } = await submitInspection();

    await reviewer.post(`/inspections/${body.id}/return`, { comment: 'Add a photo' });

    expect((await getSummary(inspector)).returnedCount).toBe(1);
  });
});
