import NativePicker from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { nativeDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: jest.fn() }));

it.each([
  ['date', '2026-01-01'],
  ['time', '23:30'],
])('returns an unchanged %s as the same wall-clock value', (mode, value) => {
  const onChange = jest.fn();
  render(<nativeDateTimePicker.PickerView mode={mode} initialValue={value} onChange={onChange} />);
  const [pickerProps] = NativePicker.mock.lastCall;
  act(() => pickerProps.onValueChange({}, pickerProps.value));
  expect(pickerProps.timeZoneName).toBe('UTC');
  expect(onChange).toHaveBeenCalledWith(value);
});
