import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../api/generated/lanyard.schemas';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useActiveSite } from '../../store/session-store';

/** Mounts a screen that needs a site, or tells a user who has none what to do. */
export function SiteGate({ children }: { children: (site: Site) => ReactNode }) {
  const { t } = useTranslation();
  const site = useActiveSite();
  if (site) return children(site);
  return (
    <Screen>
      <StateMessage icon="business" title={t('common.noSite')} message={t('common.noSiteHint')} />
    </Screen>
  );
}
