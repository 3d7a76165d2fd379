import { hasPermission, isModuleEnabled } from '../../access/actor.ts';
import type { RequestContext } from '../../context.ts';
import { leaveApprovalSource } from '../leave/approval.ts';
import { regularizationApprovalSource } from '../regularizations/approval.ts';
import { deviationApprovalSource } from '../deviations/approval.ts';
import { permitApprovalSource } from '../permits/approval.ts';

export const APPROVAL_SOURCES = [
  { kind: 'leave', ...leaveApprovalSource },
  { kind: 'regularization', ...regularizationApprovalSource },
  { kind: 'deviation', ...deviationApprovalSource },
  { kind: 'permit', ...permitApprovalSource },
] as const;

export type RegisteredSource = (typeof APPROVAL_SOURCES)[number];

export const DECIDE_PERMISSIONS = APPROVAL_SOURCES.map((source) => source.permission);

export function listEnabledSources({ organization }: RequestContext): RegisteredSource[] {
  return APPROVAL_SOURCES.filter((source) => isModuleEnabled(organization, source.module));
}

export function listDecidableSources(context: RequestContext): RegisteredSource[] {
  return listEnabledSources(context).filter((source) =>
    hasPermission(context.actor, source.permission),
  );
}
