import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useStartRun } from '../hooks/useStartRun';
import { radii, shadows, spacing, TAB_BUTTON_OVERHANG, useTheme } from '../theme';

const TAB_ICONS = { Home: 'home', History: 'time', Routes: 'map', Beers: 'beer' } as const;
const RUN_BUTTON_SIZE = 66;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const startRun = useStartRun();

  const tabs = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    const icon = TAB_ICONS[route.name as keyof typeof TAB_ICONS];
    const color = isSelected ? 'accentText' : 'textMuted';

    function handlePress() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
          {route.name}
        </Text>
      </Touchable>
    );
  });

  return (
    <View
      style={[
        shadows.panel,
        { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom - 6, 0) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, 2)}
        <View style={styles.tab} />
        {tabs.slice(2)}
      </View>
      <Touchable
        aria-label="Record a run"
        onPress={() => startRun()}
        style={[styles.runButton, { backgroundColor: colors.primary, borderColor: colors.surface }]}
      >
        <Icon name="run" size={30} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.xs, paddingBottom: 6 },
  label: { fontSize: 12 },
  runButton: {
    position: 'absolute',
    top: -TAB_BUTTON_OVERHANG,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: RUN_BUTTON_SIZE,
    height: RUN_BUTTON_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    ...shadows.glow,
  },
});
