import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from '@/shared/platform/native/NativeDateTimePicker';
import { pressButton } from '@test/support/interactions';
import { renderWithProviders } from '@test/support/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker(os: 'ios' | 'android', mode: 'date' | 'time', initialValue: string) {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  await renderWithProviders(
    <NativeDateTimePicker
      mode={mode}
      label="When"
      value={undefined}
      initialValue={initialValue}
      spokenValue="not set"
      onChange={onChange}
    >
      {null}
    </NativeDateTimePicker>,
  );
  await pressButton('When, not set');
  return onChange;
}

test('on Android, returns the wall-clock time picked in the system dialog', async () => {
  const onChange = await openPicker('android', 'time', '09:00');

  (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0].onValueChange({}, new Date(2001, 0, 1, 7, 5));

  expect(onChange).toHaveBeenCalledWith('07:05');
});

test('on iOS, commits the picked date only on Done', async () => {
  const onChange = await openPicker('ios', 'date', '2027-01-13');
  fireEvent(screen.UNSAFE_getByType(SystemPicker), 'valueChange', {}, new Date(2027, 1, 3, 12));
  expect(onChange).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2027-02-03');
});

test.each([
  ['date', '2027-03-28', (date: Date) => [date.getMonth() + 1, date.getDate()], [3, 28]],
  ['time', '01:30', (date: Date) => [date.getHours(), date.getMinutes()], [1, 30]],
] as const)("opens at the %s %s on the phone's own clock", async (mode, initialValue, readFields, expectedFields) => {
  await openPicker('android', mode, initialValue);

  expect(readFields((DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0].value)).toEqual(expectedFields);
});

test('on iOS, Cancel keeps the value', async () => {
  const onChange = await openPicker('ios', 'date', '2027-01-13');

  await pressButton('Cancel');

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
