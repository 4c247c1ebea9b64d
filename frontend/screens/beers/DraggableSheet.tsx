import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '../../components/toast';
import { radii, spacing, useTheme } from '../../theme';

interface DraggableSheetProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

// The library's own backdrop, background and handle announce themselves as "Bottom Sheet"
// adjustable controls, which they are not here.

function Backdrop({ animatedIndex, style }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));
  return (
    <Animated.View style={[style, fadeStyle, { backgroundColor: colors.scrim }]}>
      <Pressable role="button" aria-label="Dismiss" onPress={() => close()} style={styles.fill} />
    </Animated.View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

/**
 * A sheet that is open while it is mounted and closes with a downward swipe. The `Modal` covers the
 * tab bar, confines screen readers and receives Android's back button.
 */
export function DraggableSheet({ label, onClose, children }: DraggableSheetProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [containerHeight, setContainerHeight] = useState<number>();
  // The library ignores a move to position 0 when its container shrinks, as it does above the
  // keyboard. With a height limit instead of `topInset`, the highest position is never 0.
  const maxHeight = containerHeight && containerHeight - insets.top - spacing.xs;
  const handleDismiss = () => sheetRef.current?.close();

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={handleDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <GestureHandlerRootView
          onLayout={(event) => setContainerHeight(event.nativeEvent.layout.height)}
          onAccessibilityEscape={handleDismiss}
          style={styles.fill}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            enablePanDownToClose
            maxDynamicContentSize={maxHeight}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.xs }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    margin: spacing.xs,
    borderRadius: radii.pill,
  },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingTop: spacing.xs },
});
