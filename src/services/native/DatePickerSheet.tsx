import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useTheme } from '../../theme';
import type { DatePickerProps } from '../DeviceServices';
import { formatPickerDate, parsePickerDates } from './pickerDates';

/** iOS has no date dialog, so its wheel is shown in a sheet. */
export default function DatePickerSheet(props: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation('common');
  const { isDark } = useTheme();
  const { value, minimumDate, maximumDate } = parsePickerDates(props);
  const [selectedDate, setSelectedDate] = useState(value);
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>(
    'open',
  );

  // Reporting unmounts the sheet, so it waits for the closing animation.
  function reportResult(): void {
    if (status === 'confirmed') {
      props.onConfirm(formatPickerDate(selectedDate));
    } else {
      props.onCancel();
    }
  }

  return (
    <Sheet
      visible={status === 'open'}
      title={props.label}
      footer={
        <Button label={t('done')} onPress={() => setStatus('confirmed')} />
      }
      onClose={() => setStatus('cancelled')}
      onHidden={reportResult}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={i18n.language}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
