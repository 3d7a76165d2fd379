import i18next from 'i18next';
import type { Observation } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import { formatCoordinates } from '../../features/location/SiteMap';
import { buildCorrectiveActionSection } from '../../features/safety-records/CorrectiveActions';
import type { Formatters } from '../../i18n/formatters';
import { getObservationName, listTimedEvents } from './observation-labels';

export function buildObservationPdf(observation: Observation, formatters: Formatters): PdfDocument {
  const { t } = i18next;
  const { observedAt, observedOn } = observation;
  const time = observedAt
    ? formatters.formatFullDateTime(observedAt)
    : formatters.formatDateWithPattern(observedOn, 'd MMM yyyy');
  return {
    fileName: `observation-${observedOn}`,
    title: `${t('observations.title')}: ${getObservationName(observation)}`,
    subtitle: observation.site.name,
    sections: [
      {
        text: observation.note,
        facts: [
          [t('observations.fields.observedAt'), time],
          [
            t('safetyRecords.reporter'),
            observation.reporter?.displayName ?? t('observations.anonymous'),
          ],
          [t('location.title'), formatCoordinates(observation)],
        ],
      },
      buildCorrectiveActionSection(observation.tasks, formatters),
      { heading: t('photos.title'), photoIds: observation.photos },
      buildTimelineSection('observation', listTimedEvents(observation), formatters),
    ],
  };
}
