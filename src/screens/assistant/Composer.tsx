import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../store/connection-store';
import { radii, sizes, spacing } from '../../theme/theme';
import { createStyleHook, useTheme } from '../../theme/theme-context';
import { typography } from '../../theme/typography';
import { MAX_TEXT_LENGTH } from '../../utils/limits';

/** A longer message scrolls inside the input, so that the conversation stays in view. */
const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  isBusy: boolean;
  onSend: (message: string) => void;
}

export function Composer({ isBusy, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const message = text.trim();
  const isTooLong = message.length > MAX_TEXT_LENGTH;

  function sendMessage() {
    onSend(message);
    setText('');
  }

  return (
    <View style={styles.composer}>
      {!isOnline && (
        <Text variant="captionStrong" color="warning" align="center">
          {t('common.offlineTryLater')}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          aria-label={t('assistant.messageLabel')}
          placeholder={t('assistant.placeholder')}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('common.send')}
          color="onPrimary"
          disabled={isBusy || isTooLong || message === ''}
          onPress={sendMessage}
          style={styles.sendButton}
        />
      </Row>
      {isTooLong ? (
        <Text role="alert" variant="captionStrong" color="danger">
          {t('validation.tooLong', { maximum: MAX_TEXT_LENGTH })}
        </Text>
      ) : (
        <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.3}>
          {t('assistant.disclaimer')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    // The tab bar's Report button rises into this padding.
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    padding: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.cardTitle.fontSize,
  },
  sendButton: { backgroundColor: colors.primary },
}));
