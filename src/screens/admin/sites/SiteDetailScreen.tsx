import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SiteDetail } from '../../../api/generated/lanyard.schemas';
import { useSetSiteDisabledMutation, useSiteQuery } from '../../../api/sites';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { HeaderActions, MenuButton } from '../../../components/HeaderActions';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SUMMARY_ICON_SIZE, SummaryCard } from '../../../components/SummaryCard';
import { showToast } from '../../../components/Toast';
import { useShowError } from '../../../features/error-messages';
import { LocationCard } from '../../../features/location/SiteMap';
import { QueryScreen } from '../../../features/queries/QueryScreen';
import { Timeline } from '../../../features/timeline/Timeline';
import { useFormatters } from '../../../features/use-formatters';
import { useServices } from '../../../services/services';
import type { ScreenProps } from '../../../types/routes';

function SiteActions({ site }: { site: SiteDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showError = useShowError();
  const setDisabled = useSetSiteDisabledMutation(site.id);
  const openForm = () => navigation.navigate('SiteForm', { id: site.id });
  const canEnable = site.allowedActions.includes('enable');

  function saveDisabled(disabled: boolean) {
    setDisabled.mutate(disabled, {
      onSuccess: () => showToast(t('common.saved')),
      onError: showError,
    });
  }

  async function confirmDisabling() {
    const isConfirmed = await dialogs.confirm({
      title: t('admin.disableTitle', { name: site.name }),
      message: t('admin.sites.disabledHint'),
      confirmLabel: t('admin.sites.disable'),
      isDestructive: true,
    });
    if (isConfirmed) saveDisabled(true);
  }

  return (
    <>
      <HeaderActions>
        <MenuButton
          isLoading={setDisabled.isPending}
          actions={[
            canEnable && { label: t('common.edit'), icon: 'create-outline', onPress: openForm },
            site.allowedActions.includes('disable') && {
              label: t('admin.sites.disable'),
              icon: 'ban',
              isDestructive: true,
              onPress: confirmDisabling,
            },
          ]}
        />
      </HeaderActions>
      {canEnable ? (
        <Button
          icon="checkmark-circle-outline"
          label={t('admin.sites.enable')}
          isLoading={setDisabled.isPending}
          onPress={() => saveDisabled(false)}
        />
      ) : (
        <Button icon="create-outline" label={t('common.edit')} onPress={openForm} />
      )}
    </>
  );
}

export function SiteDetailScreen({ navigation, route }: ScreenProps<'SiteDetail'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <QueryScreen
      query={useSiteQuery(route.params.id)}
      renderFooter={(site) => <SiteActions site={site} />}
    >
      {(site) => (
        <>
          <SummaryCard
            leading={<IconTile name="location" tone="accent" size={SUMMARY_ICON_SIZE} />}
            title={site.name}
            subtitle={t('auth.siteRadius', { distance: formatDistance(site.radiusM) })}
          />
          {site.disabled && (
            <Notice
              tone="neutral"
              icon="ban"
              title={t('admin.notInUse')}
              message={t('admin.sites.disabledHint')}
            />
          )}
          <LocationCard siteId={site.id} lat={site.lat} lng={site.lng} />
          <RowGroup>
            <ListRow
              icon="people"
              tone="info"
              title={t('admin.userCount', { count: site.userCount })}
              subtitle={t('admin.sites.members')}
              onPress={() => navigation.push('UserList', { filters: { siteId: site.id } })}
            />
          </RowGroup>
          <Timeline recordType="site" events={site.auditEvents} title={t('admin.history')} />
        </>
      )}
    </QueryScreen>
  );
}
