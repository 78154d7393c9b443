import type { Fix } from '../../utils/geo/fixes';

export type LocationAccess = 'undetermined' | 'denied' | 'granted';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestForegroundAccess(): Promise<LocationAccess>;
  getCurrentFix(): Promise<Fix>;
}
