import type { ReactNode } from 'react';

import { useDeviceViews } from '../deviceViews';
import type { MapViewProps } from './types';

export function MapView(props: MapViewProps): ReactNode {
  const views = useDeviceViews();
  return <views.MapView {...props} />;
}
