import { type ComponentType, createContext, useContext } from 'react';

import type { MapViewProps } from './map/types';

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

/** A DatePicker is open for as long as it is mounted. Its dates are plain dates. */
export interface DatePickerProps extends DateLimits {
  title: string;
  value: string | null;
  onSelect(date: string): void;
  onClose(): void;
}

/** The views that the platform draws. The entry point hands them to the app. */
export interface DeviceViews {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
}

export const DeviceViewsContext = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = useContext(DeviceViewsContext);
  if (!views) throw new Error('useDeviceViews requires a DeviceViewsContext provider.');
  return views;
}
