import AsyncStorage from '@react-native-async-storage/async-storage';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const calendars = [{ firstWeekday: 2 }];
  const locales = [{ languageTag: 'de-DE', measurementSystem: 'metric' }];
  return { useCalendars: () => calendars, useLocales: () => locales };
});

beforeEach(() => AsyncStorage.clear());
