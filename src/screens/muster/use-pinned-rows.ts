import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { MusterEntryStatus } from '../../api/generated/lanyard.schemas';

const PIN_DURATION_MS = 3000;

/** The group and height that a row had when it was confirmed. */
interface PinnedRow {
  status: MusterEntryStatus;
  height: number;
}

/**
 * Keeps confirmed rows where they are until the user has stopped tapping. If one moved at once, the
 * next person would slide under the finger, and a double tap would confirm someone who is missing.
 */
export function usePinnedRows() {
  const [pinnedRows, setPinnedRows] = useState<Record<string, PinnedRow>>({});
  const scheduleUnpin = useDebouncedCallback(() => setPinnedRows({}), PIN_DURATION_MS);

  function pinRow(personId: string, row: PinnedRow) {
    setPinnedRows((rows) => ({ ...rows, [personId]: row }));
    scheduleUnpin();
  }

  return { pinnedRows, pinRow };
}
