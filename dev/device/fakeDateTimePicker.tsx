import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { DateTimePicker, PickerViewProps } from '../../src/device/Device';

function FakePickerView({ mode, initialValue, onChange }: PickerViewProps) {
  const inputRef = useRef<TextInput>(null);
  // In the preview the ref is an HTML input, and its type brings up the browser's own picker.
  useEffect(() => void Object.assign(inputRef.current ?? {}, { type: mode }), [mode]);
  return (
    <TextInput
      ref={inputRef}
      aria-label="Picker value"
      defaultValue={initialValue}
      onChangeText={(value) => value && onChange(value)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 16,
    borderRadius: 14,
    backgroundColor: '#f1f1f5',
    fontFamily: 'Inter_600SemiBold',
    fontSize: 22,
  },
});

export const fakeDateTimePicker: DateTimePicker = { isDialog: false, PickerView: FakePickerView };
