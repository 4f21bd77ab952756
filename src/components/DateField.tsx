import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useDateFormat } from '../hooks/useDateFormat';
import PickerField, { type PickerFieldProps } from './PickerField';

/** Every date is a calendar date, `YYYY-MM-DD`. */
interface DateFieldProps extends Omit<
  PickerFieldProps,
  'valueLabel' | 'onPress'
> {
  value: string | null | undefined;
  onChange(date: string): void;
  /** Where the picker opens while `value` is empty; defaults to today. */
  initialDate?: string;
  minimumDate?: string;
  maximumDate?: string;
}

export default function DateField({
  value,
  onChange,
  initialDate = format(new Date(), 'yyyy-MM-dd'),
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const { formatCalendarDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        icon="calendar-blank-outline"
        {...fieldProps}
        valueLabel={value ? formatCalendarDate(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          label={fieldProps.label}
          value={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
