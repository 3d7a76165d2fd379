import { z } from '@hono/zod-openapi';
import {
  IdSchema,
  MAX_CREW_SIZE,
  TextSchema,
  TimestampSchema,
  UserReferenceSchema,
} from '../../http/schemas.ts';

const NewCheckSchema = z.object({
  id: IdSchema.optional(),
  comment: TextSchema.optional(),
  capturedAt: TimestampSchema.optional(),
});

const RecordedCheckSchema = z.object({
  id: IdSchema,
  permitId: IdSchema,
  passed: z.boolean(),
  comment: z.string().nullable(),
  recorder: UserReferenceSchema,
  capturedAt: TimestampSchema,
  recordedOffline: z.boolean(),
  receivedAt: TimestampSchema,
});

const GasReadingsSchema = z.object({
  oxygenPercent: z.number().min(0).max(100),
  flammablesPercentLel: z.number().min(0).max(100),
  hydrogenSulphidePpm: z.number().min(0).max(1_000_000),
  carbonMonoxidePpm: z.number().min(0).max(1_000_000),
});
export type GasReadings = z.infer<typeof GasReadingsSchema>;

export const GasReadingNameSchema = GasReadingsSchema.keyof().openapi('GasReadingName');
export type GasReadingName = z.infer<typeof GasReadingNameSchema>;

export const NewGasTestSchema = NewCheckSchema.extend(GasReadingsSchema.shape).openapi(
  'NewGasTest',
);
export type NewGasTest = z.infer<typeof NewGasTestSchema>;

export const GasTestSchema = RecordedCheckSchema.extend({
  ...GasReadingsSchema.shape,
  failedReadings: z.array(GasReadingNameSchema),
}).openapi('GasTest');

export const PermitGasLimitsSchema = z
  .object({
    oxygenMinPercent: z.number(),
    oxygenMaxPercent: z.number(),
    flammablesMaxPercentLel: z.number(),
    hydrogenSulphideMaxPpm: z.number(),
    carbonMonoxideMaxPpm: z.number(),
  })
  .openapi('PermitGasLimits', {
    description: 'The oxygen range is inclusive. Every other reading must be below its limit.',
  });
export type PermitGasLimits = z.infer<typeof PermitGasLimitsSchema>;

export const HeightCheckLabelSchema = z
  .enum([
    'harness',
    'lanyard',
    'anchor',
    'edge_protection',
    'dropped_objects',
    'rescue_plan',
    'weather',
  ])
  .openapi('HeightCheckLabel');

const HeightCheckItemSchema = z
  .object({ label: HeightCheckLabelSchema, ok: z.boolean(), comment: TextSchema.optional() })
  .openapi('HeightCheckItem');

const FitnessSchema = z.enum(['fit', 'unfit', 'not_climbing']).openapi('HeightFitness');

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

export const NewHeightCheckSchema = NewCheckSchema.extend({
  checks: z
    .array(HeightCheckItemSchema)
    .length(HeightCheckLabelSchema.options.length)
    .refine((checks) => hasUniqueValues(checks.map((check) => check.label)), {
      error: 'must contain each label once',
    }),
  declarations: z
    .array(z.object({ userId: IdSchema, fitness: FitnessSchema }).openapi('NewFitnessDeclaration'))
    .max(MAX_CREW_SIZE)
    .refine((declarations) => hasUniqueValues(declarations.map(({ userId }) => userId)), {
      error: 'must contain each userId at most once',
    })
    .openapi({ description: 'Work cannot start until every crew member has a declaration' }),
}).openapi('NewHeightCheck');
export type NewHeightCheck = z.infer<typeof NewHeightCheckSchema>;

export const HeightCheckSchema = RecordedCheckSchema.extend({
  checks: z.array(HeightCheckItemSchema),
  declarations: z.array(
    z.object({ user: UserReferenceSchema, fitness: FitnessSchema }).openapi('FitnessDeclaration'),
  ),
  fitnessDeclared: z.boolean(),
}).openapi('HeightCheck');
export type HeightCheck = z.infer<typeof HeightCheckSchema>;

export const HeightCheckStateSchema = z
  .enum(['missing', 'failed', 'fitness_missing', 'passed'])
  .openapi('HeightCheckState');
