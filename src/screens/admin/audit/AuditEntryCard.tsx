import { useTranslation } from 'react-i18next';
import type { AuditLogEntry, RecordType } from '../../../api/generated/lanyard.schemas';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { getRecordIcon } from '../../../features/record-links';
import { describeAuditEvent } from '../../../features/timeline/audit-wording';
import { useFormatters } from '../../../features/use-formatters';
import type { IconName } from '../../../types/icon-name';

/** These record types belong to one module, whose icon would not tell them apart. */
const ADMINISTRATION_ICONS: Partial<Record<RecordType, IconName>> = {
  organization: 'business',
  site: 'location',
  role: 'shield-checkmark',
  user: 'person',
  leaveType: 'pricetags',
};

/** A roster pattern writes one line for each day. */
export const MAX_CHANGE_LINE_COUNT = 8;

export function useGetRecordLabel() {
  const { t } = useTranslation();
  return ({ recordLabel }: AuditLogEntry) => recordLabel ?? t('admin.auditLog.deletedRecord');
}

export function AuditEntryCard({ entry, onPress }: { entry: AuditLogEntry; onPress: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getRecordLabel = useGetRecordLabel();
  const { recordType, comment, at } = entry;
  const { summary, changeLines } = describeAuditEvent(recordType, entry, formatters);
  const hiddenCount = changeLines.length - MAX_CHANGE_LINE_COUNT;
  const shownLines =
    hiddenCount > 0
      ? [
          ...changeLines.slice(0, MAX_CHANGE_LINE_COUNT),
          t('admin.auditLog.moreChanges', { count: hiddenCount }),
        ]
      : changeLines;
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile
          name={ADMINISTRATION_ICONS[recordType] ?? getRecordIcon(recordType)}
          tone="neutral"
        />
        <Column gap="xs" fill>
          <Row justify="space-between">
            <Text variant="captionStrong" color="secondary" numberOfLines={1}>
              {t(`admin.recordTypes.${recordType}`)}
            </Text>
            <Text variant="caption" color="secondary">
              {formatters.formatTime(at)}
            </Text>
          </Row>
          <Text variant="cardTitle" numberOfLines={2}>
            {getRecordLabel(entry)}
          </Text>
          <Text>{summary}</Text>
          {changeLines.length > 0 && (
            <Text variant="caption" color="secondary">
              {shownLines.join('\n')}
            </Text>
          )}
          {comment !== null && (
            <Text variant="caption" numberOfLines={4}>
              {t('admin.auditLog.comment', { comment })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
