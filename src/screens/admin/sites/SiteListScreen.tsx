import { useTranslation } from 'react-i18next';
import { useSiteListQuery } from '../../../api/sites';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/TextField';
import { RecordList, useSearchText } from '../../../features/queries/RecordList';
import { useFormatters } from '../../../features/use-formatters';
import type { ScreenProps } from '../../../types/routes';

export function SiteListScreen({ navigation }: ScreenProps<'SiteList'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { search, searchFieldProps } = useSearchText();
  const query = useSiteListQuery({ search });

  return (
    <RecordList
      query={query}
      header={<SearchField {...searchFieldProps} placeholder={t('admin.sites.search')} />}
      renderItem={(site) => (
        <RowGroup>
          <ListRow
            icon="location"
            tone={site.disabled ? 'neutral' : 'accent'}
            title={site.name}
            subtitle={[
              t('admin.userCount', { count: site.userCount }),
              t('auth.siteRadius', { distance: formatDistance(site.radiusM) }),
            ].join('\n')}
            trailing={
              site.disabled ? (
                <Badge tone="neutral" icon="ban" label={t('admin.notInUse')} />
              ) : undefined
            }
            onPress={() => navigation.navigate('SiteDetail', { id: site.id })}
          />
        </RowGroup>
      )}
      emptyState={{
        icon: 'location',
        tone: 'accent',
        title: t('admin.sites.emptyTitle'),
        message: t('admin.sites.emptyMessage'),
      }}
      onClearFilters={search !== undefined && (() => searchFieldProps.onChangeText(''))}
      footer={
        <Button
          icon="add"
          label={t('admin.sites.add')}
          onPress={() => navigation.navigate('SiteForm')}
        />
      }
    />
  );
}
