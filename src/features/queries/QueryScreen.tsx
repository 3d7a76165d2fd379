import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { CachedDataNotice, getVisibleData, QueryPlaceholder, type QueryState } from './QueryStatus';

interface QueryScreenProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  /** The pinned next action. Return false when there is none. */
  renderFooter?: (data: Data) => ReactNode;
  /** Stays above every state, for filters. */
  header?: ReactNode;
}

/** A screen over one query, with its loading, error, refused and offline states. */
export function QueryScreen<Data>({
  query,
  children,
  renderFooter,
  header,
}: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  return (
    <Screen onRefresh={query.refetch} footer={data !== undefined && renderFooter?.(data)}>
      {header}
      <CachedDataNotice query={query} />
      {data === undefined ? <QueryPlaceholder query={query} /> : children(data)}
    </Screen>
  );
}

/** Mounts `children`, which render their own screen, once `query` has data. */
export function QueryGate<Data>({
  query,
  children,
}: Pick<QueryScreenProps<Data>, 'query' | 'children'>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
