import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { radii, spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_KINDS = {
  success: {
    icon: 'checkmark-circle',
    haptic: Haptics.NotificationFeedbackType.Success,
    durationMs: 2500,
  },
  pending: {
    icon: 'cloud-upload',
    haptic: Haptics.NotificationFeedbackType.Warning,
    durationMs: 4000,
  },
  error: { icon: 'alert-circle', haptic: Haptics.NotificationFeedbackType.Error, durationMs: 6000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;

/** Clears the tab bar and a pinned footer. */
const BOTTOM_OFFSET = 96;

export const useToastStore = create<{ toast: { message: string; kind: ToastKind } | null }>(() => ({
  toast: null,
}));

export function showToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
  void Haptics.notificationAsync(TOAST_KINDS[kind].haptic);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeIn} exiting={FadeOut}>
        {/* It takes the tap, which would otherwise press a control hidden under it. */}
        <Pressable
          accessible={false}
          onPress={hideToast}
          style={[styles.toast, toast.kind === 'error' && styles.errorToast]}
        >
          <Icon name={TOAST_KINDS[toast.kind].icon} color="background" />
          <Text variant="bodyStrong" color="background">
            {toast.message}
          </Text>
        </Pressable>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
  },
  errorToast: { backgroundColor: colors.danger },
}));
