import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InspectionDetail } from '../../api/generated/lanyard.schemas';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { HeaderActions } from '../../components/HeaderActions';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ProgressBar, StatusStepper } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { PdfExportButton } from '../../features/export/PdfExportButton';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { CorrectiveActionSection } from '../../features/safety-records/CorrectiveActions';
import { PersonRow } from '../../features/safety-records/PersonRow';
import { Timeline } from '../../features/timeline/Timeline';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { spacing } from '../../theme/theme';
import type { ScreenProps } from '../../types/routes';
import {
  buildInspectionPdf,
  describeAnswerChanges,
  listAnsweredItems,
  type AnsweredItem,
} from './inspection-record';
import {
  describeCompliance,
  listResultSegments,
  RESULT_STYLES,
  STATUS_TONES,
} from './inspection-results';
import { ItemSections } from './ItemSections';
import { ReturnedNotice } from './ReturnedNotice';
import { ReviewButtons } from './ReviewButtons';
import { useInspection } from './use-inspection';

function InspectionSummaryCard({
  inspection,
  isStored,
}: {
  inspection: InspectionDetail;
  isStored: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { status, site, location } = inspection;
  const steps = [
    t('inspections.submittedStep'),
    t(status === 'returned' ? 'inspections.status.returned' : 'inspections.status.in_review'),
    t('inspections.status.accepted'),
  ];
  return (
    <Card>
      {isStored && (
        <Row>
          <Badge tone={STATUS_TONES[status]} label={t(`inspections.status.${status}`)} />
        </Row>
      )}
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {inspection.templateName}
        </Text>
        <Text variant="caption" color="secondary">
          {[location, site.name, formatDateTime(inspection.submittedAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {inspection.recordedOffline && (
          <Text variant="caption" color="secondary">
            {t('inspections.recordedOffline', { time: formatDateTime(inspection.receivedAt) })}
          </Text>
        )}
      </Column>
      {isStored && <StatusStepper steps={steps} currentIndex={status === 'accepted' ? 2 : 1} />}
    </Card>
  );
}

function ComplianceCard({ inspection }: { inspection: InspectionDetail }) {
  const { t } = useTranslation();
  const compliance = describeCompliance(inspection, useFormatters());
  return (
    <Card>
      <Text variant="screenTitle">{compliance}</Text>
      <ProgressBar label={compliance} segments={listResultSegments(inspection)} />
      <FigureStrip
        figures={[
          { label: t('inspections.result.pass'), value: inspection.passCount, color: 'success' },
          {
            label: t('inspections.result.fail'),
            value: inspection.failCount,
            color: inspection.failCount > 0 ? 'danger' : 'secondary',
          },
          { label: t('inspections.result.na'), value: inspection.naCount, color: 'secondary' },
        ]}
      />
    </Card>
  );
}

function AnswerRow({ item }: { item: AnsweredItem }) {
  const { t } = useTranslation();
  const { number, text, result, comment, photo, taskId, task } = item;
  return (
    <Column gap="xs" style={styles.answer}>
      <Row align="flex-start" gap="md">
        <Column fill>
          <Text variant="bodyStrong">{`${number}. ${text}`}</Text>
        </Column>
        <Badge {...RESULT_STYLES[result]} label={t(`inspections.result.${result}`)} />
      </Row>
      {comment !== null && (
        <Text color="secondary" selectable>
          {comment}
        </Text>
      )}
      {taskId !== null && !task && (
        <Text variant="captionStrong" color="warning">
          {t('inspections.actionDeleted')}
        </Text>
      )}
      {photo !== null && <PhotoGrid photoIds={[photo]} />}
    </Column>
  );
}

function InspectionBody({ inspection }: { inspection: InspectionDetail }) {
  const { t } = useTranslation();
  const { inspector, reviewer } = inspection;
  return (
    <>
      <ComplianceCard inspection={inspection} />
      <RowGroup>
        <PersonRow user={inspector} part={t('inspections.inspector')} />
        {reviewer && <PersonRow user={reviewer} part={t('inspections.reviewer')} />}
      </RowGroup>
      <CorrectiveActionSection source={inspection} />
      <ItemSections
        items={listAnsweredItems(inspection)}
        defaultTitle={t('inspections.answers')}
        renderItem={(item) => <AnswerRow item={item} />}
      />
      <Timeline recordType="inspection" events={describeAnswerChanges(inspection.auditEvents)} />
    </>
  );
}

export function InspectionDetailScreen({ route, navigation }: ScreenProps<'InspectionDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { query, creation } = useInspection(id);
  const unsentItems = useOperationItems(['resubmitInspection'], id);

  function renderFooter(inspection: InspectionDetail) {
    if (inspection.allowedActions.includes('accept'))
      return <ReviewButtons inspection={inspection} />;
    return (
      inspection.allowedActions.includes('resubmit') &&
      unsentItems.length === 0 && (
        <Button
          icon="create-outline"
          label={t('inspections.correct')}
          onPress={() => navigation.navigate('InspectionResubmit', { id })}
        />
      )
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(inspection) => (
        <>
          <HeaderActions title={inspection.number || t('inspections.inspection')}>
            {!creation && (
              <PdfExportButton buildDocument={() => buildInspectionPdf(inspection, formatters)} />
            )}
          </HeaderActions>
          <UnsentRecordNotice creation={creation} />
          <InspectionSummaryCard inspection={inspection} isStored={!creation} />
          <ReturnedNotice inspection={inspection} />
          {inspection.status === 'in_review' && !inspection.hasReviewer && (
            <Notice tone="warning" message={t('inspections.noReviewer')} />
          )}
          <UnsentRows items={unsentItems} />
          <InspectionBody inspection={inspection} />
        </>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: spacing.md } });
