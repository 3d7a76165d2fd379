import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/theme';
import { createStyleHook } from '../theme/theme-context';
import type { ScreenProps } from '../types/routes';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface SheetOptions {
  title: string;
  /** 'content' fits its content, 'list' is tall and does not scroll, 'fullScreen' has no frame. */
  size?: 'content' | 'list' | 'fullScreen';
}

interface OpenSheet extends SheetOptions {
  renderContent: (goBack: () => void) => ReactNode;
  onUnmount: () => void;
}

const MAX_HEIGHT_FRACTION = 0.82;

/** Route parameters must be serializable, so a route holds only the id of its entry here. */
const openSheets = new Map<string, OpenSheet>();

/**
 * Returns a function that shows content in a native sheet. It resolves after the sheet has gone,
 * with the value passed to `close`, or with undefined when the user dismissed it.
 */
export function useSheet() {
  const navigation = useNavigation();
  return function openSheet<Value>(
    options: SheetOptions,
    renderContent: (close: (value?: Value) => void) => ReactNode,
  ) {
    return new Promise<Value | undefined>((resolve) => {
      const sheetId = randomUUID();
      let result: Value | undefined;
      let isClosing = false;
      openSheets.set(sheetId, {
        ...options,
        renderContent: (goBack) =>
          renderContent((value) => {
            if (isClosing) return;
            isClosing = true;
            result = value;
            goBack();
          }),
        onUnmount: () => {
          openSheets.delete(sheetId);
          resolve(result);
        },
      });
      Keyboard.dismiss();
      navigation.dispatch(
        StackActions.push(options.size === 'fullScreen' ? 'Overlay' : 'Sheet', { sheetId }),
      );
    });
  };
}

export function SheetScreen({ route, navigation }: ScreenProps<'Sheet' | 'Overlay'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const sheet = openSheets.get(route.params.sheetId);
  useEffect(() => sheet?.onUnmount, [sheet]);

  if (!sheet) return null;
  const content = sheet.renderContent(() => navigation.goBack());
  if (sheet.size === 'fullScreen') return content;
  return (
    <View
      style={[{ maxHeight, paddingBottom: bottom }, sheet.size === 'list' && { height: maxHeight }]}
    >
      <Row style={styles.header}>
        <Text role="heading" variant="screenTitle" style={styles.title}>
          {sheet.title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      </Row>
      {sheet.size === 'list' ? (
        <View style={[styles.content, styles.fill]}>{content}</View>
      ) : (
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {content}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.lg },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  fill: { flex: 1 },
}));
