import { useTranslation } from 'react-i18next';
import type { ApprovalItem } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DecisionButtons } from '../../features/approvals/DecisionButtons';
import { APPROVAL_KINDS, describeApproval } from '../../features/approvals/describe-approval';
import { useOpenRecord } from '../../features/record-links';
import { useFormatters } from '../../features/use-formatters';
import { useUser } from '../../store/session-store';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';

export function ApprovalCard({ item }: { item: ApprovalItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const openRecord = useOpenRecord();
  const { title, facts, warnings, quote } = describeApproval(item, formatters);
  const { recordType, tone } = APPROVAL_KINDS[item.kind];
  const hasSeveralSites = useUser().sites.length > 1;
  const name = item.requester.displayName;
  const details = [formatters.formatAge(item.createdAt), hasSeveralSites && item.site.name];

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={name} />
        <Column gap="none" fill>
          <Row justify="space-between" align="flex-start">
            <Text variant="cardTitle">{name}</Text>
            <Badge tone={tone} label={t(`approvals.kinds.${item.kind}`)} />
          </Row>
          <Text variant="caption" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Touchable onPress={() => openRecord(recordType, item.id)} style={styles.summary}>
        <Column gap="xs" fill>
          <Text variant="bodyStrong">{title}</Text>
          {facts.map(
            (fact, index) =>
              fact && (
                <Text key={index} variant="caption" numberOfLines={4}>
                  {fact}
                </Text>
              ),
          )}
          {Boolean(quote) && (
            <Text variant="caption" color="secondary" numberOfLines={4}>
              {`“${quote}”`}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {warnings.map(
        (warning) => warning && <Notice key={warning} tone="warning" message={warning} />,
      )}
      {/* The key stops a recycled row from showing another request's spinner. */}
      <DecisionButtons
        key={item.id}
        id={item.id}
        kind={item.kind}
        title={`${name} · ${title}`}
        version={item.kind === 'permit' ? item.summary.version : undefined}
        canWaiveGasTest={item.kind === 'permit' && item.summary.gasTestWaivable}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.input,
  },
}));
