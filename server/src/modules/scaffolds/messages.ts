import type { NotificationText } from '../notifications/notify.ts';
import type { Scaffold } from './schemas.ts';

export function createRedTagText(
  { tag, location }: Scaffold,
  inspectorName: string,
): NotificationText {
  return {
    en: {
      title: `Scaffold ${tag} is red-tagged`,
      body: `Do not use it. ${inspectorName} found it unsafe at ${location}.`,
    },
    es: {
      title: `El andamio ${tag} tiene tarjeta roja`,
      body: `No lo uses. ${inspectorName} lo declaró inseguro en ${location}.`,
    },
  };
}
