import sql from 'sql-template-tag';
import type { ServiceContext } from '../context.ts';

export type RecordNumberPrefix = 'TSK' | 'INC' | 'INS' | 'JHA' | 'DEV' | 'PTW' | 'MUS';

export function formatRecordNumber(prefix: RecordNumberPrefix, value: number): string {
  return `${prefix}-${String(value).padStart(4, '0')}`;
}

/** The record number that all of `text` spells: "tsk 142" and "142" are both TSK-0142. */
export function parseRecordNumber(text: string, prefix: RecordNumberPrefix): string | null {
  const digits = new RegExp(`^(?:${prefix})?[-# ]*(\\d{1,9})$`, 'i').exec(text.trim())?.[1];
  return digits ? formatRecordNumber(prefix, Number(digits)) : null;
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
