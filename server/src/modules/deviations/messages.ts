import type { NotificationText } from '../notifications/notify.ts';
import type { Deviation } from './schemas.ts';

export function createRequestedText({ number, standard, requester }: Deviation): NotificationText {
  return {
    en: {
      title: `Deviation ${number} needs your decision`,
      body: `${requester.displayName} asks to deviate from ${standard}`,
    },
    es: {
      title: `La desviación ${number} espera tu decisión`,
      body: `${requester.displayName} solicita desviarse de ${standard}`,
    },
  };
}

export function createApprovedText({ number, standard }: Deviation): NotificationText {
  return {
    en: { title: `Deviation ${number} approved`, body: standard },
    es: { title: `Desviación ${number} aprobada`, body: standard },
  };
}

export function createRejectedText({ number, standard }: Deviation): NotificationText {
  return {
    en: { title: `Deviation ${number} rejected`, body: standard },
    es: { title: `Desviación ${number} rechazada`, body: standard },
  };
}

export function createExpiryWarningText(
  { number, standard }: Deviation,
  remainingDays: number,
): NotificationText {
  const isTomorrow = remainingDays === 1;
  return {
    en: {
      title: `Deviation ${number} expires ${isTomorrow ? 'tomorrow' : `in ${remainingDays} days`}`,
      body: `Return to the standard or request a renewal: ${standard}`,
    },
    es: {
      title: `La desviación ${number} vence ${isTomorrow ? 'mañana' : `en ${remainingDays} días`}`,
      body: `Vuelve a cumplir la norma o solicita una renovación: ${standard}`,
    },
  };
}
