import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { logFailure } from '../../services/logFailure';
import { radii, spacing, useTheme } from '../../theme';

const HOLD_DURATION_MS = 1000;
/** The fill shows the remaining hold time, so Reduce Motion must not skip it. */
const HOLD_ANIMATION = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_DURATION_MS = 150;
/** A tired runner's thumb slides further than the default of 10 points. */
const MAX_SLIDE_DISTANCE = 48;

/** A screen reader's double tap finishes at once, as it cannot happen by accident in a pocket. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Finish run' }];

interface HoldToFinishButtonProps {
  isPrimary: boolean;
  onFinish: () => void;
}

export function HoldToFinishButton({ isPrimary, onFinish }: HoldToFinishButtonProps) {
  const { colors } = useTheme();
  const holdProgress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: holdProgress.get() }] }));
  const contentColor = isPrimary ? 'onPrimary' : 'text';

  function handleFinish() {
    notificationAsync(NotificationFeedbackType.Success).catch(logFailure('Finish haptic'));
    onFinish();
  }

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_SLIDE_DISTANCE)
    .onBegin(() => {
      holdProgress.set(withTiming(1, HOLD_ANIMATION));
    })
    .onStart(handleFinish)
    .onFinalize(() => holdProgress.set(withTiming(0, { duration: RELEASE_DURATION_MS })));

  return (
    <GestureDetector gesture={hold}>
      <View
        accessible
        role="button"
        aria-label="Hold to finish"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleFinish}
        // VoiceOver's double tap does not send the `activate` action.
        onAccessibilityTap={handleFinish}
        style={[
          styles.button,
          { backgroundColor: isPrimary ? colors.primary : colors.surfaceMuted },
        ]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.fill,
            { backgroundColor: isPrimary ? colors.primaryPressed : colors.primarySoft },
            fillStyle,
          ]}
        />
        <Icon name="stop" color={contentColor} />
        <Text variant="button" color={contentColor} align="center" style={styles.label}>
          Hold to finish
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    padding: spacing.xs,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  fill: { transformOrigin: 'left' },
  label: { flexShrink: 1 },
});
