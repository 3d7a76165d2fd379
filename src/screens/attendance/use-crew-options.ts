import { useCrewQuery } from '../../api/attendance';
import type { ClockDirection, TeamScope } from '../../api/generated/lanyard.schemas';
import type { Option } from '../../components/OptionPicker';
import { describeEmployment } from '../../features/team/PersonCard';
import { useFormatters } from '../../features/use-formatters';
import { useUserOptions } from '../../features/users/use-user-options';
import { useIsOnline } from '../../store/connection-store';
import { useUser } from '../../store/session-store';

interface CrewSelection {
  siteId: string;
  scope: TeamScope;
  direction: ClockDirection;
  selectedIds: string[];
}

/**
 * The users whom `direction` applies to, or everybody in the directory when the server does not
 * answer. A selected user always stays in the list, so that nobody is clocked unseen.
 */
export function useCrewOptions({ siteId, scope, direction, selectedIds }: CrewSelection) {
  const { id: ownId } = useUser();
  const isOnline = useIsOnline();
  const directoryOptions = useUserOptions(siteId);
  const query = useCrewQuery({ siteId, scope }, useFormatters().getToday());
  const crewOptions = query.data
    ?.filter((user) => user.isClockedIn === (direction === 'out'))
    .map((user) => ({
      value: user.id,
      label: user.displayName,
      description: describeEmployment(user),
    }));
  const isFromDirectory = !isOnline || query.isError;
  const listedOptions: Option<string>[] | undefined = isFromDirectory
    ? directoryOptions
    : crewOptions;
  const listedIds = new Set(listedOptions?.map((option) => option.value));
  const unlistedOptions = directoryOptions.filter(
    ({ value }) => selectedIds.includes(value) && !listedIds.has(value),
  );
  const options =
    listedOptions && [...unlistedOptions, ...listedOptions].filter(({ value }) => value !== ownId);
  return { options, isFromDirectory };
}
