import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { RunRecoverySheet } from '../components/RunRecoverySheet';
import { useRunKeepAwake } from '../hooks/useRunKeepAwake';
import { BeersScreen } from '../screens/BeersScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { RoutesScreen } from '../screens/RoutesScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useRunKeepAwake();

  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="History" component={HistoryScreen} />
        <Tab.Screen name="Routes" component={RoutesScreen} />
        <Tab.Screen name="Beers" component={BeersScreen} />
      </Tab.Navigator>
      <RunRecoverySheet />
    </>
  );
}
