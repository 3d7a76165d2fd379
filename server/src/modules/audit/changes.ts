import type { FieldChange } from './schemas.ts';

type AuditValues = Record<string, FieldChange['to']>;

/** The fields of `after` that are defined and differ from `before`. */
export function listFieldChanges(before: AuditValues, after: AuditValues): FieldChange[] {
  return Object.entries(after)
    .filter(([field, value]) => value !== undefined && value !== before[field])
    .map(([field, value]) => ({ field, from: before[field] ?? null, to: value }));
}
