import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BUTTON_OVERHANG, useTheme } from '../theme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, which then gets no padding. */
  isScrollable?: boolean;
  /** The tab bar already clears the bottom safe area. */
  isInTabs?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isInTabs = false,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isInTabs ? TAB_BUTTON_OVERHANG : insets.bottom;
  const contentBottomPadding = spacing.md + (footer ? 0 : bottomInset);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom safe area, so the footer's padding for it is taken back.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: contentBottomPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.sm }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
