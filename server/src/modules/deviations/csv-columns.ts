import type { CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import { getLocalDate } from '../../time/dates.ts';
import type { Deviation, DeviationStatus } from './schemas.ts';

const STATUS_LABELS: Record<DeviationStatus, Record<Language, string>> = {
  pending: { en: 'Pending', es: 'Pendiente' },
  approved: { en: 'Approved', es: 'Aprobada' },
  rejected: { en: 'Rejected', es: 'Rechazada' },
  expired: { en: 'Expired', es: 'Vencida' },
};

export const DEVIATION_CSV_COLUMNS: CsvColumn<Deviation>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (row) => row.number },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (row) => row.site.name },
  { heading: { en: 'Standard', es: 'Norma' }, getValue: (row) => row.standard },
  { heading: { en: 'Justification', es: 'Justificación' }, getValue: (row) => row.justification },
  {
    heading: { en: 'Compensating controls', es: 'Controles compensatorios' },
    getValue: (row) => row.compensatingControls,
  },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (row, { actor }) => STATUS_LABELS[row.status][actor.language],
  },
  {
    heading: { en: 'Requested by', es: 'Solicitante' },
    getValue: (row) => row.requester.displayName,
  },
  {
    heading: { en: 'Approver', es: 'Aprobador' },
    getValue: (row) => row.approver?.displayName ?? null,
  },
  {
    heading: { en: 'Requested on', es: 'Fecha de solicitud' },
    getValue: (row, { organization }) =>
      getLocalDate(new Date(row.createdAt), organization.timezone),
  },
  { heading: { en: 'Expires on', es: 'Fecha de vencimiento' }, getValue: (row) => row.expiresAt },
];
