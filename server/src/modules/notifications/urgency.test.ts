import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createMusterFixtures } from '../../../test/muster-fixtures.ts';
import { insertNotification } from '../../../test/notification-fixtures.ts';
import { createPermitFixtures } from '../../../test/permit-fixtures.ts';
import { createIncidentScenario } from '../../../test/safety-fixtures.ts';
import { createTestOrganization } from '../../../test/test-organization.ts';

async function listUrgentTitles(user) {
  const { items } = (await user.get('/notifications')).body;
  return items.filter(({ isUrgent }) => isUrgent).map(({ title }) => title);
}

describe('isUrgent', () => {
  it("marks a suspension and none of the permit's other notifications", async () => {
    const site = await createPermitFixtures();

    await site.suspendPermit(await site.createActivePermit());

    expect(await listUrgentTitles(site.requester)).toEqual(['Stop work: PTW-0001 is suspended']);
  });

  it('ends when the permit is resumed', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);

    await site.resumePermit(permit);

    expect(await listUrgentTitles(site.requester)).toEqual([]);
  });

  it('marks only the latest of two suspensions', async () => {
    const site = await createPermitFixtures();
    const permit = await site.createActivePermit();
    await site.suspendPermit(permit);
    await site.resumePermit(permit);
    site.setTime('10:00');

    await site.suspendPermit(permit);

    expect(await listUrgentTitles(site.requester)).toHaveLength(1);
  });

  it('marks a red tag', async () => {
    const site = await createPermitFixtures();

    await site.tagScaffoldRed(await site.createScaffold({ tag: 'SC-1' }));

    expect(await listUrgentTitles(site.supervisor)).toEqual(['Scaffold SC-1 is red-tagged']);
  });

  it('marks the start of a muster', async () => {
    const site = await createMusterFixtures();

    await site.startMuster({ kind: 'emergency' });

    expect(await listUrgentTitles(site.requester)).toEqual([
      expect.stringContaining('Emergency muster'),
    ]);
  });

  it('marks a serious incident and not a minor one', async () => {
    const { reportIncident, officer } = await createIncidentScenario();

    await reportIncident({ severity: 3 });
    await reportIncident({ severity: 4 });

    expect(await listUrgentTitles(officer)).toEqual(['New incident INC-0002']);
  });
});

describe('an urgent notification on Home, after three routine ones', () => {
  async function createNotifiedUser() {
    const organization = await createTestOrganization();
    const user = await organization.createUser();
    const urgentId = await insertNotification(organization, user, 'Stop', { is_urgent: true });
    for (const title of ['First', 'Second', 'Third']) {
      await insertNotification(organization, user, title);
    }
    const listHomeTitles = async () =>
      (await user.get('/home')).body.notifications.items.map(({ title }) => title);
    return { organization, user, urgentId, listHomeTitles };
  }

  it('stays while it is unread', async () => {
    const { listHomeTitles } = await createNotifiedUser();

    expect(await listHomeTitles()).toEqual(['Third', 'Second', 'First', 'Stop']);
  });

  it('leaves once it is read', async () => {
    const { user, urgentId, listHomeTitles } = await createNotifiedUser();

    await user.post(`/notifications/${urgentId}/read`);

    expect(await listHomeTitles()).not.toContain('Stop');
  });

  it('leaves after 24 hours', async () => {
    const { organization, listHomeTitles } = await createNotifiedUser();

    organization.setTime(addHours(organization.dependencies.getCurrentTime(), 24).toISOString());

    expect(await listHomeTitles()).not.toContain('Stop');
  });
});
