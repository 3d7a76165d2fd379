import type { Permit } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PERMIT_TYPE_ICONS } from '../../features/permits/permit-type-icons';

/** Names the permit that a form belongs to. */
export function PermitReferenceCard({ permit }: { permit: Permit }) {
  return (
    <RowGroup>
      <ListRow
        icon={PERMIT_TYPE_ICONS[permit.type]}
        title={permit.title}
        subtitle={`${permit.number} · ${permit.location}`}
      />
    </RowGroup>
  );
}
