import { createHash } from 'node:crypto';
import type { RequestContext } from '../../context.ts';
import type { UserLeaveBalance } from '../leave/balance-queries.ts';
import type { UserFields } from '../users/schemas.ts';
import {
  createUserFields,
  isMissingSite,
  listUserChanges,
  mergeUserFields,
} from '../users/user-fields.ts';
import { iterateBatches } from './batches.ts';
import {
  createRowError,
  getDisplayName,
  omitPlaceholder,
  parseDays,
  parseScalarFields,
  truncateValue,
} from './parse-cells.ts';
import {
  loadReferences,
  resolveRoleIds,
  resolveSiteIds,
  resolveSupervisorId,
  type References,
} from './references.ts';
import type { ImportField, PreviewRow, RowError } from './schemas.ts';
import type { SourceRow } from './source-rows.ts';

export interface PlannedRow {
  source: SourceRow;
  preview: PreviewRow;
  /** The user after the import. Undefined for a refused row. */
  user?: UserFields;
  newBalances: UserLeaveBalance[];
}

/** The user that `row` describes. A blank cell keeps the stored value, or takes the default. */
function resolveUser(
  context: RequestContext,
  row: SourceRow,
  references: References,
  errors: RowError[],
): UserFields | undefined {
  const addError = (code: RowError['code'], field: ImportField | null, value?: string) =>
    errors.push(createRowError(code, field, value));
  const requireValue = (field: ImportField) => {
    if (!errors.some((error) => error.field === field)) addError('VALUE_REQUIRED', field);
  };

  if (row.surplusCell) addError('TOO_MANY_CELLS', null, row.surplusCell);
  const fields = parseScalarFields(row, errors);
  const { username } = fields;
  const knownUser = username ? references.usersByUsername.get(username) : undefined;
  const stored = knownUser?.stored;
  if (!stored && !fields.displayName) requireValue('displayName');

  const [roles, sites, supervisor] = [row.cells.roles, row.cells.sites, row.cells.supervisor].map(
    omitPlaceholder,
  );
  if (roles) fields.roles = resolveRoleIds(roles, references, errors);
  if (sites) {
    const currentSiteIds = stored?.siteIds ?? [];
    fields.siteIds = resolveSiteIds(sites, references, { currentSiteIds, errors });
  }
  if (supervisor) {
    fields.supervisorId = resolveSupervisorId(supervisor, references, { user: knownUser, errors });
  }
  if (fields.contractorCompany) fields.type ??= 'contractor';

  if (!username || !knownUser) {
    requireValue('username');
    return undefined;
  }
  if (knownUser.rowCount > 1) addError('DUPLICATE_USERNAME', 'username', username);
  if (references.foreignUsernames.has(username)) addError('USERNAME_TAKEN', 'username', username);

  const { id, displayName } = knownUser;
  const defaults = { siteIds: references.defaultSiteIds, language: context.actor.language };
  const user = mergeUserFields(
    stored ?? createUserFields({ username, displayName, ...defaults }, id),
    fields,
  );
  if (isMissingSite(user)) requireValue('sites');
  // Imported users have no password, so this could otherwise leave nobody able to administer.
  if (id === context.actor.id && (user.disabled || !user.roles.includes('admin'))) {
    addError('OWN_ADMIN_ACCESS', user.disabled ? 'disabled' : 'roles');
  }
  return user;
}

/** An opening balance applies only while the user has none, so it never restores leave taken. */
function resolveBalances(
  row: SourceRow,
  userId: string | undefined,
  references: References,
  errors: RowError[],
) {
  const storedBalances = userId ? references.balancesByUserId.get(userId) : undefined;
  return row.balanceCells.flatMap(({ leaveTypeId, text }) => {
    const leaveTypeName = references.leaveTypeNames.get(leaveTypeId);
    if (!leaveTypeName || !omitPlaceholder(text)) return [];
    const days = parseDays(text);
    if (days === undefined) errors.push(createRowError('INVALID_VALUE', 'openingBalance', text));
    const keptDays = storedBalances?.[leaveTypeId] ?? null;
    if (days === undefined || days === (keptDays ?? 0)) return [];
    return [{ leaveTypeId, leaveTypeName, days, keptDays }];
  });
}

function planRow(context: RequestContext, source: SourceRow, references: References): PlannedRow {
  const errors: RowError[] = [];
  const user = resolveUser(context, source, references, errors);
  const balances = resolveBalances(source, user?.id, references, errors);
  const { rowNumber, cells } = source;
  if (!user || errors.length > 0) {
    const preview: PreviewRow = {
      rowNumber,
      outcome: 'refused',
      username: truncateValue(cells.username),
      displayName: truncateValue(getDisplayName(cells)),
      changes: [],
      openingBalances: [],
      errors,
    };
    return { source, preview, newBalances: [] };
  }

  const { id: userId, username, displayName } = user;
  const stored = references.usersByUsername.get(username)?.stored;
  const changes = listUserChanges(stored, user, references.names);
  const newBalances = balances
    .filter(({ keptDays }) => keptDays === null)
    .map(({ leaveTypeId, days }) => ({ userId, leaveTypeId, remainingDays: days }));
  const storedUserOutcome = changes.length + newBalances.length > 0 ? 'update' : 'unchanged';
  const preview: PreviewRow = {
    rowNumber,
    outcome: stored ? storedUserOutcome : 'create',
    username,
    displayName,
    changes,
    openingBalances: balances.map(({ leaveTypeId, ...balance }) => balance),
    errors,
  };
  return { source, preview, user, newBalances };
}

/**
 * Compares `sourceRows` with the organization's current data, and passes the result to
 * `handleBatch` one batch at a time, to bound memory. Equal effects give an equal `planHash`.
 */
export async function planImport(
  context: RequestContext,
  sourceRows: SourceRow[],
  handleBatch: (rows: PlannedRow[]) => Promise<void>,
) {
  const references = await loadReferences(context, sourceRows);
  const counts = { create: 0, update: 0, unchanged: 0, refused: 0, keptBalances: 0 };
  const hash = createHash('sha256');
  for await (const batch of iterateBatches(sourceRows)) {
    const rows = batch.map((source) => planRow(context, source, references));
    for (const { preview, newBalances } of rows) {
      counts[preview.outcome]++;
      counts.keptBalances += preview.openingBalances.length - newBalances.length;
      hash.update(JSON.stringify([preview.outcome, preview.changes, newBalances.length]));
    }
    await handleBatch(rows);
  }
  return { counts, planHash: hash.digest('hex') };
}
