import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HeadcountUserType,
  Shift,
  type HeadcountGroup,
  type HeadcountUser,
  type ListHeadcountUsersParams,
} from '../../api/generated/lanyard.schemas';
import { useHeadcountUserListQuery } from '../../api/headcount';
import { Badge } from '../../components/Badge';
import { HeaderActions } from '../../components/HeaderActions';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/TextField';
import { createOptionFilter } from '../../features/filters/filter-definitions';
import { FilterRow } from '../../features/filters/FilterControls';
import { useListFilters } from '../../features/filters/use-list-filters';
import { createEnumOptions } from '../../features/options';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { SiteFilterPill } from '../../features/sites/SiteFilterPill';
import { PersonCard } from '../../features/team/PersonCard';
import { useGetShiftName } from '../../features/team/ShiftTile';
import { useFormatters } from '../../features/use-formatters';
import type { ScreenProps } from '../../types/routes';

function PresenceBadge({ user, group }: { user: HeadcountUser; group: HeadcountGroup }) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormatters();
  if (!user.clockIn) return <Badge tone="neutral" icon="remove" label={t('headcount.notOnSite')} />;
  if (group === 'missed_clock_out')
    return <Badge tone="warning" icon="log-in-outline" label={formatDateTime(user.clockIn)} />;
  return (
    <Badge
      tone="success"
      icon="ellipse"
      label={t('attendance.since', { time: formatTime(user.clockIn) })}
    />
  );
}

export function HeadcountUsersScreen({ route }: ScreenProps<'HeadcountUsers'>) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const getShiftName = useGetShiftName();
  const { group = 'on_site', siteId: initialSiteId, ...initialFilters } = route.params.filters;
  const filters =
    useListFilters<Pick<ListHeadcountUsersParams, 'search' | 'shift' | 'type'>>(initialFilters);
  const { params, searchFieldProps, onClearFilters } = filters;
  const [siteId, setSiteId] = useState(initialSiteId);
  const query = useHeadcountUserListQuery({ ...params, group, siteId }, useIsFocused());
  const typeOptions = createEnumOptions(HeadcountUserType, (value) =>
    t(`headcount.types.${value}`),
  );
  const shiftOptions = createEnumOptions(Shift, getShiftName);
  const pills = [
    createOptionFilter(filters, 'shift', t('roster.shift'), shiftOptions),
    createOptionFilter(filters, 'type', t('headcount.type'), typeOptions),
    { key: 'siteId', value: siteId, pill: <SiteFilterPill siteId={siteId} onChange={setSiteId} /> },
  ];

  function renderUser(user: HeadcountUser) {
    const { recordId } = user;
    return (
      <PersonCard
        user={user}
        onPress={recordId ? () => openRecord('attendanceRecord', recordId) : undefined}
      >
        <Row gap="xs" wrap>
          <PresenceBadge user={user} group={group} />
          <Badge tone="neutral" label={t('common.shift', { shift: user.shift })} />
          {siteId === undefined && <Badge tone="neutral" label={user.site.name} />}
        </Row>
      </PersonCard>
    );
  }

  return (
    <RecordList
      query={query}
      renderItem={renderUser}
      header={
        <>
          <HeaderActions title={t(`headcount.groups.${group}`)} />
          {group === 'missed_clock_out' && (
            <Notice tone="info" message={t('headcount.missedClockOutsNotice')} />
          )}
          <SearchField {...searchFieldProps} placeholder={t('attendance.searchPeople')} />
          <FilterRow pills={pills} />
        </>
      }
      emptyState={{
        icon: 'people',
        title: t('headcount.emptyTitle'),
        message: t(`headcount.emptyMessages.${group}`),
      }}
      onClearFilters={onClearFilters}
    />
  );
}
