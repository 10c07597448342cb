import { toLocalDay, toLocalNoon, type CalendarDay } from '@carryfolio/contract/calendarDay';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { DatePickerProps } from '../core/services';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

/** The library's Android component reopens its dialog, and loses the selection, on each render. */
function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const handleSelect = useEffectEvent((date: Date) => onSelect(toLocalDay(date)));
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

/** The inline calendar also reports a change of month, so the choice needs a Done button. */
function IosDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const theme = useTheme();
  const [day, setDay] = useState<CalendarDay>(value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(day)}
        onValueChange={(_event, date) => setDay(toLocalDay(date))}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={styles.calendar}
      />
      <Button label="Done" onPress={() => onSelect(day)} />
    </BottomSheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
