import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useMapKeys } from './useMapKeys';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function listChangedKeys(markers, { isFocused = true, platform = 'android' } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  useIsFocused.mockReturnValue(isFocused);
  const { result, rerender } = renderHook(useMapKeys, { initialProps: { markers: [{ id: 'b' }] } });
  const initialKeys = result.current;
  rerender({ markers });
  return ['mapKey', 'childrenKey'].filter((name) => result.current[name] !== initialKeys[name]);
}

test('an inserted marker remounts the children', () => {
  expect(listChangedKeys([{ id: 'a' }, { id: 'b' }])).toEqual(['childrenKey']);
});

test('a new zIndex remounts the children', () => {
  expect(listChangedKeys([{ id: 'b', zIndex: 2 }])).toEqual(['childrenKey']);
});

test('a moved marker remounts nothing', () => {
  expect(listChangedKeys([{ id: 'b', position: { latitude: 51, longitude: -1 } }])).toEqual([]);
});

test('a marker removed on a covered screen remounts the map', () => {
  expect(listChangedKeys([], { isFocused: false })).toContain('mapKey');
});

test('iOS remounts nothing', () => {
  expect(listChangedKeys([], { isFocused: false, platform: 'ios' })).toEqual([]);
});
