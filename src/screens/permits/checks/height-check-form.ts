import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { z } from 'zod';
import {
  HeightCheckLabel,
  HeightFitness,
  type NewHeightCheck,
} from '../../../api/generated/lanyard.schemas';
import { OptionalTextSchema } from '../../../features/forms/field-schemas';

const HeightCheckFieldsSchema = z.object({
  id: z.string(),
  checks: z.array(
    z.object({
      label: z.enum(HeightCheckLabel),
      result: z.enum(['ok', 'failed']).nullable(),
      comment: OptionalTextSchema,
    }),
  ),
  /** By user id, so that a draft survives a change of crew. */
  fitness: z.record(z.string(), z.enum(HeightFitness).optional()),
  comment: OptionalTextSchema,
  capturedAt: z.string(),
});

export type HeightCheckValues = z.infer<typeof HeightCheckFieldsSchema>;

export function hasHeightFailure({
  checks,
  fitness,
}: Pick<HeightCheckValues, 'checks' | 'fitness'>): boolean {
  return (
    checks.some(({ result }) => result === 'failed') || Object.values(fitness).includes('unfit')
  );
}

export function createHeightCheckSchema(crewIds: string[]) {
  return HeightCheckFieldsSchema.superRefine((values, context) => {
    const addIssue = (path: (string | number)[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    values.checks.forEach(({ result, comment }, index) => {
      if (!result)
        addIssue(['checks', index, 'result'], i18next.t('permits.height.answerRequired'));
      if (result === 'failed' && !comment)
        addIssue(['checks', index, 'comment'], i18next.t('permits.height.faultRequired'));
    });
    // A failure stops the work whatever the crew declares, so missing declarations do not delay it.
    if (hasHeightFailure(values)) return;
    const isNobodyClimbing = crewIds.every((userId) => values.fitness[userId] === 'not_climbing');
    for (const userId of crewIds) {
      if (!values.fitness[userId])
        addIssue(['fitness', userId], i18next.t('permits.height.answerRequired'));
      if (isNobodyClimbing)
        addIssue(['fitness', userId], i18next.t('permits.height.climberRequired'));
    }
  });
}

export function createHeightCheckValues(): HeightCheckValues {
  const checks = Object.values(HeightCheckLabel).map((label) => ({
    label,
    result: null,
    comment: '',
  }));
  return {
    id: randomUUID(),
    checks,
    fitness: {},
    comment: '',
    capturedAt: new Date().toISOString(),
  };
}

export function buildHeightCheck({
  id,
  checks,
  fitness,
  comment,
  capturedAt,
}: HeightCheckValues): NewHeightCheck {
  return {
    id,
    comment,
    capturedAt,
    checks: checks.map((check) =>
      check.result === 'ok'
        ? { label: check.label, ok: true }
        : { label: check.label, ok: false, comment: check.comment },
    ),
    declarations: Object.entries(fitness).flatMap(([userId, value]) =>
      value ? [{ userId, fitness: value }] : [],
    ),
  };
}
