import L from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import 'leaflet/dist/leaflet.css';

import { createBaseLayer, MAP_PALETTES } from './baseLayer';
import { LeafletMarker } from './LeafletMarker';
import type { MapCircle, MapLine, MapViewProps } from '../../../src/components/map/types';
import { useTheme } from '../../../src/components/theme/theme';
import { METRES_PER_NM } from '../../../src/utils/format/units';
import type { Coordinates } from '../../../src/utils/geo/coordinates';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const DASH_ARRAY = '4 7';

function convertToLatLng({ latitude, longitude }: Coordinates): L.LatLng {
  return L.latLng(latitude, longitude);
}

function createShapeLayer(lines: MapLine[] = [], circles: MapCircle[] = []): L.Layer {
  return L.layerGroup([
    ...circles.map(({ centre, radiusNm, color }) =>
      L.circle(convertToLatLng(centre), {
        radius: radiusNm * METRES_PER_NM,
        color,
        weight: 1.5,
        dashArray: DASH_ARRAY,
        fillOpacity: 0.06,
        interactive: false,
      }),
    ),
    ...lines.map(({ points, color, width, isDashed }) =>
      L.polyline(points.map(convertToLatLng), {
        color,
        weight: width,
        dashArray: isDashed ? DASH_ARRAY : undefined,
        interactive: false,
      }),
    ),
  ]);
}

function showLayer(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => layer.remove();
}

function MapContent({
  map,
  bounds,
  padding = NO_PADDING,
  lines,
  circles,
  isSatellite = false,
  ...props
}: MapViewProps & { map: L.Map }): ReactNode {
  const { isDark } = useTheme();

  useEffect(() => {
    const palette = isSatellite ? MAP_PALETTES.satellite : MAP_PALETTES[isDark ? 'dark' : 'light'];
    map.getContainer().style.setProperty('background', palette.sea);
    return showLayer(map, createBaseLayer(palette, isSatellite));
  }, [map, isDark, isSatellite]);

  useEffect(() => showLayer(map, createShapeLayer(lines, circles)), [map, lines, circles]);

  useEffect(() => {
    const handlers: L.LeafletEventHandlerFnMap = {
      click: ({ latlng }) => props.onPress?.({ latitude: latlng.lat, longitude: latlng.lng }),
      // Leaflet reports a long touch and a right click alike.
      contextmenu: ({ latlng }) =>
        props.onLongPress?.({ latitude: latlng.lat, longitude: latlng.lng }),
      moveend: () => {
        const visible = map.getBounds();
        props.onBoundsChange?.({
          north: visible.getNorth(),
          south: visible.getSouth(),
          east: visible.getEast(),
          west: visible.getWest(),
        });
      },
    };
    map.on(handlers);
    return () => void map.off(handlers);
  });

  const fitBounds = useEffectEvent(() => {
    map.fitBounds(
      [
        [bounds.south, bounds.west],
        [bounds.north, bounds.east],
      ],
      {
        paddingTopLeft: [padding.left, padding.top],
        paddingBottomRight: [padding.right, padding.bottom],
        animate: false,
      },
    );
  });

  // A map on a hidden screen has no size, so fitting waits until it has one.
  useEffect(() => {
    let isFitted = false;
    const observer = new ResizeObserver(() => {
      if (map.getContainer().clientHeight === 0) return;
      map.invalidateSize();
      if (!isFitted) fitBounds();
      isFitted = true;
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, bounds]);

  return props.markers?.map((marker) => (
    <LeafletMarker key={marker.id} map={map} marker={marker} />
  ));
}

export function LeafletMapView(props: MapViewProps): ReactNode {
  const [map, setMap] = useState<L.Map>();
  const attachMap = useCallback((container: HTMLDivElement) => {
    const options = {
      center: L.latLng(54, -3),
      zoom: 5,
      minZoom: 3,
      maxZoom: 17,
      zoomSnap: 0,
      zoomControl: false,
      keyboard: false,
      trackResize: false,
    };
    const createdMap = L.map(container, options);
    createdMap.attributionControl.setPrefix(false);
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  return (
    <>
      <div
        ref={attachMap}
        role="group"
        aria-label={props.accessibilityLabel}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          pointerEvents: props.isInteractive === false ? 'none' : 'auto',
        }}
      />
      {map && <MapContent map={map} {...props} />}
    </>
  );
}
