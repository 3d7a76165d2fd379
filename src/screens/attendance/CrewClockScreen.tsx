import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ClockDirection } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { FieldError } from '../../components/Field';
import { Column, Divider } from '../../components/Layout';
import { CheckRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import type { Option } from '../../components/OptionPicker';
import { RecyclingList } from '../../components/RecyclingList';
import { ScreenFooter } from '../../components/Screen';
import { SectionHeader } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { SearchField } from '../../components/TextField';
import { RestoredDraftNotice, SubmitButton } from '../../features/forms/FormScreen';
import { useDraftForm } from '../../features/forms/use-draft-form';
import { createEnumOptions } from '../../features/options';
import { useUser } from '../../store/session-store';
import { spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import type { ScreenProps } from '../../types/routes';
import { MAX_CREW_SIZE } from '../../utils/limits';
import { matchesSearch } from '../../utils/search';
import { useCrewOptions } from './use-crew-options';

const CREW_ORDER_KEY = 'crewClock';

export function CrewClockScreen({ route, navigation }: ScreenProps<'CrewClock'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { siteId } = route.params;
  const [scope, setScope] = useState(route.params.scope);
  const [search, setSearch] = useState('');
  const { id: userId } = useUser();
  const controller = useDraftForm({
    draftKey: `crewClock.${siteId}`,
    title: t('attendance.crew.title'),
    icon: 'people',
    schema: z.object({
      direction: z.enum(ClockDirection),
      userIds: z.array(z.string()).min(1, t('attendance.crew.chooseSomeone')).max(MAX_CREW_SIZE),
    }),
    defaultValues: { direction: 'in', userIds: [] },
    buildRequest: (values) => ({
      operation: 'recordCrewClockEvent',
      args: [{ ...values, siteId, capturedAt: new Date().toISOString() }],
      recordId: randomUUID(),
      orderKey: CREW_ORDER_KEY,
      title: t(`attendance.crew.submit.${values.direction}`, { count: values.userIds.length }),
    }),
    successMessage: t('common.saved'),
    onSubmitted(values, result) {
      if (!result?.skipped.length) return navigation.goBack();
      navigation.replace('CrewResult', {
        result: {
          id: randomUUID(),
          userId,
          direction: values.direction,
          capturedAt: new Date().toISOString(),
          clockedCount: result.records.length,
          skipped: result.skipped,
        },
      });
    },
  });
  const { control } = controller.form;
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: userIds, fieldState } = useController({ control, name: 'userIds' });
  const { options, isFromDirectory } = useCrewOptions({
    siteId,
    scope,
    direction: direction.value,
    selectedIds: userIds.value,
  });
  const selectedCount = userIds.value.length;
  const otherScope = scope === 'team' ? 'site' : 'team';

  function changeDirection(newDirection: ClockDirection) {
    if (newDirection === direction.value) return;
    direction.onChange(newDirection);
    userIds.onChange([]);
  }

  function renderOption({ value, label, description }: Option<string>) {
    const isChecked = userIds.value.includes(value);
    return (
      <CheckRow
        role="checkbox"
        leading={<Avatar name={label} />}
        title={label}
        subtitle={description}
        isChecked={isChecked}
        disabled={!isChecked && selectedCount >= MAX_CREW_SIZE}
        onPress={() =>
          userIds.onChange(
            isChecked ? userIds.value.filter((id) => id !== value) : [...userIds.value, value],
          )
        }
      />
    );
  }

  const header = (
    <Column style={styles.header}>
      <RestoredDraftNotice onDiscard={controller.discardDraft} />
      <SegmentedControl
        options={createEnumOptions(ClockDirection, (value) => t(`attendance.${value}`))}
        value={direction.value}
        onChange={changeDirection}
      />
      {isFromDirectory ? (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message={t('attendance.crew.offlineHint')}
        />
      ) : (
        <Text variant="caption" color="secondary">
          {t('attendance.crew.hint')}
        </Text>
      )}
      <SearchField
        value={search}
        onChangeText={setSearch}
        placeholder={t('attendance.searchPeople')}
      />
      {!isFromDirectory && (
        <SectionHeader
          title={t(
            `attendance.team.filters.${direction.value === 'in' ? 'notClockedIn' : 'clockedIn'}`,
          )}
          action={{
            label: t(`attendance.crew.showScope.${otherScope}`),
            onPress: () => setScope(otherScope),
          }}
        />
      )}
    </Column>
  );
  const emptyMessage = (
    <StateMessage
      icon="people"
      title={t(search ? 'common.noResults' : 'attendance.crew.emptyTitle')}
      message={t(
        search ? 'common.noResultsHint' : `attendance.crew.emptyMessage.${direction.value}`,
      )}
    />
  );

  return (
    <View style={styles.screen}>
      <RecyclingList
        data={options?.filter(({ label, description }) =>
          matchesSearch(`${label} ${description}`, search),
        )}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={options ? emptyMessage : <Skeleton />}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        {fieldState.error?.message !== undefined && (
          <FieldError message={fieldState.error.message} />
        )}
        <SubmitButton
          controller={controller}
          submitIcon={`log-${direction.value}-outline`}
          submitLabel={
            selectedCount > 0
              ? t(`attendance.crew.submit.${direction.value}`, { count: selectedCount })
              : t(`clock.${direction.value}`)
          }
        />
      </ScreenFooter>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingVertical: spacing.sm },
}));
