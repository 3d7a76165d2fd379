import { addHours } from 'date-fns';
import type { Organization } from '../organizations/schemas.ts';
import {
  GasReadingNameSchema,
  type GasReadingName,
  type GasReadings,
  type PermitGasLimits,
} from './check-schemas.ts';
import type { PermitScaffold, PermitType, ReadinessItem, StoredPermit } from './schemas.ts';

export const GAS_TEST_VALIDITY_HOURS = 2;

type PermitTypes = Pick<StoredPermit, 'type' | 'additionalTypes'>;
type ReadinessState = ReadinessItem['state'];

export function hasPermitType(permit: PermitTypes, type: PermitType): boolean {
  return permit.type === type || permit.additionalTypes.includes(type);
}

export function isGasTestWaivable(permit: PermitTypes): boolean {
  return hasPermitType(permit, 'hot_work') && !hasPermitType(permit, 'confined_space');
}

export function isGasTestRequired(permit: PermitTypes & { gasTestWaived: boolean }): boolean {
  return isGasTestWaivable(permit)
    ? !permit.gasTestWaived
    : hasPermitType(permit, 'confined_space');
}

/** The strictest limits among the types of `permit`. */
export function getGasLimits({ gasLimits }: Organization, permit: PermitTypes): PermitGasLimits {
  const { hotWorkFlammablesMaxPercentLel, ...limits } = gasLimits;
  if (!hasPermitType(permit, 'hot_work')) return limits;
  const flammablesMaxPercentLel = hasPermitType(permit, 'confined_space')
    ? Math.min(hotWorkFlammablesMaxPercentLel, limits.flammablesMaxPercentLel)
    : hotWorkFlammablesMaxPercentLel;
  return { ...limits, flammablesMaxPercentLel };
}

export function listFailedReadings(
  readings: GasReadings,
  limits: PermitGasLimits,
): GasReadingName[] {
  const isWithinLimit = {
    oxygenPercent:
      readings.oxygenPercent >= limits.oxygenMinPercent &&
      readings.oxygenPercent <= limits.oxygenMaxPercent,
    flammablesPercentLel: readings.flammablesPercentLel < limits.flammablesMaxPercentLel,
    hydrogenSulphidePpm: readings.hydrogenSulphidePpm < limits.hydrogenSulphideMaxPpm,
    carbonMonoxidePpm: readings.carbonMonoxidePpm < limits.carbonMonoxideMaxPpm,
  };
  return GasReadingNameSchema.options.filter((name) => !isWithinLimit[name]);
}

/** When the gas test in force lapses. Null unless `permit` needs a test and has a passing one. */
export function getGasTestDueTime(permit: StoredPermit): Date | null {
  const [gasTest] = permit.gasTests;
  if (!gasTest?.passed || !isGasTestRequired(permit)) return null;
  return addHours(gasTest.capturedAt, GAS_TEST_VALIDITY_HOURS);
}

export function getScaffoldReadiness(scaffold: PermitScaffold): ReadinessState {
  if (scaffold.tagStatus !== 'green') return scaffold.tagStatus;
  return scaffold.isInDate ? 'met' : 'overdue';
}

function getTimeReadiness(permit: StoredPermit, now: Date): ReadinessState {
  if (now < new Date(permit.start)) return 'not_started';
  return now < new Date(permit.end) ? 'met' : 'ended';
}

function getGasReadiness(permit: StoredPermit, limits: PermitGasLimits, now: Date): ReadinessState {
  const [gasTest] = permit.gasTests;
  if (!gasTest) return 'missing';
  // An administrator may have tightened the limits since the test was recorded.
  if (!gasTest.passed || listFailedReadings(gasTest, limits).length > 0) return 'failed';
  return now < addHours(gasTest.capturedAt, GAS_TEST_VALIDITY_HOURS) ? 'met' : 'overdue';
}

function listHeightReadiness(permit: StoredPermit): ReadinessItem[] {
  const [heightCheck] = permit.heightChecks;
  if (!heightCheck) {
    return [
      { kind: 'height_check', state: 'missing', recordId: null },
      { kind: 'fitness', state: 'missing', recordId: null },
    ];
  }
  const areChecksOk = heightCheck.checks.every((check) => check.ok);
  const isAnyoneUnfit = heightCheck.declarations.some(({ fitness }) => fitness === 'unfit');
  const isFitnessComplete = heightCheck.fitnessDeclared && permit.crewWithoutFitness.length === 0;
  const fitnessState = isFitnessComplete ? 'met' : 'missing';
  return [
    { kind: 'height_check', state: areChecksOk ? 'met' : 'failed', recordId: heightCheck.id },
    { kind: 'fitness', state: isAnyoneUnfit ? 'failed' : fitnessState, recordId: heightCheck.id },
  ];
}

/** What must be true before work starts. The detail shows it; activation and resumption need it. */
export function listReadiness(
  permit: StoredPermit,
  { organization, now }: { organization: Organization; now: Date },
): ReadinessItem[] {
  const items: ReadinessItem[] = [];
  const addItem = (kind: ReadinessItem['kind'], state: ReadinessState, recordId?: string) =>
    items.push({ kind, state, recordId: recordId ?? null });
  const { jha, attendant, fireWatch, gasTests } = permit;

  addItem('time_window', getTimeReadiness(permit, now));
  for (const scaffold of permit.scaffolds) {
    addItem('scaffold', getScaffoldReadiness(scaffold), scaffold.id);
  }
  if (jha) addItem('jha', jha.status === 'signed' ? 'met' : 'unsigned', jha.id);
  if (hasPermitType(permit, 'work_at_height')) items.push(...listHeightReadiness(permit));
  if (hasPermitType(permit, 'confined_space')) {
    addItem('attendant', attendant ? 'met' : 'missing', attendant?.id);
  }
  if (hasPermitType(permit, 'hot_work')) {
    addItem('fire_watch', fireWatch ? 'met' : 'missing', fireWatch?.id);
  }
  // A failed test blocks work even where no test was required.
  const gasState = getGasReadiness(permit, getGasLimits(organization, permit), now);
  if (isGasTestRequired(permit) || gasState === 'failed') {
    addItem('gas_test', gasState, gasTests[0]?.id);
  }
  return items;
}
