import { useTranslation } from 'react-i18next';
import type { LeaveRequest } from '../../api/generated/lanyard.schemas';
import { useCancelLeaveRequestMutation, useLeaveRequestQuery } from '../../api/leave';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, RowGroup } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { DecisionButtons } from '../../features/approvals/DecisionButtons';
import { describeOthersOff } from '../../features/approvals/describe-approval';
import { RequestProgress, RequestStatusBadge } from '../../features/approvals/RequestStatus';
import { useShowError } from '../../features/error-messages';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import { useServices } from '../../services/services';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';

function CancelButton({ id, title }: { id: string; title: string }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const cancel = useCancelLeaveRequestMutation(id);

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirm({
      title: t('leave.cancelTitle'),
      message: title,
      confirmLabel: t('leave.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed)
      await cancel.mutateAsync().then(() => showToast(t('leave.cancelled')), showError);
  }

  return (
    <Button
      variant="danger"
      label={t('leave.cancel')}
      isLoading={cancel.isPending}
      onPress={confirmCancellation}
    />
  );
}

function LeaveDetails({ request }: { request: LeaveRequest }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { status, user, approver, approvalSummary: summary } = request;
  const balanceText = summary
    ? t('approvals.balance', { before: summary.balanceBefore, after: summary.balanceAfter })
    : t('leave.remaining', { count: request.remainingDays });

  return (
    <>
      <Card>
        <Row gap="xs" wrap>
          <Badge tone="info" icon="sunny" label={request.leaveType.name} />
          <RequestStatusBadge status={status} />
        </Row>
        <Column gap="xs">
          <Text variant="screenTitle">{formatDateRange(request.from, request.to)}</Text>
          <Text variant="caption" color="secondary">
            {`${request.halfDay ? t('leave.halfDay') : t('time.days', { count: request.days })} · ${request.site.name}`}
          </Text>
        </Column>
        {request.reason !== null && <Text selectable>{request.reason}</Text>}
        <RequestProgress request={request} />
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.displayName} />}
          title={user.displayName}
          subtitle={t('leave.requestedBy')}
        />
        {approver && (
          <ListRow
            leading={<Avatar name={approver.displayName} />}
            title={approver.displayName}
            subtitle={t('leave.decidedBy')}
          />
        )}
        <ListRow
          icon="wallet"
          tone="success"
          title={balanceText}
          subtitle={request.leaveType.name}
        />
        {summary && <ListRow icon="people" tone="info" title={describeOthersOff(summary)} />}
      </RowGroup>
      <Timeline
        recordType="leaveRequest"
        events={request.auditEvents}
        omittedFields={['reason', 'status']}
      />
    </>
  );
}

export function LeaveDetailScreen({ route: { params }, navigation }: ScreenProps<'LeaveDetail'>) {
  const { t } = useTranslation();
  const { id: ownId } = useUser();
  const { formatDateRange } = useFormatters();

  function renderAction({ id, allowedActions, leaveType, from, to, status, user }: LeaveRequest) {
    const title = `${leaveType.name}, ${formatDateRange(from, to)}`;
    if (allowedActions.includes('decide'))
      return <DecisionButtons id={id} kind="leave" title={title} />;
    if (allowedActions.includes('cancel')) return <CancelButton id={id} title={title} />;
    return (
      status === 'rejected' &&
      user.id === ownId && (
        <Button
          label={t('leave.requestOtherDays')}
          onPress={() => navigation.navigate('LeaveForm')}
        />
      )
    );
  }

  return (
    <QueryScreen query={useLeaveRequestQuery(params.id)} renderFooter={renderAction}>
      {(request) => <LeaveDetails request={request} />}
    </QueryScreen>
  );
}
