import i18next from 'i18next';
import { z } from 'zod';
import {
  InjuryOutcome,
  type InjuredPerson,
  type InjuredPersonEdit,
  type NewInjuredPerson,
} from '../../api/generated/lanyard.schemas';
import { NameSchema } from '../../features/forms/field-schemas';
import { MAX_CREW_SIZE } from '../../utils/limits';

const MAX_DAY_COUNT = 3650;

export function hasDayCount(
  outcome: InjuryOutcome | null,
): outcome is 'restricted_work' | 'lost_time' {
  return outcome === 'restricted_work' || outcome === 'lost_time';
}

const InjuredEntrySchema = z
  .object({
    /** Null for a visitor. */
    userId: z.string().nullable(),
    name: NameSchema,
    outcome: z.enum(InjuryOutcome).nullable(),
    /** Empty while the number of days is not yet known. */
    dayCount: z.string().trim(),
  })
  .refine(
    ({ outcome, dayCount }) =>
      !hasDayCount(outcome) || (/^\d*$/.test(dayCount) && Number(dayCount) <= MAX_DAY_COUNT),
    {
      path: ['dayCount'],
      error: () => i18next.t('incidents.injured.dayCountInvalid', { maximum: MAX_DAY_COUNT }),
    },
  );

export const InjuredEntriesSchema = z.array(InjuredEntrySchema).max(MAX_CREW_SIZE);

/** An injured person as the forms hold them. */
export type InjuredEntry = z.infer<typeof InjuredEntrySchema>;

export function createInjuredEntry({
  user,
  visitorName,
  outcome,
  dayCount,
}: InjuredPerson): InjuredEntry {
  return {
    userId: user?.id ?? null,
    name: user?.displayName ?? visitorName ?? '',
    outcome,
    dayCount: dayCount?.toString() ?? '',
  };
}

export function buildNewInjuredPerson({ userId, name }: InjuredEntry): NewInjuredPerson {
  return userId ? { userId } : { visitorName: name };
}

export function buildInjuredPersonEdit(entry: InjuredEntry): InjuredPersonEdit {
  const { outcome, dayCount } = entry;
  return {
    ...buildNewInjuredPerson(entry),
    outcome,
    dayCount: hasDayCount(outcome) && dayCount !== '' ? Number(dayCount) : null,
  };
}
