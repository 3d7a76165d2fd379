import { Row } from '../../components/Layout';
import type { OutboxItem } from '../../store/outbox-store';
import { useUser } from '../../store/session-store';
import { OutboxBadge } from '../outbox/UnsentRows';
import { CommentBubble } from '../timeline/Timeline';
import { useFormatters } from '../use-formatters';

/** The text of `item`, at the end of a timeline. */
export function UnsentComment({ item }: { item: OutboxItem }) {
  const { displayName } = useUser();
  const { formatDateTime } = useFormatters();
  return (
    <CommentBubble
      authorName={displayName}
      heading={`${displayName} · ${formatDateTime(item.createdAt)}`}
      text={item.text ?? ''}
    >
      <Row>
        <OutboxBadge status={item.status} />
      </Row>
    </CommentBubble>
  );
}
