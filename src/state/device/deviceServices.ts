import type { FileService } from './files';
import type { LocationService } from './location';
import type { NotificationService } from './notifications';
import type { SqlConnection } from '../database/database';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  openConnection(): Promise<SqlConnection>;
  secureStorage: SecureStorage;
  location: LocationService;
  notifications: NotificationService;
  files: FileService;
}
