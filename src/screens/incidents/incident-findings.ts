import { z } from 'zod';
import {
  IncidentType,
  type Incident,
  type IncidentEdit,
} from '../../api/generated/lanyard.schemas';
import { pickChangedFields } from '../../features/forms/changed-fields';
import { OptionalTextSchema } from '../../features/forms/field-schemas';
import {
  buildInjuredPersonEdit,
  createInjuredEntry,
  InjuredEntriesSchema,
} from './injured-entries';

const FindingsSchema = z.object({
  rootCause: OptionalTextSchema,
  type: z.enum(IncidentType),
  severity: z.number(),
  occurredAt: z.string(),
  psmTier: z.number().nullable(),
  injured: InjuredEntriesSchema,
});

/** `original` and `version` are the record as it was when the draft began. */
export const FindingsFormSchema = FindingsSchema.extend({
  original: FindingsSchema,
  version: z.number(),
});

export type FindingsValues = z.infer<typeof FindingsFormSchema>;

export function createFindingsValues(incident: Incident): FindingsValues {
  const { type, severity, occurredAt, psmTier, version } = incident;
  const findings = {
    rootCause: incident.rootCause ?? '',
    type,
    severity,
    occurredAt,
    psmTier,
    injured: incident.injured.map(createInjuredEntry),
  };
  return { ...findings, original: findings, version };
}

export function buildIncidentEdit(
  { original, version: _draftVersion, ...findings }: FindingsValues,
  currentVersion: number,
): IncidentEdit {
  const { injured, ...changes } = pickChangedFields(original, findings);
  return { ...changes, injured: injured?.map(buildInjuredPersonEdit), version: currentVersion };
}
