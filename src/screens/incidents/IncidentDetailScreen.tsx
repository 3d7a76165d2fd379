import { useTranslation } from 'react-i18next';
import type { Incident } from '../../api/generated/lanyard.schemas';
import { getIncidentQueryKey } from '../../api/incidents';
import { HeaderActions, MenuButton } from '../../components/HeaderActions';
import { Section } from '../../components/Section';
import { useExport } from '../../features/export/use-export';
import { LocationCard } from '../../features/location/SiteMap';
import { UnsentRows } from '../../features/outbox/UnsentRows';
import { QueryScreen } from '../../features/queries/QueryScreen';
import { CorrectiveActionSection } from '../../features/safety-records/CorrectiveActions';
import { CommentTimeline, RecordFooter } from '../../features/safety-records/RecordComments';
import { UnsentRecordNotice } from '../../features/unsent-records/UnsentRecordNotice';
import { useFormatters } from '../../features/use-formatters';
import { useDrafts, useOperationItems } from '../../outbox/use-outbox-items';
import type { ScreenProps } from '../../types/routes';
import { getIncidentName } from './incident-labels';
import { buildIncidentPdf } from './incident-pdf';
import {
  FindingsSection,
  IncidentPeople,
  IncidentPhotos,
  IncidentSummaryCard,
  InjuredSection,
} from './IncidentSections';
import { useIncident } from './use-incident';
import { useIncidentActions } from './use-incident-actions';

function IncidentContent({ incident, isStored }: { incident: Incident; isStored: boolean }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { exportPdf, isExporting } = useExport();
  const { actions, isAssigning } = useIncidentActions(incident);
  const unsentItems = useOperationItems(['editIncident', 'addIncidentPhotos'], incident.id);
  const drafts = useDrafts(`incident.findings.${incident.id}`);
  return (
    <>
      <HeaderActions title={incident.number || t('incidents.title')}>
        <MenuButton
          isLoading={isExporting || isAssigning}
          actions={[
            ...Object.values(actions).filter((action) => action !== undefined),
            isStored &&
              unsentItems.length === 0 && {
                icon: 'share-outline',
                label: t('common.exportPdf'),
                onPress: () => exportPdf(buildIncidentPdf(incident, formatters)),
              },
          ]}
        />
      </HeaderActions>
      <IncidentSummaryCard incident={incident} isStored={isStored} />
      <UnsentRows items={unsentItems} drafts={drafts} />
      <IncidentPeople incident={incident} onAssign={actions.assign?.onPress} />
      <InjuredSection incident={incident} />
      <FindingsSection incident={incident} onEdit={actions.recordFindings?.onPress} />
      <CorrectiveActionSection source={incident} onAdd={actions.addAction?.onPress} />
      <IncidentPhotos incident={incident} />
      <Section title={t('location.title')}>
        <LocationCard siteId={incident.site.id} lat={incident.lat} lng={incident.lng} />
      </Section>
      <CommentTimeline recordType="incident" recordId={incident.id} events={incident.auditEvents} />
    </>
  );
}

function IncidentFooter({ incident }: { incident: Incident }) {
  const { nextAction } = useIncidentActions(incident);
  return (
    <RecordFooter
      recordType="incident"
      recordId={incident.id}
      recordName={getIncidentName(incident)}
      queryKey={getIncidentQueryKey(incident.id)}
      nextAction={nextAction}
    />
  );
}

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>) {
  const { query, creation } = useIncident(route.params.id);
  return (
    <QueryScreen query={query} renderFooter={(incident) => <IncidentFooter incident={incident} />}>
      {(incident) => (
        <>
          <UnsentRecordNotice creation={creation} />
          <IncidentContent incident={incident} isStored={!creation} />
        </>
      )}
    </QueryScreen>
  );
}
