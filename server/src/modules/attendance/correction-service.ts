import { randomUUID } from 'node:crypto';
import type { ServiceContext } from '../../context.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import {
  deleteRecords,
  upsertRegularizedRecord,
  type RegularizedRecord,
} from './record-queries.ts';

interface OriginalRecord {
  id: string;
  clockIn: string;
  clockOut: string | null;
}

/**
 * Replaces `originalRecords` with one regularized record, whose audit events keep their times.
 * The caller has locked the user and checked that `correction` overlaps no other record.
 */
export async function replaceAttendanceRecords(
  context: ServiceContext,
  originalRecords: OriginalRecord[],
  correction: Omit<RegularizedRecord, 'id'>,
): Promise<void> {
  const [firstRecord, ...mergedRecords] = originalRecords;
  const id = firstRecord?.id ?? randomUUID();
  await deleteRecords(
    context,
    mergedRecords.map((record) => record.id),
  );
  await upsertRegularizedRecord(context, { ...correction, id });

  const createEvent = (action: string, original: OriginalRecord | undefined): NewAuditEvent => ({
    recordType: 'attendanceRecord',
    recordId: id,
    action,
    changes: [
      { field: 'clockIn', from: original?.clockIn ?? null, to: correction.clockIn },
      { field: 'clockOut', from: original?.clockOut ?? null, to: correction.clockOut },
    ],
  });
  await insertAuditEvents(context, [
    createEvent('regularized', firstRecord),
    ...mergedRecords.map((record) => createEvent('merged', record)),
  ]);
}
