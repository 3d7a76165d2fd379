import sql, { join, raw, type Sql } from 'sql-template-tag';
import { parseRecordNumber, type RecordNumberPrefix } from './record-numbers.ts';

/** Escapes after normalizing, because unaccent maps characters such as U+FF05 to wildcards. */
function buildContainsPattern(word: string): Sql {
  return sql`'%' || regexp_replace(normalize_search_text(${word}), '([%_\\\\])', '\\\\\\1', 'g') || '%'`;
}

/**
 * Matches rows of `tableAlias` whose `search_text` contains every word of `search`, ignoring case
 * and accents. With `numberPrefix`, "142" and "tsk-142" also match the `number` TSK-0142.
 */
export function buildSearchCondition(
  tableAlias: string,
  search: string,
  numberPrefix?: RecordNumberPrefix,
): Sql {
  const table = raw(tableAlias);
  const words = search.trim().split(/\s+/);
  const textCondition = join(
    words.map((word) => sql`${table}.search_text LIKE ${buildContainsPattern(word)}`),
    ' AND ',
  );
  const recordNumber = numberPrefix && parseRecordNumber(search, numberPrefix);
  if (!recordNumber) return sql`(${textCondition})`;
  return sql`(${table}.number = ${recordNumber} OR (${textCondition}))`;
}
