import type { CsvColumn } from '../../http/csv.ts';
import type { Language } from '../../http/schemas.ts';
import type { LeaveRequestListItem, LeaveStatus } from './schemas.ts';

const STATUS_LABELS: Record<LeaveStatus, Record<Language, string>> = {
  pending: { en: 'Pending', es: 'Pendiente' },
  approved: { en: 'Approved', es: 'Aprobada' },
  rejected: { en: 'Rejected', es: 'Rechazada' },
  cancelled: { en: 'Cancelled', es: 'Cancelada' },
};

export const LEAVE_REQUEST_CSV_COLUMNS: CsvColumn<LeaveRequestListItem>[] = [
  { heading: { en: 'Name', es: 'Nombre' }, getValue: (request) => request.user.displayName },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (request) => request.site.name },
  { heading: { en: 'Type', es: 'Tipo' }, getValue: (request) => request.leaveType.name },
  { heading: { en: 'From', es: 'Desde' }, getValue: (request) => request.from },
  { heading: { en: 'To', es: 'Hasta' }, getValue: (request) => request.to },
  { heading: { en: 'Days', es: 'Días' }, getValue: (request) => request.days },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (request, { actor }) => STATUS_LABELS[request.status][actor.language],
  },
  {
    heading: { en: 'Decided by', es: 'Decidida por' },
    getValue: (request) => request.approver?.displayName ?? null,
  },
];
