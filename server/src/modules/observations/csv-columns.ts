import type { CsvColumn } from '../../http/csv.ts';
import { getLocalTime } from '../../time/dates.ts';
import { CATEGORY_LABELS } from './messages.ts';
import type { ObservationSummary } from './schemas.ts';

const KIND_LABELS = {
  safe: { en: 'Safe', es: 'Segura' },
  unsafe: { en: 'Unsafe', es: 'Insegura' },
};
const ANONYMOUS_LABEL = { en: 'Anonymous', es: 'Anónimo' };

export const OBSERVATION_CSV_COLUMNS: CsvColumn<ObservationSummary>[] = [
  { heading: { en: 'Date', es: 'Fecha' }, getValue: (row) => row.observedOn },
  {
    heading: { en: 'Time', es: 'Hora' },
    getValue: ({ observedAt }, { organization }) =>
      observedAt && getLocalTime(new Date(observedAt), organization.timezone),
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  {
    heading: { en: 'Safe or unsafe', es: 'Segura o insegura' },
    getValue: (row, { actor }) => KIND_LABELS[row.kind][actor.language],
  },
  {
    heading: { en: 'Category', es: 'Categoría' },
    getValue: (row, { actor }) => CATEGORY_LABELS[row.category][actor.language],
  },
  { heading: { en: 'Note', es: 'Nota' }, getValue: (row) => row.note },
  {
    heading: { en: 'Reported by', es: 'Informado por' },
    getValue: (row, { actor }) => row.reporter?.displayName ?? ANONYMOUS_LABEL[actor.language],
  },
  { heading: { en: 'Latitude', es: 'Latitud' }, getValue: (row) => row.lat },
  { heading: { en: 'Longitude', es: 'Longitud' }, getValue: (row) => row.lng },
  { heading: { en: 'Actions', es: 'Acciones' }, getValue: (row) => row.taskCount },
  {
    heading: { en: 'Open actions', es: 'Acciones abiertas' },
    getValue: (row) => row.openTaskCount,
  },
];
