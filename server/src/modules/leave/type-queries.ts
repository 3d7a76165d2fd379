import sql from 'sql-template-tag';
import type { ServiceContext } from '../../context.ts';
import type { LeaveType } from './balance-schemas.ts';

const LEAVE_TYPE_COLUMNS = sql`id, name, disabled, version`;

export function selectLeaveTypes({ database, organization }: ServiceContext) {
  return database.queryRows<LeaveType>(sql`
    SELECT ${LEAVE_TYPE_COLUMNS} FROM leave_types WHERE org_id = ${organization.id}
    ORDER BY disabled, name
  `);
}

export function selectLeaveType({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<LeaveType>(sql`
    SELECT ${LEAVE_TYPE_COLUMNS} FROM leave_types WHERE org_id = ${organization.id} AND id = ${id}
  `);
}

export function lockLeaveType({ database, organization }: ServiceContext, id: string) {
  return database.queryOptionalRow<LeaveType>(sql`
    SELECT ${LEAVE_TYPE_COLUMNS} FROM leave_types WHERE org_id = ${organization.id} AND id = ${id}
    FOR NO KEY UPDATE
  `);
}

export function insertLeaveType({ database, organization, now }: ServiceContext, name: string) {
  return database.queryRow<LeaveType>(sql`
    INSERT INTO leave_types (org_id, name, created_at) VALUES (${organization.id}, ${name}, ${now})
    RETURNING ${LEAVE_TYPE_COLUMNS}
  `);
}

export function updateLeaveType({ database, organization }: ServiceContext, leaveType: LeaveType) {
  return database.queryRow<LeaveType>(sql`
    UPDATE leave_types
    SET name = ${leaveType.name}, disabled = ${leaveType.disabled}, version = version + 1
    WHERE org_id = ${organization.id} AND id = ${leaveType.id}
    RETURNING ${LEAVE_TYPE_COLUMNS}
  `);
}
