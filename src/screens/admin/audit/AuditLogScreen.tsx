import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLogQuery } from '../../../api/audit';
import {
  RecordType,
  type AuditLogEntry,
  type UserReference,
} from '../../../api/generated/lanyard.schemas';
import { FilterPill } from '../../../components/FilterPill';
import { useActionMenu, type MenuAction } from '../../../components/HeaderActions';
import { useSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { DateRange } from '../../../features/filters/DateRangePill';
import {
  FilterRow,
  PeriodFilterPill,
  RemovablePill,
} from '../../../features/filters/FilterControls';
import { createEnumOptions } from '../../../features/options';
import { RecordList } from '../../../features/queries/RecordList';
import { useOpenRecord } from '../../../features/record-links';
import { describeAuditEvent } from '../../../features/timeline/audit-wording';
import { useFormatters } from '../../../features/use-formatters';
import { recordLinks } from '../../../modules';
import type { ScreenProps } from '../../../types/routes';
import { ActorFilterPill } from './ActorFilterPill';
import { AuditEntryCard, MAX_CHANGE_LINE_COUNT, useGetRecordLabel } from './AuditEntryCard';

interface AuditFilters {
  actor?: UserReference;
  recordType?: RecordType;
  record?: { id: string; label: string };
  period?: DateRange;
}

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatRelativeDate, getLocalDate } = formatters;
  const openSheet = useSheet();
  const openActionMenu = useActionMenu();
  const openRecord = useOpenRecord();
  const getRecordLabel = useGetRecordLabel();
  const [filters, setFilters] = useState<AuditFilters>({ actor: route.params?.actor });
  const { actor, recordType, record, period } = filters;
  const query = useAuditLogQuery({
    actorId: actor?.id,
    recordType,
    recordId: record?.id,
    ...period,
  });
  const changeFilters = (changes: AuditFilters) => setFilters({ ...filters, ...changes });

  function openEntryMenu(entry: AuditLogEntry) {
    const label = getRecordLabel(entry);
    const hasScreen =
      entry.recordLabel !== null && recordLinks[entry.recordType].route !== undefined;
    const { changeLines } = describeAuditEvent(entry.recordType, entry, formatters);
    const actions: (MenuAction | false)[] = [
      changeLines.length > MAX_CHANGE_LINE_COUNT && {
        label: t('admin.auditLog.showChanges'),
        icon: 'list-outline',
        onPress: () =>
          openSheet({ title: label }, () => <Text selectable>{changeLines.join('\n')}</Text>),
      },
      hasScreen && {
        label: t('admin.auditLog.openRecord'),
        icon: 'open-outline',
        onPress: () => openRecord(entry.recordType, entry.recordId),
      },
      {
        label: t('admin.auditLog.filterByRecord'),
        icon: 'funnel-outline',
        onPress: () =>
          setFilters({ recordType: entry.recordType, record: { id: entry.recordId, label } }),
      },
      entry.actor !== null && {
        label: t('admin.auditLog.filterByActor', { name: entry.actor.displayName }),
        icon: 'person-outline',
        onPress: () => setFilters({ actor: entry.actor ?? undefined, period }),
      },
    ];
    void openActionMenu(
      label,
      actions.filter((action) => action !== false),
    );
  }

  const typeOptions = createEnumOptions(RecordType, (type) => t(`admin.recordTypes.${type}`));
  const pills = [
    {
      key: 'record',
      value: record,
      pill: record && (
        <RemovablePill label={record.label} onRemove={() => changeFilters({ record: undefined })} />
      ),
    },
    {
      key: 'actor',
      value: actor,
      pill: <ActorFilterPill actor={actor} onChange={(value) => changeFilters({ actor: value })} />,
    },
    {
      key: 'recordType',
      value: recordType,
      pill: (
        <FilterPill
          icon="document-outline"
          label={t('admin.auditLog.record')}
          options={typeOptions}
          value={recordType}
          onChange={(value) => changeFilters({ recordType: value, record: undefined })}
        />
      ),
    },
    {
      key: 'period',
      value: period?.from ?? period?.to,
      pill: (
        <PeriodFilterPill
          period={period ?? {}}
          onChange={(value) => changeFilters({ period: value })}
        />
      ),
    },
  ];

  return (
    <RecordList
      query={query}
      header={<FilterRow pills={pills} />}
      getGroupTitle={(entry) => formatRelativeDate(getLocalDate(entry.at))}
      renderItem={(entry) => <AuditEntryCard entry={entry} onPress={() => openEntryMenu(entry)} />}
      emptyState={{
        icon: 'reader',
        title: t('admin.auditLog.emptyTitle'),
        message: t('admin.hub.auditLog'),
      }}
      onClearFilters={pills.some(({ value }) => value !== undefined) && (() => setFilters({}))}
    />
  );
}
