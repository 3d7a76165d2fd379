import { randomUUID } from 'node:crypto';
import { addHours, subMinutes } from 'date-fns';
import { reportAnonymousObservation } from '../../src/modules/observations/anonymous-service.ts';
import type { NewObservation } from '../../src/modules/observations/schemas.ts';
import { addObservationAction, reportObservation } from '../../src/modules/observations/service.ts';
import { getLocalDate } from '../../src/time/dates.ts';
import { insertRows } from '../insert-rows.ts';
import { storeSeedPhoto, type PhotoScene } from './photos.ts';
import {
  finishCorrectiveAction,
  generateSitePosition,
  generateWorkTime,
} from './safety-history.ts';
import {
  createActorContext,
  HISTORY_DAYS,
  listSiteUsers,
  type SeedContext,
} from './seed-context.ts';

const ROUTINE_OBSERVATION_COUNT = 240;

/** A younger observation still has its action open. */
const MIN_FINISHED_AGE_DAYS = 12;

type Finding = [kind: NewObservation['kind'], category: NewObservation['category'], note: string];

const ROUTINE_FINDINGS: Finding[] = [
  ['safe', 'ppe', 'The whole crew wore face shields for line breaking'],
  ['safe', 'ppe', 'Gas monitors bump tested before entering the unit'],
  ['safe', 'housekeeping', 'Hoses coiled and the bay swept after loading'],
  ['safe', 'work_at_height', 'Scaffolders clipped on at every move'],
  ['safe', 'lifting', 'Lift paused until the area below was clear'],
  ['safe', 'procedures', 'Isolation walked and proved with the operator'],
  ['safe', 'electrical', 'Personal locks on the breaker for each electrician'],
  ['safe', 'vehicles', 'Tanker earthed and chocked before loading'],
  ['safe', 'fire', 'Fire watch stayed the full hour after welding'],
  ['unsafe', 'housekeeping', 'Offcuts left on the stairs; cleared them'],
  ['unsafe', 'ppe', 'Grinding without ear defenders; stopped and fitted them'],
  ['unsafe', 'vehicles', 'Pickup parked in front of a hydrant; had it moved'],
  ['unsafe', 'tools_equipment', 'Chisel with a mushroomed head; taken out of use'],
];

interface ObservationCase {
  daysAgo: number;
  finding: Finding;
  reporter: keyof SeedContext['logins'];
  isAnonymous?: boolean;
  photo?: PhotoScene;
  actionTitle?: string;
}

const OBSERVATION_CASES: ObservationCase[] = [
  {
    daysAgo: 96,
    finding: ['unsafe', 'electrical', 'Junction box cover missing at the cooling tower'],
    reporter: 'worker',
    actionTitle: 'Replace the junction box cover at the cooling tower',
  },
  {
    daysAgo: 58,
    finding: [
      'unsafe',
      'procedures',
      'Night shift signs the isolation sheet without walking the line',
    ],
    reporter: 'worker',
    isAnonymous: true,
    actionTitle: 'Audit night shift isolations for two weeks',
  },
  {
    daysAgo: 27,
    finding: ['unsafe', 'leaks_chemicals', 'Unlabelled drums outside the chemical store'],
    reporter: 'contractor',
    photo: 'drums',
    actionTitle: 'Identify and label the drums at the chemical store',
  },
  {
    daysAgo: 6,
    finding: ['unsafe', 'fire', 'Extinguisher at the compressor house reads empty'],
    reporter: 'contractor',
    photo: 'extinguisher',
    actionTitle: 'Replace the extinguisher at the compressor house',
  },
  {
    daysAgo: 3,
    finding: ['safe', 'tools_equipment', 'Guard refitted before the pump was handed back'],
    reporter: 'supervisor',
    photo: 'pump',
  },
  {
    daysAgo: 2,
    finding: ['unsafe', 'work_at_height', 'Scaffold at the reformer is used with boards missing'],
    reporter: 'contractor',
    isAnonymous: true,
    photo: 'scaffold',
  },
  {
    daysAgo: 1,
    finding: ['safe', 'procedures', 'Valve locked and tagged exactly as the permit says'],
    reporter: 'manager',
    photo: 'valve',
  },
  {
    daysAgo: 0,
    finding: ['unsafe', 'housekeeping', 'Oil on the walkway beside pump P-204'],
    reporter: 'worker',
    photo: 'spill',
  },
];

async function seedRoutineObservations(seed: SeedContext): Promise<void> {
  const { faker, organization } = seed;
  const observations = Array.from({ length: ROUTINE_OBSERVATION_COUNT }, (_value, index) => {
    const site = seed.sites[index % 4 === 0 ? 1 : 0];
    const [kind, category, note] = faker.helpers.arrayElement(ROUTINE_FINDINGS);
    const observedAt = generateWorkTime(seed, faker.number.int({ min: 1, max: HISTORY_DAYS }));
    return {
      id: randomUUID(),
      org_id: organization.id,
      site_id: site.id,
      kind,
      category,
      note,
      ...generateSitePosition(seed, site),
      anonymous: false,
      reporter_id: faker.helpers.arrayElement(listSiteUsers(seed, site.id, 'worker')).id,
      observed_on: getLocalDate(observedAt, organization.timezone),
      observed_at: observedAt,
    };
  });
  await insertRows(seed.database, 'observations', observations);
  await insertRows(
    seed.database,
    'audit_events',
    observations.map((observation) => ({
      org_id: organization.id,
      record_type: 'observation',
      record_id: observation.id,
      action: 'reported',
      actor_id: observation.reporter_id,
      created_at: observation.observed_at,
    })),
  );
}

async function seedObservation(seed: SeedContext, observationCase: ObservationCase): Promise<void> {
  const { daysAgo, finding, isAnonymous, photo, actionTitle } = observationCase;
  const [kind, category, note] = finding;
  const [site] = seed.sites;
  const reporter = seed.logins[observationCase.reporter];
  const observedAt = daysAgo === 0 ? subMinutes(seed.now, 40) : generateWorkTime(seed, daysAgo);
  const photos = photo ? [await storeSeedPhoto(seed, isAnonymous ? null : reporter.id, photo)] : [];
  const report = {
    siteId: site.id,
    kind,
    category,
    note,
    photos,
    ...generateSitePosition(seed, site),
  };
  const storeReport = isAnonymous ? reportAnonymousObservation : reportObservation;
  const { id } = await storeReport(createActorContext(seed, reporter, observedAt), report);
  if (!actionTitle) return;

  const action = {
    id: randomUUID(),
    assignee: seed.faker.helpers.arrayElement(listSiteUsers(seed, site.id, 'worker')),
    creator: seed.logins.supervisor,
    createdAt: addHours(observedAt, 2),
  };
  await addObservationAction(createActorContext(seed, action.creator, action.createdAt), id, {
    id: action.id,
    title: actionTitle,
    assigneeId: action.assignee.id,
    priority: 'medium',
  });
  if (daysAgo >= MIN_FINISHED_AGE_DAYS) await finishCorrectiveAction(seed, action);
}

export async function seedObservations(seed: SeedContext): Promise<void> {
  await seedRoutineObservations(seed);
  for (const observationCase of OBSERVATION_CASES) await seedObservation(seed, observationCase);
}
