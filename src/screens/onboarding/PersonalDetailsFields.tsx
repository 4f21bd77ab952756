import {
  personalDetailsSchema,
  type PersonalDetails,
} from '@orilla/contract/profile';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getCountry } from 'react-native-localize';
import FormCard from '../../components/auth/FormCard';
import DateField from '../../components/DateField';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { useCountryOptions } from '../../hooks/useCountryOptions';

const SUGGESTED_HOME_COUNTRIES = ['AR', 'PE'];
const INITIAL_PICKER_DATE = '1995-01-01';

interface PersonalDetailsFieldsProps {
  control: Control<PersonalDetails>;
}

export default function PersonalDetailsFields({
  control,
}: PersonalDetailsFieldsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'errors']);
  const residenceOptions = useCountryOptions([getCountry()]);
  const homeOptions = useCountryOptions(SUGGESTED_HOME_COUNTRIES);
  const fullName = useController({ control, name: 'fullName' });
  const birthDate = useController({ control, name: 'birthDate' });
  const residence = useController({ control, name: 'residenceCountry' });
  const home = useController({ control, name: 'homeCountry' });
  const birthDateErrorKey =
    birthDate.fieldState.error?.message === 'underage'
      ? 'errors:codes.underage'
      : 'details.birthDateInvalid';

  return (
    <FormCard>
      <TextField
        ref={fullName.field.ref}
        label={t('details.fullName')}
        placeholder={t('details.fullNamePlaceholder')}
        error={fullName.fieldState.error && t('details.fullNameInvalid')}
        icon="account-outline"
        value={fullName.field.value}
        onChangeText={fullName.field.onChange}
        maxLength={personalDetailsSchema.shape.fullName.maxLength ?? undefined}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateField
        label={t('details.birthDate')}
        placeholder={t('details.birthDatePlaceholder')}
        error={birthDate.fieldState.error && t(birthDateErrorKey)}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        initialDate={INITIAL_PICKER_DATE}
        maximumDate={format(new Date(), 'yyyy-MM-dd')}
      />
      <SelectField
        label={t('details.residenceCountry')}
        placeholder={t('details.residenceCountryPlaceholder')}
        error={residence.fieldState.error && t('details.countryInvalid')}
        icon="map-marker-outline"
        options={residenceOptions}
        value={residence.field.value}
        onChange={residence.field.onChange}
      />
      <SelectField
        label={t('details.homeCountry')}
        placeholder={t('details.homeCountryPlaceholder')}
        error={home.fieldState.error && t('details.countryInvalid')}
        icon="home-heart"
        options={homeOptions}
        value={home.field.value}
        onChange={home.field.onChange}
      />
    </FormCard>
  );
}
