import type { RequestContext } from '../../context.ts';
import { mapConstraintErrors, type Database } from '../../database/database.ts';
import { lockUsers } from '../../database/user-locks.ts';
import { ConflictError, ValidationError } from '../../errors/api-error.ts';
import type { Language } from '../../http/schemas.ts';
import { insertAuditEvents } from '../audit/queries.ts';
import { setLeaveBalances } from '../leave/balance-service.ts';
import { lockOrganization } from '../organizations/queries.ts';
import { deferSupervisorConstraint, insertUsers } from '../users/queries.ts';
import { saveUsers } from '../users/service.ts';
import { planImport, type PlannedRow } from './plan.ts';
import { getStoredImport, getUserImport } from './preview-service.ts';
import {
  discardCachedPlans,
  markImportApplied,
  selectSourceRows,
  selectUpdatedUserIds,
  tryLockImports,
  updateProcessedRowCount,
  type StoredImport,
} from './queries.ts';
import type { Outcome } from './schemas.ts';

const OPENING_BALANCE_REASON: Record<Language, string> = {
  en: 'Opening balance',
  es: 'Saldo inicial',
};

function createStalePreviewError(): ConflictError {
  return new ConflictError(
    'IMPORT_PREVIEW_STALE',
    'Users, sites, roles or balances changed after the preview; upload the file again',
  );
}

async function applyBatch(context: RequestContext, rows: PlannedRow[]): Promise<void> {
  const changedRows = rows.flatMap(({ user, preview: { outcome, changes } }) =>
    user && changes.length > 0 ? [{ user, outcome, changes }] : [],
  );
  const listUsers = (outcome: Outcome) =>
    changedRows.filter((row) => row.outcome === outcome).map((row) => row.user);

  await mapConstraintErrors(insertUsers(context, listUsers('create')), {
    users_username_key: createStalePreviewError,
  });
  await saveUsers(context, listUsers('update'));
  await insertAuditEvents(
    context,
    changedRows.map(({ user, outcome, changes }) => ({
      recordType: 'user',
      recordId: user.id,
      action: outcome === 'create' ? 'created' : 'updated',
      changes,
    })),
  );
  const balances = rows.flatMap((row) => row.newBalances);
  await setLeaveBalances(context, balances, OPENING_BALANCE_REASON[context.actor.language]);
}

/** Plans the import again under locks and applies it. Throws unless the plan is the previewed one. */
async function applyRows(
  context: RequestContext,
  { id, planHash }: StoredImport,
  progressDatabase: Database,
): Promise<void> {
  const progressContext = { ...context, database: progressDatabase };
  let processedRowCount = 0;
  await updateProcessedRowCount(progressContext, id, processedRowCount);

  await lockOrganization(context);
  await lockUsers(context, await selectUpdatedUserIds(context, id));
  await deferSupervisorConstraint(context);
  const plan = await planImport(context, await selectSourceRows(context, id), async (rows) => {
    await discardCachedPlans(context);
    await applyBatch(context, rows);
    processedRowCount += rows.length;
    await updateProcessedRowCount(progressContext, id, processedRowCount);
  });
  if (plan.planHash !== planHash) throw createStalePreviewError();
}

/** Applies every row in one transaction. A repeat returns the first result. */
export function applyUserImport(context: RequestContext, id: string) {
  const { pool } = context.dependencies;
  return pool.runTransaction(async (database) => {
    const transaction = { ...context, database };
    const isLocked = await tryLockImports(transaction);
    const storedImport = await getStoredImport(transaction, id);
    if (storedImport.appliedAt !== null) return getUserImport(transaction, id);
    if (!isLocked) {
      throw new ConflictError('IMPORT_ALREADY_RUNNING', 'Another request is applying an import');
    }
    const refusedCount = storedImport.counts.refused;
    if (refusedCount > 0) {
      throw new ValidationError(
        'IMPORT_HAS_REFUSED_ROWS',
        `refusedCount (${refusedCount}) must be 0 to apply an import`,
        { refusedCount },
      );
    }

    // A second connection makes progress visible before the commit. It is reserved before the
    // locks, because the requests that wait for them can occupy the rest of the pool.
    await pool.reserveConnection((progressDatabase) =>
      applyRows(transaction, storedImport, progressDatabase),
    );
    await markImportApplied(transaction, id);
    return getUserImport(transaction, id);
  });
}
