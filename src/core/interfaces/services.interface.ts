import type { SessionManager } from '../session/session-manager';
import type { AuthClient } from './auth-client.interface';
import type { CameraService } from './camera.interface';
import type { Connectivity } from './connectivity.interface';
import type { DateTimePickerComponent } from './date-time-picker.interface';
import type { ExternalLinks } from './external-links.interface';
import type { FileSystem } from './file-system.interface';
import type { Haptics } from './haptics.interface';
import type { ImageProcessor } from './image-processor.interface';
import type { KeyValueStorage } from './key-value-storage.interface';
import type { LocationService } from './location.interface';
import type { Logger } from './logger.interface';
import type { MapViewComponent } from './map-view.interface';
import type { MediaStore } from './media-store.interface';
import type { Push } from './push.interface';
import type { RemoteDatabase } from './remote-database.interface';

/** What sessions and sync need. None of it depends on React. */
export interface SyncServices {
  auth: AuthClient;
  connectivity: Connectivity;
  database: RemoteDatabase;
  files: FileSystem;
  logger: Logger;
  mediaStore: MediaStore;
  storage: KeyValueStorage;
}

export interface SessionServices extends SyncServices {
  sessions: SessionManager;
}

/** Everything that an entry point hands to `App`. */
export interface Services extends SessionServices {
  camera: CameraService;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  links: ExternalLinks;
  location: LocationService;
  push: Push;
  DateTimePicker: DateTimePickerComponent;
  MapView: MapViewComponent;
  hideSplashScreen: () => void;
  privacyPolicyUrl: string;
}
