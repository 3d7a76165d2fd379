import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import i18next from 'i18next';
import { z } from 'zod';
import {
  PermitType,
  type NewPermit,
  type Permit,
  type Site,
} from '../../../api/generated/lanyard.schemas';
import {
  CoordinatesSchema,
  NameSchema,
  OptionalTextSchema,
} from '../../../features/forms/field-schemas';
import { MAX_CREW_SIZE, MAX_NAME_LENGTH } from '../../../utils/limits';
import { listPermitTypes } from '../permit-state';

export const MAX_SCAFFOLD_COUNT = 50;
const MAX_HAZARD_COUNT = 50;
const DEFAULT_DURATION_MS = 8 * millisecondsInHour;
const START_STEP_MS = 15 * millisecondsInMinute;

const SUGGESTED_HAZARDS = {
  general: [
    'storedPressure',
    'electricShock',
    'movingMachinery',
    'chemicals',
    'manualHandling',
    'noise',
  ],
  hot_work: ['flammableVapour', 'sparks', 'weldingFumes', 'gasCylinders', 'combustibles'],
  work_at_height: ['fall', 'droppedObjects', 'wind', 'fragileSurface', 'overheadLines'],
  confined_space: ['lowOxygen', 'hydrogenSulphide', 'flammableVapour', 'heatStress', 'engulfment'],
} as const;

/** Hazards are stored as words, in the requester's language. */
export function listSuggestedHazards(types: PermitType[]): string[] {
  return types.flatMap((type) =>
    SUGGESTED_HAZARDS[type].map((key) => i18next.t(`permits.hazards.${key}`)),
  );
}

export const CrewIdsSchema = z
  .array(z.string())
  .min(1, { error: () => i18next.t('permits.request.crewRequired') })
  .max(MAX_CREW_SIZE);

/** `attendantId`, `fireWatchId` and `jhaId` are empty while unset. */
const PermitFieldsSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  type: z.enum(PermitType),
  additionalTypes: z.array(z.enum(PermitType)),
  title: NameSchema,
  description: OptionalTextSchema,
  location: NameSchema,
  pin: CoordinatesSchema.nullable().pipe(CoordinatesSchema),
  start: z.string(),
  end: z.string(),
  hazards: z.array(z.string()),
  otherHazards: OptionalTextSchema,
  crewIds: CrewIdsSchema,
  attendantId: z.string(),
  fireWatchId: z.string(),
  jhaId: z.string(),
  scaffoldIds: z.array(z.string()),
});

export type PermitFormValues = z.input<typeof PermitFieldsSchema>;
export type ValidPermitValues = z.output<typeof PermitFieldsSchema>;

function listHazards({ hazards, otherHazards }: ValidPermitValues): string[] {
  const typedHazards = otherHazards.split('\n').map((line) => line.trim());
  return [...new Set([...hazards, ...typedHazards])].filter(Boolean);
}

export function createPermitSchema(unusableScaffoldIds: string[]) {
  return PermitFieldsSchema.superRefine((values, context) => {
    const addIssue = (field: keyof PermitFormValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const endTime = Date.parse(values.end);
    if (endTime <= Date.parse(values.start))
      addIssue('end', i18next.t('permits.errors.PERMIT_END_BEFORE_START'));
    if (endTime <= Date.now()) addIssue('end', i18next.t('permits.errors.PERMIT_END_PASSED'));

    const hazards = listHazards(values);
    if (hazards.length === 0) addIssue('hazards', i18next.t('permits.request.hazardRequired'));
    if (hazards.length > MAX_HAZARD_COUNT)
      addIssue('otherHazards', i18next.t('validation.tooMany', { maximum: MAX_HAZARD_COUNT }));
    if (hazards.some((hazard) => hazard.length > MAX_NAME_LENGTH))
      addIssue(
        'otherHazards',
        i18next.t('permits.request.hazardTooLong', { maximum: MAX_NAME_LENGTH }),
      );

    // A scaffold can turn red after it was picked, such as while the request was a draft.
    if (values.scaffoldIds.some((id) => unusableScaffoldIds.includes(id))) {
      addIssue('scaffoldIds', i18next.t('permits.errors.PERMIT_SCAFFOLD_UNAVAILABLE'));
    }
  });
}

function createPeriod(durationMs: number) {
  const startTime = Math.floor(Date.now() / START_STEP_MS) * START_STEP_MS;
  return {
    start: new Date(startTime).toISOString(),
    end: new Date(startTime + durationMs).toISOString(),
  };
}

export function createPermitValues(
  site: Site,
  userId: string,
  type: PermitType = 'general',
): PermitFormValues {
  return {
    id: randomUUID(),
    siteId: site.id,
    type,
    additionalTypes: [],
    title: '',
    description: '',
    location: '',
    pin: { lat: site.lat, lng: site.lng },
    ...createPeriod(DEFAULT_DURATION_MS),
    hazards: [],
    otherHazards: '',
    crewIds: [userId],
    attendantId: '',
    fireWatchId: '',
    jhaId: '',
    scaffoldIds: [],
  };
}

/** The work of `source`, starting now for the same duration, without its unusable scaffolds. */
export function copyPermitValues(source: Permit): PermitFormValues {
  const { siteId, type, additionalTypes, title, description, location, hazards, crewIds } = source;
  return {
    id: randomUUID(),
    siteId,
    type,
    additionalTypes,
    title,
    description,
    location,
    pin: { lat: source.lat, lng: source.lng },
    ...createPeriod(Date.parse(source.end) - Date.parse(source.start)),
    hazards,
    otherHazards: '',
    crewIds,
    attendantId: source.attendant?.id ?? '',
    fireWatchId: source.fireWatch?.id ?? '',
    jhaId: source.jha?.isVisible ? source.jha.id : '',
    scaffoldIds: source.scaffolds
      .filter(({ tagStatus, isInDate }) => tagStatus === 'green' && isInDate)
      .map(({ id }) => id),
  };
}

export function buildNewPermit(values: ValidPermitValues): NewPermit {
  const { id, siteId, type, title, description, location, start, end, crewIds, scaffoldIds } =
    values;
  const types = listPermitTypes(values);
  return {
    id,
    siteId,
    type,
    additionalTypes: types.slice(1),
    title,
    description,
    location,
    ...values.pin,
    start,
    end,
    hazards: listHazards(values),
    crewIds,
    attendantId: (types.includes('confined_space') && values.attendantId) || undefined,
    fireWatchId: (types.includes('hot_work') && values.fireWatchId) || undefined,
    jhaId: values.jhaId || undefined,
    scaffoldIds,
  };
}
