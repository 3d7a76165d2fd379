import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';

export type RecordNumberPrefix = 'TSK' | 'INC' | 'INS' | 'JHA' | 'DEV' | 'PTW' | 'MUS';

export function formatRecordNumber(prefix: RecordNumberPrefix, value: number): string {
  return `${prefix}-${String(value).padStart(4, '0')}`;
}

/** Returns the organization's next number, such as TSK-0142. Locks the counter until commit. */
export async function allocateRecordNumber(
  { database, organization }: ServiceContext,
  prefix: RecordNumberPrefix,
): Promise<string> {
  const { lastValue } = await database.queryRow<{ lastValue: number }>(sql`
    INSERT INTO record_counters (org_id, prefix, last_value) VALUES (${organization.id}, ${prefix}, 1)
    ON CONFLICT (org_id, prefix) DO UPDATE SET last_value = record_counters.last_value + 1
    RETURNING last_value
  `);
  return formatRecordNumber(prefix, lastValue);
}
