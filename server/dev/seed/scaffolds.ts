import { randomUUID } from 'node:crypto';
import { addDays, addMinutes, subDays, subHours } from 'date-fns';
import { registerScaffold } from '../../src/modules/scaffolds/service.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { dismantleScaffold, inspectScaffold } from '../../src/workflows/tag-scaffold.ts';
import { insertRows } from '../insert-rows.ts';
import { storeSeedPhoto } from './photos.ts';
import { createActorContext, type SeedContext } from './seed-context.ts';

const INSPECTION_INTERVAL_DAYS = 6;

interface SeedScaffold {
  location: string;
  isAtTerminal?: boolean;
  /** Days since the last green inspection. Absent for a scaffold that has had none. */
  greenDaysAgo?: number;
  greenCount?: number;
  redReason?: string;
  isDismantled?: boolean;
}

/** In order of registration, which gives the tags SC-001 and up. */
const SCAFFOLDS: SeedScaffold[] = [
  {
    location: 'Crude heater H-101, stack base',
    greenDaysAgo: 140,
    greenCount: 6,
    isDismantled: true,
  },
  { location: 'Desalter D-102, manway', greenDaysAgo: 96, greenCount: 8, isDismantled: true },
  { location: 'Boiler house, north wall', greenDaysAgo: 12, greenCount: 14, isDismantled: true },
  { location: 'Crude column C-101, level 3', greenDaysAgo: 1, greenCount: 14 },
  { location: 'Tank T-204, shell', greenDaysAgo: 2, greenCount: 12, isAtTerminal: true },
  { location: 'Cooling tower, cell 2', greenDaysAgo: 9, greenCount: 9 },
  {
    location: 'Exchanger E-210, channel end',
    greenDaysAgo: 4,
    greenCount: 8,
    redReason: 'Two ties removed on the east face, and a toe board is missing on level 2.',
  },
  { location: 'Reformer R-301, top platform', greenDaysAgo: 3, greenCount: 7 },
  { location: 'Pipe rack 4, flare line', greenDaysAgo: 1, greenCount: 6 },
  { location: 'Jetty loading arm 2', greenDaysAgo: 8, greenCount: 4, isAtTerminal: true },
  { location: 'Sulphur unit, condenser deck', greenDaysAgo: 6, greenCount: 4 },
  { location: 'Tank T-207, roof stairs', greenDaysAgo: 1, greenCount: 3, isAtTerminal: true },
  { location: 'Substation 3, cable bridge', greenDaysAgo: 2, greenCount: 2 },
  { location: 'Compressor house, crane rail', greenDaysAgo: 1, greenCount: 1 },
  { location: 'Flare knock-out drum V-410' },
];

/** Inserts the routine green inspections before the latest one, with their timeline events. */
async function insertEarlierInspections(seed: SeedContext, scaffoldId: string, times: Date[]) {
  const inspectorId = seed.logins.safetyOfficer.id;
  const rows = times.map((time) => ({ org_id: seed.organization.id, created_at: time }));
  await insertRows(
    seed.database,
    'scaffold_inspections',
    rows.map((row) => ({
      ...row,
      scaffold_id: scaffoldId,
      inspector_id: inspectorId,
      result: 'green',
      inspected_at: row.created_at,
    })),
  );
  await insertRows(
    seed.database,
    'audit_events',
    rows.map((row) => ({
      ...row,
      record_type: 'scaffold',
      record_id: scaffoldId,
      action: 'taggedGreen',
      actor_id: inspectorId,
    })),
  );
}

async function seedScaffold(seed: SeedContext, scaffold: SeedScaffold, index: number) {
  const { location, isAtTerminal, greenDaysAgo, greenCount = 1, redReason } = scaffold;
  const officer = seed.logins.safetyOfficer;
  const createContext = (time: Date) => createActorContext(seed, officer, time);
  const id = randomUUID();
  const tag = `SC-${String(index + 1).padStart(3, '0')}`;
  const registration = { id, siteId: seed.sites[isAtTerminal ? 1 : 0].id, tag, location };
  if (greenDaysAgo === undefined) {
    await registerScaffold(createContext(subHours(seed.now, 3)), registration);
    return;
  }

  const greenDate = addDaysToDate(seed.today, -greenDaysAgo);
  const greenAt = addMinutes(getInstant(greenDate, '07:10', seed.organization.timezone), index * 9);
  const earlierTimes = Array.from({ length: greenCount - 1 }, (_value, earlierIndex) =>
    subDays(greenAt, (earlierIndex + 1) * INSPECTION_INTERVAL_DAYS),
  );
  await registerScaffold(createContext(subHours(earlierTimes.at(-1) ?? greenAt, 16)), registration);
  await insertEarlierInspections(seed, id, earlierTimes);
  await inspectScaffold(createContext(greenAt), id, { result: 'green' });

  if (redReason) {
    const photos = [await storeSeedPhoto(seed, officer.id, 'scaffold')];
    const context = createContext(subHours(seed.now, 20));
    await inspectScaffold(context, id, { result: 'red', reason: redReason, photos });
  }
  if (scaffold.isDismantled) {
    await dismantleScaffold(createContext(addDays(greenAt, 3)), id, 'Work finished, area cleared.');
  }
}

export async function seedScaffolds(seed: SeedContext): Promise<void> {
  for (const [index, scaffold] of SCAFFOLDS.entries()) await seedScaffold(seed, scaffold, index);
}
