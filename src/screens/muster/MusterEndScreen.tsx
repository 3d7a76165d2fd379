import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndMusterMutation, useRollCallQuery, type RollCall } from '../../api/muster';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { CheckRow, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { OptionalTextSchema, TextSchema } from '../../features/forms/field-schemas';
import { FormTextField } from '../../features/forms/FormFields';
import { FormScreen } from '../../features/forms/FormScreen';
import { useOnlineForm } from '../../features/forms/use-online-form';
import { QueryGate } from '../../features/queries/QueryScreen';
import type { ScreenProps } from '../../types/routes';
import { OutcomeNotice } from './MusterParts';
import { ENTRY_STATUSES, isAccountedFor } from './roll-call';
import { useRollCall } from './use-roll-call';

const MAX_NAMED_COUNT = 5;

/** An acknowledgement holds the count that the user saw, so it lapses when the count rises. */
function createEndSchema(unaccountedCount: number) {
  return z.object({
    acknowledgedUnaccountedCount: z.number().min(unaccountedCount),
    comment: unaccountedCount > 0 ? TextSchema : OptionalTextSchema,
  });
}

function MusterEndForm({ muster, query }: { muster: RollCall; query: UseQueryResult<RollCall> }) {
  const { unaccountedCount: count } = muster;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, outcome, unsentItems } = useRollCall(muster, query);
  const controller = useOnlineForm({
    schema: createEndSchema(count),
    defaultValues: { acknowledgedUnaccountedCount: 0, comment: '' },
    save: useEndMusterMutation(muster.id).mutateAsync,
    successMessage: t('muster.end.success'),
  });
  const { control } = controller.form;
  const namedEntries = ENTRY_STATUSES.filter((status) => !isAccountedFor(status))
    .flatMap((status) => entries.filter((entry) => entry.status === status))
    .slice(0, MAX_NAMED_COUNT);

  // An unsent "missing" would otherwise be left out of the count that the server checks.
  if (unsentItems.length > 0) {
    return (
      <Screen>
        <StateMessage
          icon="cloud-upload"
          tone="warning"
          title={t('muster.unsentCount', { count: unsentItems.length })}
          message={t('muster.end.unsentMessage')}
          action={{ label: t('outbox.title'), onPress: () => navigation.navigate('UnsentItems') }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen controller={controller} submitLabel={t('muster.end.submit')}>
      <OutcomeNotice outcome={outcome} />
      <RowGroup>
        {namedEntries.map(({ personId, displayName, status }) => (
          <ListRow
            key={personId}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={t(`muster.statuses.${status}`)}
          />
        ))}
        {count > MAX_NAMED_COUNT && (
          <ListRow
            icon="people"
            tone="danger"
            title={t('muster.end.moreCount', { count: count - MAX_NAMED_COUNT })}
          />
        )}
      </RowGroup>
      {count > 0 && (
        <Controller
          control={control}
          name="acknowledgedUnaccountedCount"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <>
              <RowGroup>
                <CheckRow
                  role="checkbox"
                  title={t('muster.end.acknowledgement', { count })}
                  isChecked={value >= count}
                  onPress={() => onChange(value >= count ? 0 : count)}
                />
              </RowGroup>
              {error && <FieldError message={t('muster.end.acknowledgementRequired')} />}
            </>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="comment"
        label={t(count > 0 ? 'muster.end.reason' : 'muster.end.notes')}
        multiline
      />
      <Text variant="caption" color="secondary">
        {t('muster.end.message')}
      </Text>
    </FormScreen>
  );
}

export function MusterEndScreen({ route }: ScreenProps<'MusterEnd'>) {
  const query = useRollCallQuery(route.params.id, { isPolling: true });
  return (
    <QueryGate query={query}>
      {(muster) => <MusterEndForm muster={muster} query={query} />}
    </QueryGate>
  );
}
