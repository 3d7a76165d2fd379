import { useQuery } from '@tanstack/react-query';
import { updateStoredProfile } from '../store/session-store';
import { getHome } from './generated';
import { queryClient } from './query-client';

const HOME_QUERY_KEY = ['home'];

/** Home carries the profile, so a change of roles, sites or modules reaches the whole app. */
export function useHomeQuery() {
  return useQuery({
    queryKey: HOME_QUERY_KEY,
    async queryFn() {
      const home = await getHome();
      await updateStoredProfile(home.user);
      return home;
    },
  });
}

/** Home stays mounted under every other screen, so it needs this when it comes back into view. */
export function refreshStaleHome(): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey: HOME_QUERY_KEY, stale: true },
    { cancelRefetch: false },
  );
}
