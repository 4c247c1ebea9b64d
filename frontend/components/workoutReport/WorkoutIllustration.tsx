import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { WorkoutType } from '../../domain/models';
import { radii, shadows, useTheme } from '../../theme';
import { Icon } from '../Icon';

const BADGE_SIZE = 96;
const RING_SIZES = [170, 270, 390, 530];

/** The picture of a workout that has no map. */
export function WorkoutIllustration({ type }: { type: WorkoutType }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.background, { backgroundColor: colors.primarySoft, paddingTop: top }]}>
      <View style={styles.centre}>
        {RING_SIZES.map((size) => (
          <View
            key={size}
            style={[styles.ring, { width: size, height: size, backgroundColor: colors.primary }]}
          />
        ))}
        <View style={[styles.badge, shadows.glow, { backgroundColor: colors.primary }]}>
          <Icon name={type} size={BADGE_SIZE / 2} color="onPrimary" />
        </View>
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  background: { flex: 1, paddingBottom: radii.xl },
  centre: { ...centred, flex: 1 },
  ring: { position: 'absolute', borderRadius: radii.pill, opacity: 0.08 },
  badge: { ...centred, width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: radii.pill },
});
