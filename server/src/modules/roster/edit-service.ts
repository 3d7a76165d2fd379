import { requireSiteMembers } from '../../access/site-members.ts';
import { resolveSiteIds } from '../../access/site-scope.ts';
import type { RequestContext } from '../../context.ts';
import { lockUsers } from '../../database/user-locks.ts';
import type { UserReference } from '../../http/schemas.ts';
import { addDaysToDate } from '../../time/dates.ts';
import { insertAuditEvents, type NewAuditEvent } from '../audit/queries.ts';
import { notifyUsers, type NotificationText } from '../notifications/notify.ts';
import { createRosterChangedText } from './messages.ts';
import {
  selectCellChanges,
  selectSiteCells,
  writeCellChanges,
  type CellChange,
} from './queries.ts';
import type {
  RosterCell,
  RosterCellsInput,
  RosterCopyInput,
  RosterPatternInput,
  RosterUpdate,
} from './schemas.ts';
import { listDates } from './shifts.ts';

interface UserChanges {
  user: UserReference;
  changes: [CellChange, ...CellChange[]];
}

function groupChangesByUser(users: UserReference[], changes: CellChange[]): UserChanges[] {
  const changesByUserId = new Map<string, CellChange[]>(users.map((user) => [user.id, []]));
  for (const change of changes) changesByUserId.get(change.userId)?.push(change);
  return users.flatMap((user) => {
    const [firstChange, ...laterChanges] = changesByUserId.get(user.id) ?? [];
    return firstChange ? [{ user, changes: [firstChange, ...laterChanges] }] : [];
  });
}

function createAuditEvent({ user, changes }: UserChanges): NewAuditEvent {
  const shiftChanges = changes.map(({ date, previousShift, shift }) => ({
    field: 'shift',
    from: previousShift && `${date} ${previousShift}`,
    to: shift && `${date} ${shift}`,
  }));
  return {
    recordType: 'roster',
    recordId: changes[0].entryId,
    action: 'updated',
    changes: [{ field: 'user', to: user.displayName }, ...shiftChanges],
  };
}

/** Notifies each user once, with one statement for all the users who get the same text. */
async function notifyChangedUsers(context: RequestContext, siteId: string, groups: UserChanges[]) {
  const recipientsByBody = new Map<string, { text: NotificationText; userIds: string[] }>();
  for (const { user, changes } of groups) {
    const text = createRosterChangedText(changes);
    const recipients = recipientsByBody.get(text.en.body) ?? { text, userIds: [] };
    recipients.userIds.push(user.id);
    recipientsByBody.set(text.en.body, recipients);
  }
  for (const recipients of recipientsByBody.values()) {
    await notifyUsers(context, {
      ...recipients,
      kind: 'attendance',
      recordType: 'roster',
      recordId: siteId,
    });
  }
}

async function applyCells(
  context: RequestContext,
  siteId: string,
  cells: RosterCell[],
): Promise<RosterUpdate> {
  const users = await lockUsers(context, [...new Set(cells.map((cell) => cell.userId))]);
  const requestedChanges = await selectCellChanges(context, siteId, cells);
  const changes = requestedChanges.filter((change) => !change.belongsToOtherSite);
  await writeCellChanges(context, siteId, changes);

  const groups = groupChangesByUser(users, changes);
  await insertAuditEvents(context, groups.map(createAuditEvent));
  await notifyChangedUsers(context, siteId, groups);
  return {
    changedCellCount: changes.length,
    changedUserCount: groups.length,
    skippedCellCount: requestedChanges.length - changes.length,
  };
}

async function requireEditableUsers(
  context: RequestContext,
  { siteId, userIds, field }: { siteId: string; userIds: string[]; field: string },
): Promise<void> {
  await resolveSiteIds(context, 'roster.edit', siteId);
  await requireSiteMembers(context, { siteId, userIds: [...new Set(userIds)], field });
}

/** When a cell is given more than once, its last value wins. */
export async function setRosterCells(context: RequestContext, { siteId, cells }: RosterCellsInput) {
  const userIds = cells.map((cell) => cell.userId);
  await requireEditableUsers(context, { siteId, userIds, field: 'cells' });
  const cellsByKey = new Map(cells.map((cell) => [`${cell.userId} ${cell.date}`, cell]));
  return applyCells(context, siteId, [...cellsByKey.values()]);
}

/** A cell that was empty in the previous week keeps its value. */
export async function copyPreviousWeek(
  context: RequestContext,
  { siteId, from, userIds }: RosterCopyInput,
) {
  await requireEditableUsers(context, { siteId, userIds: userIds ?? [], field: 'userIds' });
  const previousWeek = { from: addDaysToDate(from, -7), to: addDaysToDate(from, -1) };
  const previousCells = await selectSiteCells(context, { siteId, userIds, ...previousWeek });
  const cells = previousCells.map((cell) => ({ ...cell, date: addDaysToDate(cell.date, 7) }));
  return applyCells(context, siteId, cells);
}

export async function fillRosterPattern(
  context: RequestContext,
  { siteId, userIds, from, to, pattern }: RosterPatternInput,
) {
  await requireEditableUsers(context, { siteId, userIds, field: 'userIds' });
  const days = listDates(from, to).map((date, dateIndex) => ({
    date,
    shift: pattern[dateIndex % pattern.length] ?? null,
  }));
  const cells = [...new Set(userIds)].flatMap((userId) => days.map((day) => ({ userId, ...day })));
  return applyCells(context, siteId, cells);
}
