import type { RequestContext } from '../../context.ts';
import { createCsvResponse, formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import { selectMusterPage } from './queries.ts';
import type { MusterFilters, MusterSummary } from './schemas.ts';

const KIND_LABELS = {
  drill: { en: 'Drill', es: 'Simulacro' },
  emergency: { en: 'Emergency', es: 'Emergencia' },
};

const MUSTER_COLUMNS: CsvColumn<MusterSummary>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (row) => row.number },
  {
    heading: { en: 'Kind', es: 'Tipo' },
    getValue: (row, { actor }) => KIND_LABELS[row.kind][actor.language],
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  { heading: { en: 'Started by', es: 'Iniciado por' }, getValue: (row) => row.starter.displayName },
  {
    heading: { en: 'Started', es: 'Inicio' },
    getValue: (row, context) => formatCsvTime(row.startedAt, context),
  },
  {
    heading: { en: 'Everyone confirmed', es: 'Todos confirmados' },
    getValue: (row, context) => formatCsvTime(row.allClearAt, context),
  },
  {
    heading: { en: 'Ended', es: 'Fin' },
    getValue: (row, context) => formatCsvTime(row.endedAt, context),
  },
  { heading: { en: 'People', es: 'Personas' }, getValue: (row) => row.totalCount },
  {
    heading: { en: 'Confirmed safe', es: 'Confirmados a salvo' },
    getValue: (row) => row.confirmedCount,
  },
  { heading: { en: 'Not on site', es: 'Fuera del centro' }, getValue: (row) => row.offSiteCount },
  {
    heading: { en: 'Self-reported', es: 'Aviso propio' },
    getValue: (row) => row.selfReportedCount,
  },
  { heading: { en: 'Unconfirmed', es: 'Sin confirmar' }, getValue: (row) => row.unconfirmedCount },
  { heading: { en: 'Missing', es: 'Sin localizar' }, getValue: (row) => row.missingCount },
];

export function exportMusters(context: RequestContext, filters: MusterFilters): Promise<Response> {
  return createCsvResponse(context, MUSTER_COLUMNS, (pageQuery) =>
    selectMusterPage(context, { ...filters, ...pageQuery }),
  );
}
