import { isModuleEnabled } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../errors/api-error.ts';
import type { ApprovalDecision, ApprovalKind } from './approval-source.ts';
import { selectApprovalInbox, selectApprovalKinds, type ApprovalRow } from './queries.ts';
import type {
  ApprovalHomeSummary,
  ApprovalItem,
  ApprovalListQuery,
  ApprovalPage,
  ApprovalResult,
} from './schemas.ts';
import { APPROVAL_SOURCES, listDecidableSources } from './sources.ts';

const HOME_ITEM_COUNT = 3;

async function attachSummaries(context: RequestContext, rows: ApprovalRow[]) {
  const summariesByKey = new Map<string, ApprovalItem['summary']>();
  for (const { kind, loadSummaries } of APPROVAL_SOURCES) {
    const ids = rows.filter((row) => row.kind === kind).map((row) => row.id);
    const summaries = ids.length > 0 ? await loadSummaries(context, ids) : [];
    for (const summary of summaries) summariesByKey.set(`${kind}:${summary.id}`, summary);
  }
  return rows.flatMap((row) => {
    const summary = summariesByKey.get(`${row.kind}:${row.id}`);
    // The key pairs each summary with its kind, which the compiler cannot follow.
    return summary ? [{ ...row, summary } as ApprovalItem] : [];
  });
}

export async function listApprovals(
  context: RequestContext,
  query: ApprovalListQuery,
): Promise<ApprovalPage> {
  const sources = listDecidableSources(context);
  if (sources.length === 0) return { items: [], nextCursor: null, counts: [] };
  const { items, nextCursor, counts } = await selectApprovalInbox(context, query);
  return {
    items: await attachSummaries(context, items),
    nextCursor,
    counts: sources.map(
      ({ kind }) =>
        counts.find((count) => count.kind === kind) ?? { kind, teamCount: 0, siteCount: 0 },
    ),
  };
}

export async function getApprovalHomeSummary(
  context: RequestContext,
): Promise<ApprovalHomeSummary> {
  const { items, counts } = await listApprovals(context, { scope: 'team', limit: HOME_ITEM_COUNT });
  return {
    teamCount: counts.reduce((total, count) => total + count.teamCount, 0),
    siteCount: counts.reduce((total, count) => total + count.siteCount, 0),
    items,
  };
}

async function resolveSource(context: RequestContext, id: string, expectedKind?: ApprovalKind) {
  const storedKinds = await selectApprovalKinds(context, id);
  const kinds = storedKinds.filter((kind) => !expectedKind || kind === expectedKind);
  // A requester who reused another request's id must not collect the approval meant for that one.
  if (kinds.length > 1) {
    throw new ConflictError(
      'DUPLICATE_ID',
      `id (${id}) is ambiguous between (${kinds.join(', ')}), so kind is required`,
    );
  }
  const source = APPROVAL_SOURCES.find(({ kind }) => kinds.includes(kind));
  if (!source) throw new NotFoundError('approval', id);
  if (!isModuleEnabled(context.organization, source.module)) {
    throw new ForbiddenError('MODULE_DISABLED', `module (${source.module}) is disabled`);
  }
  return source;
}

export async function decideApproval(
  context: RequestContext,
  id: string,
  decision: ApprovalDecision,
): Promise<ApprovalResult> {
  const source = await resolveSource(context, id, decision.kind);
  const isRejection = decision.decision === 'reject';
  if (isRejection && !decision.comment) {
    throw new ValidationError(
      'REJECTION_COMMENT_REQUIRED',
      'comment is required when decision is reject',
      { field: 'comment' },
    );
  }
  await source.decide(context, id, decision);
  return { id, kind: source.kind, status: isRejection ? 'rejected' : 'approved' };
}
