import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { NotPermittedMessage, Skeleton, StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../store/connection-store';
import { useFormatters } from '../use-formatters';
import { getErrorMessage } from '../error-messages';

/** The part of a TanStack Query result that the status components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** The data to show. Cached data is withheld once the server refuses it or says that it is gone. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return error instanceof ApiError && [403, 404].includes(error.status) ? undefined : data;
}

/** What stands in for a query with no visible data: a skeleton, a refusal, or an error with retry. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;
  const status = error instanceof ApiError ? error.status : undefined;
  if (status === 403) return <NotPermittedMessage />;
  if (status === 404)
    return (
      <StateMessage
        icon="help-circle"
        title={t('common.notFound')}
        message={t('errors.NOT_FOUND')}
      />
    );
  if (!error) return <Skeleton />;
  return (
    <StateMessage
      icon="cloud-offline-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={status ? getErrorMessage(error) : t('common.noAnswer')}
      action={{ label: t('common.retry'), onPress: refetch, isLoading: isFetching }}
    />
  );
}

/** Gives the age of cached data while it cannot be refreshed. */
export function CachedDataNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  if ((isOnline && !query.error) || !getVisibleData(query) || !query.dataUpdatedAt) return null;
  const time = formatDateTime(query.dataUpdatedAt);
  return (
    <Row gap="xs" justify="center">
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning">
        {t(isOnline ? 'common.refreshFailed' : 'common.offlineData', { time })}
      </Text>
    </Row>
  );
}
