import L from 'leaflet';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import 'leaflet/dist/leaflet.css';

import { createBaseLayer, getAttribution, MAP_PALETTES } from './baseLayer';
import { LeafletMarker } from './LeafletMarker';
import {
  type MapCircle,
  type MapLine,
  type MapPadding,
  type MapViewProps,
  NO_PADDING,
} from '../../../src/components/map/types';
import { useTheme } from '../../../src/components/theme/theme';
import { METRES_PER_NM } from '../../../src/utils/format/units';
import type { Bounds } from '../../../src/utils/geo/bounds';
import type { Coordinates } from '../../../src/utils/geo/coordinates';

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

function getUncoveredBounds(map: L.Map, { top, right, bottom, left }: MapPadding): Bounds {
  const northWest = map.containerPointToLatLng([left, top]);
  const southEast = map.containerPointToLatLng(map.getSize().subtract([right, bottom]));
  return { north: northWest.lat, south: southEast.lat, east: southEast.lng, west: northWest.lng };
}

function MapContent({
  map,
  bounds,
  padding = NO_PADDING,
  lines,
  circles,
  isSatellite = false,
  isInteractive = true,
  ...props
}: MapViewProps & { map: L.Map }): ReactNode {
  const { isDark } = useTheme();
  const coveredEdges = { ...NO_PADDING, ...props.coveredEdges };
  const { top, right, bottom, left } = coveredEdges;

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
      moveend: () => props.onBoundsChange?.(getUncoveredBounds(map, coveredEdges)),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  });

  // Google Maps keeps the same position at the centre of the uncovered area.
  const centreOffset = useRef(L.point(0, 0));
  useEffect(() => {
    const offset = L.point(right - left, bottom - top).divideBy(2);
    map.panBy(offset.subtract(centreOffset.current), { animate: false });
    centreOffset.current = offset;
  }, [map, top, right, bottom, left]);

  const fitBounds = useEffectEvent(() => {
    map.fitBounds(
      [
        [bounds.south, bounds.west],
        [bounds.north, bounds.east],
      ],
      {
        paddingTopLeft: [left + padding.left, top + padding.top],
        paddingBottomRight: [right + padding.right, bottom + padding.bottom],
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
      if (!isFitted || !isInteractive) fitBounds();
      isFitted = true;
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, bounds, isInteractive]);

  return (
    <>
      {props.markers?.map((marker) => (
        <LeafletMarker key={marker.id} map={map} marker={marker} />
      ))}
      <small
        className="map-attribution"
        style={{ bottom, left, color: isDark || isSatellite ? '#DDE2EA' : '#44505F' }}
      >
        {getAttribution(isSatellite)}
      </small>
    </>
  );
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
      attributionControl: false,
      keyboard: false,
      trackResize: false,
    };
    const createdMap = L.map(container, options);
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
