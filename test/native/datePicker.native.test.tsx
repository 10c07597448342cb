import { NativeDatePicker } from '@carryfolio/app/src/components/NativeDatePicker';
import { ThemeProvider } from '@carryfolio/app/src/theme/ThemeProvider';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2026, 6, 5, 23, 59);

function buildPicker(onSelect) {
  return (
    <ThemeProvider preference="light">
      <NativeDatePicker title="From" value="2026-04-01" onSelect={onSelect} onDismiss={jest.fn()} />
    </ThemeProvider>
  );
}

if (Platform.OS === 'android') {
  test('the dialog opens once and reports to the latest callback', async () => {
    const onSelect = jest.fn();
    await renderAsync(buildPicker(jest.fn()));
    await screen.rerenderAsync(buildPicker(onSelect));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, LATE_EVENING);
    expect(onSelect.mock.calls).toEqual([['2026-07-05']]);
  });
} else {
  test('the calendar reports its local day on Done', async () => {
    const onSelect = jest.fn();
    await renderAsync(buildPicker(onSelect));
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, LATE_EVENING));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onSelect.mock.calls).toEqual([['2026-07-05']]);
  });
}
