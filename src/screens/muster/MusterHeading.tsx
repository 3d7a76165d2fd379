import { useTranslation } from 'react-i18next';
import type { RollCall } from '../../api/muster';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCurrentTime, useFormatters } from '../../features/use-formatters';
import { MusterKindBadge } from './MusterParts';

export function MusterHeading({ muster }: { muster: RollCall }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { formatDateTime, formatDuration } = useFormatters();
  const { startedAt, endedAt } = muster;
  const duration = formatDuration((endedAt ? Date.parse(endedAt) : now) - Date.parse(startedAt));
  return (
    <Column gap="sm">
      <Row gap="xs" wrap>
        <MusterKindBadge kind={muster.kind} />
        <Badge
          tone={endedAt ? 'neutral' : 'warning'}
          icon="time-outline"
          label={`${t(`muster.states.${muster.status}`)} · ${duration}`}
        />
      </Row>
      <Column gap="none">
        <Text role="heading" variant="screenTitle">
          {muster.site.name}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${formatDateTime(startedAt)} · ${muster.starter.displayName}`}</Text>
      </Column>
      {muster.instructions !== '' && (
        <Text variant="bodyStrong" selectable>
          {muster.instructions}
        </Text>
      )}
    </Column>
  );
}
