import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type {
  InspectionSchedule,
  InspectionScheduleAction,
  InspectionScheduleState,
} from '../../../api/generated/lanyard.schemas';
import { useDeleteScheduleMutation } from '../../../api/inspections';
import { useActionMenu, type MenuAction } from '../../../components/HeaderActions';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { useFormatters } from '../../../features/use-formatters';
import { useServices } from '../../../services/services';
import type { Tone } from '../../../theme/theme';

const STATE_TONES: Record<InspectionScheduleState, Tone> = {
  overdue: 'danger',
  due: 'warning',
  upcoming: 'info',
};

/** A schedule, which opens the menu of what the user may do with it. */
export function ScheduleRow({ schedule, title }: { schedule: InspectionSchedule; title: string }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const openActionMenu = useActionMenu();
  const showError = useShowError();
  const deleteMutation = useDeleteScheduleMutation();
  const { id, site, templateId, templateName, state, allowedActions } = schedule;

  async function deleteSchedule() {
    const isConfirmed = await dialogs.confirm({
      title: t('inspections.schedules.delete'),
      message: t('inspections.schedules.deleteMessage', { name: templateName, site: site.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync(id);
    showToast(t('inspections.schedules.deleted'));
  }

  const menuActions: Record<InspectionScheduleAction, MenuAction> = {
    start: {
      label: t('inspections.start'),
      icon: 'play',
      onPress: () => navigation.navigate('InspectionStart', { templateId, siteId: site.id }),
    },
    edit: {
      label: t('inspections.schedules.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('InspectionScheduleForm', { schedule }),
    },
    delete: {
      label: t('inspections.schedules.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteSchedule().catch(showError),
    },
  };
  const openMenu = () =>
    openActionMenu(
      title,
      allowedActions.map((action) => menuActions[action]),
    );
  const frequency = t(`inspections.schedules.frequency.${schedule.frequency}`);
  const dueLabel = t(`inspections.schedules.dueLabel.${state}`, {
    date: formatDate(schedule.dueDate),
  });
  return (
    <ListRow
      icon="repeat"
      tone={STATE_TONES[state]}
      title={title}
      subtitle={`${frequency} · ${schedule.inspector.displayName}\n${dueLabel}`}
      subtitleColor={state === 'overdue' ? 'danger' : 'secondary'}
      onPress={allowedActions.length > 0 ? openMenu : undefined}
    />
  );
}
