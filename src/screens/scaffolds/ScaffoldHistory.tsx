import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScaffoldDetail, ScaffoldInspection } from '../../api/generated/lanyard.schemas';
import { RowGroup } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { LinkedPermitRow } from '../../features/permits/LinkedPermitRow';
import { PhotoGrid } from '../../features/photos/PhotoGrid';
import { Timeline } from '../../features/timeline/Timeline';
import { useFormatters } from '../../features/use-formatters';
import { spacing } from '../../theme/theme';

const RECENT_INSPECTION_COUNT = 3;

function InspectionRow({ inspection }: { inspection: ScaffoldInspection }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { result, reason, photos, recordedOffline } = inspection;
  return (
    <Column gap="none">
      <ListRow
        icon={result === 'green' ? 'checkmark' : 'close'}
        tone={result === 'green' ? 'success' : 'danger'}
        title={t(`scaffolds.result.${result}`)}
        subtitle={`${inspection.inspector.displayName} · ${formatDateTime(inspection.inspectedAt)}`}
      />
      {(reason !== null || photos.length > 0 || recordedOffline) && (
        <Column gap="sm" style={styles.details}>
          {reason !== null && <Text selectable>{reason}</Text>}
          {photos.length > 0 && <PhotoGrid photoIds={photos} />}
          {recordedOffline && (
            <Text variant="caption" color="secondary">
              {t('scaffolds.recordedOffline', { time: formatDateTime(inspection.receivedAt) })}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}

/** The permits, inspections and timeline under a scaffold's tag. */
export function ScaffoldHistory({ scaffold }: { scaffold: ScaffoldDetail }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { permits, inspections } = scaffold;
  const shownInspections = isExpanded ? inspections : inspections.slice(0, RECENT_INSPECTION_COUNT);
  // A green tag that only renews the last one is listed as an inspection, and would bury the rest.
  const notableEvents = scaffold.auditEvents.filter(
    ({ action }, index, events) => action !== 'taggedGreen' || events[index - 1]?.action !== action,
  );
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      {permits.length > 0 && (
        <Section title={t('scaffolds.permits')}>
          <RowGroup>
            {permits.map((permit) => (
              <LinkedPermitRow
                key={permit.id}
                permit={permit}
                isSuspended={permit.suspendedAt !== null}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {inspections.length > 0 && (
        <Section
          title={t('scaffolds.inspections')}
          action={shownInspections.length < inspections.length ? expandAction : undefined}
        >
          <RowGroup>
            {shownInspections.map((inspection) => (
              <InspectionRow key={inspection.id} inspection={inspection} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Timeline recordType="scaffold" events={notableEvents} />
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: spacing.md } });
