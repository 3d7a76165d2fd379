import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createInspectionFixture } from '../../../test/inspection-fixtures.ts';
import { pool } from '../../../test/test-server.ts';

const ORIGINAL_RESULTS = ['pass', 'pass', 'pass', 'fail', 'na'];

async function createSubmittedInspection() {
  const fixture = await createInspectionFixture();
  const { body: inspection } = await fixture.submitInspection(ORIGINAL_RESULTS);
  const path = `/inspections/${inspection.id}`;
  const returnInspection = () =>
    fixture.reviewer.post(`${path}/return`, { comment: 'Check item 5' });
  const resubmitInspection = (results = ORIGINAL_RESULTS, user = fixture.inspector) =>
    user.post(`${path}/resubmit`, { answers: fixture.buildAnswers(results) });
  return { ...fixture, inspection, path, returnInspection, resubmitInspection };
}

describe('reviewing an inspection', () => {
  it('records the reviewer who accepts it', async () => {
    const { reviewer, path } = await createSubmittedInspection();

    const { body } = await reviewer.post(`${path}/accept`, {});

    expect(body).toMatchObject({
      status: 'accepted',
      reviewer: { id: reviewer.id },
      allowedActions: [],
    });
  });

  it('offers the review to a reviewer and not to the inspector', async () => {
    const { inspection, reviewer, path } = await createSubmittedInspection();

    const { body } = await reviewer.get(path);

    expect([body.allowedActions, inspection.allowedActions]).toEqual([['accept', 'return'], []]);
  });

  it('returns 403 when the inspector reviews it', async () => {
    const { inspector, path } = await createSubmittedInspection();

    const response = await inspector.post(`${path}/accept`, {});

    expect(response).toMatchObject({ status: 403, body: { code: 'OWN_RECORD' } });
  });

  it('returns 400 for a return without a comment', async () => {
    const { reviewer, path } = await createSubmittedInspection();

    const response = await reviewer.post(`${path}/return`, { comment: ' ' });

    expect(response.status).toBe(400);
  });

  it("shows a return's comment to the inspector, who may resubmit", async () => {
    const { inspector, path, returnInspection } = await createSubmittedInspection();
    await returnInspection();

    const { body } = await inspector.get(path);

    expect(body).toMatchObject({
      status: 'returned',
      reviewComment: 'Check item 5',
      allowedActions: ['resubmit'],
    });
  });

  it('notifies the inspector of a return', async () => {
    const { organization, inspector, returnInspection } = await createSubmittedInspection();

    await returnInspection();

    expect(await organization.listNotifications(inspector)).toMatchObject([
      { title: 'Inspection INS-0001 returned' },
    ]);
  });

  it('applies one of two concurrent reviews', async () => {
    const { reviewer, path, returnInspection } = await createSubmittedInspection();

    const responses = await Promise.all([reviewer.post(`${path}/accept`, {}), returnInspection()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('POST /inspections/{id}/resubmit', () => {
  it('creates no second task for an item that still fails', async () => {
    const { inspection, returnInspection, resubmitInspection } = await createSubmittedInspection();
    await returnInspection();

    const { body } = await resubmitInspection();

    expect(body).toMatchObject({ status: 'in_review', tasks: inspection.tasks });
  });

  it('creates one task for a new fail, also when sent twice at once', async () => {
    const { inspector, path, returnInspection, resubmitInspection } =
      await createSubmittedInspection();
    await returnInspection();

    await Promise.all(
      [1, 2].map(() => resubmitInspection(['pass', 'pass', 'pass', 'fail', 'fail'])),
    );

    const { body } = await inspector.get(path);
    expect([body.tasks.length, body.compliancePercent]).toEqual([2, 60]);
  });

  it('reuses the task of an item that passed in between', async () => {
    const { inspection, returnInspection, resubmitInspection } = await createSubmittedInspection();
    await returnInspection();
    await resubmitInspection(['pass', 'pass', 'pass', 'pass', 'na']);
    await returnInspection();

    const { body } = await resubmitInspection();

    expect(body.tasks).toEqual(inspection.tasks);
  });

  it('replaces a deleted task of an item that still fails', async () => {
    const { inspection, returnInspection, resubmitInspection } = await createSubmittedInspection();
    await returnInspection();
    await pool.execute(sql`DELETE FROM tasks WHERE source_id = ${inspection.id}`);

    const { body } = await resubmitInspection();

    expect(body.tasks).toMatchObject([{ id: body.answers[3].taskId }]);
  });

  it('records each changed result in the timeline', async () => {
    const { returnInspection, resubmitInspection } = await createSubmittedInspection();
    await returnInspection();

    const { body } = await resubmitInspection(['pass', 'pass', 'pass', 'fail', 'pass']);

    expect(body.auditEvents.at(-1)).toMatchObject({
      action: 'resubmitted',
      changes: [{ field: 'item.5', from: 'na', to: 'pass' }],
    });
  });

  it('notifies only the reviewer who returned it', async () => {
    const { organization, reviewer, returnInspection, resubmitInspection } =
      await createSubmittedInspection();
    const otherReviewer = await organization.createUser({ roles: ['manager'] });
    await returnInspection();

    await resubmitInspection();

    expect(await organization.listNotifications(reviewer)).toHaveLength(2);
    expect(await organization.listNotifications(otherReviewer)).toEqual([]);
  });

  it('returns 409 unless it was returned', async () => {
    const { resubmitInspection } = await createSubmittedInspection();

    const response = await resubmitInspection();

    expect(response.status).toBe(409);
  });

  it('returns 403 for another inspector', async () => {
    const { organization, returnInspection, resubmitInspection } =
      await createSubmittedInspection();
    const otherInspector = await organization.createUser({ roles: ['safety_officer'] });
    await returnInspection();

    const response = await resubmitInspection(ORIGINAL_RESULTS, otherInspector);

    expect(response.status).toBe(403);
  });
});
