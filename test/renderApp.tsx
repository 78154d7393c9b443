import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';

import { signInPhone } from './phones';
import { App } from '../src/App';
import { startServer } from './server/startServer';
import { createTestServices } from './services';
import type { DatePickerProps } from '../src/components/deviceViews';
import type { MapViewProps } from '../src/components/map/types';
import { usePreferences } from '../src/state/preferences';
import { getRuntime } from '../src/state/runtime';
import type { RecordByKind, RecordKind } from '../src/utils/logbook/records';

/** Type a plain date into the input labelled "Date picker". */
function TestDatePicker({ onSelect, onClose }: DatePickerProps) {
  function selectDate(date: string) {
    onClose();
    onSelect(date);
  }
  return <TextInput aria-label="Date picker" onChangeText={selectDate} />;
}

function TestMapView({ accessibilityLabel, markers = [] }: MapViewProps) {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}

/** Renders the whole app at the fake time `now`. Pass `tab` to open that tab. */
export async function renderApp({
  server = startServer(),
  services = createTestServices(),
  records = {} as { [Kind in RecordKind]?: RecordByKind[Kind][] },
  isSignedIn = false,
  hasAcceptedNotice = true,
  now = '2027-01-08T12:00:00Z',
  tab = '',
} = {}) {
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const appServices = { ...services, DatePicker: TestDatePicker, MapView: TestMapView };
  const runtime = await getRuntime(appServices);
  usePreferences.setState({ hasAcceptedNotice });
  if (isSignedIn) await signInPhone(runtime);
  await runtime.logbook.saveChanges(
    Object.entries(records).flatMap(([kind, list]) =>
      list.map((record) => ({ kind, id: record.id, record })),
    ),
  );

  render(<App services={appServices} />);
  await screen.findAllByRole(/button|tab/);
  if (tab) await pressControl('tab', tab);
  return { server, services, runtime };
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
