import { selectPermissionHolderIds } from '../../access/permission-holders.ts';
import type { ServiceContext } from '../../context.ts';
import { getLocalTime } from '../../time/dates.ts';
import { createEndingText, createGasTestDueText, createScaffoldDueText } from './messages.ts';
import { notifyPermitRecipients } from './notifications.ts';
import { isGasTestRequired } from './readiness.ts';
import {
  selectEndingPermits,
  selectPermitsWithDueGasTest,
  selectPermitsWithDueScaffold,
} from './warning-queries.ts';

function formatLocalTime({ organization }: ServiceContext, timestamp: string): string {
  return getLocalTime(new Date(timestamp), organization.timezone);
}

export async function warnOfEndingPermits(context: ServiceContext): Promise<void> {
  const permits = await selectEndingPermits(context);
  for (const permit of permits) {
    const text = createEndingText(permit, formatLocalTime(context, permit.dueAt));
    await notifyPermitRecipients(context, permit, text, {
      deduplicationKey: `permitEnd:${permit.id}:${permit.dueAt}`,
    });
  }
}

export async function warnOfDueGasTests(context: ServiceContext): Promise<void> {
  const permits = await selectPermitsWithDueGasTest(context);
  for (const permit of permits.filter(isGasTestRequired)) {
    await notifyPermitRecipients(
      context,
      { id: permit.id, recipientIds: [...permit.recipientIds, permit.testerId] },
      createGasTestDueText(permit, formatLocalTime(context, permit.dueAt)),
      { deduplicationKey: `permitGasTest:${permit.id}:${permit.dueAt}` },
    );
  }
}

export async function warnOfDueScaffolds(context: ServiceContext): Promise<void> {
  const permits = await selectPermitsWithDueScaffold(context);
  for (const permit of permits) {
    const inspectorIds = await selectPermissionHolderIds(
      context,
      'scaffolds.inspect',
      permit.siteId,
    );
    await notifyPermitRecipients(
      context,
      { id: permit.id, recipientIds: [...permit.recipientIds, ...inspectorIds] },
      createScaffoldDueText(permit, permit.tag),
      { deduplicationKey: `permitScaffold:${permit.id}:${permit.scaffoldId}:${permit.dueAt}` },
    );
  }
}
