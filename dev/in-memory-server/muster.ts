import type { MusterChanges, MusterEntry } from '../../src/api/generated/lanyard.schemas';
import { COLLEAGUE, SITE } from './account';

export function createMusterEntry(
  displayName: string,
  fields: Partial<MusterEntry> = {},
): MusterEntry {
  return {
    personId: `person-${displayName}`,
    displayName,
    company: null,
    trade: null,
    phone: null,
    source: 'clocked_in',
    status: 'missing',
    selfReportedAt: null,
    checkedInAt: null,
    checkInRecorder: null,
    checkInRecordedOffline: false,
    permits: [],
    checksum: 1,
    ...fields,
  };
}

/** A running drill as a supervisor sees it. The counts do not follow `entries`. */
export function createMuster(fields: Partial<MusterChanges> = {}): MusterChanges {
  return {
    id: 'muster-1',
    number: 'MUS-0001',
    kind: 'drill',
    status: 'running',
    siteId: SITE.id,
    site: SITE,
    instructions: '',
    starter: COLLEAGUE,
    startedAt: new Date().toISOString(),
    endedAt: null,
    totalCount: 0,
    missingCount: 0,
    unconfirmedCount: 0,
    selfReportedCount: 0,
    confirmedCount: 0,
    offSiteCount: 0,
    unaccountedCount: 0,
    allClearAt: null,
    ender: null,
    endComment: null,
    suspendedPermitCount: 0,
    unsuspendedPermitCount: 0,
    ownEntry: null,
    entries: [],
    rollCallCursor: '1',
    rollCallChecksum: fields.entries?.length ?? 0,
    allowedActions: ['checkIn', 'addVisitor', 'end'],
    ...fields,
  };
}
