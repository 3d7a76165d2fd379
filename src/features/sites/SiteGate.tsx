import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../api/generated/lanyard.schemas';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useActiveSite } from '../../store/session-store';
import { useHasPermission } from '../access';

/** An administrator has every site, so for them it means that the organization has none. */
export function NoSiteMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdministrator = useHasPermission('admin.manage');
  const addSiteAction = {
    label: t('admin.sites.add'),
    onPress: () => navigation.navigate('SiteForm'),
  };
  return (
    <StateMessage
      icon="business"
      title={t('common.noSite')}
      message={t(isAdministrator ? 'admin.sites.emptyMessage' : 'common.noSiteHint')}
      action={isAdministrator ? addSiteAction : undefined}
    />
  );
}

/** Mounts a screen that needs a site, or tells a user who has none what to do. */
export function SiteGate({ children }: { children: (site: Site) => ReactNode }) {
  const site = useActiveSite();
  if (site) return children(site);
  return (
    <Screen>
      <NoSiteMessage />
    </Screen>
  );
}
