import type { Clock } from './clock';
import type { DatabaseService } from './database';
import type { DateTimePickerComponent } from './datePicker';
import type { FilePickerService } from './filePicker';
import type { HealthService } from './health';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { PushService } from './push';
import type { SecureStorageService } from './secureStorage';
import type { SharingService } from './sharing';
import type { Signal } from './signal';
import type { SpeechService } from './speech';

/** Everything that an entry point hands to the app. */
export interface DeviceServices {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  clock: Clock;
  isOnline: Signal;
  isForeground: Signal;
  database: DatabaseService;
  secureStorage: SecureStorageService;
  location: LocationService;
  map: MapService;
  health: HealthService;
  sharing: SharingService;
  filePicker: FilePickerService;
  speech: SpeechService;
  push: PushService;
  DateTimePicker: DateTimePickerComponent;
}
