import { requireSiteMembers } from '../../access/site-members.ts';
import type { RequestContext } from '../../context.ts';
import { ValidationError } from '../../errors/api-error.ts';
import { createCorrectiveAction } from '../tasks/corrective-action-service.ts';
import { attachPhotos } from '../uploads/record-photos.ts';
import { MAX_CHECKLIST_ITEM_COUNT, type ChecklistItem } from './checklist-schemas.ts';
import { updateInspectionAnswers } from './queries.ts';
import type { InspectionAnswer, NewInspectionAnswer } from './schemas.ts';

/** One photo an item, and as many again, since a replaced photo stays attached as evidence. */
const MAX_INSPECTION_PHOTO_COUNT = 2 * MAX_CHECKLIST_ITEM_COUNT;

interface AnsweredInspection {
  id: string;
  siteId: string;
  items: ChecklistItem[];
  /** The corrective tasks of earlier submissions that still exist. */
  taskIdsByItemId: Map<string, string>;
}

/** Pairs each item with its answer, or throws 422 unless the two lists match exactly. */
function pairItemsWithAnswers(items: ChecklistItem[], answers: NewInspectionAnswer[]) {
  const itemIds = items.map((item) => item.id);
  const unknownIds = answers.map((answer) => answer.itemId).filter((id) => !itemIds.includes(id));
  if (unknownIds.length > 0) {
    throw new ValidationError(
      'INSPECTION_UNKNOWN_ITEM',
      `answers name itemIds (${unknownIds.join(', ')}) that are not in items`,
      { field: 'answers', itemIds: unknownIds },
    );
  }

  const pairs = [];
  const unansweredIds = [];
  for (const item of items) {
    const answer = answers.find(({ itemId }) => itemId === item.id);
    if (answer) pairs.push({ item, answer });
    else unansweredIds.push(item.id);
  }
  if (unansweredIds.length > 0) {
    throw new ValidationError(
      'INSPECTION_INCOMPLETE',
      `answers lack itemIds (${unansweredIds.join(', ')})`,
      { field: 'answers', itemIds: unansweredIds, unansweredCount: unansweredIds.length },
    );
  }
  return pairs;
}

/** Stores the answers with their photos, and gives each fail that has no corrective task one. */
export async function saveAnswers(
  context: RequestContext,
  { id, siteId, items, taskIdsByItemId }: AnsweredInspection,
  newAnswers: NewInspectionAnswer[],
): Promise<void> {
  const pairs = pairItemsWithAnswers(items, newAnswers);
  const needsTask = ({ result, itemId }: NewInspectionAnswer) =>
    result === 'fail' && !taskIdsByItemId.has(itemId);

  // Checked together, so that one refusal names every assignee who has left the site.
  const userIds = [
    ...new Set(newAnswers.filter(needsTask).flatMap((fail) => fail.assigneeId ?? [])),
  ];
  await requireSiteMembers(context, { siteId, userIds, field: 'answers' });
  const uploadIds = newAnswers.flatMap((answer) => answer.photo ?? []);
  await attachPhotos(
    context,
    { recordType: 'inspection', recordId: id, uploadIds },
    MAX_INSPECTION_PHOTO_COUNT,
  );

  const answers: InspectionAnswer[] = [];
  for (const { item, answer } of pairs) {
    const { itemId, result, comment, photo } = answer;
    let taskId = taskIdsByItemId.get(itemId) ?? null;
    if (needsTask(answer)) {
      const task = await createCorrectiveAction(context, {
        siteId,
        source: 'inspection',
        sourceId: id,
        title: item.text,
        description: comment,
        assigneeId: answer.assigneeId ?? context.actor.id,
        priority: answer.priority ?? 'medium',
        dueDate: answer.dueDate,
        photoIds: photo ? [photo] : [],
      });
      taskId = task.id;
    }
    answers.push({ itemId, result, comment: comment || null, photo: photo ?? null, taskId });
  }
  await updateInspectionAnswers(context, id, answers);
}
