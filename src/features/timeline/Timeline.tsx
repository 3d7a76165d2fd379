import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuditEvent, RecordType } from '../../api/generated/lanyard.schemas';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/theme';
import { useFormatters } from '../use-formatters';
import { describeAuditEvent } from './audit-wording';

const COLLAPSED_EVENT_COUNT = 12;

interface CommentBubbleProps {
  authorName: string;
  heading: string;
  text: string;
  /** Change lines, or the badge of an unsent comment. */
  children?: ReactNode;
}

export function CommentBubble({ authorName, heading, text, children }: CommentBubbleProps) {
  return (
    <Row align="flex-start">
      <Avatar name={authorName} />
      <Card style={styles.bubble}>
        <Text variant="caption" color="secondary">
          {heading}
        </Text>
        <Text selectable>{text}</Text>
        {children}
      </Card>
    </Row>
  );
}

function TimelineEntry({ recordType, event }: { recordType: RecordType; event: AuditEvent }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { summary, changeLines } = describeAuditEvent(recordType, event, formatters);
  // No-break spaces keep the time in one piece when the line wraps.
  const time = formatters.formatDateTime(event.at).replace(/ /g, '\u00a0');
  const changes = changeLines.map((line, index) => (
    <Text key={index} variant="caption" selectable>
      {line}
    </Text>
  ));

  if (event.comment) {
    const authorName = event.actor?.displayName ?? t('common.appName');
    const heading = `${event.action === 'commented' ? authorName : summary} · ${time}`;
    return (
      <CommentBubble authorName={authorName} heading={heading} text={event.comment}>
        {changes}
      </CommentBubble>
    );
  }
  return (
    <Row align="flex-start">
      <Column align="center" style={styles.marker}>
        <Icon name="git-commit-outline" size={18} />
      </Column>
      <Column gap="none" fill>
        <Text variant="caption" color="secondary">
          {`${summary} · ${time}`}
        </Text>
        {changes}
      </Column>
    </Row>
  );
}

interface TimelineProps {
  recordType: RecordType;
  events: AuditEvent[];
  title?: string;
  /** Fields whose changes only repeat what the event's sentence or the screen says. */
  omittedFields?: string[];
  /** Otherwise a long timeline starts with its latest events only. */
  showsAll?: boolean;
  /** Follows the events, for comments that are not sent yet. */
  children?: ReactNode;
}

/** A record's changes and comments, oldest first. */
export function Timeline({
  recordType,
  events,
  title,
  omittedFields = [],
  showsAll = false,
  children,
}: TimelineProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(showsAll);
  if (events.length === 0 && !children) return null;
  const shownEvents = isExpanded ? events : events.slice(-COLLAPSED_EVENT_COUNT);
  const omitFields = (event: AuditEvent) => ({
    ...event,
    changes: event.changes.filter(({ field }) => !omittedFields.includes(field)),
  });
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={title ?? t('timeline.title')}
      action={shownEvents.length < events.length ? expandAction : undefined}
    >
      {shownEvents.map((event) => (
        <TimelineEntry key={event.id} recordType={recordType} event={omitFields(event)} />
      ))}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, gap: 2, padding: spacing.md, borderTopLeftRadius: spacing.xs },
  marker: { width: sizes.iconTile },
});
