import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, PickerViewProps } from '../Device';

/** Runs in UTC, so the phone's time zone never shifts a wall-clock value. */
function PickerView({ mode, initialValue, onChange, onDismiss }: PickerViewProps) {
  const [date, setDate] = useState(
    () => new Date(mode === 'date' ? `${initialValue}T12:00Z` : `2000-01-01T${initialValue}Z`),
  );
  // Android reopens its dialog whenever a callback changes, so both keep their first identity.
  const [callbacks] = useState(() => ({
    onDismiss,
    onValueChange: (_event: unknown, selectedDate: Date) => {
      const isoString = selectedDate.toISOString();
      setDate(selectedDate);
      onChange(mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16));
    },
  }));
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativePicker
      mode={mode}
      value={date}
      timeZoneName="UTC"
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      {...callbacks}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = { isDialog: Platform.OS === 'android', PickerView };
