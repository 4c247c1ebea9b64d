import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NOW = new Date('2027-01-14T18:05:00Z');
const PICKED_DATE = new Date('2027-01-12T18:05:00Z');
const PICKED_TIME = new Date('2027-01-12T07:30:00Z');
const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const getOpenDialog = () => openDialog.mock.lastCall![0];

function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { value: NOW, maximumDate: NOW, onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker {...props} />);
  return props;
}

afterEach(() => {
  openDialog.mockClear();
  jest.restoreAllMocks();
});

test("on iOS, confirms the spinner's value with Set", () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.UNSAFE_getByProps({ mode: 'datetime' }), 'valueChange', EVENT, PICKED_TIME);
  fireEvent.press(screen.getByRole('button', { name: 'Set' }));

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('on Android, asks for the date and then for the time on that date', () => {
  const { onConfirm } = renderPicker('android');
  expect(getOpenDialog()).toMatchObject({ mode: 'date', value: NOW, maximumDate: NOW });

  act(() => getOpenDialog().onValueChange?.(EVENT, PICKED_DATE));
  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });

  getOpenDialog().onValueChange?.(EVENT, PICKED_TIME);
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('on Android, cancels when the dialog is dismissed', () => {
  const { onCancel } = renderPicker('android');

  getOpenDialog().onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('on Android, does not reopen the dialog when the form re-renders', () => {
  const props = renderPicker('android');

  screen.rerender(<DateTimePicker {...props} maximumDate={new Date()} onConfirm={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});
