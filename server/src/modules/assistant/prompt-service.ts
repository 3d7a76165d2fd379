import type { RequestContext } from '../../context.ts';
import type { ModelMessage, ModelRequest } from '../../integrations/assistant-model.ts';
import { getLocalDateTime } from '../../time/dates.ts';
import { findGuideSections } from './ehs-guide.ts';
import { buildInstructions } from './instructions.ts';
import { selectLeaveBalances, selectUpcomingShifts } from './personal-queries.ts';
import { selectCitedRecords, selectRelevantRecords, type ContextRecord } from './record-queries.ts';
import type { ChatMessage, DraftRequest } from './schemas.ts';

export const MAX_RECORDS_LENGTH = 20_000;
const MAX_HISTORY_MESSAGE_LENGTH = 1500;

function describeSite({ organization, now }: RequestContext) {
  const { timezone, shiftTimes, gasLimits, scaffoldValidityDays } = organization;
  const localTime = getLocalDateTime(now, timezone);
  return { localTime, shiftTimes, gasLimits, scaffoldValidityDays };
}

/** The first distinct `records` whose JSON fits in `MAX_RECORDS_LENGTH` characters. */
function limitRecords(records: ContextRecord[]): ContextRecord[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const includedRecords: ContextRecord[] = [];
  let totalLength = 0;
  for (const record of recordsById.values()) {
    totalLength += JSON.stringify(record).length;
    if (totalLength > MAX_RECORDS_LENGTH) break;
    includedRecords.push(record);
  }
  return includedRecords;
}

function convertToModelMessage({ role, text, draft }: ChatMessage): ModelMessage {
  const content = draft ? `${text}\n${JSON.stringify(draft)}` : text;
  return { role, content: content.slice(0, MAX_HISTORY_MESSAGE_LENGTH).toWellFormed() };
}

/** `history` is ordered oldest first, and ends before `message`. */
export async function buildChatRequest(
  context: RequestContext,
  message: string,
  history: ChatMessage[],
) {
  const citations = history.flatMap((historyMessage) => historyMessage.citations);
  const [relevantRecords, citedRecords, leaveBalances, upcomingShifts] = await Promise.all([
    selectRelevantRecords(context, message),
    selectCitedRecords(context, citations),
    selectLeaveBalances(context),
    selectUpcomingShifts(context),
  ]);
  // An earlier reply repeats the text of its records, so it is left out once one is not visible.
  const visibleIds = new Set(citedRecords.map((record) => record.id));
  const visibleHistory = history.filter((historyMessage) =>
    historyMessage.citations.every((citation) => visibleIds.has(citation.id)),
  );
  const previousQuestion = history.findLast(({ role }) => role === 'user')?.text ?? '';
  const guide = findGuideSections(message);
  const data = {
    site: describeSite(context),
    user: { name: context.actor.displayName, leaveBalances, upcomingShifts },
    guide: guide.length > 0 ? guide : findGuideSections(previousQuestion),
    records: limitRecords([...relevantRecords, ...citedRecords]),
  };
  const messages = visibleHistory.map(convertToModelMessage);
  messages.push({ role: 'user', content: message });
  return { instructions: buildInstructions(context.actor.language), data, messages };
}

/** Has no records, so that a draft cannot copy one into a form that other users will read. */
export function buildDraftRequest(
  context: RequestContext,
  { type, notes }: DraftRequest,
): ModelRequest {
  const data = { site: describeSite(context), guide: findGuideSections(notes), records: [] };
  return {
    instructions: buildInstructions(context.actor.language, type),
    data,
    messages: [{ role: 'user', content: notes }],
    draftType: type,
  };
}
