import { useTranslation } from 'react-i18next';
import { useDirectoryQuery } from '../../api/directory';
import type { Option } from '../../components/OptionPicker';
import { useUser } from '../../store/session-store';

/** The users of the site `siteId`, or of all the user's sites, from the offline directory. */
export function useUserOptions(siteId?: string): Option<string>[] {
  const { t } = useTranslation();
  const currentUser = useUser();
  const otherUsers = (useDirectoryQuery().data?.users ?? []).filter(
    (user) => user.id !== currentUser.id && (!siteId || user.siteIds.includes(siteId)),
  );
  return [
    {
      value: currentUser.id,
      label: currentUser.displayName,
      description: t('common.you'),
      hasAvatar: true,
    },
    ...otherUsers.map((user) => ({
      value: user.id,
      label: user.displayName,
      description: [user.trade, user.contractorCompany].filter(Boolean).join(' · '),
      hasAvatar: true,
    })),
  ];
}

/** Returns a function that names a user id, for records that the server has not stored yet. */
export function useGetUserName() {
  const { t } = useTranslation();
  const currentUser = useUser();
  const users = useDirectoryQuery().data?.users;
  return (userId: string): string => {
    const user = userId === currentUser.id ? currentUser : users?.find(({ id }) => id === userId);
    return user?.displayName ?? t('common.unknownUser');
  };
}
