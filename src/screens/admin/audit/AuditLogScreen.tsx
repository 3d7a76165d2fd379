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
import { Pill, PillRow } from '../../../components/Pill';
import { useSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { DateRange } from '../../../features/filters/DateRangePill';
import { PeriodFilterPill } from '../../../features/filters/FilterControls';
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
  const isFiltered = [actor, recordType, record, period?.from, period?.to].some(Boolean);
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

  return (
    <RecordList
      query={query}
      header={
        <PillRow>
          {record && (
            <Pill
              role="checkbox"
              icon="close"
              label={record.label}
              isSelected
              onPress={() => changeFilters({ record: undefined })}
            />
          )}
          <ActorFilterPill actor={actor} onChange={(value) => changeFilters({ actor: value })} />
          <FilterPill
            icon="document-outline"
            label={t('admin.auditLog.record')}
            options={createEnumOptions(RecordType, (type) => t(`admin.recordTypes.${type}`))}
            value={recordType}
            onChange={(value) => changeFilters({ recordType: value, record: undefined })}
          />
          <PeriodFilterPill
            period={period ?? {}}
            onChange={(value) => changeFilters({ period: value })}
          />
        </PillRow>
      }
      getGroupTitle={(entry) => formatRelativeDate(getLocalDate(entry.at))}
      renderItem={(entry) => <AuditEntryCard entry={entry} onPress={() => openEntryMenu(entry)} />}
      emptyState={{
        icon: 'reader',
        title: t('admin.auditLog.emptyTitle'),
        message: t('admin.hub.auditLog'),
      }}
      onClearFilters={isFiltered && (() => setFilters({}))}
    />
  );
}
