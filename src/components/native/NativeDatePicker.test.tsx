import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import { i18n } from '../../utils/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// An icon updates itself when its font loads, which is after a synchronous test has ended.
jest.mock('../Icon', () => ({ Icon: 'Icon' }));

const onSelect = jest.fn();

function createPicker(props = {}) {
  return (
    <I18nextProvider i18n={i18n}>
      <NativeDatePicker
        title="Date"
        value="2026-08-10"
        onSelect={onSelect}
        onClose={() => undefined}
        {...props}
      />
    </I18nextProvider>
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  test.each([0, 23])('a date picked at hour %d is that local date', (hour) => {
    render(createPicker());

    fireEvent(
      screen.UNSAFE_getByType('DateTimePicker'),
      'valueChange',
      {},
      new Date(2026, 6, 2, hour),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith('2026-07-02');
  });

  test.each([
    [{ minDate: '2026-09-01' }, '2026-09-01'],
    [{ maxDate: '2026-07-31' }, '2026-07-31'],
  ])('Done without a pick stays within %j', (limits, expected) => {
    render(createPicker(limits));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith(expected);
  });
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test("the dialog's date is selected", () => {
    render(createPicker());

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2026, 6, 2));

    expect(onSelect).toHaveBeenCalledWith('2026-07-02');
  });

  test('another render leaves the open dialog alone', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
