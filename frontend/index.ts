/** The production entry. It also runs on a background launch, when no view is mounted. */
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createAppServices } from './services/createAppServices';
import { createPhoneServices } from './services/device/phone';

const services = createAppServices(
  createPhoneServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  }),
);

registerRootComponent(() => createElement(App, { services }));
