import { formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import { INCIDENT_TYPE_LABELS } from './messages.ts';
import type { IncidentSummary } from './schemas.ts';

const STATUS_LABELS = {
  submitted: { en: 'Submitted', es: 'Enviado' },
  investigating: { en: 'Investigating', es: 'En investigación' },
  closed: { en: 'Closed', es: 'Cerrado' },
};

/** Injury details are private, so the export holds only the number of injured persons. */
export const INCIDENT_CSV_COLUMNS: CsvColumn<IncidentSummary>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (row) => row.number },
  {
    heading: { en: 'Occurred', es: 'Fecha y hora' },
    getValue: (row, context) => formatCsvTime(row.occurredAt, context),
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  {
    heading: { en: 'Type', es: 'Tipo' },
    getValue: (row, { actor }) => INCIDENT_TYPE_LABELS[row.type][actor.language],
  },
  { heading: { en: 'Severity', es: 'Gravedad' }, getValue: (row) => row.severity },
  {
    heading: { en: 'Process safety tier', es: 'Nivel de seguridad de procesos' },
    getValue: (row) => row.psmTier,
  },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (row, { actor }) => STATUS_LABELS[row.status][actor.language],
  },
  { heading: { en: 'Description', es: 'Descripción' }, getValue: (row) => row.description },
  { heading: { en: 'Root cause', es: 'Causa raíz' }, getValue: (row) => row.rootCause },
  { heading: { en: 'People injured', es: 'Lesionados' }, getValue: (row) => row.injuredCount },
  {
    heading: { en: 'Reported by', es: 'Informado por' },
    getValue: (row) => row.reporter.displayName,
  },
  {
    heading: { en: 'Investigator', es: 'Investigador' },
    getValue: (row) => row.investigator?.displayName ?? null,
  },
  { heading: { en: 'Actions', es: 'Acciones' }, getValue: (row) => row.taskCount },
  {
    heading: { en: 'Open actions', es: 'Acciones abiertas' },
    getValue: (row) => row.openTaskCount,
  },
];
