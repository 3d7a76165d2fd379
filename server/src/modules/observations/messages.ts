import type { Language } from '../../http/schemas.ts';
import type { NotificationText } from '../notifications/notify.ts';
import type { ObservationCategory } from './schemas.ts';

export const CATEGORY_LABELS: Record<ObservationCategory, Record<Language, string>> = {
  ppe: { en: 'Protective equipment', es: 'Equipo de protección' },
  housekeeping: { en: 'Housekeeping', es: 'Orden y limpieza' },
  work_at_height: { en: 'Work at height', es: 'Trabajo en altura' },
  tools_equipment: { en: 'Tools and equipment', es: 'Herramientas y equipos' },
  lifting: { en: 'Lifting', es: 'Izaje' },
  electrical: { en: 'Electrical', es: 'Electricidad' },
  fire: { en: 'Fire safety', es: 'Seguridad contra incendios' },
  leaks_chemicals: { en: 'Leaks and chemicals', es: 'Fugas y químicos' },
  vehicles: { en: 'Vehicles', es: 'Vehículos' },
  procedures: { en: 'Procedures', es: 'Procedimientos' },
  other: { en: 'Other', es: 'Otro' },
};

export function createUnsafeText(
  category: ObservationCategory,
  siteName: string,
): NotificationText {
  return {
    en: { title: `Unsafe observation at ${siteName}`, body: CATEGORY_LABELS[category].en },
    es: { title: `Observación insegura en ${siteName}`, body: CATEGORY_LABELS[category].es },
  };
}

export function createActionAddedText(taskNumber: string, taskTitle: string): NotificationText {
  const body = `${taskNumber} ${taskTitle}`;
  return {
    en: { title: 'Your observation led to an action', body },
    es: { title: 'Tu observación dio lugar a una acción', body },
  };
}

export function createCommentText(
  category: ObservationCategory,
  authorName: string,
): NotificationText {
  return {
    en: { title: `${authorName} commented on an observation`, body: CATEGORY_LABELS[category].en },
    es: { title: `${authorName} comentó en una observación`, body: CATEGORY_LABELS[category].es },
  };
}
