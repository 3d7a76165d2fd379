import { useTranslation } from 'react-i18next';
import type { AssistantCitation, ChatMessage } from '../../api/generated/lanyard.schemas';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getRecordIcon, useOpenRecord } from '../../features/record-links';
import { getRecordTitle } from '../../features/search/record-title';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { DraftCard } from './DraftCard';
import { ReplyText } from './ReplyText';

function CitationChip({ citation }: { citation: AssistantCitation }) {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const { recordType, id, number } = citation;
  const label = [number, getRecordTitle(citation)].filter(Boolean).join(' · ');
  return (
    <Touchable aria-label={label} onPress={() => openRecord(recordType, id)} style={styles.chip}>
      <Icon name={getRecordIcon(recordType)} size={16} color="accent" />
      <Text variant="captionStrong" color="accent" numberOfLines={1}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

export function AssistantMessage({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, citations, draft } = message;
  return (
    <Card style={styles.bubble}>
      <Row gap="xs">
        <Icon name="sparkles" size={14} color="accent" />
        <Text variant="captionStrong" color="accent">
          {t('tabs.Assistant')}
        </Text>
      </Row>
      {text !== '' && <ReplyText text={text} />}
      {citations.length > 0 && (
        <Row wrap>
          {citations.map((citation) => (
            <CitationChip key={citation.id} citation={citation} />
          ))}
        </Row>
      )}
      {draft && <DraftCard draft={draft} />}
    </Card>
  );
}

const useStyles = createStyleHook(({ tints }) => ({
  bubble: { gap: spacing.sm, marginRight: spacing.lg, borderTopLeftRadius: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
}));
