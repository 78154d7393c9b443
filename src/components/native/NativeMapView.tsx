import { Fragment, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PlatformMap, { Circle, Marker, Polyline, type Region } from 'react-native-maps';

import { useMapKeys } from './useMapKeys';
import { METRES_PER_NM } from '../../utils/format/units';
import type { Bounds } from '../../utils/geo/bounds';
import type { Coordinates } from '../../utils/geo/coordinates';
import { type MapMarker, type MapViewProps, NO_PADDING } from '../map/types';
import { useTheme } from '../theme/theme';

const DASH_PATTERN = [6, 6];
const MARKER_RENDER_TIME_MS = 400;

/** Drops the other fields of an airfield or a fix, which would cross to native code with it. */
function pickCoordinates({ latitude, longitude }: Coordinates): Coordinates {
  return { latitude, longitude };
}

function convertToRegion({ north, south, east, west }: Bounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    north: latitude + latitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
  };
}

/** Android redraws a tracked marker on every frame, so tracking stops once it has rendered. */
function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { contentKey = '' } = marker;
  const [renderedKey, setRenderedKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setRenderedKey(contentKey), MARKER_RENDER_TIME_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      coordinate={pickCoordinates(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.accessibilityLabel}
      zIndex={marker.zIndex}
      tracksViewChanges={renderedKey !== contentKey}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the marker's bitmap by its first native child. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

function FittedMap({
  bounds,
  padding = NO_PADDING,
  isInteractive = true,
  childrenKey,
  ...props
}: MapViewProps & { childrenKey?: string }): ReactNode {
  const { isDark } = useTheme();
  const mapRef = useRef<PlatformMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const coveredEdges = { ...NO_PADDING, ...props.coveredEdges };
  // Google Maps throws if it fits bounds into an area that has no height.
  const canFit =
    isReady && height > coveredEdges.top + coveredEdges.bottom + padding.top + padding.bottom;

  const fitBounds = useEffectEvent(({ north, south, east, west }: Bounds) => {
    const corners = [
      { latitude: north, longitude: east },
      { latitude: south, longitude: west },
    ];
    mapRef.current?.fitToCoordinates(corners, { edgePadding: padding, animated: isInteractive });
  });
  const fittedHeight = isInteractive ? null : height;
  useEffect(() => {
    if (canFit) fitBounds(bounds);
  }, [bounds, canFit, fittedHeight]);

  return (
    <PlatformMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.accessibilityLabel}
      initialRegion={convertToRegion(bounds)}
      // On Android, padding a map that is not ready throws a NullPointerException.
      mapPadding={isReady ? coveredEdges : undefined}
      mapType={props.isSatellite ? 'hybrid' : 'standard'}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Markers show true directions by rotating their own views, so north must stay up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0) setHeight(nativeEvent.layout.height);
      }}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress?.(nativeEvent.coordinate);
      }}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(nativeEvent.coordinate)}
      onRegionChangeComplete={(region) => props.onBoundsChange?.(convertToBounds(region))}
    >
      <Fragment key={childrenKey}>
        {props.circles?.map((circle) => (
          <Circle
            key={circle.id}
            center={pickCoordinates(circle.centre)}
            radius={circle.radiusNm * METRES_PER_NM}
            strokeColor={circle.color}
            fillColor={`${circle.color}14`}
            lineDashPattern={DASH_PATTERN}
          />
        ))}
        {props.lines?.map((line) => (
          <Polyline
            key={line.id}
            coordinates={line.points.map(pickCoordinates)}
            strokeColor={line.color}
            strokeWidth={line.width}
            lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
          />
        ))}
        {props.markers?.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} />
        ))}
      </Fragment>
    </PlatformMap>
  );
}

export function NativeMapView(props: MapViewProps): ReactNode {
  const { mapKey, childrenKey } = useMapKeys(props);
  return <FittedMap key={mapKey} {...props} childrenKey={childrenKey} />;
}
