import { secondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ApiError, hasErrorCode, UnreachableError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../features/error-messages';
import { useFormatters } from '../../features/use-formatters';
import { radii, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import type { UserEntry } from './use-chat';

interface UserMessageProps {
  entry: UserEntry;
  /** True while another request runs. */
  isBusy: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

function FailureNotice({ entry: { error, at }, isBusy, onRetry, onDiscard }: UserMessageProps) {
  const { t } = useTranslation();
  const isOffline = error instanceof UnreachableError;
  const isFromEarlierLaunch = error === undefined && at === undefined;

  function getExplanation(): string {
    if (hasErrorCode(error, 'RATE_LIMITED')) {
      const seconds = Number(error.body.details.retryAfterSeconds);
      return t('assistant.rateLimited', { minutes: Math.ceil(seconds / secondsInMinute) });
    }
    const isRefusal = error instanceof ApiError && error.status < 500;
    return isRefusal ? getErrorMessage(error) : t('assistant.messageKept');
  }

  function getTitle(): string {
    if (isOffline) return t('common.offlineTryLater');
    return t(isFromEarlierLaunch ? 'assistant.notSent' : 'incidents.errors.ASSISTANT_UNAVAILABLE');
  }

  const isUnsent = isOffline || isFromEarlierLaunch;
  return (
    <Notice
      tone={isUnsent ? 'warning' : 'danger'}
      icon={isUnsent ? 'cloud-offline-outline' : undefined}
      title={getTitle()}
      message={getExplanation()}
    >
      <Row gap="xl" wrap>
        <Button
          variant="link"
          icon="refresh"
          label={t('common.retry')}
          disabled={isBusy}
          onPress={onRetry}
        />
        {at === undefined && (
          <Button variant="link" label={t('common.discard')} onPress={onDiscard} />
        )}
      </Row>
    </Notice>
  );
}

export function UserMessage(props: UserMessageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { text, at, state } = props.entry;
  return (
    <Column gap="sm">
      <Column gap="xs" align="flex-end">
        <View style={styles.bubble}>
          <Text color="onPrimary" selectable>
            {text}
          </Text>
        </View>
        {at !== undefined && (
          <Text variant="caption" color="secondary">
            {formatDateTime(at)}
          </Text>
        )}
      </Column>
      {state === 'waiting' && (
        <Row aria-live="polite" style={styles.waiting}>
          <ActivityIndicator color={colors.accent} />
          <Text color="secondary">{t('assistant.waiting')}</Text>
        </Row>
      )}
      {state === 'unanswered' && <FailureNotice {...props} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  waiting: {
    alignSelf: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
