import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApprovalListQuery } from '../../api/approvals';
import type {
  ApprovalCount,
  ApprovalKind,
  ListApprovalsScope,
} from '../../api/generated/lanyard.schemas';
import { Notice } from '../../components/Notice';
import { Pill, PillRow } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { RecordList } from '../../features/queries/RecordList';
import { useIsOnline } from '../../store/connection-store';
import { ApprovalCard } from './ApprovalCard';

function sumCounts(counts: ApprovalCount[], scope: ListApprovalsScope): number {
  return counts.reduce((sum, count) => sum + count[`${scope}Count`], 0);
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [scope, setScope] = useState<ListApprovalsScope>('team');
  const [kind, setKind] = useState<ApprovalKind>();
  const query = useApprovalListQuery({ scope, kind });
  const initialQuery = useApprovalListQuery({ scope: 'team' });
  // A filter that fails to load has no counts, and the pills that undo it must stay.
  const counts = (query.data ?? initialQuery.data)?.pages[0]?.counts ?? [];
  const teamCount = sumCounts(counts, 'team');
  const siteCount = sumCounts(counts, 'site');
  const hasMoreAtSite = scope === 'team' && siteCount > teamCount;
  const hasOtherKinds =
    kind !== undefined &&
    counts.some((count) => count.kind !== kind && sumCounts([count], scope) > 0);

  return (
    <RecordList
      query={query}
      header={
        <>
          {(hasMoreAtSite || scope === 'site') && (
            <SegmentedControl
              value={scope}
              onChange={setScope}
              options={[
                { value: 'team', label: `${t('attendance.scopes.team')} ${teamCount}` },
                { value: 'site', label: `${t('attendance.scopes.site')} ${siteCount}` },
              ]}
            />
          )}
          {counts.length > 1 && (
            <PillRow>
              <Pill
                label={`${t('common.all')} ${sumCounts(counts, scope)}`}
                isSelected={!kind}
                onPress={() => setKind(undefined)}
              />
              {counts.map((count) => (
                <Pill
                  key={count.kind}
                  label={`${t(`approvals.filters.${count.kind}`)} ${sumCounts([count], scope)}`}
                  isSelected={kind === count.kind}
                  onPress={() => setKind(count.kind)}
                />
              ))}
            </PillRow>
          )}
          {!isOnline && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t('common.offlineTryLater')}
            />
          )}
        </>
      }
      renderItem={(item) => <ApprovalCard item={item} />}
      onClearFilters={hasOtherKinds && (() => setKind(undefined))}
      emptyState={{
        icon: 'checkmark-done',
        tone: 'success',
        title: t('approvals.emptyTitle'),
        message: t('approvals.emptyMessage'),
        action: hasMoreAtSite
          ? {
              label: t('approvals.seeWholeSite', { count: siteCount }),
              onPress: () => setScope('site'),
            }
          : undefined,
      }}
    />
  );
}
