import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { ToastHost } from './toast';

interface SheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Without it, only the sheet's own buttons close it. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. */
export function Sheet({ isVisible, title, message, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose?.()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          disabled={!onClose}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
          >
            <View style={styles.texts}>
              <Text variant="title">{title}</Text>
              {message && <Text color="textMuted">{message}</Text>}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the root's toasts. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.lg },
  texts: { gap: spacing.xs, paddingBottom: spacing.xs },
});
