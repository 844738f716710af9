import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { nativeDatePicker } from '../../src/device/native/nativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));

const { DatePicker } = nativeDatePicker;
const isAndroid = Platform.OS === 'android';

function renderPicker() {
  const onSelect = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <DatePicker
        title="Start"
        initialDate="2027-01-05"
        minDate="2020-01-01"
        maxDate="2027-01-08"
        onSelect={onSelect}
        onCancel={jest.fn()}
      />
    </SafeAreaInsetsContext>,
  );
  const [libraryOptions] = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  return { onSelect, libraryOptions };
}

test("passes the dates in the phone's time zone", () => {
  expect(renderPicker().libraryOptions).toMatchObject({
    value: new Date(2027, 0, 5),
    minimumDate: new Date(2020, 0, 1),
    maximumDate: new Date(2027, 0, 8, 23, 59, 59, 999),
  });
});

test('reports the chosen day as a calendar date', () => {
  const { onSelect, libraryOptions } = renderPicker();

  act(() => libraryOptions.onValueChange({}, new Date(2027, 0, 3, 0, 10)));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Use this date' }));

  expect(onSelect.mock.calls).toEqual([['2027-01-03']]);
});
