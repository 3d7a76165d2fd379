import i18next from 'i18next';
import type { AuditEvent, FieldChange, RecordType } from '../../api/generated/lanyard.schemas';
import type { Formatters } from '../../i18n/formatters';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const ROSTER_CELL_PATTERN = /^(\d{4}-\d\d-\d\d) (\w+)$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:[\d.]+(Z|[+-]\d\d:\d\d)$/;

/** Looks `path` up under the record type's audit wording, then under the common wording. */
function translateAuditKey(
  recordType: RecordType,
  path: string,
  defaultValue: string,
  replace = {},
): string {
  return i18next.t([`audit.${recordType}.${path}`, `audit.common.${path}`], {
    defaultValue,
    replace,
  });
}

function formatValue(
  recordType: RecordType,
  field: string,
  value: FieldChange['to'],
  formatters: Formatters,
): string {
  if (value === null || value === undefined || value === '') return i18next.t('common.none');
  if (typeof value === 'boolean') return i18next.t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'number') return formatters.formatNumber(value, 5);
  if (DATE_PATTERN.test(value) && Date.parse(value)) return formatters.formatDate(value);
  if (TIMESTAMP_PATTERN.test(value) && Date.parse(value))
    return formatters.formatFullDateTime(value);
  const [, date, shift] = ROSTER_CELL_PATTERN.exec(value) ?? [];
  if (recordType === 'roster' && date && shift) {
    return `${formatters.formatDate(date)} ${formatValue(recordType, field, shift, formatters)}`;
  }
  // Only an identifier can be an enum value, alone or in a list. Anything else is the user's text.
  return value
    .split(', ')
    .map((item) =>
      /^[\w.]+$/.test(item) ? translateAuditKey(recordType, `values.${field}.${item}`, item) : item,
    )
    .join(', ');
}

function describeChange(
  recordType: RecordType,
  { field, from, to }: FieldChange,
  formatters: Formatters,
): string {
  const label = translateAuditKey(recordType, `fields.${field}`, i18next.t('timeline.otherField'));
  if (from === undefined && to === undefined) return i18next.t('timeline.recorded', { label });
  const values = (from === undefined || from === null ? [to] : [from, to]).map((value) =>
    formatValue(recordType, field, value, formatters),
  );
  return `${label}: ${values.join(' → ')}`;
}

/** Words `event` from the catalogue's `audit` section: one sentence, and one line for each change. */
export function describeAuditEvent(
  recordType: RecordType,
  event: Pick<AuditEvent, 'action' | 'actor' | 'changes'>,
  formatters: Formatters,
) {
  const name = event.actor?.displayName ?? i18next.t('common.appName');
  const fallback = i18next.t('audit.common.actions.updated', { name: '{{name}}' });
  return {
    summary: translateAuditKey(recordType, `actions.${event.action}`, fallback, { name }),
    changeLines: event.changes.map((change) =>
      describeChange(
        recordType,
        event.action === 'created' ? { ...change, from: undefined } : change,
        formatters,
      ),
    ),
  };
}
