import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Site } from '../../api/generated/lanyard.schemas';
import { createOnSiteUsersQueryOptions } from '../../api/headcount';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StateMessage } from '../../components/StateMessage';
import { QueryGate } from '../../features/queries/QueryScreen';
import { SiteGate } from '../../features/sites/SiteGate';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';
import { CallButton } from '../../features/users/CallButton';
import { useUser } from '../../store/session-store';
import type { ScreenProps } from '../../types/routes';
import { formatAffiliation } from './muster-wording';
import { PersonList } from './PersonList';

function SiteHeadcount({ site }: { site: Site }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatDateTime, formatDuration } = useFormatters();
  const query = useQuery(createOnSiteUsersQueryOptions(site.id));
  const age = {
    time: formatDateTime(query.dataUpdatedAt),
    duration: formatDuration(now - query.dataUpdatedAt),
  };
  return (
    <QueryGate query={query}>
      {(users) => (
        <PersonList
          groups={[{ title: site.name, persons: users }]}
          getId={(user) => user.userId}
          renderPerson={({ displayName, trade, contractorCompany, phone }) => (
            <RowGroup>
              <ListRow
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={formatAffiliation({ trade, company: contractorCompany })}
                trailing={phone ? <CallButton name={displayName} phone={phone} /> : undefined}
              />
            </RowGroup>
          )}
          header={
            <Notice
              tone="warning"
              icon="time"
              title={t('muster.headcount.age', age)}
              message={t('muster.headcount.warning')}
            />
          }
          emptyMessage={
            <StateMessage
              icon="people"
              tone="warning"
              title={t('muster.headcount.empty')}
              message={t('muster.outcomes.empty.message')}
            />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryGate>
  );
}

/** The last cached headcount, to read out when a roll call cannot be started or loaded. */
export function MusterHeadcountScreen({ route }: ScreenProps<'MusterHeadcount'>) {
  const site = useUser().sites.find(({ id }) => id === route.params?.siteId);
  return <SiteGate>{(activeSite) => <SiteHeadcount site={site ?? activeSite} />}</SiteGate>;
}
