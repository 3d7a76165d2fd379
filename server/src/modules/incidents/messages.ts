import type { Language } from '../../http/schemas.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { IncidentSummary, IncidentType } from './schemas.ts';

export const INCIDENT_TYPE_LABELS: Record<IncidentType, Record<Language, string>> = {
  injury: { en: 'Injury', es: 'Lesión' },
  near_miss: { en: 'Near miss', es: 'Casi accidente' },
  release: { en: 'Release', es: 'Fuga' },
  fire: { en: 'Fire', es: 'Incendio' },
  property_damage: { en: 'Property damage', es: 'Daños materiales' },
  environmental: { en: 'Environmental', es: 'Ambiental' },
  other: { en: 'Other', es: 'Otro' },
};

/** The body leaves out the description, which may name an injured person on a lock screen. */
function createText(
  { type, severity, site }: IncidentSummary,
  titles: Record<Language, string>,
): NotificationText {
  const typeLabel = INCIDENT_TYPE_LABELS[type];
  return {
    en: { title: titles.en, body: `${typeLabel.en} at ${site.name}, severity ${severity} of 5.` },
    es: { title: titles.es, body: `${typeLabel.es} en ${site.name}, gravedad ${severity} de 5.` },
  };
}

export function createReportedText(incident: IncidentSummary): NotificationText {
  return createText(incident, {
    en: `New incident ${incident.number}`,
    es: `Nuevo incidente ${incident.number}`,
  });
}

export function createEscalatedText(incident: IncidentSummary): NotificationText {
  return createText(incident, {
    en: `${incident.number} is more serious than first reported`,
    es: `${incident.number} es más grave de lo que se informó`,
  });
}

export function createAssignedText(incident: IncidentSummary): NotificationText {
  return createText(incident, {
    en: `You are investigating ${incident.number}`,
    es: `Te han asignado la investigación de ${incident.number}`,
  });
}

export function createInvestigationStartedText(incident: IncidentSummary): NotificationText {
  return createText(incident, {
    en: `Your report ${incident.number} is being investigated`,
    es: `Se está investigando tu informe ${incident.number}`,
  });
}

export function createClosedText(incident: IncidentSummary): NotificationText {
  return createText(incident, {
    en: `The investigation of ${incident.number} is closed`,
    es: `Se cerró la investigación de ${incident.number}`,
  });
}

export function createCommentText(incident: IncidentSummary, authorName: string): NotificationText {
  return createText(incident, {
    en: `${authorName} commented on ${incident.number}`,
    es: `${authorName} comentó en ${incident.number}`,
  });
}

export function createReopenedText(number: string): NotificationText {
  return {
    en: { title: `${number} is open again`, body: 'The investigation needs more work.' },
    es: { title: `${number} se ha reabierto`, body: 'La investigación requiere más trabajo.' },
  };
}
