import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createInspectionFixture } from '../../../test/inspection-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const FOUR_PASSES = ['pass', 'pass', 'pass', 'pass'];

function countRecords({ orgId }) {
  return pool.queryRow(sql`
    SELECT (SELECT count(*) FROM inspections WHERE org_id = ${orgId}) AS inspection_count,
      (SELECT count(*) FROM tasks WHERE org_id = ${orgId}) AS task_count
  `);
}

describe('POST /inspections', () => {
  it('gives 75% and one corrective task for 3 pass, 1 fail and 1 N/A', async () => {
    const { submitInspection, template } = await createInspectionFixture();

    const { body } = await submitInspection(['pass', 'pass', 'pass', 'fail', 'na']);

    expect(body).toMatchObject({
      number: 'INS-0001',
      status: 'in_review',
      compliancePercent: 75,
      tasks: [{ id: body.answers[3].taskId, title: template.items[3].text }],
    });
  });

  it.each([
    [['na', 'na', 'na', 'na', 'na'], null],
    [['fail', 'fail', 'na', 'na', 'na'], 0],
    [['pass', 'na', 'na', 'na', 'na'], 100],
    [['pass', 'pass', 'fail', 'na', 'na'], 66.7],
  ])('calculates the compliance of %j as %s', async (results, expectedPercent) => {
    const { submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection(results);

    expect(body.compliancePercent).toBe(expectedPercent);
  });

  it("copies a fail's comment, photo, assignee and due date to its task", async () => {
    const { organization, inspector, worker, submitInspection } = await createInspectionFixture();
    const photo = await organization.createUpload(inspector);
    const fail = {
      result: 'fail',
      comment: 'Blocked',
      photo,
      assigneeId: worker.id,
      dueDate: '2027-03-05',
    };

    const { body } = await submitInspection([fail, ...FOUR_PASSES]);

    const task = await pool.queryRow(sql`
      SELECT description, assignee_id, due_date, upload_id
      FROM tasks JOIN record_photos ON record_id = id WHERE source_id = ${body.id}
    `);
    expect(task).toEqual({
      description: 'Blocked',
      assigneeId: worker.id,
      dueDate: '2027-03-05',
      uploadId: photo,
    });
  });

  it('assigns a task to the inspector, due in a week, by default', async () => {
    const { inspector, submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection();

    expect(body.tasks).toMatchObject([{ assignee: { id: inspector.id }, dueDate: '2027-03-08' }]);
  });

  it('returns 422 naming the unanswered items, and stores nothing', async () => {
    const { organization, template, submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection(['pass', 'fail', 'pass', 'pass']);

    expect(body).toMatchObject({
      code: 'INSPECTION_INCOMPLETE',
      details: { itemIds: [template.items[4].id] },
    });
    expect(await countRecords(organization)).toEqual({ inspectionCount: 0, taskCount: 0 });
  });

  it('returns 422 for an answer to an item that was not sent', async () => {
    const { template, submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection(undefined, { items: template.items.slice(1) });

    expect(body.code).toBe('INSPECTION_UNKNOWN_ITEM');
  });

  it('returns 400 for two answers to one item', async () => {
    const { template, submitInspection } = await createInspectionFixture();

    const response = await submitInspection([
      ...FOUR_PASSES,
      { itemId: template.items[0].id, result: 'fail' },
    ]);

    expect(response.status).toBe(400);
  });

  it('returns 422 for an assignee from outside the site', async () => {
    const { submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection([
      { result: 'fail', assigneeId: randomUUID() },
      ...FOUR_PASSES,
    ]);

    expect(body).toMatchObject({ code: 'USER_NOT_AT_SITE', details: { field: 'answers' } });
  });

  it('keeps the original five items and 75% when the failed item has left the template', async () => {
    const { inspector, template, submitInspection } = await createInspectionFixture();
    await inspector.patch(`/checklist-templates/${template.id}`, {
      version: 1,
      items: template.items.toSpliced(3, 1),
    });

    const { body } = await submitInspection(['pass', 'pass', 'pass', 'fail', 'na']);

    expect(body).toMatchObject({ items: template.items, compliancePercent: 75 });
  });

  it('leaves a submitted inspection unchanged when its template is edited', async () => {
    const { inspector, template, submitInspection } = await createInspectionFixture();
    const { body: submitted } = await submitInspection();
    await inspector.patch(`/checklist-templates/${template.id}`, {
      version: 1,
      name: 'Area walk',
      items: template.items.toSpliced(3, 1),
    });

    const { body } = await inspector.get(`/inspections/${submitted.id}`);

    expect(body).toEqual(submitted);
  });

  it('accepts an inspection whose template was archived after it started', async () => {
    const { inspector, template, submitInspection } = await createInspectionFixture();
    await inspector.patch(`/checklist-templates/${template.id}`, { version: 1, archived: true });

    const response = await submitInspection();

    expect(response.status).toBe(200);
  });

  it('stores one inspection and one task when a lost response is retried twice at once', async () => {
    const { organization, submitInspection } = await createInspectionFixture();
    const headers = { 'Idempotency-Key': randomUUID() };
    const { body } = await submitInspection(undefined, {}, headers);

    const retries = await Promise.all([1, 2].map(() => submitInspection(undefined, {}, headers)));

    expect(retries.map((retry) => retry.body)).toEqual([body, body]);
    expect(await countRecords(organization)).toEqual({ inspectionCount: 1, taskCount: 1 });
  });

  it('dates a delayed inspection by its capture time', async () => {
    const { submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection(undefined, { capturedAt: '2027-02-28T10:00:00.000Z' });

    expect(body).toMatchObject({ submittedAt: '2027-02-28T10:00:00.000Z', recordedOffline: true });
  });

  it('accepts 300 items with a photo on each of 30', async () => {
    const { organization, inspector, submitInspection } = await createInspectionFixture();
    const items = Array.from({ length: 300 }, () => ({
      id: randomUUID(),
      text: 'Item',
      section: null,
    }));
    const photos = await Promise.all(
      items.slice(0, 30).map(() => organization.createUpload(inspector)),
    );
    const answers = items.map(({ id }, index) => ({
      itemId: id,
      result: 'pass',
      photo: photos[index],
    }));

    const { body } = await submitInspection([], { items, answers });

    expect(body.passCount).toBe(300);
  });

  it('notifies the reviewers of the site', async () => {
    const { organization, reviewer, submitInspection } = await createInspectionFixture();

    const { body } = await submitInspection();

    expect(await organization.listNotifications(reviewer)).toMatchObject([
      { recordId: body.id, title: 'Inspection INS-0001 is ready for review' },
    ]);
  });

  it('saves the inspection and says so when nobody else can review it', async () => {
    const { reviewer, submitInspection } = await createInspectionFixture();
    await pool.execute(sql`UPDATE users SET disabled = true WHERE id = ${reviewer.id}`);

    const { body } = await submitInspection();

    expect(body).toMatchObject({ status: 'in_review', hasReviewer: false });
  });

  it("returns 403 at a site that is not the inspector's", async () => {
    const { organization, submitInspection } = await createInspectionFixture();
    const otherSite = await organization.createSite();

    const response = await submitInspection(undefined, { siteId: otherSite.id });

    expect(response.status).toBe(403);
  });

  it('returns 422 at a disabled site', async () => {
    const { organization, submitInspection } = await createInspectionFixture();
    await pool.execute(sql`UPDATE sites SET disabled = true WHERE id = ${organization.site.id}`);

    const { body } = await submitInspection();

    expect(body.code).toBe('SITE_DISABLED');
  });

  it("returns 404 for another organization's template", async () => {
    const { submitInspection } = await createInspectionFixture();
    const other = await createInspectionFixture();

    const response = await submitInspection(undefined, { templateId: other.template.id });

    expect(response.status).toBe(404);
  });
});
