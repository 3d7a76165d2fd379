import type { ServiceContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import {
  ConflictError,
  NotFoundError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import type { LeaveType, LeaveTypeChanges } from './balance-schemas.ts';
import {
  insertLeaveType,
  lockLeaveType,
  selectLeaveType,
  updateLeaveType,
} from './type-queries.ts';

function mapNameConflict(write: Promise<LeaveType>, name: string): Promise<LeaveType> {
  return mapConstraintErrors(write, {
    leave_types_name_key: () =>
      new ConflictError('LEAVE_TYPE_NAME_TAKEN', `name (${name}) belongs to another leave type`, {
        field: 'name',
      }),
  });
}

export async function requireEnabledLeaveType(
  context: ServiceContext,
  leaveTypeId: string,
): Promise<LeaveType> {
  const leaveType = await selectLeaveType(context, leaveTypeId);
  if (!leaveType || leaveType.disabled) {
    throw new ValidationError(
      'LEAVE_TYPE_UNAVAILABLE',
      `leaveTypeId (${leaveTypeId}) is not an enabled leave type`,
      { field: 'leaveTypeId' },
    );
  }
  return leaveType;
}

export async function createLeaveType(context: ServiceContext, name: string): Promise<LeaveType> {
  const leaveType = await mapNameConflict(insertLeaveType(context, name), name);
  await insertAuditEvents(context, [
    {
      recordType: 'leaveType',
      recordId: leaveType.id,
      action: 'created',
      changes: [{ field: 'name', to: name }],
    },
  ]);
  return leaveType;
}

export async function editLeaveType(
  context: ServiceContext,
  id: string,
  { version, ...fields }: LeaveTypeChanges,
): Promise<LeaveType> {
  const currentType = await lockLeaveType(context, id);
  if (!currentType) throw new NotFoundError('leaveType', id);
  requireCurrentVersion(version, currentType.version);
  const changes = listFieldChanges(currentType, fields);
  if (changes.length === 0) return currentType;

  const editedType = { ...currentType, ...fields };
  const leaveType = await mapNameConflict(updateLeaveType(context, editedType), editedType.name);
  await insertAuditEvents(context, [
    { recordType: 'leaveType', recordId: id, action: 'updated', changes },
  ]);
  return leaveType;
}
