import { useTranslation } from 'react-i18next';
import type { UserImportOutcome, UserImportRow } from '../../../api/generated/lanyard.schemas';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { describeAuditEvent } from '../../../features/timeline/audit-wording';
import { useFormatters } from '../../../features/use-formatters';
import { spacing, type Tone } from '../../../theme/theme';

export const OUTCOME_TONES: Record<UserImportOutcome, Tone> = {
  create: 'success',
  update: 'info',
  unchanged: 'neutral',
  refused: 'danger',
};

/** The card's title already shows these fields of a new user. */
const TITLE_FIELDS = ['username', 'displayName'];

export function ImportRowCard({ row }: { row: UserImportRow }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { rowNumber, outcome, username, displayName } = row;
  const changes =
    outcome === 'create'
      ? row.changes
          .filter(({ field }) => !TITLE_FIELDS.includes(field))
          .map(({ field, to }) => ({ field, to }))
      : row.changes;
  const { changeLines } = describeAuditEvent(
    'user',
    { action: 'updated', actor: null, changes },
    formatters,
  );
  const balanceLines = row.openingBalances.map(({ leaveTypeName, days, keptDays }) =>
    keptDays === null
      ? `${leaveTypeName}: ${t('time.days', { count: days })}`
      : t('admin.imports.keptBalance', { leaveTypeName, days, keptDays }),
  );
  const detailLines = [...changeLines, ...balanceLines];

  return (
    <Card style={{ gap: spacing.sm }}>
      <Row justify="space-between">
        <Text variant="captionStrong" color="secondary" numberOfLines={1}>
          {[t('admin.imports.row', { rowNumber }), username].filter(Boolean).join(' · ')}
        </Text>
        <Badge tone={OUTCOME_TONES[outcome]} label={t(`admin.imports.outcomes.${outcome}`)} />
      </Row>
      <Text variant="cardTitle" numberOfLines={2}>
        {displayName ?? username ?? t('common.unknownUser')}
      </Text>
      {row.errors.map(({ code, field, value }, index) => (
        <FieldError
          key={index}
          message={t(`admin.imports.rowErrors.${code}`, {
            column: field ? t(`admin.userFields.${field}`) : '',
            value: value ?? '',
          })}
        />
      ))}
      {detailLines.length > 0 && (
        <Text variant="caption" color="secondary">
          {detailLines.join(outcome === 'create' ? ' · ' : '\n')}
        </Text>
      )}
    </Card>
  );
}
