import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import type { DatePickerProps } from '../DeviceServices';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** Converts calendar dates to the local instants that the native pickers take. */
export function parsePickerDates({
  value,
  minimumDate,
  maximumDate,
}: Pick<DatePickerProps, keyof PickerDates>): PickerDates {
  return {
    // Noon keeps the day even if Hermes and the OS disagree on a historical UTC offset.
    value: setHours(parseISO(value), 12),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

export function formatPickerDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
