import type { UserReference } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';

/** A user, with their part in a record, such as "Reporter". */
export function PersonRow({ user, part }: { user: UserReference; part: string }) {
  return (
    <ListRow
      leading={<Avatar name={user.displayName} />}
      title={user.displayName}
      subtitle={part}
    />
  );
}
