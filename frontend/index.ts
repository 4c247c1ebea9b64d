/** The production entry. It also runs on a background launch, when no view is mounted. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createAppServices } from './services/createAppServices';
import { createPhoneServices } from './services/device/phone';

// The navigator hides the splash once the session is restored.
void preventAutoHideAsync();

const services = createAppServices(
  createPhoneServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);

registerRootComponent(() => createElement(App, { services }));
