import type { RequestContext } from '../../context.ts';
import { createCsvResponse, formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import { selectPermitPage } from './list-queries.ts';
import type { PermitFilters, PermitSummary } from './schemas.ts';

const LABELS = {
  general: { en: 'General', es: 'General' },
  hot_work: { en: 'Hot work', es: 'Trabajo en caliente' },
  work_at_height: { en: 'Work at height', es: 'Trabajo en altura' },
  confined_space: { en: 'Confined space', es: 'Espacio confinado' },
  requested: { en: 'Requested', es: 'Solicitado' },
  approved: { en: 'Approved', es: 'Aprobado' },
  active: { en: 'Active', es: 'Activo' },
  closed: { en: 'Closed', es: 'Cerrado' },
  rejected: { en: 'Rejected', es: 'Rechazado' },
  suspended: { en: 'Suspended', es: 'Suspendido' },
  awaitingClosureConfirmation: { en: 'Awaiting hand-back', es: 'Pendiente de entrega' },
  completed: { en: 'Work finished', es: 'Trabajo terminado' },
  withdrawn: { en: 'Withdrawn', es: 'Retirado' },
  expired: { en: 'Reached its end', es: 'Llegó a su fin' },
  missing: { en: 'Not checked', es: 'Sin revisar' },
  failed: { en: 'Failed', es: 'No superada' },
  fitness_missing: { en: 'Fitness not declared', es: 'Aptitud sin declarar' },
  passed: { en: 'Passed', es: 'Superada' },
};

function getLabel(key: keyof typeof LABELS | null, { actor }: RequestContext): string | null {
  return key && LABELS[key][actor.language];
}

function getStatusNoteKey(permit: PermitSummary) {
  if (permit.suspendedAt) return 'suspended';
  return permit.awaitingClosureConfirmation ? 'awaitingClosureConfirmation' : permit.closureReason;
}

const PERMIT_COLUMNS: CsvColumn<PermitSummary>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (permit) => permit.number },
  { heading: { en: 'Work', es: 'Trabajo' }, getValue: (permit) => permit.title },
  {
    heading: { en: 'Type', es: 'Tipo' },
    getValue: ({ type, additionalTypes }, context) =>
      [type, ...additionalTypes].map((key) => getLabel(key, context)).join(', '),
  },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (permit, context) => getLabel(permit.status, context),
  },
  {
    heading: { en: 'Status note', es: 'Detalle del estado' },
    getValue: (permit, context) => getLabel(getStatusNoteKey(permit), context),
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (permit) => permit.site.name },
  { heading: { en: 'Location', es: 'Ubicación' }, getValue: (permit) => permit.location },
  {
    heading: { en: 'Start', es: 'Inicio' },
    getValue: (permit, context) => formatCsvTime(permit.start, context),
  },
  {
    heading: { en: 'End', es: 'Fin' },
    getValue: (permit, context) => formatCsvTime(permit.end, context),
  },
  {
    heading: { en: 'Requested by', es: 'Solicitado por' },
    getValue: (permit) => permit.requester.displayName,
  },
  { heading: { en: 'Crew size', es: 'Personas' }, getValue: (permit) => permit.crewCount },
  {
    heading: { en: 'Height check', es: 'Revisión de altura' },
    getValue: (permit, context) => getLabel(permit.heightCheckState, context),
  },
];

export function exportPermits(context: RequestContext, filters: PermitFilters): Promise<Response> {
  return createCsvResponse(context, PERMIT_COLUMNS, (pageQuery) =>
    selectPermitPage(context, { ...filters, ...pageQuery }),
  );
}
