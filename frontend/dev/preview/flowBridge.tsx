/** Hands the simulated phone to a Playwright flow, which decides when the app launches. */
import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { createAppServices, type AppServices } from '../../services/createAppServices';
import { phoneDatabase } from '../../services/device/phone/database';
import { createStandInServices, type StandInControls } from '../standIns';

interface FlowSettings {
  apiUrl: string;
}

interface FlowBridge {
  controls: StandInControls;
  /** Starts the app on the first call. */
  launchApp(): AppServices;
  /** Sets what `useWindowDimensions` reports. A browser always reports 1. */
  setFontScale(fontScale: number): void;
}

declare global {
  interface Window {
    /** Set by the flow before the bundle loads. */
    hopmileFlowSettings?: FlowSettings;
    hopmileFlowBridge: FlowBridge;
  }
}

function createFontScaleSetter(): FlowBridge['setFontScale'] {
  let currentFontScale = 1;
  // This listener is registered before the app's, which then receive the changed object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });
  return (fontScale) => {
    currentFontScale = fontScale;
    visualViewport?.dispatchEvent(new Event('resize'));
  };
}

export function exposeFlowBridge({ apiUrl }: FlowSettings): void {
  const { device, controls } = createStandInServices({
    apiUrl,
    fetch: (request) => fetch(request),
    database: phoneDatabase,
    storage: localStorage,
  });
  let runningServices: AppServices | undefined;

  function startApp(): AppServices {
    const services = createAppServices(device);
    registerRootComponent(() => <App services={services} />);
    return services;
  }

  window.hopmileFlowBridge = {
    controls,
    launchApp: () => (runningServices ??= startApp()),
    setFontScale: createFontScaleSetter(),
  };
}
