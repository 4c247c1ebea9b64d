import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WorkoutFilter } from '../services/database/workouts';

export type TabParamList = {
  Home: undefined;
  History: { filter: WorkoutFilter } | undefined;
  Routes: undefined;
  Beers: { venueId?: string } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RunSetup: { routeId?: string } | undefined;
  LiveRun: undefined;
  RunSummary: undefined;
  AddWorkout: undefined;
  EditWorkout: { workoutId: string };
  WorkoutDetail: { workoutId: string };
  /** `workoutId` names a saved workout or the finished, unsaved run. */
  Share: { workoutId: string };
  Progress: undefined;
  ImportGpx: undefined;
  ImportHealth: undefined;
  Settings: undefined;
  BodyDetails: undefined;
  FavouriteBeer: undefined;
  Invite: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
