import { useTranslation } from 'react-i18next';
import type { Permit } from '../../../api/generated/lanyard.schemas';
import { Badge } from '../../../components/Badge';
import { Card, RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { FactRow, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { LocationCard } from '../../../features/location/SiteMap';
import { getRecordIcon, useOpenRecord } from '../../../features/record-links';

export function HazardSection({ hazards }: { hazards: string[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('permits.fields.hazards')}>
      <Card>
        <Row wrap>
          {hazards.map((hazard, index) => (
            <Badge key={index} tone="warning" icon="warning" label={hazard} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

/** `showsLinks` is false while the readiness list already shows the JHA, scaffolds and standby. */
export function PermitFacts({ permit, showsLinks }: { permit: Permit; showsLinks: boolean }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { jha } = permit;
  const facts = [
    [t('permits.fields.requester'), permit.requester.displayName],
    [t('permits.fields.approver'), permit.status !== 'rejected' && permit.approver?.displayName],
    [t('permits.gas.title'), permit.gasTestWaived && t('permits.gas.waived')],
    [t('permits.fields.attendant'), showsLinks && permit.attendant?.displayName],
    [t('permits.fields.fireWatch'), showsLinks && permit.fireWatch?.displayName],
    [t('permits.fields.closureConfirmer'), permit.closureConfirmer?.displayName],
    [t('common.site'), permit.site.name],
  ] as const;
  return (
    <Section title={t('permits.details')}>
      <RowGroup>
        {facts.map(
          ([label, value]) => value && <FactRow key={label} label={label} value={value} />,
        )}
      </RowGroup>
      {showsLinks && (
        <RowGroup>
          {jha && (
            <ListRow
              icon={getRecordIcon('jha')}
              title={jha.job}
              subtitle={jha.number}
              onPress={jha.isVisible ? () => openRecord('jha', jha.id) : undefined}
            />
          )}
          {permit.scaffolds.map(({ id, tag, location }) => (
            <ListRow
              key={id}
              icon={getRecordIcon('scaffold')}
              title={tag}
              subtitle={location}
              onPress={() => openRecord('scaffold', id)}
            />
          ))}
        </RowGroup>
      )}
      <LocationCard siteId={permit.siteId} lat={permit.lat} lng={permit.lng} />
    </Section>
  );
}
