import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GasTest, HeightCheck, Permit } from '../../../api/generated/lanyard.schemas';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../features/use-formatters';
import { formatGasValue, GAS_READING_NAMES } from '../checks/gas-readings';

const FITNESS_TONES = { fit: 'success', unfit: 'danger', not_climbing: 'neutral' } as const;

function getResultAppearance(hasPassed: boolean) {
  return hasPassed
    ? ({ icon: 'checkmark', tone: 'success' } as const)
    : ({ icon: 'close', tone: 'danger' } as const);
}

function GasTestResult({ test }: { test: GasTest }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (
    <RowGroup>
      {GAS_READING_NAMES.map((name) => {
        const hasFailed = test.failedReadings.includes(name);
        return (
          <ListRow
            key={name}
            {...getResultAppearance(!hasFailed)}
            title={t(`permits.gas.readings.${name}`)}
            subtitle={t(hasFailed ? 'permits.gas.outsideLimit' : 'permits.gas.withinLimit')}
            trailing={
              <Text variant="cardTitle">{formatGasValue(name, test[name], formatters)}</Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}

function HeightCheckResult({ check }: { check: HeightCheck }) {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        {check.checks.map(({ label, ok, comment }) => (
          <ListRow
            key={label}
            {...getResultAppearance(ok)}
            title={t(`permits.height.checks.${label}.name`)}
            subtitle={[
              t(ok ? 'permits.height.results.ok' : 'permits.height.results.failed'),
              comment,
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </RowGroup>
      <RowGroup>
        {check.declarations.map(({ user, fitness }) => (
          <ListRow
            key={user.id}
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            trailing={
              <Badge tone={FITNESS_TONES[fitness]} label={t(`permits.height.fitness.${fitness}`)} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

interface CheckSectionProps<Check> {
  title: string;
  /** Names one check, in the title of its sheet. */
  checkName: string;
  /** The check in force is first. */
  checks: Check[];
  renderResult: (check: Check) => ReactNode;
}

function CheckSection<Check extends GasTest | HeightCheck>({
  title,
  checkName,
  checks,
  renderResult,
}: CheckSectionProps<Check>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openSheet = useSheet();
  if (checks.length === 0) return null;

  const formatByline = (check: Check) =>
    `${check.recorder.displayName} · ${formatDateTime(check.capturedAt)}`;
  const formatOutcome = (check: Check) =>
    t(check.passed ? 'permits.checks.passed' : 'permits.checks.failed');

  function showCheck(check: Check) {
    return openSheet({ title: `${checkName} · ${formatOutcome(check)}` }, () => (
      <>
        <Text color="secondary">{formatByline(check)}</Text>
        {check.recordedOffline && (
          <Text variant="caption" color="secondary">
            {t('permits.checks.recordedOffline', { time: formatDateTime(check.receivedAt) })}
          </Text>
        )}
        {check.comment !== null && <Text selectable>{check.comment}</Text>}
        {renderResult(check)}
      </>
    ));
  }

  return (
    <Section title={title}>
      <RowGroup>
        {checks.map((check, index) => (
          <ListRow
            key={check.id}
            {...getResultAppearance(check.passed)}
            title={
              index === 0 && checks.length > 1
                ? `${formatOutcome(check)} · ${t('permits.checks.inForce')}`
                : formatOutcome(check)
            }
            subtitle={formatByline(check)}
            onPress={() => showCheck(check)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function CheckHistory({ permit }: { permit: Permit }) {
  const { t } = useTranslation();
  return (
    <>
      <CheckSection
        title={t('permits.gas.history')}
        checkName={t('permits.gas.title')}
        checks={permit.gasTests}
        renderResult={(test) => <GasTestResult test={test} />}
      />
      <CheckSection
        title={t('permits.height.history')}
        checkName={t('permits.height.title')}
        checks={permit.heightChecks}
        renderResult={(check) => <HeightCheckResult check={check} />}
      />
    </>
  );
}
