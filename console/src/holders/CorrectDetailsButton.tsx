import { COUNTRY_CODES } from '@orilla/contract/countries';
import { getCountryName } from '@orilla/contract/countryNames';
import {
  personalDetailsSchema,
  type PersonalDetails,
  type Profile,
} from '@orilla/contract/profile';
import { holderRoutes } from '@orilla/contract/staff/holders';
import type { ReactElement } from 'react';
import { AutocompleteInput, DateInput, TextInput } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import ActionButton from '../components/ActionButton';
import { createRequiredValidator, createValidator } from '../validation';

const COUNTRY_CHOICES = COUNTRY_CODES.map(id => ({
  id,
  name: getCountryName(id, 'en'),
})).sort((first, second) => first.name.localeCompare(second.name));

const { shape } = personalDetailsSchema;
const validateName = createValidator(shape.fullName, 'Enter the full name');
const validateBirthDate = createValidator(
  shape.birthDate,
  'Enter the date of birth',
);

interface CorrectDetailsButtonProps {
  profile: Profile;
}

export default function CorrectDetailsButton({
  profile: {
    id,
    kycStatus,
    fullName,
    birthDate,
    residenceCountry,
    homeCountry,
  },
}: CorrectDetailsButtonProps): ReactElement {
  const isVerified = kycStatus === 'approved';

  return (
    <ActionButton<PersonalDetails>
      label="Edit details"
      confirmLabel="Save details"
      variant="secondary"
      title="Edit personal details"
      description={
        isVerified
          ? 'A verified name and date of birth can’t change. The holder is told by e-mail.'
          : 'Correct mistakes only, never to another person’s details. The holder is told by e-mail.'
      }
      successMessage="Details saved"
      defaultValues={{ fullName, birthDate, residenceCountry, homeCountry }}
      onSubmit={body =>
        sendRequest(holderRoutes.correctDetails, { params: { id }, body })
      }
    >
      <TextInput
        source="fullName"
        label="Full name"
        readOnly={isVerified}
        validate={[createRequiredValidator('Enter their name'), validateName]}
      />
      <DateInput
        source="birthDate"
        size="medium"
        label="Date of birth"
        readOnly={isVerified}
        validate={[
          createRequiredValidator('Enter their date of birth'),
          validateBirthDate,
        ]}
      />
      <AutocompleteInput
        source="residenceCountry"
        label="Lives in"
        choices={COUNTRY_CHOICES}
        validate={createRequiredValidator('Choose a country')}
      />
      <AutocompleteInput
        source="homeCountry"
        label="Home country"
        choices={COUNTRY_CHOICES}
        validate={createRequiredValidator('Choose a country')}
      />
    </ActionButton>
  );
}
