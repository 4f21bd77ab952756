import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DatePickerProps } from '../DeviceServices';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/**
 * Android's date dialog. It is opened imperatively because the library's
 * component resets the selection whenever a callback prop changes.
 */
export default function DatePickerDialog(props: DatePickerProps): null {
  const [dates] = useState(() => parsePickerDates(props));
  const confirmDate = useEffectEvent(props.onConfirm);
  const cancelPicker = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dates,
      mode: 'date',
      onValueChange: (_event, date) => confirmDate(formatPickerDate(date)),
      onDismiss: () => cancelPicker(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [dates]);

  return null;
}
