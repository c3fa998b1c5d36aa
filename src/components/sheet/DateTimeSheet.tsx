import { noop } from 'es-toolkit/function/noop';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Sheet } from './Sheet';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** The platform's picker: a dialog on Android, and inside a sheet on iOS. */
export function DateTimeSheet({ title, onSelect, onClose, ...pickerProps }: DateTimeSheetProps) {
  const { isDialog, PickerView } = useDevice().dateTimePicker;
  const [value, setValue] = useState(pickerProps.initialValue);

  const confirmValue = (confirmedValue: string) => {
    onClose();
    onSelect(confirmedValue);
  };

  if (isDialog) return <PickerView {...pickerProps} onChange={confirmValue} onDismiss={onClose} />;
  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={() => confirmValue(value)} />}
      onClose={onClose}
    >
      <Column isCentered>
        <PickerView {...pickerProps} onChange={setValue} onDismiss={noop} />
      </Column>
    </Sheet>
  );
}
