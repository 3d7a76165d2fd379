import type { Jha, JhaAction, JhaEdit, JhaRisk, NewJha } from '../../api/generated/lanyard.schemas';
import { useJhaQuery } from '../../api/jhas';
import type { QueryState } from '../../features/queries/QueryStatus';
import {
  createUnsentQuery,
  useReferences,
  type References,
} from '../../features/unsent-records/unsent-record';
import { useOperationItems, type OperationItem } from '../../outbox/use-outbox-items';
import { calculateRiskScore } from './risk';

function findHighestScore(risks: (JhaRisk | null)[]): number | null {
  const scores = risks.flatMap((risk) => calculateRiskScore(risk) ?? []);
  return scores.length > 0 ? Math.max(...scores) : null;
}

/** `jha` with `content` in place of its own. New steps clear the signatures, as on the server. */
function replaceContent(jha: Jha, content: JhaEdit | NewJha, { getUser }: References): Jha {
  const { job = jha.job, steps = jha.steps, crewIds = jha.crew.map(({ id }) => id) } = content;
  const crew = crewIds.map((id) => {
    const member = jha.crew.find((candidate) => candidate.id === id);
    if (member && !content.steps) return member;
    return { trade: null, ...(member ?? getUser(id)), signedAt: null, receivedAt: null };
  });
  const signedCount = crew.filter(({ signedAt }) => signedAt !== null).length;
  return {
    ...jha,
    job,
    steps,
    crew,
    signedCount,
    status: signedCount > 0 && signedCount === crew.length ? 'signed' : 'draft',
    stepCount: steps.length,
    crewCount: crew.length,
    highestRiskBefore: findHighestScore(steps.map(({ riskBefore }) => riskBefore)),
    highestRiskAfter: findHighestScore(steps.map(({ riskAfter }) => riskAfter)),
  };
}

function createUnsentJha(creation: OperationItem<'createJha'>, references: References): Jha {
  const { user, getUser, getSite } = references;
  const [request] = creation.args;
  // A refused creation is corrected in its own form, since it holds back every later item.
  const isWaiting = creation.status !== 'failed';
  const canSign = isWaiting && Boolean(request.steps?.length && request.crewIds?.includes(user.id));
  const allowedActions: JhaAction[] = canSign ? ['edit', 'sign', 'comment'] : ['edit', 'comment'];
  const blankJha: Jha = {
    id: creation.recordId,
    number: '',
    job: '',
    status: 'draft',
    site: getSite(request.siteId),
    creator: getUser(user.id),
    createdAt: creation.createdAt,
    steps: [],
    stepCount: 0,
    stepsVersion: 1,
    crew: [],
    crewCount: 0,
    signedCount: 0,
    awaitingMySignature: canSign,
    highestRiskBefore: null,
    highestRiskAfter: null,
    permits: [],
    runningPermitCount: 0,
    version: 1,
    auditEvents: [],
    allowedActions: isWaiting ? allowedActions : ['comment'],
  };
  return replaceContent(blankJha, request, references);
}

/** The JHA `id` from the server or its cached response, else from its unsent creation. */
export function useJha(id: string) {
  const references = useReferences();
  const [creation] = useOperationItems(['createJha'], id);
  const storedQuery = useJhaQuery(id, { enabled: !creation });
  const query: QueryState<Jha> = creation
    ? createUnsentQuery(createUnsentJha(creation, references))
    : storedQuery;
  return { query, creation };
}

/** The JHA `id` as it will be once the user's waiting edit is sent. */
export function useEditedJha(id: string) {
  const references = useReferences();
  const { query, creation } = useJha(id);
  const edit = useOperationItems(['editJha'], id).find(({ status }) => status !== 'failed');
  if (!edit || !query.data) return { query, creation, hasUnsentSteps: false };
  const [, changes] = edit.args;
  const data: Jha = {
    ...replaceContent(query.data, changes, references),
    // Another edit or a signature would carry a version that this edit replaces.
    allowedActions: ['comment'],
    awaitingMySignature: false,
  };
  return { query: { ...query, data }, creation, hasUnsentSteps: changes.steps !== undefined };
}
