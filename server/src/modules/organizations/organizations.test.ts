import { describe, expect, it } from 'vitest';
import { createAdministeredOrganization } from '../../../test/administration-fixtures.ts';
import { getSetupHomeSummary } from './home.ts';

async function createSettingsFixture() {
  const organization = await createAdministeredOrganization();
  const { body: settings } = await organization.admin.get('/organization');
  const patchSettings = (edits) =>
    organization.admin.patch('/organization', { version: 1, ...edits });
  return { ...organization, settings, patchSettings };
}

describe('PATCH /organization', () => {
  it('stores every setting', async () => {
    const { settings, patchSettings } = await createSettingsFixture();
    const edits = {
      name: 'Nordvik',
      timezone: 'Europe/Oslo',
      shiftTimes: { ...settings.shiftTimes, A: { start: '07:00', end: '15:00' } },
      openRecordHours: 20,
      scaffoldValidityDays: 14,
      gasLimits: { ...settings.gasLimits, hydrogenSulphideMaxPpm: 5 },
    };

    const { body } = await patchSettings(edits);

    expect(body).toMatchObject({ ...edits, version: 2 });
  });

  it('switches a module off for the next request', async () => {
    const { admin, patchSettings } = await createSettingsFixture();

    await patchSettings({ disabledModules: ['attendance'] });

    expect((await admin.post('/attendance/clock', {})).body.code).toBe('MODULE_DISABLED');
  });

  it('audits each changed value', async () => {
    const { patchSettings } = await createSettingsFixture();

    const { body } = await patchSettings({ disabledModules: ['leave', 'leave'] });

    expect(body.auditEvents.at(-1).changes).toEqual([
      { field: 'modules.leave', from: true, to: false },
    ]);
  });

  it('rejects a timezone that Intl accepts and PostgreSQL does not list', async () => {
    const { patchSettings } = await createSettingsFixture();

    const { body } = await patchSettings({ timezone: 'Europe/OSLO' });

    expect(body.code).toBe('UNKNOWN_TIMEZONE');
  });

  it('rejects a shift that ends when it starts', async () => {
    const { settings, patchSettings } = await createSettingsFixture();
    const shiftTimes = { ...settings.shiftTimes, B: { start: '14:00', end: '14:00' } };

    const { body } = await patchSettings({ shiftTimes });

    expect(body).toMatchObject({ code: 'SHIFT_HAS_NO_DURATION', details: { shift: 'B' } });
  });

  it('rejects an oxygen minimum above the maximum', async () => {
    const { settings, patchSettings } = await createSettingsFixture();

    const { body } = await patchSettings({
      gasLimits: { ...settings.gasLimits, oxygenMinPercent: 25 },
    });

    expect(body.code).toBe('GAS_LIMITS_INCONSISTENT');
  });

  it('accepts one of two concurrent edits of the same version', async () => {
    const { patchSettings } = await createSettingsFixture();

    const responses = await Promise.all(['A', 'B'].map((name) => patchSettings({ name })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('GET /timezones', () => {
  it('lists names with their offset', async () => {
    const { admin } = await createAdministeredOrganization();

    const { body } = await admin.get('/timezones');

    expect(body.items).toContainEqual({ name: 'Asia/Kolkata', utcOffsetMinutes: 330 });
  });
});

describe('getSetupHomeSummary', () => {
  async function listRemainingSteps({ admin, orgId, dependencies }) {
    const { body: organization } = await admin.get('/organization');
    const actor = { id: admin.id, orgId };
    const now = dependencies.getCurrentTime();
    const { steps } = await getSetupHomeSummary({
      database: dependencies.pool,
      organization,
      actor,
      now,
    });
    return steps.filter((step) => !step.isDone).map((step) => step.id);
  }

  it('lists the steps that remain after the first site', async () => {
    const organization = await createAdministeredOrganization();

    expect(await listRemainingSteps(organization)).toEqual([
      'addUsers',
      'assignApprover',
      'setLeaveBalances',
      'issuePasswords',
    ]);
  });

  it('keeps the password step while a user has none', async () => {
    const organization = await createAdministeredOrganization();
    await organization.disableModule('leave');
    await organization.createUser({ roles: ['supervisor'] });

    expect(await listRemainingSteps(organization)).toEqual(['issuePasswords']);
  });
});
