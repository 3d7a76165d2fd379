import { useTranslation } from 'react-i18next';
import type { AuditEvent } from '../../api/generated/lanyard.schemas';
import { Button, IconButton, type ButtonProps } from '../../components/Button';
import { Row } from '../../components/Layout';
import { useOperationItems } from '../../outbox/use-outbox-items';
import { sizes } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { useTextPrompt } from '../forms/use-text-prompt';
import { UnsentRows } from '../outbox/UnsentRows';
import { useOutboxAction } from '../outbox/use-outbox-action';
import { getRecordIcon } from '../record-links';
import { Timeline } from '../timeline/Timeline';
import { UnsentComment } from './UnsentComment';

const COMMENT_OPERATIONS = {
  incident: 'commentOnIncident',
  observation: 'commentOnObservation',
  jha: 'commentOnJha',
} as const;

interface RecordProps {
  recordType: keyof typeof COMMENT_OPERATIONS;
  recordId: string;
}

/** The record's timeline, followed by the user's unsent comments and the reason for any refusal. */
export function CommentTimeline({
  recordType,
  recordId,
  events,
}: RecordProps & { events: AuditEvent[] }) {
  const items = useOperationItems([COMMENT_OPERATIONS[recordType]], recordId);
  return (
    <>
      <Timeline recordType={recordType} events={events} omittedFields={['status']}>
        {items.length > 0 && items.map((item) => <UnsentComment key={item.id} item={item} />)}
      </Timeline>
      <UnsentRows items={items.filter(({ status }) => status === 'failed')} />
    </>
  );
}

interface RecordFooterProps extends RecordProps {
  /** Names the record in the list of unsent items. */
  recordName: string;
  queryKey: readonly unknown[];
  nextAction: ButtonProps | undefined;
}

/** The comment button, beside the record's next action if it has one. */
export function RecordFooter({
  recordType,
  recordId,
  recordName,
  queryKey,
  nextAction,
}: RecordFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const promptForText = useTextPrompt();
  const { submitAction } = useOutboxAction();

  const sendComment = (comment: string) =>
    submitAction(
      {
        operation: COMMENT_OPERATIONS[recordType],
        args: [recordId, { comment }],
        recordId,
        title: `${t('common.commentLabel')} · ${recordName}`,
        text: comment,
        icon: getRecordIcon(recordType),
        resultQueryKey: queryKey,
      },
      t('safetyRecords.commentSent'),
    );

  const commentProps: Required<Pick<ButtonProps, 'icon' | 'label' | 'onPress'>> = {
    icon: 'chatbubble-outline',
    label: t('common.comment'),
    onPress: () =>
      promptForText({
        key: `${recordType}.comment.${recordId}`,
        title: recordName,
        label: t('common.commentLabel'),
        submitLabel: t('common.send'),
        onSubmit: sendComment,
      }),
  };

  if (!nextAction) return <Button variant="secondary" {...commentProps} />;
  return (
    <Row>
      <IconButton {...commentProps} style={styles.commentButton} />
      <Button flex={1} {...nextAction} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  commentButton: {
    width: sizes.primaryButton,
    height: sizes.primaryButton,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.input,
  },
}));
