import { useOperationItems } from '../../outbox/use-outbox-items';
import { useUser } from '../../store/session-store';
import { useFormatters } from '../use-formatters';
import { findWorkDate, type CapturedEvent } from './work-date';

interface RefusedClockEvent extends CapturedEvent {
  itemId: string;
  workDate: string;
}

/** The clock events in the outbox that the server refused, oldest first. */
export function useRefusedClockEvents(): RefusedClockEvent[] {
  const { organization } = useUser();
  const formatters = useFormatters();
  return useOperationItems(['recordClockEvent'])
    .filter((item) => item.status === 'failed')
    .map(({ id, createdAt, args: [{ direction, capturedAt = createdAt }] }) => ({
      itemId: id,
      direction,
      capturedAt,
    }))
    .map((event, index, events) => ({
      ...event,
      workDate: findWorkDate(event, events[index - 1], organization, formatters),
    }));
}
