import { formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { ManpowerUser } from './schemas.ts';

const LABELS = {
  employee: { en: 'Employee', es: 'Empleado' },
  contractor: { en: 'Contractor', es: 'Contratista' },
  off: { en: 'Off', es: 'Descanso' },
  onSite: { en: 'On site', es: 'En el centro' },
  onLeave: { en: 'On leave', es: 'De ausencia' },
  offSite: { en: 'Not on site', es: 'Fuera del centro' },
};

function getPresence(user: ManpowerUser): keyof typeof LABELS {
  if (user.currentSite) return 'onSite';
  return user.onLeave ? 'onLeave' : 'offSite';
}

export const MANPOWER_CSV_COLUMNS: CsvColumn<ManpowerUser>[] = [
  { heading: { en: 'Name', es: 'Nombre' }, getValue: (user) => user.displayName },
  {
    heading: { en: 'Type', es: 'Tipo' },
    getValue: (user, { actor }) => LABELS[user.type][actor.language],
  },
  { heading: { en: 'Company', es: 'Empresa' }, getValue: (user) => user.contractorCompany },
  { heading: { en: 'Trade', es: 'Oficio' }, getValue: (user) => user.trade },
  { heading: { en: 'Phone', es: 'Teléfono' }, getValue: (user) => user.phone },
  {
    heading: { en: 'Supervisor', es: 'Supervisor' },
    getValue: (user) => user.supervisor?.displayName ?? null,
  },
  {
    heading: { en: 'Shift', es: 'Turno' },
    getValue: ({ shift }, { actor }) => (shift === 'off' ? LABELS.off[actor.language] : shift),
  },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (user, { actor }) => LABELS[getPresence(user)][actor.language],
  },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (user) => user.currentSite?.name ?? null },
  {
    heading: { en: 'On site since', es: 'En el centro desde' },
    getValue: ({ onSiteSince }, context) => formatCsvTime(onSiteSince, context),
  },
];
