import type { NotificationText } from '../notifications/notify.ts';

interface JhaReference {
  number: string;
  job: string;
}

export function createSignatureRequestText({ number, job }: JhaReference): NotificationText {
  return {
    en: { title: `Read and sign ${number}`, body: job },
    es: { title: `Lee y firma ${number}`, body: job },
  };
}

export function createStepsChangedText({ number, job }: JhaReference): NotificationText {
  return {
    en: { title: `The steps of ${number} changed`, body: `Read and sign the new steps: ${job}` },
    es: { title: `Cambiaron los pasos de ${number}`, body: `Lee y firma los nuevos pasos: ${job}` },
  };
}

export function createSignedText({ number, job }: JhaReference): NotificationText {
  return {
    en: { title: `The whole crew has signed ${number}`, body: job },
    es: { title: `Toda la cuadrilla ha firmado ${number}`, body: job },
  };
}

export function createCommentText(
  { number, job }: JhaReference,
  authorName: string,
): NotificationText {
  return {
    en: { title: `${authorName} commented on ${number}`, body: job },
    es: { title: `${authorName} comentó en ${number}`, body: job },
  };
}
