import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GetRosterParams, Roster } from '../../api/generated/lanyard.schemas';
import { useCopyRosterWeekMutation } from '../../api/roster';
import { MenuButton } from '../../components/HeaderActions';
import { useShowError } from '../../features/error-messages';
import { useServices } from '../../services/services';
import { showRosterUpdate } from './show-roster-update';

export function RosterMenu({ params, roster }: { params: GetRosterParams; roster: Roster }) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const copyMutation = useCopyRosterWeekMutation();

  async function copyPreviousWeek() {
    const isConfirmed = await dialogs.confirm({
      title: t('roster.copy.confirmTitle'),
      message: t('roster.overwriteMessage', { count: roster.rows.length }),
      confirmLabel: t('roster.copy.confirm'),
    });
    if (!isConfirmed) return;
    const userIds = roster.scope === 'team' ? roster.rows.map((row) => row.userId) : undefined;
    const { siteId, from } = params;
    showRosterUpdate(await copyMutation.mutateAsync({ siteId, from, userIds }));
  }

  return (
    <MenuButton
      isLoading={copyMutation.isPending}
      actions={[
        {
          icon: 'copy',
          label: t('roster.copy.title'),
          description: t('roster.copy.description'),
          onPress: () => copyPreviousWeek().catch(showError),
        },
        {
          icon: 'repeat',
          label: t('roster.pattern.title'),
          description: t('roster.pattern.description'),
          onPress: () => navigation.navigate('RosterPattern', params),
        },
      ]}
    />
  );
}
