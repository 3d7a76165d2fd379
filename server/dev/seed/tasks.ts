import sql from 'sql-template-tag';
import { createTask } from '../../src/modules/tasks/create-service.ts';
import { editTask } from '../../src/modules/tasks/edit-service.ts';
import {
  addTaskComment,
  completeTask,
  returnTaskToAssignee,
  startTask,
  verifyTask,
} from '../../src/modules/tasks/progress-service.ts';
import { addDaysToDate, getInstant } from '../../src/time/dates.ts';
import { storeSeedPhoto, type PhotoScene } from './photos.ts';
import {
  createActorContext,
  HISTORY_DAYS,
  listSiteUsers,
  type SeedContext,
  type SeedUser,
} from './seed-context.ts';
import { CURRENT_SCENARIOS, ROUTINE_WORK, type TaskScenario } from './task-scenarios.ts';

const HISTORY_INTERVAL_DAYS = 5;
const DAYS_TO_FINISH = 3;

/** Verified tasks up to two weeks ago. About one in five was finished late. */
function generateHistory({ faker }: SeedContext): TaskScenario[] {
  const scenarios: TaskScenario[] = [];
  for (let ageDays = HISTORY_DAYS; ageDays > 14;) {
    for (const [title, comment] of faker.helpers.shuffle(ROUTINE_WORK)) {
      const index = scenarios.length;
      const isLate = index % 5 === 0;
      const isAtTerminal = index % 4 === 3;
      scenarios.push({
        title,
        ageDays,
        isAtTerminal,
        priority: isLate ? 'high' : 'medium',
        dueInDays: (isLate ? 1 : 7) - ageDays,
        corrective: index % 3 !== 1,
        status: 'verified',
        assignee: index % 8 === 2 ? 'worker' : undefined,
        completion: { comment },
      });
      ageDays -= HISTORY_INTERVAL_DAYS;
    }
  }
  return scenarios.filter((scenario) => scenario.ageDays > 14);
}

async function storePhotos(seed: SeedContext, user: SeedUser, scene: PhotoScene | undefined) {
  return scene ? [await storeSeedPhoto(seed, user.id, scene)] : [];
}

/** Plays `scenario` through the services. Every step falls before today. */
async function seedScenario(seed: SeedContext, scenario: TaskScenario): Promise<void> {
  const { faker, logins, today, organization } = seed;
  const {
    title,
    description,
    priority,
    corrective,
    status,
    comment,
    completion,
    extension,
    reopenComment,
  } = scenario;
  const siteId = seed.sites[scenario.isAtTerminal ? 1 : 0].id;
  const pickUser = (roleId: string) =>
    faker.helpers.arrayElement(listSiteUsers(seed, siteId, roleId));
  const creator = scenario.creator ? logins[scenario.creator] : pickUser('supervisor');
  const assignee = scenario.assignee ? logins[scenario.assignee] : pickUser('worker');

  function createContext(user: SeedUser, elapsedDays: number, hour: number) {
    const date = addDaysToDate(today, Math.min(elapsedDays - scenario.ageDays, -1));
    const time = `${hour}:${faker.number.int(59)}`;
    return createActorContext(seed, user, getInstant(date, time, organization.timezone));
  }

  // The service refuses a disabled assignee, and this one was still enabled at the time.
  const setAssigneeDisabled = (disabled: boolean) =>
    seed.database.execute(sql`UPDATE users SET disabled = ${disabled} WHERE id = ${assignee.id}`);
  if (assignee.disabled) await setAssigneeDisabled(false);
  const dueDate = addDaysToDate(today, scenario.dueInDays);
  const { id, version } = await createTask(createContext(creator, 0, 8), {
    siteId,
    title,
    description,
    priority,
    corrective,
    assigneeId: assignee.id,
    dueDate: addDaysToDate(dueDate, -(extension?.dayCount ?? 0)),
    photos: await storePhotos(seed, creator, scenario.photo),
  });
  if (assignee.disabled) await setAssigneeDisabled(true);

  if (extension)
    await editTask(createContext(creator, 2, 9), id, {
      version,
      dueDate,
      reason: extension.reason,
    });
  if (status === 'in_progress' || status === 'done')
    await startTask(createContext(assignee, 1, 10), id);
  if (comment) await addTaskComment(createContext(assignee, scenario.ageDays, 11), id, { comment });
  if (completion) {
    const photos = await storePhotos(seed, assignee, completion.photo);
    await completeTask(createContext(assignee, DAYS_TO_FINISH, 13), id, {
      comment: completion.comment,
      photos,
    });
  }
  const reviewContext = createContext(creator, DAYS_TO_FINISH + 1, 15);
  if (reopenComment) await returnTaskToAssignee(reviewContext, id, reopenComment);
  if (status === 'verified') await verifyTask(reviewContext, id);
}

export async function seedTasks(seed: SeedContext): Promise<void> {
  const scenarios = [...generateHistory(seed), ...CURRENT_SCENARIOS];
  for (const scenario of scenarios.sort((left, right) => right.ageDays - left.ageDays)) {
    await seedScenario(seed, scenario);
  }
}
