import type { Profile, SiteReference, UserReference } from '../../api/generated/lanyard.schemas';
import { useUser } from '../../store/session-store';
import type { QueryState } from '../queries/QueryStatus';
import { useGetUserName } from '../users/use-user-options';

/** Names the ids in a request, so that the phone can build the record that it will become. */
export interface References {
  user: Profile;
  getUser: (id: string) => UserReference;
  getSite: (id: string) => SiteReference;
}

export function useReferences(): References {
  const user = useUser();
  const getUserName = useGetUserName();
  return {
    user,
    getUser: (id) => ({ id, displayName: getUserName(id) }),
    getSite: (id) => ({ id, name: user.sites.find((site) => site.id === id)?.name ?? '' }),
  };
}

/**
 * Stands in for the query of a record whose creation is in the outbox. That query must be disabled
 * meanwhile, because the server would answer 404.
 */
export function createUnsentQuery<Data>(record: Data): QueryState<Data> {
  return {
    data: record,
    error: null,
    isFetching: false,
    dataUpdatedAt: 0,
    refetch: () => Promise.resolve(),
  };
}
