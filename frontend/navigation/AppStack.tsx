import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AddWorkoutScreen } from '../screens/AddWorkoutScreen';
import { BodyDetailsScreen } from '../screens/BodyDetailsScreen';
import { EditWorkoutScreen } from '../screens/EditWorkoutScreen';
import { FavouriteBeerScreen } from '../screens/FavouriteBeerScreen';
import { ImportGpxScreen } from '../screens/ImportGpxScreen';
import { ImportHealthScreen } from '../screens/ImportHealthScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { LiveRunScreen } from '../screens/LiveRunScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { RunSetupScreen } from '../screens/RunSetupScreen';
import { RunSummaryScreen } from '../screens/RunSummaryScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { WorkoutDetailScreen } from '../screens/WorkoutDetailScreen';
import { useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppStack() {
  const { colors, isDark } = useTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
          <Stack.Screen name="LiveRun" component={LiveRunScreen} />
          <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="RunSetup" component={RunSetupScreen} />
          <Stack.Screen name="AddWorkout" component={AddWorkoutScreen} />
          <Stack.Screen name="EditWorkout" component={EditWorkoutScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
        </Stack.Group>
        <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="ImportGpx" component={ImportGpxScreen} />
        <Stack.Screen name="ImportHealth" component={ImportHealthScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BodyDetails" component={BodyDetailsScreen} />
        <Stack.Screen name="FavouriteBeer" component={FavouriteBeerScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
