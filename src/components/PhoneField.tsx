import { getCallingCode } from '@orilla/contract/countries';
import { parsePhone } from '@orilla/contract/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountryOptions } from '../hooks/useCountryOptions';
import { useTheme } from '../theme';
import Icon from './Icon';
import SelectSheet from './SelectSheet';
import Text from './Text';
import TextField, { type TextFieldProps } from './TextField';
import Touchable from './Touchable';

export interface PhoneFieldProps extends TextFieldProps {
  /** The country whose calling code applies to a number typed without one. */
  country: string;
  suggestedCountries?: readonly string[];
  onChangeCountry(country: string): void;
  onChangeText(text: string): void;
}

export default function PhoneField({
  country,
  suggestedCountries,
  onChangeCountry,
  onChangeText,
  ...fieldProps
}: PhoneFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useCountryOptions(suggestedCountries).map(option => ({
    ...option,
    description: getCallingCode(option.value),
  }));
  const callingCode = getCallingCode(country);

  /** Moves the calling code of a complete international number to the country button. */
  function handleChangeText(text: string): void {
    const phone = parsePhone(text);
    if (phone) {
      onChangeCountry(phone.country);
      onChangeText(phone.e164.replace(getCallingCode(phone.country), ''));
    } else {
      onChangeText(text);
    }
  }

  return (
    <>
      <TextField
        keyboardType="phone-pad"
        autoComplete="tel"
        onChangeText={handleChangeText}
        left={
          <Touchable
            aria-label={`${t('phone.callingCode')}, ${callingCode}`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.callingCode}
          >
            <Text variant="button">{callingCode}</Text>
            <Icon name="chevron-down" size={20} color={colors.muted} />
          </Touchable>
        }
        {...fieldProps}
      />
      <SelectSheet
        visible={isSheetOpen}
        title={t('phone.callingCode')}
        options={options}
        value={country}
        onSelect={onChangeCountry}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  callingCode: { flexDirection: 'row', alignItems: 'center' },
});
