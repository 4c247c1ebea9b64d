import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, TAB_BUTTON_OVERHANG, useTheme } from '../theme';
import { Divider } from './Divider';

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
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + spacing.md;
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
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, { paddingBottom: contentBottomPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && isOverflowing && <Divider />}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.sm }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xxs },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
