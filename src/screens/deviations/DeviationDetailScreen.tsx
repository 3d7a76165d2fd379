import { useTranslation } from 'react-i18next';
import type { DeviationDetail, DeviationReference } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { HeaderActions } from '../../components/HeaderActions';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StatusStepper } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { DecisionButtons } from '../../features/approvals/DecisionButtons';
import { PdfExportButton } from '../../features/export/PdfExportButton';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { useOpenRecord } from '../../features/record-links';
import { PersonRow } from '../../features/safety-records/PersonRow';
import { Timeline } from '../../features/timeline/Timeline';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { ChangeApproverButton } from './ChangeApproverButton';
import { buildDeviationPdf } from './deviation-pdf';
import { describeExpiry, getCurrentStatus, STATUS_TONES } from './deviation-status';
import { useDeviation } from './use-deviation';

const STEPS = ['pending', 'approved', 'expired'] as const;

function DeviationSummaryCard({
  deviation,
  isStored,
}: {
  deviation: DeviationDetail;
  isStored: boolean;
}) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const status = getCurrentStatus(deviation, formatters.getToday());
  return (
    <Card>
      <Row wrap>
        {isStored && status !== 'expired' && (
          <Badge tone={STATUS_TONES[status]} label={t(`deviations.status.${status}`)} />
        )}
        {status !== 'rejected' && (
          <Badge
            tone={deviation.expiringSoon ? 'warning' : 'neutral'}
            icon="hourglass-outline"
            label={describeExpiry(deviation, formatters)}
          />
        )}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {deviation.standard}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${deviation.site.name} · ${formatters.formatDateTime(deviation.createdAt)}`}</Text>
      </Column>
      {isStored && (status === 'pending' || status === 'approved') && (
        <StatusStepper
          steps={STEPS.map((step) => t(`deviations.status.${step}`))}
          currentIndex={STEPS.indexOf(status)}
        />
      )}
    </Card>
  );
}

function StatusNotice({ deviation }: { deviation: DeviationDetail }) {
  const { t } = useTranslation();
  const status = getCurrentStatus(deviation, useFormatters().getToday());
  const name = deviation.approver?.displayName;
  if (status === 'expired')
    return <Notice tone="warning" message={t('deviations.expiredNotice')} />;
  if (status === 'rejected')
    return (
      <Notice
        tone="danger"
        title={t('deviations.rejectedBy', { name })}
        message={deviation.comment ?? ''}
      />
    );
  if (status === 'approved' || deviation.allowedActions.includes('decide')) return null;
  if (deviation.hasApprover)
    return <Notice tone="info" message={t('deviations.waitingFor', { name })} />;
  return (
    <Notice
      tone="warning"
      title={t('deviations.noApproverTitle')}
      message={t('deviations.noApprover')}
    />
  );
}

function LinkedDeviationRow({
  title,
  deviation,
}: {
  title: string;
  deviation: DeviationReference;
}) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const status = getCurrentStatus(deviation, useFormatters().getToday());
  return (
    <ListRow
      icon="refresh"
      tone={STATUS_TONES[status]}
      title={title}
      subtitle={t(`deviations.status.${status}`)}
      onPress={() => openRecord('deviation', deviation.id)}
    />
  );
}

function TextSection({ title, text }: { title: string; text: string }) {
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

export function DeviationDetailScreen({ route, navigation }: ScreenProps<'DeviationDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { query, creation } = useDeviation(id);
  const unsentRenewals = useOperationItems(['createDeviation']).filter(
    ({ args }) => args[0].previousId === id,
  );

  function renderFooter(deviation: DeviationDetail) {
    const { allowedActions } = deviation;
    if (allowedActions.includes('decide'))
      return <DecisionButtons id={id} kind="deviation" title={deviation.standard} />;
    if (allowedActions.includes('changeApprover'))
      return <ChangeApproverButton deviation={deviation} />;
    return (
      allowedActions.includes('renew') &&
      unsentRenewals.length === 0 && (
        <Button
          icon="refresh"
          label={t('deviations.renew')}
          onPress={() => navigation.navigate('DeviationRenewal', { previousId: id })}
        />
      )
    );
  }

  function renderDeviation(deviation: DeviationDetail) {
    const { requester, approver, previous, renewal } = deviation;
    return (
      <>
        <HeaderActions title={deviation.number || t('deviations.deviation')}>
          {!creation && (
            <PdfExportButton buildDocument={() => buildDeviationPdf(deviation, formatters)} />
          )}
        </HeaderActions>
        <UnsentRecordNotice creation={creation} />
        <DeviationSummaryCard deviation={deviation} isStored={!creation} />
        {creation ? (
          <Notice tone="info" message={t('deviations.notApprovedYet')} />
        ) : (
          <StatusNotice deviation={deviation} />
        )}
        <UnsentRows
          items={unsentRenewals}
          onOpenItem={({ recordId }) => navigation.push('DeviationDetail', { id: recordId })}
        />
        <TextSection title={t('deviations.justification')} text={deviation.justification} />
        <TextSection title={t('deviations.controls')} text={deviation.compensatingControls} />
        <RowGroup>
          <PersonRow user={requester} part={t('deviations.requester')} />
          {approver && <PersonRow user={approver} part={t('deviations.approver')} />}
          {previous && (
            <LinkedDeviationRow
              title={t('deviations.renewalOf', { number: previous.number })}
              deviation={previous}
            />
          )}
          {renewal && (
            <LinkedDeviationRow
              title={t('deviations.renewedBy', { number: renewal.number })}
              deviation={renewal}
            />
          )}
        </RowGroup>
        <Timeline recordType="deviation" events={deviation.auditEvents} />
      </>
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {renderDeviation}
    </QueryScreen>
  );
}
