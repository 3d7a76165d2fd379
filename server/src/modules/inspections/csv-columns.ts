import { formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import type { Inspection, InspectionStatus } from './schemas.ts';

const STATUS_LABELS: Record<InspectionStatus, Record<Language, string>> = {
  in_review: { en: 'In review', es: 'En revisión' },
  accepted: { en: 'Accepted', es: 'Aceptada' },
  returned: { en: 'Returned', es: 'Devuelta' },
};
const NOT_APPLICABLE_LABEL = { en: 'Not applicable', es: 'No aplica' };

export const INSPECTION_CSV_COLUMNS: CsvColumn<Inspection>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (row) => row.number },
  {
    heading: { en: 'Checklist', es: 'Lista de verificación' },
    getValue: (row) => row.templateName,
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  { heading: { en: 'Location', es: 'Ubicación' }, getValue: (row) => row.location },
  {
    heading: { en: 'Submitted', es: 'Enviada' },
    getValue: (row, context) => formatCsvTime(row.submittedAt, context),
  },
  { heading: { en: 'Inspector', es: 'Inspector' }, getValue: (row) => row.inspector.displayName },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (row, { actor }) => STATUS_LABELS[row.status][actor.language],
  },
  {
    heading: { en: 'Reviewer', es: 'Revisor' },
    getValue: (row) => row.reviewer?.displayName ?? null,
  },
  { heading: { en: 'Pass', es: 'Cumple' }, getValue: (row) => row.passCount },
  { heading: { en: 'Fail', es: 'No cumple' }, getValue: (row) => row.failCount },
  { heading: { en: 'N/A', es: 'N/A' }, getValue: (row) => row.naCount },
  {
    heading: { en: 'Compliance %', es: 'Cumplimiento %' },
    getValue: (row, { actor }) => row.compliancePercent ?? NOT_APPLICABLE_LABEL[actor.language],
  },
];
