import { MODULE_IDS } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { requireCurrentVersion, ValidationError } from '../../errors/api-error.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import {
  isDatabaseTimezone,
  lockOrganization,
  selectOrganizationDetail,
  updateOrganization,
} from './queries.ts';
import { ShiftSchema, type Organization, type OrganizationChanges } from './schemas.ts';

function getAuditValues(organization: Organization) {
  const { id, version, disabledModules, shiftTimes, gasLimits, ...settings } = organization;
  const shiftEntries = Object.entries(shiftTimes).map(
    ([shift, { start, end }]) => [`shift${shift}`, `${start}–${end}`] as const,
  );
  const moduleEntries = MODULE_IDS.map(
    (moduleId) => [`modules.${moduleId}`, !disabledModules.includes(moduleId)] as const,
  );
  return {
    ...settings,
    ...gasLimits,
    ...Object.fromEntries(shiftEntries),
    ...Object.fromEntries(moduleEntries),
  };
}

function validateShiftTimes({ shiftTimes }: Organization): void {
  for (const shift of ShiftSchema.options) {
    const { start, end } = shiftTimes[shift];
    if (start === end) {
      throw new ValidationError(
        'SHIFT_HAS_NO_DURATION',
        `start (${start}) of shift (${shift}) equals its end`,
        { field: `shiftTimes.${shift}.end`, shift },
      );
    }
  }
}

function validateGasLimits({ gasLimits }: Organization): void {
  const orderedPairs = [
    ['oxygenMinPercent', 'oxygenMaxPercent'],
    ['hotWorkFlammablesMaxPercentLel', 'flammablesMaxPercentLel'],
  ] as const;
  for (const [lower, upper] of orderedPairs) {
    if (gasLimits[lower] > gasLimits[upper]) {
      throw new ValidationError(
        'GAS_LIMITS_INCONSISTENT',
        `${lower} (${gasLimits[lower]}) exceeds ${upper} (${gasLimits[upper]})`,
        { field: `gasLimits.${lower}`, maximum: gasLimits[upper] },
      );
    }
  }
}

export async function editOrganization(context: RequestContext, edits: OrganizationChanges) {
  const { database } = context;
  const { timezone } = edits;
  if (timezone !== undefined && !(await isDatabaseTimezone(database, timezone))) {
    throw new ValidationError('UNKNOWN_TIMEZONE', `PostgreSQL has no timezone (${timezone})`, {
      field: 'timezone',
    });
  }

  const current = await lockOrganization(context);
  requireCurrentVersion(edits.version, current.version);
  const disabledModules = [...new Set(edits.disabledModules ?? current.disabledModules)];
  const edited = { ...current, ...edits, disabledModules };
  validateShiftTimes(edited);
  validateGasLimits(edited);

  const changes = listFieldChanges(getAuditValues(current), getAuditValues(edited));
  if (changes.length > 0) {
    await updateOrganization(database, edited);
    await insertAuditEvents(context, [
      { recordType: 'organization', recordId: current.id, action: 'updated', changes },
    ]);
  }
  return selectOrganizationDetail(context);
}
