import { z } from 'zod';
import {
  InspectionResult,
  TaskPriority,
  type NewInspectionAnswer,
} from '../../../api/generated/lanyard.schemas';
import { OptionalTextSchema } from '../../../features/forms/field-schemas';
import { getDefaultDueDate } from '../../../features/tasks/priority';
import { MAX_TEXT_LENGTH } from '../../../utils/limits';

const AnswerSchema = z.object({
  itemId: z.string(),
  result: z.enum(InspectionResult).nullable(),
  comment: OptionalTextSchema,
  photo: z.string().nullable(),
  assigneeId: z.string(),
  priority: z.enum(TaskPriority),
  dueDate: z.string().nullable(),
});
export type AnswerValues = z.infer<typeof AnswerSchema>;
export type ActionValues = Pick<AnswerValues, 'assigneeId' | 'priority' | 'dueDate'>;

export const AnswerFormSchema = z.object({
  answers: z.array(AnswerSchema),
  reviewerNote: OptionalTextSchema,
});
export type AnswerFormValues = z.infer<typeof AnswerFormSchema>;

export function createBlankAnswer(itemId: string, inspectorId: string): AnswerValues {
  return {
    itemId,
    result: null,
    comment: '',
    photo: null,
    assigneeId: inspectorId,
    priority: 'medium',
    dueDate: null,
  };
}

export function getDueDate({ priority, dueDate }: ActionValues, today: string): string {
  return dueDate ?? getDefaultDueDate(today, priority);
}

export function isAnswerIncomplete({ result, comment }: AnswerValues): boolean {
  return result === null || comment.length > MAX_TEXT_LENGTH;
}

/** The first incomplete answer after `currentIndex`, or else the first of all. -1 when none is left. */
export function findNextIncompleteIndex(answers: AnswerValues[], currentIndex: number): number {
  const laterIndex = answers.findIndex(
    (answer, index) => index > currentIndex && isAnswerIncomplete(answer),
  );
  return laterIndex === -1 ? answers.findIndex(isAnswerIncomplete) : laterIndex;
}

export function buildRequestAnswers(answers: AnswerValues[]): NewInspectionAnswer[] {
  return answers.flatMap(({ itemId, result, comment, photo, assigneeId, priority, dueDate }) =>
    result === null
      ? []
      : {
          itemId,
          result,
          comment: comment || undefined,
          photo: photo ?? undefined,
          ...(result === 'fail' && { assigneeId, priority, dueDate: dueDate ?? undefined }),
        },
  );
}

export function listPhotoIds(answers: AnswerValues[]): string[] {
  return answers.flatMap((answer) => answer.photo ?? []);
}
