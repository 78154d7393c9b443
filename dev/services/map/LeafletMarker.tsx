import L from 'leaflet';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/components/map/types';

/** Renders the marker's React Native content into a Leaflet icon. */
export function LeafletMarker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactNode {
  const [container] = useState(() => document.createElement('div'));
  const { position, zIndex = 0, onPress } = marker;
  const isInteractive = onPress !== undefined;

  useEffect(() => {
    const layer = L.marker([position.latitude, position.longitude], {
      icon: L.divIcon({ html: container, className: '', iconSize: [0, 0] }),
      zIndexOffset: zIndex * 1000,
      interactive: isInteractive,
      keyboard: false,
    });
    // A marker with a click listener keeps the click from reaching the map.
    layer.on('click', () => undefined).addTo(map);
    return () => void layer.remove();
  }, [map, container, position.latitude, position.longitude, zIndex, isInteractive]);

  return createPortal(
    <div
      role={isInteractive ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      onClick={() => onPress?.()}
      style={{ position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' }}
    >
      {marker.content}
    </div>,
    container,
  );
}
