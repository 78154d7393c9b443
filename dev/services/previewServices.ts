import { openDatabaseAsync } from 'expo-sqlite';

import { browserFiles } from './files';
import { previewLocation } from './location';
import { LeafletMapView } from './map/LeafletMapView';
import { createRecordingNotifications } from './notifications';
import { PreviewDatePicker } from './PreviewDatePicker';
import type { AppServices } from '../../src/App';

export const previewServices: AppServices = {
  serverUrl: localStorage.getItem('serverUrl') ?? 'http://127.0.0.1:8000',
  openConnection: () => openDatabaseAsync('chocks.db'),
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  location: previewLocation,
  notifications: createRecordingNotifications(),
  files: browserFiles,
  DatePicker: PreviewDatePicker,
  MapView: LeafletMapView,
};

// The end-to-end tests inspect and drive the stand-ins through `page.evaluate`.
Object.assign(window, { previewServices });
