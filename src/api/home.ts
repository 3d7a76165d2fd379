import { useQuery } from '@tanstack/react-query';
import { updateStoredProfile } from '../store/session-store';
import { getHome } from './generated';

/** Home carries the profile, so a change of roles, sites or modules reaches the whole app. */
export function useHomeQuery() {
  return useQuery({
    queryKey: ['home'],
    async queryFn() {
      const home = await getHome();
      await updateStoredProfile(home.user);
      return home;
    },
  });
}
