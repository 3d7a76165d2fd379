import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/theme';
import { createStyleHook, useTheme } from '../theme/theme-context';
import { Row } from './Layout';
import { Text } from './Text';

export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** The space that the home indicator takes at the bottom. Inside a tab, the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Pull to refresh, whose spinner shows only for a refresh that the user started. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** The bar that pins a screen's next action above the keyboard and the home indicator. */
export function ScreenFooter({
  children,
  onHeightChange,
}: {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** The large title of a tab, which has no native header. */
export function PageTitle({ title, children }: { title: string; children?: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="none" style={[styles.pageTitle, { marginTop: top + spacing.sm }]}>
      <Text role="heading" variant="pageTitle" style={styles.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface ScreenProps {
  children: ReactNode;
  /** Scrolls with the content, from edge to edge. */
  hero?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling page that keeps the focused field and the footer clear of the keyboard. */
export function Screen({ children, hero, footer, onRefresh }: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollIntoView(view: View) {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }),
    );
  }

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
      >
        {hero}
        <View
          ref={contentRef}
          style={[styles.content, { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) }]}
        >
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  pageTitle: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
