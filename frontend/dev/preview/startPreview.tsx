import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createAppServices } from '../../services/createAppServices';
import { phoneDatabase } from '../../services/device/phone/database';
import { createInMemoryApi } from '../inMemoryApi';
import { createStandInServices } from '../standIns';
import { browserFilePicker, browserSharing, browserSpeech } from './browserServices';
import { DevControl } from './DevControl';
import { watchSignInCodes } from './signInCodes';
import { startSimulation } from './simulation';

const DEFAULT_API_URL = 'http://localhost:3000';
const PHONE_WIDTH_PX = 430;

function limitPageToPhoneWidth(): void {
  document.documentElement.style.background = 'dimgray';
  // The transform makes the body the containing block of modals, which are position: fixed.
  Object.assign(document.body.style, {
    maxWidth: `${PHONE_WIDTH_PX}px`,
    margin: '0 auto',
    transform: 'translateZ(0)',
    clipPath: 'inset(0)',
  });
}

export function startPreview(): void {
  const isFirstVisit = localStorage.length === 0;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
  const signInCodes = watchSignInCodes(
    apiUrl,
    process.env.EXPO_PUBLIC_API_MODE === 'in-memory'
      ? createInMemoryApi(localStorage).fetch
      : (request) => fetch(request),
  );
  const { device, controls } = createStandInServices({
    apiUrl,
    fetch: signInCodes.fetch,
    database: phoneDatabase,
    storage: localStorage,
  });
  if (isFirstVisit) controls.location.setPermission('undetermined');
  const simulation = startSimulation(controls, localStorage);
  const services = createAppServices({
    ...device,
    sharing: browserSharing,
    filePicker: browserFilePicker,
    speech: browserSpeech,
  });

  limitPageToPhoneWidth();
  registerRootComponent(() => (
    <>
      <App services={services} />
      <DevControl controls={controls} simulation={simulation} signInCodes={signInCodes} />
    </>
  ));
}
