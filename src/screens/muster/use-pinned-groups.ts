import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { MusterEntry, MusterEntryStatus } from '../../api/generated/lanyard.schemas';

const PIN_DURATION_MS = 3000;

/**
 * Keeps a confirmed row in its group until the user has stopped tapping. If it moved at once, the
 * next person would slide under the finger, and a double tap would confirm someone who is missing.
 */
export function usePinnedGroups() {
  const [pinnedStatuses, setPinnedStatuses] = useState<Record<string, MusterEntryStatus>>({});
  const scheduleUnpin = useDebouncedCallback(() => setPinnedStatuses({}), PIN_DURATION_MS);
  return {
    getGroupStatus: (entry: MusterEntry) => pinnedStatuses[entry.personId] ?? entry.status,
    pinEntry({ personId, status }: MusterEntry) {
      setPinnedStatuses((statuses) => ({ [personId]: status, ...statuses }));
      scheduleUnpin();
    },
  };
}
