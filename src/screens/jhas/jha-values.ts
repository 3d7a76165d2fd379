import { z } from 'zod';
import { JhaControlLevel, type Jha } from '../../api/generated/lanyard.schemas';
import { pickChangedFields } from '../../features/forms/changed-fields';
import { createChoiceSchema } from '../../features/forms/choice-schema';
import { NameSchema, TextSchema } from '../../features/forms/field-schemas';
import { MAX_CREW_SIZE } from '../../utils/limits';

export const MAX_STEP_COUNT = 100;

const RiskSchema = z.object({ likelihood: z.number(), severity: z.number() }).nullable();

export const StepSchema = z.object({
  text: TextSchema,
  hazard: TextSchema,
  control: TextSchema,
  controlLevel: createChoiceSchema(z.enum(JhaControlLevel)),
  riskBefore: RiskSchema,
  riskAfter: RiskSchema,
});

const JhaContentSchema = z.object({
  job: NameSchema,
  steps: z.array(StepSchema).max(MAX_STEP_COUNT),
  crewIds: z.array(z.string()).max(MAX_CREW_SIZE),
});

export const NewJhaSchema = JhaContentSchema.extend({ id: z.string(), siteId: z.string() });

/** `original` and `version` are the record as it was when the draft began. */
export const JhaEditSchema = JhaContentSchema.extend({
  original: JhaContentSchema,
  version: z.number(),
});

export type StepValues = z.input<typeof StepSchema>;
export type JhaContentValues = z.input<typeof JhaContentSchema>;

export const BLANK_STEP: StepValues = {
  text: '',
  hazard: '',
  control: '',
  controlLevel: null,
  riskBefore: null,
  riskAfter: null,
};

export function createEditValues({
  job,
  steps,
  crew,
  version,
}: Jha): z.input<typeof JhaEditSchema> {
  const content = { job, steps, crewIds: crew.map(({ id }) => id) };
  return { ...content, original: content, version };
}

export function pickChanges({ original, job, steps, crewIds }: z.output<typeof JhaEditSchema>) {
  return pickChangedFields(original, { job, steps, crewIds });
}
