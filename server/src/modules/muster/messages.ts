import type { NotificationText } from '../notifications/notify.ts';
import type { LockedMuster } from './queries.ts';

export function createStartedText({ kind, site, instructions }: LockedMuster): NotificationText {
  const isDrill = kind === 'drill';
  return {
    en: {
      title: `${isDrill ? 'Muster drill' : 'Emergency muster'} at ${site.name}`,
      body: instructions || 'Go to your muster point and report that you are safe',
    },
    es: {
      title: `${isDrill ? 'Simulacro de evacuación' : 'Evacuación de emergencia'} en ${site.name}`,
      body: instructions || 'Ve a tu punto de reunión y avisa de que estás a salvo',
    },
  };
}

/** Never says "all clear": a delayed check-in or clock-in can still change the report. */
export function createEndedText({ site }: LockedMuster): NotificationText {
  return {
    en: {
      title: `The roll call at ${site.name} has ended`,
      body: 'Wait for your supervisor before you go back to work',
    },
    es: {
      title: `El recuento en ${site.name} ha terminado`,
      body: 'Espera a tu supervisor antes de volver al trabajo',
    },
  };
}

export function createReportChangedText({ number }: LockedMuster): NotificationText {
  return {
    en: {
      title: `Someone was reported missing in ${number}`,
      body: 'The report arrived after the roll call ended. Check the list now.',
    },
    es: {
      title: `Se avisó de una persona sin localizar en ${number}`,
      body: 'El aviso llegó después de terminar el recuento. Revisa la lista ahora.',
    },
  };
}

export function createLateClockInText({ number }: LockedMuster): NotificationText {
  return {
    en: {
      title: `Someone is not accounted for in ${number}`,
      body: 'Their clock-in arrived after the roll call ended. Check the list now.',
    },
    es: {
      title: `Hay una persona sin localizar en ${number}`,
      body: 'Su fichaje de entrada llegó después de terminar el recuento. Revisa la lista ahora.',
    },
  };
}
