import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { buildSearchCondition } from '../../database/search.ts';
import { findRecordNumbers } from '../search/record-numbers.ts';
import {
  buildSummaryColumns,
  buildVisibleRowsClause,
  listRecordSources,
  type RecordSource,
} from '../search/record-sources.ts';
import type { RecordSummary } from '../search/schemas.ts';
import { countMatchingTerms, extractKeywords } from './keywords.ts';
import { getRecordTopics } from './record-topics.ts';
import type { Citation } from './schemas.ts';

const MAX_NUMBERED_RECORD_COUNT = 5;
const MAX_CURRENT_RECORD_COUNT = 10;
const MAX_OWN_RECORD_COUNT = 8;
const MAX_TEXT_MATCH_COUNT = 3;

export interface ContextRecord extends RecordSummary {
  details: Record<string, unknown>;
}

interface Selection {
  source: RecordSource;
  condition: Sql;
  order?: Sql;
  limit: number;
}

/** Every record that reaches the model is read here, through its visibility predicate. */
async function selectRecords(context: RequestContext, selections: Selection[]) {
  if (selections.length === 0) return [];
  const topics = getRecordTopics(context);
  const queries = selections.map(
    ({ source, condition, order = source.order, limit }) => sql`(
      SELECT ${buildSummaryColumns(source)}, ${topics[source.recordType].details} AS details
      ${buildVisibleRowsClause(context, source)} AND (${condition})
      ORDER BY ${order} LIMIT ${limit}
    )`,
  );
  return context.database.queryRows<ContextRecord>(join(queries, ' UNION ALL '));
}

function listNumberSelections(sources: RecordSource[], question: string): Selection[] {
  return sources.flatMap((source) => {
    const numbers = source.numberPrefix ? findRecordNumbers(question, source.numberPrefix) : [];
    const condition = sql`${source.number} = ANY (${numbers})`;
    return numbers.length > 0 ? [{ source, condition, limit: MAX_NUMBERED_RECORD_COUNT }] : [];
  });
}

/** The records that hold any keyword of `question`, those that hold the most first. */
function listTextSelections(sources: RecordSource[], question: string): Selection[] {
  const keywords = extractKeywords(question);
  if (keywords.length === 0) return [];
  return sources.map((source) => {
    const conditions = keywords.map((keyword) => buildSearchCondition(source.alias, keyword));
    const matchCounts = conditions.map((condition) => sql`${condition}::int`);
    return {
      source,
      condition: join(conditions, ' OR '),
      order: sql`${join(matchCounts, ' + ')} DESC, ${source.order}`,
      limit: MAX_TEXT_MATCH_COUNT,
    };
  });
}

/** The current records of each of `sources`. */
function listCurrentSelections(context: RequestContext, sources: RecordSource[]): Selection[] {
  const topics = getRecordTopics(context);
  return sources.map((source) => {
    const { currentCondition, currentOrder } = topics[source.recordType];
    const limit = MAX_CURRENT_RECORD_COUNT;
    return { source, condition: currentCondition, order: currentOrder, limit };
  });
}

/** The actor's open tasks and current permits. */
function listOwnSelections(context: RequestContext, sources: RecordSource[]): Selection[] {
  const topics = getRecordTopics(context);
  return sources.flatMap((source) => {
    const { currentCondition, currentOrder, ownCondition } = topics[source.recordType];
    if (!ownCondition) return [];
    const condition = sql`${currentCondition} AND ${ownCondition}`;
    return [{ source, condition, order: currentOrder, limit: MAX_OWN_RECORD_COUNT }];
  });
}

/** The records that `question` may be about, the most likely first. A record can occur twice. */
export async function selectRelevantRecords(context: RequestContext, question: string) {
  const topics = getRecordTopics(context);
  const sources = listRecordSources(context);
  const isNamed = (source: RecordSource) =>
    countMatchingTerms(question, topics[source.recordType].terms) > 0;
  const namedSources = sources.filter(isNamed);
  const otherSources = sources.filter((source) => !isNamed(source));
  return selectRecords(context, [
    ...listNumberSelections(sources, question),
    ...listOwnSelections(context, namedSources),
    ...listTextSelections(namedSources, question),
    ...listCurrentSelections(context, namedSources),
    ...listTextSelections(otherSources, question),
    ...listOwnSelections(context, otherSources),
  ]);
}

/** The records among `citations` that the actor may still read. */
export function selectCitedRecords(context: RequestContext, citations: Citation[]) {
  const selections = listRecordSources(context).flatMap((source) => {
    const ids = citations
      .filter((citation) => citation.recordType === source.recordType)
      .map((citation) => citation.id);
    const condition = sql`${raw(source.alias)}.id = ANY (${ids})`;
    return ids.length > 0 ? [{ source, condition, limit: ids.length }] : [];
  });
  return selectRecords(context, selections);
}
