import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { useUser } from '../store/session-store';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { timezone } = useUser().organization;
  return useMemo(() => createFormatters(t, i18n.language, timezone), [t, i18n.language, timezone]);
}

/** The current time in milliseconds. The component renders again every `intervalMs`. */
export function useCurrentTime(intervalMs = 10_000): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
