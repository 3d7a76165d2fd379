import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { IncidentType, type NewIncident, type Site } from '../../api/generated/lanyard.schemas';
import { createChoiceSchema } from '../../features/forms/choice-schema';
import { CoordinatesSchema, TextSchema } from '../../features/forms/field-schemas';
import { buildNewInjuredPerson, InjuredEntriesSchema } from './injured-entries';

export const IncidentReportSchema = z.object({
  id: z.string(),
  type: createChoiceSchema(z.enum(IncidentType)),
  severity: createChoiceSchema(z.number()),
  description: TextSchema,
  injured: InjuredEntriesSchema,
  photos: z.array(z.string()),
  /** When the user opened the form, which is the prefilled `occurredAt`. */
  startedAt: z.string(),
  occurredAt: z.string(),
  siteId: z.string(),
  location: CoordinatesSchema.nullable().pipe(CoordinatesSchema),
});

export function createReportValues(
  site: Site,
  description: string,
): z.input<typeof IncidentReportSchema> {
  const startedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    type: null,
    severity: null,
    description,
    injured: [],
    photos: [],
    startedAt,
    occurredAt: startedAt,
    siteId: site.id,
    location: { lat: site.lat, lng: site.lng },
  };
}

export function buildNewIncident({
  startedAt,
  occurredAt,
  location,
  injured,
  ...fields
}: z.output<typeof IncidentReportSchema>): NewIncident {
  // The server corrects `capturedAt` for the phone's clock, and takes `occurredAt` as it is.
  const times =
    occurredAt === startedAt
      ? { capturedAt: startedAt }
      : { occurredAt, capturedAt: new Date().toISOString() };
  return { ...fields, ...location, ...times, injured: injured.map(buildNewInjuredPerson) };
}
