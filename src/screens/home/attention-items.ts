import { StackActions, type StackActionType } from '@react-navigation/native';
import { t } from 'i18next';
import type {
  ApprovalItem,
  Home,
  InspectionHomeSummary,
  JhaHomeSummary,
  PermitSummary,
  TaskHomeSummary,
} from '../../api/generated/lanyard.schemas';
import { APPROVAL_KINDS, describeApproval } from '../../features/approvals/describe-approval';
import { PERMIT_TYPE_ICONS } from '../../features/permits/permit-type-icons';
import { createOpenRecordAction, getRecordIcon } from '../../features/record-links';
import type { Formatters } from '../../i18n/formatters';
import type { Tone } from '../../theme/theme';
import type { IconName } from '../../types/icon-name';
import type { ScreenRoutes } from '../../types/routes';
import { countDaysBetween } from '../../utils/dates';

interface AttentionItem {
  key: string;
  icon: IconName;
  /** 'danger' items come first. */
  tone: Tone;
  title: string;
  subtitle?: string;
  action: StackActionType;
}

/** An inspection in the outbox, which the server still counts as due. */
interface QueuedInspection {
  templateId: string;
  siteId: string;
}

const MAX_APPROVAL_COUNT = 2;

function createPushAction<Name extends keyof ScreenRoutes>(name: Name, params: ScreenRoutes[Name]) {
  return StackActions.push(name, params);
}

function describeDueDate(dueDate: string, { getToday, formatDate }: Formatters): string {
  const dayOffset = countDaysBetween(getToday(), dueDate);
  if (dayOffset < 0) return t('tasks.due.overdue', { count: -dayOffset });
  if (dayOffset === 0) return t('tasks.due.today');
  if (dayOffset === 1) return t('tasks.due.tomorrow');
  return t('tasks.due.onDate', { date: formatDate(dueDate) });
}

/** For the middle of a sentence, such as "live until tomorrow, 11:00". */
function formatInlineDateTime(timestamp: string, { formatDateTime }: Formatters): string {
  const text = formatDateTime(timestamp);
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function describePermitState(permit: PermitSummary, formatters: Formatters): [Tone, string] {
  if (permit.awaitingClosureConfirmation) return ['warning', t('home.permitHandBack')];
  if (permit.suspendedAt) return ['danger', t('home.permitSuspended')];
  if (permit.heightCheckState === 'failed') return ['danger', t('home.permitCheckFailed')];
  if (permit.status === 'active')
    return [
      'success',
      t('home.permitLiveUntil', { time: formatInlineDateTime(permit.end, formatters) }),
    ];
  return ['info', t('home.permitStarts', { time: formatInlineDateTime(permit.start, formatters) })];
}

function createPermitItem(permit: PermitSummary, formatters: Formatters): AttentionItem {
  const [tone, state] = describePermitState(permit, formatters);
  return {
    key: permit.id,
    icon: PERMIT_TYPE_ICONS[permit.type],
    tone,
    title: permit.title,
    subtitle: `${permit.number} · ${state}`,
    action: createOpenRecordAction('permit', permit.id),
  };
}

function listTaskItems(
  { nextTasks, toVerifyCount }: TaskHomeSummary,
  formatters: Formatters,
): AttentionItem[] {
  const items = nextTasks.map((task): AttentionItem => ({
    key: task.id,
    icon: task.overdue ? 'alert-circle' : getRecordIcon('task'),
    tone: task.overdue ? 'danger' : 'accent',
    title: task.title,
    subtitle: `${task.number} · ${describeDueDate(task.dueDate, formatters)}`,
    action: createOpenRecordAction('task', task.id),
  }));
  if (toVerifyCount > 0) {
    items.push({
      key: 'toVerify',
      icon: 'shield-checkmark',
      tone: 'success',
      title: t('home.toVerify', { count: toVerifyCount }),
      subtitle: t('home.toVerifyHint'),
      action: createPushAction('TaskList', { filters: { scope: 'created', status: 'done' } }),
    });
  }
  return items;
}

function createApprovalItem(item: ApprovalItem, formatters: Formatters): AttentionItem {
  const { recordType } = APPROVAL_KINDS[item.kind];
  const { title } = describeApproval(item, formatters);
  return {
    key: `approval.${item.id}`,
    icon: item.kind === 'permit' ? PERMIT_TYPE_ICONS[item.summary.type] : getRecordIcon(recordType),
    tone: 'accent',
    // The title of a regularization is only its date.
    title:
      item.kind === 'regularization' ? `${t('attendance.regularization.title')}, ${title}` : title,
    subtitle: `${item.requester.displayName} · ${t('home.awaitsApproval')}`,
    action: createOpenRecordAction(recordType, item.id),
  };
}

function listInspectionItems(
  { due, reviewCount, returnedCount }: InspectionHomeSummary,
  userId: string,
  queuedInspections: QueuedInspection[],
  formatters: Formatters,
): AttentionItem[] {
  const icon = getRecordIcon('inspection');
  const outstandingSchedules = due.filter(
    ({ templateId, site }) =>
      !queuedInspections.some(
        (inspection) => inspection.templateId === templateId && inspection.siteId === site.id,
      ),
  );
  const items = outstandingSchedules.map((schedule): AttentionItem => ({
    key: schedule.id,
    icon,
    tone: schedule.state === 'overdue' ? 'danger' : 'info',
    title: schedule.templateName,
    subtitle: `${schedule.site.name} · ${describeDueDate(schedule.dueDate, formatters)}`,
    action: createPushAction('InspectionStart', {
      templateId: schedule.templateId,
      siteId: schedule.site.id,
    }),
  }));
  if (returnedCount > 0) {
    items.push({
      key: 'returned',
      icon,
      tone: 'warning',
      title: t('home.returned', { count: returnedCount }),
      action: createPushAction('InspectionList', {
        filters: { status: 'returned', inspectorId: userId },
      }),
    });
  }
  if (reviewCount > 0) {
    items.push({
      key: 'toReview',
      icon,
      tone: 'info',
      title: t('home.toReview', { count: reviewCount }),
      action: createPushAction('InspectionList', { filters: { status: 'in_review' } }),
    });
  }
  return items;
}

function listJhaItems({ awaitingSignature }: JhaHomeSummary): AttentionItem[] {
  return awaitingSignature.map(({ id, number, job }) => ({
    key: id,
    icon: 'create',
    tone: 'info',
    title: job,
    subtitle: `${number} · ${t('home.awaitsSignature')}`,
    action: createOpenRecordAction('jha', id),
  }));
}

export function listAttentionItems(
  { user, permits, tasks, approvals, inspections, jhas }: Home,
  queuedInspections: QueuedInspection[],
  formatters: Formatters,
): AttentionItem[] {
  const items = [
    permits?.items.map((permit) => createPermitItem(permit, formatters)),
    approvals?.items
      .slice(0, MAX_APPROVAL_COUNT)
      .map((item) => createApprovalItem(item, formatters)),
    jhas && listJhaItems(jhas),
    inspections && listInspectionItems(inspections, user.id, queuedInspections, formatters),
    tasks && listTaskItems(tasks, formatters),
  ].flatMap((moduleItems) => moduleItems ?? []);
  return [
    ...items.filter((item) => item.tone === 'danger'),
    ...items.filter((item) => item.tone !== 'danger'),
  ];
}
