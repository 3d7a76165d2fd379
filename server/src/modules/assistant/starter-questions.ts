import { hasAnyPermission, isModuleEnabled } from '../../access/actor.ts';
import type { ModuleId, Permission } from '../../access/permissions.ts';
import type { RequestContext } from '../../context.ts';
import { StarterQuestionSchema, type StarterQuestion } from './schemas.ts';

const MAX_STARTER_QUESTION_COUNT = 5;

const REQUIREMENTS: Record<StarterQuestion, { module: ModuleId; permissions: Permission[] }> = {
  openIncidents: { module: 'incidents', permissions: ['incidents.investigate', 'dashboards.read'] },
  expiringDeviations: { module: 'deviations', permissions: ['deviations.decide'] },
  overdueActions: { module: 'tasks', permissions: ['actions.track'] },
  activePermits: { module: 'permits', permissions: ['permits.run', 'dashboards.read'] },
  unsafeScaffolds: { module: 'scaffolds', permissions: ['scaffolds.inspect'] },
  myTasks: { module: 'tasks', permissions: ['tasks.create'] },
  nextShift: { module: 'roster', permissions: ['attendance.clock'] },
  leaveBalance: { module: 'leave', permissions: ['leave.request'] },
  draftJha: { module: 'jhas', permissions: ['jhas.write'] },
  workAtHeightRules: { module: 'assistant', permissions: ['assistant.use'] },
};

/** The first questions that apply to the actor. The schema lists the most role-specific first. */
export function listStarterQuestions({ actor, organization }: RequestContext): StarterQuestion[] {
  return StarterQuestionSchema.options
    .filter((question) => {
      const { module, permissions } = REQUIREMENTS[question];
      return isModuleEnabled(organization, module) && hasAnyPermission(actor, permissions);
    })
    .slice(0, MAX_STARTER_QUESTION_COUNT);
}
