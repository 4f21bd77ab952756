import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../../src/services/DeviceServices';
import SystemDialog from './SystemDialog';

export default function DatePicker({
  value,
  minimumDate,
  maximumDate,
  label,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);

  return (
    <SystemDialog
      title={label}
      confirmLabel="OK"
      cancelLabel="Cancel"
      onConfirm={() => onConfirm(date)}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label={label}
        required
        min={minimumDate}
        max={maximumDate}
        value={date}
        onChange={event => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
