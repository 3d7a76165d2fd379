export const settings = {
  language: 'Language',
  phoneLanguage: 'Same as the phone',
  languages: {
    en: 'English',
    es: 'Español',
  },
  machineTranslated: 'Machine-translated',
  theme: 'Theme',
  themes: {
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  alerts: 'Alerts on this phone',
  alertsHint:
    "Muting also silences urgent alerts of that kind. They still appear in your list. Alerts can arrive late, so Lanyard is not the site's alarm.",
  alertsBlocked: "This phone blocks Lanyard's alerts. Tap to allow them in Settings.",
  version: 'Lanyard {{version}}',
};
