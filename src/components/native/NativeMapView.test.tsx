import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapView } from './NativeMapView';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView' }));

const BOUNDS = { north: 52, south: 50, east: 1, west: -3 };

function renderMap(props = {}) {
  const fitToCoordinates = jest.fn();
  render(<NativeMapView accessibilityLabel="Map" bounds={BOUNDS} {...props} />, {
    createNodeMock: () => ({ fitToCoordinates }),
  });
  return { fitToCoordinates };
}

function emitMapEvent(name, event) {
  fireEvent(screen.getByLabelText('Map'), name, event);
}

test('the camera fits the bounds once the map is ready and has a size', () => {
  const { fitToCoordinates } = renderMap();

  emitMapEvent('mapReady');
  emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 300 } } });

  expect(fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 52, longitude: 1 },
    { latitude: 50, longitude: -3 },
  ]);
});

test('the camera does not move while the map has no size', () => {
  const { fitToCoordinates } = renderMap();

  emitMapEvent('mapReady');

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test('the camera does not move while the whole map is covered', () => {
  const { fitToCoordinates } = renderMap({ coveredEdges: { top: 120, bottom: 180 } });

  emitMapEvent('mapReady');
  emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 300 } } });

  expect(fitToCoordinates).not.toHaveBeenCalled();
});

test.each([
  [false, 2],
  [true, 1],
])('a resized map with isInteractive %s is fitted %i times', (isInteractive, expectedCount) => {
  const { fitToCoordinates } = renderMap({ isInteractive });
  emitMapEvent('mapReady');

  emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
  emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 200 } } });

  expect(fitToCoordinates).toHaveBeenCalledTimes(expectedCount);
});

test('covered edges pad the map once it is ready', () => {
  renderMap({ coveredEdges: { bottom: 170 } });

  emitMapEvent('mapReady');

  expect(screen.getByLabelText('Map')).toHaveProp('mapPadding', {
    top: 0,
    right: 0,
    bottom: 170,
    left: 0,
  });
});

test('a map that is not ready has no padding', () => {
  renderMap({ coveredEdges: { bottom: 170 } });

  expect(screen.getByLabelText('Map').props.mapPadding).toBeUndefined();
});

test('a moved region is reported as bounds', () => {
  const onBoundsChange = jest.fn();
  renderMap({ onBoundsChange });

  emitMapEvent('regionChangeComplete', {
    latitude: 51,
    longitude: -1,
    latitudeDelta: 2,
    longitudeDelta: 4,
  });

  expect(onBoundsChange).toHaveBeenCalledWith({ north: 52, south: 50, east: 1, west: -3 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  emitMapEvent('press', { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});
