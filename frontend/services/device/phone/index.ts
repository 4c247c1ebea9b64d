/** The phone's own services, configured by the build's settings. */
import type { DeviceServices } from '..';
import { phoneClock } from './clock';
import { phoneDatabase } from './database';
import { DateTimePicker } from './DateTimePicker';
import { fetchWholeResponse } from './fetch';
import { phoneFilePicker } from './filePicker';
import { phoneHealth } from './health';
import { createPhoneLocation } from './location';
import { createPhoneMap } from './map';
import { phonePush } from './push';
import { phoneSecureStorage } from './secureStorage';
import { phoneSharing } from './sharing';
import { createForegroundSignal, createOnlineSignal } from './signals';
import { createPhoneSpeech } from './speech';

interface PhoneSettings {
  apiUrl: string | undefined;
  mapboxToken: string | undefined;
}

export function createPhoneServices({ apiUrl, mapboxToken }: PhoneSettings): DeviceServices {
  if (!apiUrl || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http(s) URL, got ${apiUrl}`);
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    fetch: fetchWholeResponse,
    clock: phoneClock,
    isOnline: createOnlineSignal(),
    isForeground: createForegroundSignal(),
    database: phoneDatabase,
    secureStorage: phoneSecureStorage,
    location: createPhoneLocation(),
    map: createPhoneMap(mapboxToken),
    health: phoneHealth,
    sharing: phoneSharing,
    filePicker: phoneFilePicker,
    speech: createPhoneSpeech(),
    push: phonePush,
    DateTimePicker,
  };
}
