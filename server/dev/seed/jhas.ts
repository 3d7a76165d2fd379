import { addMinutes, subHours } from 'date-fns';
import { createJha, signJha } from '../../src/modules/jhas/service.ts';
import { JHA_JOBS, type JhaJob } from './jha-jobs.ts';
import { generateWorkTime } from './safety-history.ts';
import {
  createActorContext,
  listSiteUsers,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';

/** One pass over the jobs for each entry, oldest first. */
const HISTORY_START_DAYS_AGO = [175, 115, 55];
const DAYS_BETWEEN_JOBS = 11;

interface JhaCase {
  job: JhaJob;
  creator: SeedUser;
  createdAt: Date;
  signers: SeedUser[];
  unsignedMembers?: SeedUser[];
}

async function seedJha(seed: SeedContext, jhaCase: JhaCase): Promise<void> {
  const { job, creator, createdAt, signers, unsignedMembers = [] } = jhaCase;
  const { id, stepsVersion } = await createJha(createActorContext(seed, creator, createdAt), {
    ...job,
    siteId: creator.siteIds[0],
    crewIds: [...signers, ...unsignedMembers].map((member) => member.id),
  });
  for (const [index, signer] of signers.entries()) {
    const signedAt = addMinutes(createdAt, 6 * (index + 1));
    await signJha(createActorContext(seed, signer, signedAt), id, { stepsVersion });
  }
}

export async function seedJhas(seed: SeedContext): Promise<void> {
  const { faker, now, sites } = seed;
  const { worker, contractor, supervisor } = seed.logins;
  const listOtherWorkers = (siteId: string) =>
    listSiteUsers(seed, siteId, 'worker').filter((user) => user !== worker && user !== contractor);

  for (const startDaysAgo of HISTORY_START_DAYS_AGO) {
    for (const [index, job] of Object.values(JHA_JOBS).entries()) {
      const site = sites[job === JHA_JOBS.loadingHose ? 1 : 0];
      const signers = faker.helpers.arrayElements(listOtherWorkers(site.id), 3);
      const createdAt = generateWorkTime(seed, startDaysAgo - index * DAYS_BETWEEN_JOBS);
      await seedJha(seed, {
        job,
        creator: faker.helpers.arrayElement(signers),
        createdAt,
        signers,
      });
    }
  }

  const colleague = faker.helpers.arrayElement(listOtherWorkers(sites[0].id));
  const currentCases: JhaCase[] = [
    {
      job: JHA_JOBS.welding,
      creator: contractor,
      createdAt: subHours(now, 52),
      signers: [contractor, colleague],
    },
    {
      job: JHA_JOBS.flareSupports,
      creator: worker,
      createdAt: subHours(now, 28),
      signers: [worker, contractor, colleague],
    },
    {
      job: JHA_JOBS.pumpSeal,
      creator: supervisor,
      createdAt: subHours(now, 3),
      signers: [colleague],
      unsignedMembers: [worker, contractor],
    },
    {
      job: { job: 'Clean the tubes of exchanger E-310', steps: [] },
      creator: worker,
      createdAt: subHours(now, 1),
      signers: [],
    },
  ];
  for (const jhaCase of currentCases) await seedJha(seed, jhaCase);
}
