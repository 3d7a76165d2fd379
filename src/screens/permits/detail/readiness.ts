import i18next from 'i18next';
import type { Permit, PermitReadinessItem } from '../../../api/generated/lanyard.schemas';
import type { Formatters } from '../../../i18n/formatters';
import { formatGasReading } from '../checks/gas-readings';
import { formatUserNames } from '../permit-wording';

export type ReadinessFix =
  | { action: 'recordGasTest' | 'recordHeightCheck' | 'assignAttendant' | 'assignFireWatch' }
  | { action: 'openJha' | 'openScaffold'; recordId: string };

interface LineContent {
  title: string;
  detail: string;
  /** Absent when the user can do nothing about the line. */
  fix?: ReadinessFix & { label: string };
}

export interface ReadinessLine extends LineContent {
  key: string;
  status: 'met' | 'waiting' | 'failed';
}

interface ReadinessContext {
  permit: Permit;
  userId: string;
  now: number;
  formatters: Formatters;
}

type Describer = (item: PermitReadinessItem, context: ReadinessContext) => LineContent;

const FAILED_STATES: PermitReadinessItem['state'][] = ['failed', 'red', 'dismantled', 'ended'];

const joinParts = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

const describeTimeWindow: Describer = ({ state }, { permit, formatters }) => {
  if (state === 'ended')
    return {
      title: i18next.t('permits.readiness.ended'),
      detail: formatters.formatDateTime(permit.end),
    };
  return {
    title: i18next.t(
      state === 'met' ? 'permits.readiness.started' : 'permits.readiness.notStarted',
    ),
    detail: formatters.formatDateTime(permit.start),
  };
};

const describeScaffold: Describer = ({ state, recordId }, { permit, formatters }) => {
  const scaffold = permit.scaffolds.find(({ id }) => id === recordId);
  const tagState = state === 'met' || state === 'red' || state === 'dismantled' ? state : 'overdue';
  const inspectedAt = scaffold?.lastInspectedAt;
  return {
    title: i18next.t(`permits.readiness.scaffold.${tagState}`, { tag: scaffold?.tag }),
    detail:
      tagState === 'met' && inspectedAt
        ? i18next.t('permits.readiness.inspectedAt', {
            time: formatters.formatDateTime(inspectedAt),
          })
        : i18next.t(
            tagState === 'dismantled'
              ? 'permits.readiness.needsNewPermit'
              : 'permits.readiness.needsInspection',
          ),
    fix: scaffold && {
      action: 'openScaffold',
      recordId: scaffold.id,
      label: i18next.t('permits.actions.openScaffold'),
    },
  };
};

const describeJha: Describer = ({ state }, { permit: { jha } }) => ({
  title: i18next.t(
    state === 'met' ? 'permits.readiness.jhaSigned' : 'permits.readiness.jhaUnsigned',
  ),
  detail: i18next.t('permits.readiness.jhaSignatures', {
    number: jha?.number,
    signedCount: jha?.signedCount,
    crewCount: jha?.crewCount,
  }),
  fix: jha?.isVisible
    ? { action: 'openJha', recordId: jha.id, label: i18next.t('permits.actions.openJha') }
    : undefined,
});

/** Only a check by someone other than its recorder supersedes a failed one. */
export function hasOwnFailedHeightCheck(permit: Permit, userId: string): boolean {
  const [check] = permit.heightChecks;
  return check !== undefined && !check.passed && check.recorder.id === userId;
}

function describeHeightFix({
  permit,
  userId,
}: ReadinessContext): Pick<LineContent, 'fix'> & { hint: string | false } {
  if (hasOwnFailedHeightCheck(permit, userId))
    return { hint: i18next.t('permits.readiness.needsOtherRecorder') };
  if (!permit.allowedActions.includes('recordHeightCheck')) return { hint: false };
  const label = i18next.t(
    permit.heightChecks.length > 0
      ? 'permits.actions.redoHeightCheck'
      : 'permits.actions.recordHeightCheck',
  );
  return { hint: false, fix: { action: 'recordHeightCheck', label } };
}

const describeHeightCheck: Describer = ({ state }, context) => {
  const [check] = context.permit.heightChecks;
  const { fix, hint } = describeHeightFix(context);
  if (!check)
    return {
      title: i18next.t('permits.readiness.heightCheckMissing'),
      detail: i18next.t('permits.readiness.heightCheckHint'),
      fix,
    };
  if (state === 'met') {
    return {
      title: i18next.t('permits.readiness.heightCheckPassed'),
      detail: joinParts(
        check.recorder.displayName,
        context.formatters.formatDateTime(check.capturedAt),
      ),
    };
  }
  const faults = check.checks
    .filter(({ ok }) => !ok)
    .map(({ label, comment }) => comment || i18next.t(`permits.height.checks.${label}.name`));
  return {
    title: i18next.t('permits.readiness.heightCheckFailed', { count: faults.length }),
    detail: joinParts(...faults, hint),
    fix,
  };
};

const describeFitness: Describer = ({ state }, context) => {
  const { heightChecks, crewWithoutFitness } = context.permit;
  const { fix, hint } = describeHeightFix(context);
  const formatDeclaredNames = (fitness: 'fit' | 'unfit') =>
    formatUserNames(
      (heightChecks[0]?.declarations ?? [])
        .filter((declaration) => declaration.fitness === fitness)
        .map(({ user }) => user),
    );
  if (state === 'met')
    return {
      title: i18next.t('permits.readiness.fitnessDeclared'),
      detail: formatDeclaredNames('fit'),
    };
  if (state === 'failed')
    return {
      title: i18next.t('permits.readiness.unfit'),
      detail: joinParts(formatDeclaredNames('unfit'), hint),
      fix,
    };
  return {
    title: i18next.t('permits.readiness.fitnessMissing'),
    detail: formatUserNames(crewWithoutFitness),
    fix,
  };
};

function describeStandby(role: 'attendant' | 'fireWatch', permit: Permit): LineContent {
  const user = permit[role];
  const action = role === 'attendant' ? 'assignAttendant' : 'assignFireWatch';
  return {
    title: i18next.t(`permits.readiness.${role}.${user ? 'named' : 'missing'}`),
    detail: user?.displayName ?? i18next.t(`permits.readiness.${role}.duty`),
    fix: permit.allowedActions.includes('assignStandby')
      ? { action, label: i18next.t(`permits.actions.${action}`) }
      : undefined,
  };
}

const describeGasTest: Describer = ({ state }, { permit, formatters }) => {
  const [test] = permit.gasTests;
  const canRecord = permit.allowedActions.includes('recordGasTest');
  const fix: LineContent['fix'] = canRecord
    ? { action: 'recordGasTest', label: i18next.t('permits.actions.recordGasTest') }
    : undefined;
  const hint = !canRecord && i18next.t('permits.readiness.needsGasTester');
  if (!test)
    return {
      title: i18next.t('permits.readiness.gasMissing'),
      detail: hint || i18next.t('permits.gas.validity'),
      fix,
    };
  if (state === 'failed') {
    const readings = test.failedReadings.map((name) => formatGasReading(name, test, formatters));
    return {
      title: i18next.t('permits.readiness.gasFailed'),
      detail: joinParts(...readings, hint),
      fix,
    };
  }
  const time = formatters.formatTime(permit.gasTestDueAt ?? test.capturedAt);
  return state === 'met'
    ? {
        title: i18next.t('permits.readiness.gasPassed'),
        detail: i18next.t('permits.readiness.gasValidUntil', { time }),
        fix,
      }
    : {
        title: i18next.t('permits.readiness.gasOverdue'),
        detail: joinParts(i18next.t('permits.readiness.gasLapsedAt', { time }), hint),
        fix,
      };
};

const DESCRIBERS: Record<PermitReadinessItem['kind'], Describer> = {
  time_window: describeTimeWindow,
  scaffold: describeScaffold,
  jha: describeJha,
  height_check: describeHeightCheck,
  fitness: describeFitness,
  attendant: (_item, { permit }) => describeStandby('attendant', permit),
  fire_watch: (_item, { permit }) => describeStandby('fireWatch', permit),
  gas_test: describeGasTest,
};

/** A gas test lapses while the permit is cached, so a cached `met` is checked against `now`. */
function applyGasTestExpiry(
  item: PermitReadinessItem,
  { permit, now }: ReadinessContext,
): PermitReadinessItem {
  const hasLapsed = permit.gasTestDueAt !== null && Date.parse(permit.gasTestDueAt) <= now;
  return item.kind === 'gas_test' && item.state === 'met' && hasLapsed
    ? { ...item, state: 'overdue' }
    : item;
}

/** Words each readiness item of the permit, with the action that fixes it. */
export function listReadinessLines(context: ReadinessContext): ReadinessLine[] {
  return context.permit.readiness.map((storedItem) => {
    const item = applyGasTestExpiry(storedItem, context);
    const unmetStatus = FAILED_STATES.includes(item.state) ? 'failed' : 'waiting';
    return {
      key: `${item.kind}.${item.recordId}`,
      status: item.state === 'met' ? 'met' : unmetStatus,
      ...DESCRIBERS[item.kind](item, context),
    };
  });
}
