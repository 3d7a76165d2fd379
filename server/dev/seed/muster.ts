import { addMinutes, addSeconds } from 'date-fns';
import {
  addVisitor,
  recordCheckIn,
  reportSafe,
} from '../../src/modules/muster/check-in-service.ts';
import { endMuster, startMuster } from '../../src/modules/muster/muster-service.ts';
import { getMuster } from '../../src/modules/muster/read-service.ts';
import type { NewMuster } from '../../src/modules/muster/schemas.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { createActorContext, type SeedContext } from './seed-context.ts';

const CHECK_IN_BATCH_COUNT = 3;
const SELF_REPORT_COUNT = 2;

interface MusterCase extends Pick<NewMuster, 'kind' | 'instructions'> {
  daysAgo: number;
  time: string;
  isAtTerminal?: boolean;
  visitor?: { name: string; company: string };
  endComment: string;
}

const MUSTER_CASES: MusterCase[] = [
  {
    kind: 'drill',
    daysAgo: 152,
    time: '10:30',
    instructions: 'Quarterly drill. Go to muster point A at the main gate.',
    endComment: 'The alarm was hard to hear in the compressor house.',
  },
  {
    kind: 'drill',
    daysAgo: 108,
    time: '15:00',
    isAtTerminal: true,
    instructions: 'Tank fire drill. Go to the jetty car park.',
    endComment: 'Everyone took the upwind route.',
  },
  {
    kind: 'emergency',
    daysAgo: 64,
    time: '16:42',
    instructions: 'Gas alarm at the sulphur unit. Go to muster point B, upwind of the plant.',
    endComment: 'A faulty detector set off the alarm. The area tested clear.',
  },
  {
    kind: 'drill',
    daysAgo: 17,
    time: '11:00',
    instructions: 'Quarterly drill. Go to muster point A at the main gate.',
    visitor: { name: 'Priya Menon', company: 'State Boiler Inspectorate' },
    endComment: 'Faster than the last drill.',
  },
];

async function seedMuster(seed: SeedContext, musterCase: MusterCase): Promise<void> {
  const { kind, instructions, visitor } = musterCase;
  const { supervisor, safetyOfficer } = seed.logins;
  const date = addDaysToDate(seed.today, -musterCase.daysAgo);
  const startedAt = getInstant(date, musterCase.time, seed.organization.timezone);
  const createContext = (minuteCount: number, user = supervisor) =>
    createActorContext(seed, user, addMinutes(startedAt, minuteCount));
  const { id, entries } = await startMuster(createContext(0, safetyOfficer), {
    siteId: seed.sites[musterCase.isAtTerminal ? 1 : 0].id,
    kind,
    instructions,
    suspendPermits: false,
  });
  const onSiteIds = seed.faker.helpers.shuffle(
    (entries ?? []).filter((entry) => entry.status === 'missing').map((entry) => entry.personId),
  );

  const reporters = seed.users.filter((user) => onSiteIds.includes(user.id));
  for (const [index, user] of reporters.slice(0, SELF_REPORT_COUNT).entries()) {
    await reportSafe(
      createActorContext(seed, user, addSeconds(startedAt, 90 + 20 * index)),
      id,
      {},
    );
  }
  if (visitor) await addVisitor(createContext(3), id, { ...visitor, safe: true });
  for (let batchIndex = 0; batchIndex < CHECK_IN_BATCH_COUNT; batchIndex++) {
    const personIds = onSiteIds.filter((_id, index) => index % CHECK_IN_BATCH_COUNT === batchIndex);
    const context = createContext(4 + 2 * batchIndex, batchIndex % 2 ? safetyOfficer : supervisor);
    if (personIds.length > 0) await recordCheckIn(context, id, { personIds, status: 'safe' });
  }
  // This includes late clock-ins. Nobody is marked off site, because the attendance of the
  // following days is already seeded and would contradict it.
  const endContext = createContext(14, safetyOfficer);
  const personIds = ((await getMuster(endContext, id)).entries ?? [])
    .filter((entry) => entry.status !== 'confirmed')
    .map((entry) => entry.personId);
  if (personIds.length > 0) await recordCheckIn(endContext, id, { personIds, status: 'safe' });
  await endMuster(endContext, id, {
    acknowledgedUnaccountedCount: 0,
    comment: musterCase.endComment,
  });
}

export async function seedMusters(seed: SeedContext): Promise<void> {
  for (const musterCase of MUSTER_CASES) await seedMuster(seed, musterCase);
}
