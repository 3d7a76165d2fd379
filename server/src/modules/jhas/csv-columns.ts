import { formatCsvTime, type CsvColumn } from '../../http/csv.ts';
import type { JhaSummary } from './schemas.ts';

const STATUS_LABELS = {
  draft: { en: 'Draft', es: 'Borrador' },
  signed: { en: 'Signed', es: 'Firmado' },
};

export const JHA_CSV_COLUMNS: CsvColumn<JhaSummary>[] = [
  { heading: { en: 'Number', es: 'Número' }, getValue: (jha) => jha.number },
  { heading: { en: 'Job', es: 'Trabajo' }, getValue: (jha) => jha.job },
  { heading: { en: 'Site', es: 'Centro' }, getValue: (jha) => jha.site.name },
  {
    heading: { en: 'Status', es: 'Estado' },
    getValue: (jha, { actor }) => STATUS_LABELS[jha.status][actor.language],
  },
  {
    heading: { en: 'Written by', es: 'Redactado por' },
    getValue: (jha) => jha.creator.displayName,
  },
  {
    heading: { en: 'Created', es: 'Creado' },
    getValue: (jha, context) => formatCsvTime(jha.createdAt, context),
  },
  { heading: { en: 'Steps', es: 'Pasos' }, getValue: (jha) => jha.stepCount },
  { heading: { en: 'Crew', es: 'Cuadrilla' }, getValue: (jha) => jha.crewCount },
  { heading: { en: 'Signatures', es: 'Firmas' }, getValue: (jha) => jha.signedCount },
  {
    heading: { en: 'Highest risk before controls', es: 'Riesgo máximo sin controles' },
    getValue: (jha) => jha.highestRiskBefore,
  },
  {
    heading: { en: 'Highest risk after controls', es: 'Riesgo máximo con controles' },
    getValue: (jha) => jha.highestRiskAfter,
  },
];
