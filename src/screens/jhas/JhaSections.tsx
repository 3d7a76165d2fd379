import { useTranslation } from 'react-i18next';
import type { Jha, JhaCrewMember, JhaSummary } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { StatusStepper } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { LinkedPermitRow } from '../../features/permits/LinkedPermitRow';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { RiskChange, StepSummary } from './StepSummary';

const STAGES = ['writing', 'signing', 'signed'] as const;

function getStage({ status, stepCount, crewCount }: JhaSummary): (typeof STAGES)[number] {
  if (status === 'signed') return 'signed';
  return stepCount > 0 && crewCount > 0 ? 'signing' : 'writing';
}

export function JhaStatusBadge({ jha }: { jha: JhaSummary }) {
  const { t } = useTranslation();
  if (jha.awaitingMySignature)
    return <Badge tone="accent" icon="create" label={t('jhas.signatureNeeded')} />;
  return (
    <Badge
      tone={jha.status === 'signed' ? 'success' : 'neutral'}
      label={t(`jhas.statuses.${jha.status}`)}
    />
  );
}

export function JhaSummaryCard({ jha }: { jha: Jha }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card>
      <Row>
        <JhaStatusBadge jha={jha} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle" selectable>
          {jha.job}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${jha.site.name} · ${formatDateTime(jha.createdAt)}\n${t('jhas.detail.writtenBy', { name: jha.creator.displayName })}`}</Text>
      </Column>
      {(jha.highestRiskBefore ?? jha.highestRiskAfter) !== null && (
        <Column gap="xs">
          <Text variant="captionStrong" color="secondary">
            {t('jhas.risk.highestRisk')}
          </Text>
          <RiskChange scoreBefore={jha.highestRiskBefore} scoreAfter={jha.highestRiskAfter} />
        </Column>
      )}
      <StatusStepper
        steps={STAGES.map((stage) => t(`jhas.stages.${stage}`))}
        currentIndex={STAGES.indexOf(getStage(jha))}
      />
    </Card>
  );
}

export function StepSection({ jha: { steps } }: { jha: Jha }) {
  const { t } = useTranslation();
  return (
    <Section title={t('jhas.fields.steps')}>
      {steps.length === 0 && (
        <RowGroup>
          <ListRow
            icon="list"
            tone="neutral"
            title={t('jhas.detail.noSteps')}
            subtitle={t('jhas.detail.noStepsHint')}
          />
        </RowGroup>
      )}
      {steps.map((step, index) => (
        <Card key={index}>
          <StepSummary number={index + 1} step={step} />
        </Card>
      ))}
    </Section>
  );
}

function CrewRow({
  member,
  isSignaturePending,
}: {
  member: JhaCrewMember;
  isSignaturePending: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { displayName, signedAt, receivedAt } = member;

  function describeSignature(): string {
    if (!signedAt)
      return t(isSignaturePending ? 'jhas.detail.signaturePending' : 'jhas.detail.notSigned');
    const time = formatDateTime(signedAt);
    return receivedAt
      ? t('jhas.detail.signedOffline', { time, receivedAt: formatDateTime(receivedAt) })
      : t('jhas.detail.signedAt', { time });
  }

  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={describeSignature()}
      trailing={
        signedAt ? (
          <Icon name="checkmark-circle" size={24} color="success" />
        ) : (
          <Icon name={isSignaturePending ? 'cloud-upload-outline' : 'time-outline'} size={24} />
        )
      }
    />
  );
}

export function CrewSection({
  jha: { crew, signedCount, crewCount },
  isSignaturePending,
}: {
  jha: Jha;
  isSignaturePending: boolean;
}) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Section
      title={t('jhas.fields.crew')}
      note={crewCount > 0 ? t('jhas.signedCount', { signedCount, crewCount }) : undefined}
    >
      <RowGroup>
        {crewCount === 0 && (
          <ListRow
            icon="people"
            tone="neutral"
            title={t('jhas.detail.noCrew')}
            subtitle={t('jhas.detail.noCrewHint')}
          />
        )}
        {crew.map((member) => (
          <CrewRow
            key={member.id}
            member={member}
            isSignaturePending={isSignaturePending && member.id === user.id}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PermitSection({ jha: { permits } }: { jha: Jha }) {
  const { t } = useTranslation();
  if (permits.length === 0) return null;
  return (
    <Section title={t('modules.permits')}>
      <RowGroup>
        {permits.map((permit) => (
          <LinkedPermitRow key={permit.id} permit={permit} isSuspended={permit.suspended} />
        ))}
      </RowGroup>
    </Section>
  );
}
