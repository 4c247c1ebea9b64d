import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { TabHeader } from '../components/TabHeader';
import type { TabScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { AddMenuSheet } from './history/AddMenuSheet';
import { HistoryList } from './history/HistoryList';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'runs', label: 'Runs' },
  { value: 'machines', label: 'Machines' },
] as const;

export function HistoryScreen({ navigation, route }: TabScreenProps<'History'>) {
  const filter = route.params?.filter ?? 'all';
  const [isAddMenuVisible, setIsAddMenuVisible] = useState(false);

  return (
    <Screen
      isInTabs
      isScrollable={false}
      header={
        <TabHeader title="History">
          <IconButton
            icon="stats-chart"
            label="Progress"
            onPress={() => navigation.navigate('Progress')}
          />
          <IconButton icon="add" label="Add or import" onPress={() => setIsAddMenuVisible(true)} />
        </TabHeader>
      }
    >
      <View style={styles.filters}>
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(newFilter) => navigation.setParams({ filter: newFilter })}
        />
      </View>
      {/* The key starts each filter's list at its top. */}
      <HistoryList key={filter} filter={filter} />
      <AddMenuSheet isVisible={isAddMenuVisible} onClose={() => setIsAddMenuVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.md, paddingBottom: spacing.xxs },
});
