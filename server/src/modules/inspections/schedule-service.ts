import { hasSitePermission, requireSitePermission } from '../../access/actor.ts';
import { requireEnabledSite } from '../../access/enabled-site.ts';
import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors } from '../../database/database.ts';
import {
  ConflictError,
  NotFoundError,
  requireCurrentVersion,
  ValidationError,
} from '../../errors/api-error.ts';
import { getLocalDate } from '../../time/dates.ts';
import { listFieldChanges } from '../audit/changes.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import type { FieldChange } from '../audit/schemas.ts';
import { notifyUsers } from '../notifications/notify.ts';
import { selectChecklistTemplate } from './checklist-queries.ts';
import { createScheduledText } from './messages.ts';
import { calculateDueDate } from './recurrence.ts';
import {
  deleteSchedule,
  insertSchedule,
  lockSchedule,
  selectInspectors,
  selectSchedules,
  updateSchedule,
  type ScheduleRow,
} from './schedule-queries.ts';
import type {
  InspectionSchedule,
  InspectionScheduleEdit,
  InspectionScheduleFilters,
  NewInspectionSchedule,
} from './schedule-schemas.ts';

function getScheduleState(dueDate: string, today: string): InspectionSchedule['state'] {
  if (dueDate > today) return 'upcoming';
  return dueDate === today ? 'due' : 'overdue';
}

function addDerivedFields(context: RequestContext, row: ScheduleRow): InspectionSchedule {
  const { actor, organization, today } = context;
  const lastInspectedDate =
    row.lastInspectedAt && getLocalDate(new Date(row.lastInspectedAt), organization.timezone);
  const dueDate = calculateDueDate(row, lastInspectedDate);
  const allowedActions: InspectionSchedule['allowedActions'] = [];
  if (hasSitePermission(actor, 'inspections.run', row.site.id)) allowedActions.push('start');
  if (hasSitePermission(actor, 'checklists.edit', row.site.id))
    allowedActions.push('edit', 'delete');
  return { ...row, dueDate, state: getScheduleState(dueDate, today), allowedActions };
}

/** Converts `rows` to schedules with their due dates, the earliest first. */
export function convertScheduleRows(context: RequestContext, rows: ScheduleRow[]) {
  return rows
    .map((row) => addDerivedFields(context, row))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

export async function listSchedules(context: RequestContext, filters: InspectionScheduleFilters) {
  return convertScheduleRows(context, await selectSchedules(context, filters));
}

async function getLockedSchedule(context: RequestContext, id: string) {
  const row = await lockSchedule(context, id);
  if (!row) throw new NotFoundError('inspectionSchedule', id);
  requireSitePermission(context.actor, 'checklists.edit', row.site.id);
  return addDerivedFields(context, row);
}

async function requireEligibleInspector(context: RequestContext, siteId: string, userId: string) {
  const inspectors = await selectInspectors(context, siteId);
  if (!inspectors.some((inspector) => inspector.id === userId)) {
    throw new ValidationError(
      'INSPECTOR_NOT_ELIGIBLE',
      `inspectorId (${userId}) must hold inspections.run at siteId (${siteId})`,
      { field: 'inspectorId' },
    );
  }
}

function getAuditValues({ inspector, frequency, startDate }: InspectionSchedule) {
  return { inspector: inspector.displayName, frequency, startDate };
}

/** A schedule's history is part of its checklist's timeline, so each event names the site. */
function recordScheduleEvent(
  context: RequestContext,
  schedule: InspectionSchedule,
  { action, changes = [] }: { action: string; changes?: FieldChange[] },
) {
  return insertAuditEvents(context, [
    {
      recordType: 'checklistTemplate',
      recordId: schedule.templateId,
      action,
      changes: [{ field: 'site', to: schedule.site.name }, ...changes],
    },
  ]);
}

function notifyInspector(context: RequestContext, schedule: InspectionSchedule) {
  return notifyUsers(context, {
    userIds: [schedule.inspector.id],
    kind: 'safety',
    text: createScheduledText(schedule),
    recordType: 'checklistTemplate',
    recordId: schedule.templateId,
  });
}

export async function createSchedule(context: RequestContext, input: NewInspectionSchedule) {
  const { siteId, templateId } = input;
  requireSitePermission(context.actor, 'checklists.edit', siteId);
  await requireEnabledSite(context, siteId);
  const template = await selectChecklistTemplate(context, templateId);
  if (!template) throw new NotFoundError('checklistTemplate', templateId);
  if (template.archived) {
    throw new ValidationError('CHECKLIST_ARCHIVED', `templateId (${templateId}) is archived`, {
      field: 'templateId',
    });
  }
  await requireEligibleInspector(context, siteId, input.inspectorId);

  const { id } = await mapConstraintErrors(insertSchedule(context, input), {
    inspection_schedules_site_template_key: () =>
      new ConflictError(
        'INSPECTION_SCHEDULE_EXISTS',
        `templateId (${templateId}) already has a schedule at siteId (${siteId})`,
        { field: 'siteId' },
      ),
  });
  const schedule = await getLockedSchedule(context, id);
  const changes = listFieldChanges({}, getAuditValues(schedule));
  await recordScheduleEvent(context, schedule, { action: 'scheduled', changes });
  await notifyInspector(context, schedule);
  return schedule;
}

export async function editSchedule(
  context: RequestContext,
  id: string,
  edit: InspectionScheduleEdit,
) {
  const before = await getLockedSchedule(context, id);
  requireCurrentVersion(edit.version, before.version);
  const {
    inspectorId = before.inspector.id,
    frequency = before.frequency,
    startDate = before.startDate,
  } = edit;
  const isReassigned = inspectorId !== before.inspector.id;
  if (!isReassigned && frequency === before.frequency && startDate === before.startDate)
    return before;
  if (isReassigned) await requireEligibleInspector(context, before.site.id, inspectorId);

  await updateSchedule(context, id, { inspectorId, frequency, startDate });
  const schedule = await getLockedSchedule(context, id);
  const changes = listFieldChanges(getAuditValues(before), getAuditValues(schedule));
  await recordScheduleEvent(context, schedule, { action: 'scheduleEdited', changes });
  await notifyInspector(context, schedule);
  return schedule;
}

export async function removeSchedule(context: RequestContext, id: string) {
  const schedule = await getLockedSchedule(context, id);
  await deleteSchedule(context, id);
  await recordScheduleEvent(context, schedule, { action: 'scheduleDeleted' });
  return {};
}
