import { randomUUID } from 'node:crypto';
import { addDays, addHours, addMinutes } from 'date-fns';
import {
  addIncidentAction,
  assignInvestigator,
  closeIncident,
  editIncident,
} from '../../src/modules/incidents/investigation-service.ts';
import { reportIncident } from '../../src/modules/incidents/report-service.ts';
import { INCIDENT_CASES, type IncidentCase } from './incident-cases.ts';
import { storeSeedPhoto } from './photos.ts';
import {
  finishCorrectiveAction,
  generateSitePosition,
  generateWorkTime,
} from './safety-history.ts';
import { createActorContext, listSiteUsers, type SeedContext } from './seed-context.ts';

/** A younger incident still has its action open. */
const MIN_CLOSED_AGE_DAYS = 20;

async function seedIncident(seed: SeedContext, incidentCase: IncidentCase): Promise<void> {
  const { daysAgo, type, severity, description, findings, psmTier, injury, photo } = incidentCase;
  const site = seed.sites[incidentCase.isAtTerminal ? 1 : 0];
  const pickWorker = () => seed.faker.helpers.arrayElement(listSiteUsers(seed, site.id, 'worker'));
  const reporter = incidentCase.reporter ? seed.logins[incidentCase.reporter] : pickWorker();
  const { visitorName } = injury ?? {};
  const injuredPerson = visitorName ? { visitorName } : { userId: reporter.id };
  const occurredAt = generateWorkTime(seed, daysAgo);

  const { id, version } = await reportIncident(
    createActorContext(seed, reporter, addMinutes(occurredAt, 25)),
    {
      siteId: site.id,
      type,
      severity,
      description,
      occurredAt: occurredAt.toISOString(),
      ...generateSitePosition(seed, site),
      injured: injury ? [injuredPerson] : [],
      photos: photo ? [await storeSeedPhoto(seed, reporter.id, photo)] : [],
    },
  );
  if (!findings) return;

  const officer = seed.logins.safetyOfficer;
  await assignInvestigator(createActorContext(seed, officer, addHours(occurredAt, 2)), id);
  const context = createActorContext(seed, officer, addDays(occurredAt, 2));
  const injured = injury && [{ ...injuredPerson, ...injury }];
  await editIncident(context, id, { version, rootCause: findings.rootCause, psmTier, injured });

  const isClosed = daysAgo >= MIN_CLOSED_AGE_DAYS;
  const assignee = !isClosed && incidentCase.reporter ? reporter : pickWorker();
  const taskId = randomUUID();
  await addIncidentAction(context, id, {
    id: taskId,
    title: findings.actionTitle,
    assigneeId: assignee.id,
    priority: severity >= 4 ? 'high' : 'medium',
  });
  if (!isClosed) return;

  const action = { id: taskId, assignee, creator: officer, createdAt: context.now };
  const verifiedAt = await finishCorrectiveAction(seed, action);
  await closeIncident(createActorContext(seed, officer, addMinutes(verifiedAt, 10)), id);
}

export async function seedIncidents(seed: SeedContext): Promise<void> {
  for (const incidentCase of INCIDENT_CASES) await seedIncident(seed, incidentCase);
}
