import { formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import type { Scaffold, ScaffoldState } from './schemas.ts';

const STATE_LABELS: Record<ScaffoldState, Record<Language, string>> = {
  in_date: { en: 'Green: safe to use', es: 'Verde: uso seguro' },
  inspection_due: { en: 'Inspection due', es: 'Inspección vencida' },
  not_inspected: { en: 'Red: not yet inspected', es: 'Roja: sin inspeccionar' },
  unsafe: { en: 'Red: do not use', es: 'Roja: no usar' },
  dismantled: { en: 'Dismantled', es: 'Desmontado' },
};

export const SCAFFOLD_CSV_COLUMNS: CsvColumn<Scaffold>[] = [
  { heading: { en: 'Tag', es: 'Tarjeta' }, getValue: (row) => row.tag },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  { heading: { en: 'Location', es: 'Ubicación' }, getValue: (row) => row.location },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (row, { actor }) => STATE_LABELS[row.state][actor.language],
  },
  { heading: { en: 'Reason', es: 'Motivo' }, getValue: (row) => row.redReason },
  {
    heading: { en: 'Last inspected', es: 'Última inspección' },
    getValue: (row, context) => formatCsvTime(row.lastInspectedAt, context),
  },
  {
    heading: { en: 'Inspector', es: 'Inspector' },
    getValue: (row) => row.lastInspector?.displayName ?? null,
  },
  {
    heading: { en: 'Next inspection due', es: 'Próxima inspección' },
    getValue: (row, context) => formatCsvTime(row.dueAt, context),
  },
  {
    heading: { en: 'Dismantled', es: 'Desmontado' },
    getValue: (row, context) => formatCsvTime(row.dismantledAt, context),
  },
];
