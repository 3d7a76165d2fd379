import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  language: 'Idioma',
  phoneLanguage: 'Igual que el teléfono',
  languages: {
    en: 'English',
    es: 'Español',
  },
  machineTranslated: 'Traducción automática',
  theme: 'Tema',
  themes: {
    system: 'Automático',
    light: 'Claro',
    dark: 'Oscuro',
  },
  alerts: 'Avisos en este teléfono',
  alertsHint:
    'Silenciar un tipo también silencia sus avisos urgentes. Siguen apareciendo en tu lista. Los avisos pueden llegar tarde, así que Lanyard no es la alarma del centro.',
  alertsBlocked: 'Este teléfono bloquea los avisos de Lanyard. Toca para permitirlos en Ajustes.',
  version: 'Lanyard {{version}}',
};
