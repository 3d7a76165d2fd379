import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRegularizationQuery } from '../../api/attendance';
import type { RegularizationDetail } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useHasPermission } from '../../features/access';
import { DecisionButtons } from '../../features/approvals/DecisionButtons';
import { RequestProgress, RequestStatusBadge } from '../../features/approvals/RequestStatus';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { isTooOldToRegularize } from './regularization-form';
import { RegularizeButton } from './RegularizationLinks';
import { useFormatTimeRange } from './use-time-range';

interface RequestProps {
  request: RegularizationDetail;
}

function TimeComparison({ request }: RequestProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const { recordedTimes, requestedIn, requestedOut } = request;
  const duration = formatDuration(Date.parse(requestedOut) - Date.parse(requestedIn));
  return (
    <Section title={t('attendance.hours')}>
      <RowGroup>
        {recordedTimes.length === 0 && (
          <ListRow
            icon="close"
            tone="neutral"
            title={t('attendance.noClockIn')}
            subtitle={t('attendance.regularization.recorded')}
          />
        )}
        {recordedTimes.map(({ id, clockIn, clockOut, isReplaced }) => (
          <ListRow
            key={id}
            icon="time-outline"
            tone="neutral"
            title={formatTimeRange(clockIn, clockOut)}
            subtitle={t(
              isReplaced
                ? 'attendance.regularization.recorded'
                : 'attendance.regularization.recordedAndKept',
            )}
          />
        ))}
        <ListRow
          icon="pencil"
          title={formatTimeRange(requestedIn, requestedOut)}
          subtitle={`${t('attendance.regularization.requested')} · ${duration}`}
          subtitleColor="accent"
        />
      </RowGroup>
    </Section>
  );
}

function RequestDetails({ request }: RequestProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const { date, status, user } = request;
  const isOwn = useUser().id === user.id;
  const canSupervise = useHasPermission('attendance.supervise');
  const openDay = () =>
    navigation.navigate('AttendanceDay', { date, userId: isOwn ? undefined : user.id });
  return (
    <>
      <Card>
        <Row>
          <RequestStatusBadge status={status} />
        </Row>
        <Column gap="xs">
          <Text variant="screenTitle">{formatLongDate(date)}</Text>
          <Text selectable>{request.reason}</Text>
        </Column>
        <RequestProgress request={request} />
      </Card>
      {!request.hasApprover && (
        <Notice tone="warning" message={t('attendance.regularization.noApprover')} />
      )}
      {request.hasLeaveClash && <Notice tone="warning" message={t('attendance.leaveClashHint')} />}
      <TimeComparison request={request} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={request.site.name}
        />
        {(isOwn || canSupervise) && (
          <ListRow icon="calendar" tone="info" title={t('attendance.openDay')} onPress={openDay} />
        )}
      </RowGroup>
      <Timeline
        recordType="regularizationRequest"
        events={request.auditEvents}
        omittedFields={['reason', 'status']}
      />
    </>
  );
}

export function RegularizationDetailScreen({ route }: ScreenProps<'RegularizationDetail'>) {
  const query = useRegularizationQuery(route.params.id);
  const { id: userId } = useUser();
  const { formatDate, getToday } = useFormatters();

  function renderFooter(request: RegularizationDetail) {
    if (request.allowedActions.includes('approve')) {
      const title = `${request.user.displayName} · ${formatDate(request.date)}`;
      return <DecisionButtons id={request.id} kind="regularization" title={title} />;
    }
    const canRetry =
      request.status === 'rejected' &&
      request.userId === userId &&
      !isTooOldToRegularize(request.date, getToday());
    return canRetry && <RegularizeButton date={request.date} isPrimary />;
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(request) => <RequestDetails request={request} />}
    </QueryScreen>
  );
}
