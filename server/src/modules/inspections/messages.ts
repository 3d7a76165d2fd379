import type { Language } from '../../http/schemas.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { InspectionFrequency, InspectionSchedule } from './schedule-schemas.ts';
import type { Inspection } from './schemas.ts';

const FREQUENCY_LABELS: Record<InspectionFrequency, Record<Language, string>> = {
  daily: { en: 'every day', es: 'cada día' },
  weekly: { en: 'every week', es: 'cada semana' },
  monthly: { en: 'every month', es: 'cada mes' },
};

export function createReviewRequestText(inspection: Inspection): NotificationText {
  const { number, templateName, inspector, site } = inspection;
  return {
    en: {
      title: `Inspection ${number} is ready for review`,
      body: `${templateName} at ${site.name}, by ${inspector.displayName}`,
    },
    es: {
      title: `La inspección ${number} está lista para revisar`,
      body: `${templateName} en ${site.name}, por ${inspector.displayName}`,
    },
  };
}

export function createAcceptedText(
  { number, templateName }: Inspection,
  reviewerName: string,
): NotificationText {
  return {
    en: {
      title: `Inspection ${number} accepted`,
      body: `${reviewerName} accepted ${templateName}`,
    },
    es: { title: `Inspección ${number} aceptada`, body: `${reviewerName} aceptó ${templateName}` },
  };
}

export function createReturnedText(
  { number, templateName }: Inspection,
  reviewerName: string,
): NotificationText {
  return {
    en: {
      title: `Inspection ${number} returned`,
      body: `${reviewerName} asks you to correct ${templateName} and submit it again`,
    },
    es: {
      title: `Inspección ${number} devuelta`,
      body: `${reviewerName} te pide corregir ${templateName} y enviarla de nuevo`,
    },
  };
}

export function createScheduledText(schedule: InspectionSchedule): NotificationText {
  const { templateName, site, frequency } = schedule;
  return {
    en: {
      title: 'Inspection scheduled for you',
      body: `${templateName} at ${site.name}, ${FREQUENCY_LABELS[frequency].en}`,
    },
    es: {
      title: 'Tienes una inspección programada',
      body: `${templateName} en ${site.name}, ${FREQUENCY_LABELS[frequency].es}`,
    },
  };
}
