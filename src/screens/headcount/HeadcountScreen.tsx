import { useIsFocused } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useHeadcountQuery } from '../../api/headcount';
import { PillRow } from '../../components/Pill';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { NoSiteMessage } from '../../features/sites/SiteGate';
import { useIsOnline } from '../../store/connection-store';
import { useActiveSite, useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { SiteHeadcountDetails, SiteHeadcountHero } from './SiteHeadcount';

export function HeadcountScreen({ route }: ScreenProps<'Headcount'>) {
  const hasSeveralSites = useUser().sites.length > 1;
  const activeSite = useActiveSite();
  const isOnline = useIsOnline();
  const [siteId, setSiteId] = useState(route.params?.siteId ?? activeSite?.id);
  const query = useHeadcountQuery(siteId, useIsFocused());
  return (
    <QueryScreen
      query={query}
      header={
        hasSeveralSites && (
          <PillRow>
            <SiteFilterPill siteId={siteId} onChange={setSiteId} />
          </PillRow>
        )
      }
    >
      {({ asOf, sites }) =>
        sites.length === 0 ? (
          <NoSiteMessage />
        ) : (
          sites.map((headcount) => (
            <Fragment key={headcount.site.id}>
              <SiteHeadcountHero
                headcount={headcount}
                asOf={asOf}
                isLive={isOnline && !query.isError}
              />
              <SiteHeadcountDetails headcount={headcount} />
            </Fragment>
          ))
        )
      }
    </QueryScreen>
  );
}
