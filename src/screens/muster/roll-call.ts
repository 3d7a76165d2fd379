import {
  MusterEntryStatus,
  type Muster,
  type MusterEntry,
  type NewMusterVisitor,
} from '../../api/generated/lanyard.schemas';
import type { OperationItem } from '../../outbox/use-outbox-items';

export type MusterOutboxItem = OperationItem<
  'recordMusterCheckIn' | 'addMusterVisitor' | 'reportMusterSafe'
>;

export interface RollCallEntry extends MusterEntry {
  /** The status comes from a check-in that is still on this phone. */
  isUnsent?: boolean;
}

type StatusCounts = Record<MusterEntryStatus, number>;

/** The missing come first. */
export const ENTRY_STATUSES = Object.values(MusterEntryStatus);

const STATUS_BY_CHECK_IN = { safe: 'confirmed', off_site: 'off_site', missing: 'missing' } as const;

/** Saying "I'm safe" does not account for a person. Only a supervisor's check-in does. */
export function isAccountedFor(status: MusterEntryStatus): boolean {
  return status === 'confirmed' || status === 'off_site';
}

function createEntry(personId: string, displayName: string): MusterEntry {
  return {
    checksum: 0,
    personId,
    displayName,
    company: null,
    trade: null,
    phone: null,
    source: 'check_in',
    status: 'missing',
    selfReportedAt: null,
    checkedInAt: null,
    checkInRecorder: null,
    checkInRecordedOffline: false,
    permits: [],
  };
}

function createVisitorEntry(personId: string, visitor: NewMusterVisitor): RollCallEntry {
  return {
    ...createEntry(personId, visitor.name),
    company: visitor.company || null,
    phone: visitor.phone || null,
    source: 'visitor',
    status: visitor.safe ? 'confirmed' : 'missing',
    isUnsent: true,
  };
}

/** The server only ever moves these two times forward, so they order two copies of an entry. */
export function isNewerEntry(entry: MusterEntry, other: MusterEntry | null | undefined): boolean {
  return (
    !other ||
    (entry.checkedInAt ?? '') > (other.checkedInAt ?? '') ||
    (entry.selfReportedAt ?? '') > (other.selfReportedAt ?? '')
  );
}

/** The polled `entries`, with the `acknowledgedEntries` that the poll has not caught up with. */
export function applyAcknowledgedEntries(
  entries: MusterEntry[],
  acknowledgedEntries: MusterEntry[],
): MusterEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.personId, entry]));
  for (const entry of acknowledgedEntries) {
    if (isNewerEntry(entry, entriesById.get(entry.personId)))
      entriesById.set(entry.personId, entry);
  }
  return [...entriesById.values()];
}

/** The server's `entries` with this phone's unsent visitors and check-ins. Refused ones do not count. */
export function applyUnsentItems(
  entries: MusterEntry[],
  items: MusterOutboxItem[],
  getUserName: (userId: string) => string,
): RollCallEntry[] {
  const entriesById = new Map<string, RollCallEntry>(
    entries.map((entry) => [entry.personId, entry]),
  );
  for (const item of items.filter(({ status }) => status !== 'failed')) {
    if (item.operation === 'addMusterVisitor')
      entriesById.set(item.recordId, createVisitorEntry(item.recordId, item.args[1]));
    if (item.operation !== 'recordMusterCheckIn') continue;
    const [, { personIds, status }] = item.args;
    for (const personId of personIds) {
      const entry = entriesById.get(personId) ?? createEntry(personId, getUserName(personId));
      entriesById.set(personId, { ...entry, status: STATUS_BY_CHECK_IN[status], isUnsent: true });
    }
  }
  return [...entriesById.values()];
}

export function countStatuses(entries: MusterEntry[]): StatusCounts {
  const counts = { missing: 0, unconfirmed: 0, self_reported: 0, confirmed: 0, off_site: 0 };
  for (const { status } of entries) counts[status] += 1;
  return counts;
}

/** Compares precomputed keys, because `localeCompare` is too slow on Hermes for thousands of names. */
export function sortByName(entries: MusterEntry[]): MusterEntry[] {
  return entries
    .map((entry) => ({
      entry,
      key: `${entry.displayName.normalize('NFD').toLowerCase()} ${entry.personId}`,
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ entry }) => entry);
}

export type RollCallOutcome =
  | { kind: 'unaccounted'; count: number }
  | { kind: 'allClear'; confirmedAt: string }
  | { kind: 'empty' | 'unverified' };

interface OutcomeEvidence {
  /** With the unsent items applied. */
  entries: MusterEntry[];
  allClearAt: Muster['allClearAt'];
  /** The server answered recently, and this phone holds nothing that it has not seen. */
  isCurrent: boolean;
}

/** Only the server gives an all-clear, and only a current response may show it. */
export function getRollCallOutcome({
  entries,
  allClearAt,
  isCurrent,
}: OutcomeEvidence): RollCallOutcome {
  const count = entries.filter(({ status }) => !isAccountedFor(status)).length;
  if (count > 0) return { kind: 'unaccounted', count };
  if (entries.length === 0) return { kind: 'empty' };
  return allClearAt && isCurrent
    ? { kind: 'allClear', confirmedAt: allClearAt }
    : { kind: 'unverified' };
}
