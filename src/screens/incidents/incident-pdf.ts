import i18next from 'i18next';
import type { Incident } from '../../api/generated/lanyard.schemas';
import type { PdfDocument } from '../../features/export/pdf-document';
import { buildTimelineSection } from '../../features/export/timeline-section';
import { formatCoordinates } from '../../features/location/SiteMap';
import { buildCorrectiveActionSection } from '../../features/safety-records/CorrectiveActions';
import { getSeverityLabel } from '../../features/safety-records/severity';
import type { Formatters } from '../../i18n/formatters';
import { describeOutcome, findTierOption, getInjuredName } from './incident-labels';

export function buildIncidentPdf(incident: Incident, formatters: Formatters): PdfDocument {
  const { t } = i18next;
  const { formatFullDateTime } = formatters;
  const hiddenCount = incident.injuredCount - incident.injured.length;
  return {
    fileName: incident.number,
    title: `${t('incidents.title')} ${incident.number}`,
    subtitle: incident.site.name,
    sections: [
      {
        text: incident.description,
        facts: [
          [t('common.status'), t(`incidents.statuses.${incident.status}`)],
          [t('safetyRecords.type'), t(`incidents.types.${incident.type}`)],
          [t('incidents.fields.severity'), getSeverityLabel(incident.severity)],
          [t('incidents.fields.tier'), findTierOption(incident.psmTier)?.label],
          [t('incidents.fields.occurredAt'), formatFullDateTime(incident.occurredAt)],
          [t('location.title'), formatCoordinates(incident)],
          [t('safetyRecords.reporter'), incident.reporter.displayName],
          [t('incidents.fields.investigator'), incident.investigator?.displayName],
          [
            t('incidents.fields.closedAt'),
            incident.closedAt && formatFullDateTime(incident.closedAt),
          ],
        ],
      },
      {
        heading: t('incidents.injured.title'),
        text: hiddenCount > 0 ? t('incidents.injured.hidden', { count: hiddenCount }) : undefined,
        table: {
          headings: [t('incidents.injured.person'), t('incidents.injured.outcome')],
          rows: incident.injured.map((person) => [getInjuredName(person), describeOutcome(person)]),
        },
      },
      { heading: t('incidents.fields.rootCause'), text: incident.rootCause ?? undefined },
      buildCorrectiveActionSection(incident.tasks, formatters),
      { heading: t('photos.title'), photoIds: incident.photos },
      buildTimelineSection('incident', incident.auditEvents, formatters),
    ],
  };
}
