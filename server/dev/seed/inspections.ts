import { addDays, addHours, subDays } from 'date-fns';
import { selectChecklistTemplates } from '../../src/modules/inspections/checklist-queries.ts';
import type { ChecklistTemplate } from '../../src/modules/inspections/checklist-schemas.ts';
import { calculateDueDate } from '../../src/modules/inspections/recurrence.ts';
import { createSchedule } from '../../src/modules/inspections/schedule-service.ts';
import type {
  InspectionDetail,
  InspectionStatus,
  NewInspectionAnswer,
} from '../../src/modules/inspections/schemas.ts';
import { reviewInspection, submitInspection } from '../../src/modules/inspections/service.ts';
import { completeTask, verifyTask } from '../../src/modules/tasks/progress-service.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { INSPECTION_PLANS, type Finding, type InspectionPlan } from './inspection-plans.ts';
import { storeSeedPhoto } from './photos.ts';
import {
  createActorContext,
  listSiteUsers,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';

const NOT_APPLICABLE_PROBABILITY = 0.07;
const FINDING_PROBABILITY = 0.4;
/** The corrective tasks of older inspections are verified. */
const OPEN_TASK_DAYS = 12;
const RETURN_COMMENT = 'Please add the serial numbers of the detectors that you checked.';

interface Occurrence {
  date: string;
  siteId: string;
  location: string;
  template: ChecklistTemplate;
  inspector: SeedUser;
  finding: Finding | undefined;
  status: InspectionStatus;
}

/** Creates the schedule of `plan`, and returns the inspections that it has had. */
async function schedulePlan(seed: SeedContext, plan: InspectionPlan, template: ChecklistTemplate) {
  const { faker, logins } = seed;
  const siteId = seed.sites[plan.isAtTerminal ? 1 : 0].id;
  const colleague = listSiteUsers(seed, siteId, 'safety_officer').find(
    (user) => user !== logins.safetyOfficer,
  );
  const inspector = plan.isByTestLogin || !colleague ? logins.safetyOfficer : colleague;
  const startDate = addDaysToDate(seed.today, -plan.startDaysAgo);
  const recurrence = { frequency: plan.frequency, startDate };
  await createSchedule(
    createActorContext(seed, logins.safetyOfficer, subDays(seed.now, plan.startDaysAgo + 1)),
    { ...recurrence, siteId, templateId: template.id, inspectorId: inspector.id },
  );

  const lastDate = addDaysToDate(seed.today, -plan.skippedDays);
  const occurrences: Occurrence[] = [];
  for (let date = startDate; date <= lastDate; date = calculateDueDate(recurrence, date)) {
    const isLatest = calculateDueDate(recurrence, date) > lastDate;
    const pickFinding = () => faker.helpers.arrayElement(plan.findings);
    occurrences.push({
      date,
      siteId,
      template,
      inspector,
      location: faker.helpers.arrayElement(plan.locations),
      finding: isLatest
        ? plan.findings[0]
        : faker.helpers.maybe(pickFinding, { probability: FINDING_PROBABILITY }),
      status: isLatest ? plan.latestStatus : 'accepted',
    });
  }
  return occurrences;
}

async function generateAnswers(seed: SeedContext, occurrence: Occurrence, assignee: SeedUser) {
  const { template, finding, inspector } = occurrence;
  const photo = finding?.photo && (await storeSeedPhoto(seed, inspector.id, finding.photo));
  return template.items.map(({ id: itemId }, index): NewInspectionAnswer => {
    if (index === finding?.itemIndex) {
      return { itemId, result: 'fail', comment: finding.comment, photo, assigneeId: assignee.id };
    }
    return {
      itemId,
      result: seed.faker.datatype.boolean(NOT_APPLICABLE_PROBABILITY) ? 'na' : 'pass',
    };
  });
}

async function finishTasks(
  seed: SeedContext,
  { tasks, submittedAt }: InspectionDetail,
  { assignee, inspector }: { assignee: SeedUser; inspector: SeedUser },
) {
  for (const { id } of tasks) {
    const completedAt = addDays(submittedAt, seed.faker.number.int({ min: 1, max: 9 }));
    await completeTask(createActorContext(seed, assignee, completedAt), id, {
      comment: 'Put right, and checked with the area operator.',
    });
    await verifyTask(createActorContext(seed, inspector, addDays(completedAt, 1)), id);
  }
}

async function seedOccurrence(seed: SeedContext, occurrence: Occurrence) {
  const { faker, logins } = seed;
  const { date, siteId, location, template, inspector, status } = occurrence;
  const time = `10:${faker.number.int({ min: 10, max: 59 })}`;
  const submittedAt = getInstant(date, time, seed.organization.timezone);
  const assignee =
    template.name === 'Scaffold check' && status === 'in_review'
      ? logins.contractor
      : faker.helpers.arrayElement(listSiteUsers(seed, siteId, 'worker'));

  const inspection = await submitInspection(createActorContext(seed, inspector, submittedAt), {
    siteId,
    location,
    templateId: template.id,
    items: template.items,
    answers: await generateAnswers(seed, occurrence, assignee),
  });
  if (status !== 'in_review') {
    const reviewer = inspector === logins.safetyOfficer ? logins.manager : logins.safetyOfficer;
    const context = createActorContext(seed, reviewer, addHours(submittedAt, 5));
    const comment = status === 'returned' ? RETURN_COMMENT : undefined;
    await reviewInspection(context, inspection.id, { status, comment });
  }
  if (submittedAt < subDays(seed.now, OPEN_TASK_DAYS)) {
    await finishTasks(seed, inspection, { assignee, inspector });
  }
}

export async function seedInspections(seed: SeedContext): Promise<void> {
  const templates = await selectChecklistTemplates(seed, false);
  const occurrences: Occurrence[] = [];
  for (const plan of INSPECTION_PLANS) {
    const template = templates.find(({ name }) => name === plan.templateName);
    if (!template)
      throw new Error(`templateName (${plan.templateName}) is not a default checklist`);
    occurrences.push(...(await schedulePlan(seed, plan, template)));
  }
  occurrences.sort((first, second) => first.date.localeCompare(second.date));
  for (const occurrence of occurrences) await seedOccurrence(seed, occurrence);
}
