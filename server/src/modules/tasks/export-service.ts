import sql from 'sql-template-tag';
import type { RequestContext } from '../../context.ts';
import { createCsvResponse, formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import { countDaysBetween } from '../../time/dates.ts';
import type { TaskCollection } from './list-conditions.ts';
import { selectTaskPage } from './list-queries.ts';
import type { TaskRow } from './queries.ts';
import type { Task, TaskFilter, TaskPriority, TaskSource, TaskStatus } from './schemas.ts';

interface ExportRow extends TaskRow, Pick<Task, 'description' | 'createdAt' | 'completedAt'> {
  contractorCompany: string | null;
}

const EXTRA_COLUMNS = [
  sql`t.description`,
  sql`t.created_at`,
  sql`t.completed_at`,
  sql`(SELECT contractor_company FROM users WHERE id = t.assignee_id) AS contractor_company`,
];

type Term = TaskStatus | TaskPriority | TaskSource | 'yes' | 'no';

const LABELS: Record<Term, Record<Language, string>> = {
  open: { en: 'Open', es: 'Abierta' },
  in_progress: { en: 'In progress', es: 'En curso' },
  done: { en: 'Done', es: 'Terminada' },
  verified: { en: 'Verified', es: 'Verificada' },
  low: { en: 'Low', es: 'Baja' },
  medium: { en: 'Medium', es: 'Media' },
  high: { en: 'High', es: 'Alta' },
  manual: { en: 'Manual', es: 'Manual' },
  incident: { en: 'Incident', es: 'Incidente' },
  inspection: { en: 'Inspection', es: 'Inspección' },
  observation: { en: 'Observation', es: 'Observación' },
  yes: { en: 'Yes', es: 'Sí' },
  no: { en: 'No', es: 'No' },
};

function getLabel(term: Term, { actor }: RequestContext): string {
  return LABELS[term][actor.language];
}

const COLUMNS: CsvColumn<ExportRow>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (row) => row.number },
  { heading: { en: 'Title', es: 'Título' }, getValue: (row) => row.title },
  { heading: { en: 'Description', es: 'Descripción' }, getValue: (row) => row.description },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (row, context) => getLabel(row.status, context),
  },
  {
    heading: { en: 'Priority', es: 'Prioridad' },
    getValue: (row, context) => getLabel(row.priority, context),
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  { heading: { en: 'Assignee', es: 'Responsable' }, getValue: (row) => row.assignee.displayName },
  {
    heading: { en: 'Contractor company', es: 'Empresa contratista' },
    getValue: (row) => row.contractorCompany,
  },
  { heading: { en: 'Due date', es: 'Fecha límite' }, getValue: (row) => row.dueDate },
  {
    heading: { en: 'Original due date', es: 'Fecha límite original' },
    getValue: (row) => row.originalDueDate,
  },
  {
    heading: { en: 'Days overdue', es: 'Días de retraso' },
    getValue: (row, { today }) => (row.overdue ? countDaysBetween(row.dueDate, today) : null),
  },
  {
    heading: { en: 'Corrective action', es: 'Acción correctiva' },
    getValue: (row, context) => getLabel(row.corrective ? 'yes' : 'no', context),
  },
  {
    heading: { en: 'Source', es: 'Origen' },
    getValue: (row, context) => getLabel(row.source, context),
  },
  { heading: { en: 'Source number', es: 'Número de origen' }, getValue: (row) => row.sourceNumber },
  { heading: { en: 'Created by', es: 'Creada por' }, getValue: (row) => row.creator.displayName },
  {
    heading: { en: 'Created', es: 'Creada' },
    getValue: (row, context) => formatCsvTime(row.createdAt, context),
  },
  {
    heading: { en: 'Finished', es: 'Terminada' },
    getValue: (row, context) => formatCsvTime(row.completedAt, context),
  },
];

export function exportTasks(
  context: RequestContext,
  collection: TaskCollection,
  filter: TaskFilter,
): Promise<Response> {
  return createCsvResponse(context, COLUMNS, (pageQuery) =>
    selectTaskPage<ExportRow>(context, collection, { ...filter, ...pageQuery }, EXTRA_COLUMNS),
  );
}
