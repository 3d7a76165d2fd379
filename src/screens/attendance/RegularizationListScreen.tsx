import { useTranslation } from 'react-i18next';
import { useRegularizationListQuery } from '../../api/attendance';
import {
  RegularizationStatus,
  type ListRegularizationsParams,
  type Regularization,
} from '../../api/generated/lanyard.schemas';
import { Button } from '../../components/Button';
import { useOptionPicker } from '../../components/OptionPicker';
import { Pill, PillRow } from '../../components/Pill';
import { RecordCard } from '../../components/RecordCard';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { RequestStatusBadge } from '../../features/approvals/RequestStatus';
import { useListFilters } from '../../features/filters/use-list-filters';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { RecordList } from '../../features/queries/RecordList';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { addDaysToDate } from '../../utils/dates';
import { MAX_REGULARIZATION_AGE_DAYS, REGULARIZATION_DRAFT_PREFIX } from './regularization-form';
import { useFormatTimeRange } from './use-time-range';

function RegularizationCard({ request }: { request: Regularization }) {
  const { formatDateWithPattern, formatAge } = useFormatters();
  const formatTimeRange = useFormatTimeRange();
  const openRecord = useOpenRecord();
  return (
    <RecordCard
      overline={formatDateWithPattern(request.date, 'EEE d MMM')}
      title={formatTimeRange(request.requestedIn, request.requestedOut)}
      badge={<RequestStatusBadge status={request.status} />}
      personName={request.approver?.displayName}
      time={{ label: formatAge(request.createdAt) }}
      onPress={() => openRecord('regularizationRequest', request.id)}
    >
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {request.reason}
      </Text>
    </RecordCard>
  );
}

export function RegularizationListScreen({ navigation }: ScreenProps<'RegularizationList'>) {
  const { t } = useTranslation();
  const { formatDateWithPattern, formatLongDate, getToday } = useFormatters();
  const { pickOption } = useOptionPicker();
  const { params, searchFieldProps, changeFilters, onClearFilters } =
    useListFilters<ListRegularizationsParams>();
  const query = useRegularizationListQuery(params);
  const unsentItems = useOperationItems(['createRegularization']);
  const drafts = useDrafts(REGULARIZATION_DRAFT_PREFIX);

  async function startRequest() {
    const options = Array.from({ length: MAX_REGULARIZATION_AGE_DAYS }, (_, index) => {
      const value = addDaysToDate(getToday(), -index - 1);
      return { value, label: formatLongDate(value) };
    });
    const date = await pickOption(t('attendance.regularization.whichDay'), options);
    if (date) navigation.navigate('RegularizationForm', { date });
  }

  return (
    <RecordList
      query={query}
      renderItem={(request) => <RegularizationCard request={request} />}
      getGroupTitle={({ date }) => formatDateWithPattern(date, 'LLLL yyyy')}
      header={
        <>
          <SearchField {...searchFieldProps} placeholder={t('attendance.regularization.search')} />
          <PillRow>
            {[undefined, ...Object.values(RegularizationStatus)].map((option) => (
              <Pill
                key={option ?? 'all'}
                label={option ? t(`approvals.statuses.${option}`) : t('common.all')}
                isSelected={option === params.status}
                onPress={() => changeFilters({ status: option })}
              />
            ))}
          </PillRow>
          <UnsentRows items={unsentItems} drafts={drafts} />
        </>
      }
      emptyState={{
        icon: 'pencil',
        title: t('attendance.regularization.emptyTitle'),
        message: t('attendance.regularization.emptyMessage', {
          maxAgeDays: MAX_REGULARIZATION_AGE_DAYS,
        }),
      }}
      onClearFilters={onClearFilters}
      footer={
        <Button icon="add" label={t('attendance.regularization.create')} onPress={startRequest} />
      }
    />
  );
}
