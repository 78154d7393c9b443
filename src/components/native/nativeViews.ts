import type { DeviceViews } from '../deviceViews';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMapView } from './NativeMapView';

export const nativeViews: DeviceViews = { DatePicker: NativeDatePicker, MapView: NativeMapView };
