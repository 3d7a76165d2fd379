import type { NotificationText } from '../notifications/notify.ts';

export function createReopenedText(number: string): NotificationText {
  return {
    en: {
      title: `${number} is open again`,
      body: 'A corrective action was sent back, so the investigation has reopened.',
    },
    es: {
      title: `${number} se ha reabierto`,
      body: 'Se devolvió una acción correctiva, por lo que la investigación se ha reabierto.',
    },
  };
}
