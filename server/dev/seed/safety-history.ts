import { addDays, addHours } from 'date-fns';
import type { Site } from '../../src/modules/sites/schemas.ts';
import { completeTask, verifyTask } from '../../src/modules/tasks/progress-service.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { createActorContext, type SeedContext, type SeedUser } from './seed-context.ts';

/** About 170 m, which keeps a position inside either site. */
const MAX_OFFSET_DEGREES = 0.0015;

export function generateSitePosition({ faker }: SeedContext, site: Site) {
  const generateOffset = () =>
    faker.number.float({ min: -MAX_OFFSET_DEGREES, max: MAX_OFFSET_DEGREES });
  return { lat: site.lat + generateOffset(), lng: site.lng + generateOffset() };
}

/** A time between 07:00 and 15:00 on an earlier day. */
export function generateWorkTime(
  { faker, today, organization }: SeedContext,
  daysAgo: number,
): Date {
  const shiftStart = getInstant(addDaysToDate(today, -daysAgo), '07:00', organization.timezone);
  return faker.date.between({ from: shiftStart, to: addHours(shiftStart, 8) });
}

/** Completes a corrective action and verifies it a day later. Returns the time of verification. */
export async function finishCorrectiveAction(
  seed: SeedContext,
  action: { id: string; assignee: SeedUser; creator: SeedUser; createdAt: Date },
): Promise<Date> {
  const completedAt = addDays(action.createdAt, seed.faker.number.int({ min: 1, max: 8 }));
  const verifiedAt = addDays(completedAt, 1);
  await completeTask(createActorContext(seed, action.assignee, completedAt), action.id, {});
  await verifyTask(createActorContext(seed, action.creator, verifiedAt), action.id, undefined);
  return verifiedAt;
}
