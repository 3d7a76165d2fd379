import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { IconButton } from '../../components/Button';
import { PageTitle } from '../../components/Screen';
import { QueryPlaceholder } from '../../features/queries/QueryStatus';
import { useServices } from '../../services/services';
import { spacing } from '../../theme/theme';
import { createStyleHook } from '../../theme/theme-context';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { StarterQuestions } from './StarterQuestions';
import { useChat } from './use-chat';

export function AssistantTab() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dialogs } = useServices();
  const chat = useChat();
  const hasEntries = chat.entries.length > 0;

  async function confirmClearing() {
    const isConfirmed = await dialogs.confirm({
      title: t('assistant.clearTitle'),
      message: t('assistant.clearMessage'),
      confirmLabel: t('assistant.clear'),
      isDestructive: true,
    });
    if (isConfirmed) chat.clearConversation();
  }

  // This view ends at the tab bar, so its padding is only the part of the keyboard above the bar.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PageTitle title={t('tabs.Assistant')}>
        {hasEntries && (
          <IconButton
            icon="trash-outline"
            label={t('assistant.clear')}
            disabled={chat.isBusy}
            isLoading={chat.isClearing}
            onPress={confirmClearing}
          />
        )}
      </PageTitle>
      {hasEntries ? (
        <MessageList chat={chat} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.emptyContent}
        >
          {chat.starterQuestions ? (
            <StarterQuestions questions={chat.starterQuestions} onAsk={chat.sendMessage} />
          ) : (
            <QueryPlaceholder query={chat.query} />
          )}
        </ScrollView>
      )}
      <Composer isBusy={chat.isBusy} onSend={chat.sendMessage} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  emptyContent: { padding: spacing.lg, paddingTop: spacing.sm },
}));
