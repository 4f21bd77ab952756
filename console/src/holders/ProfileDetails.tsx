import { getCountryName } from '@orilla/contract/countryNames';
import { formatPhone } from '@orilla/contract/phone';
import type { Profile } from '@orilla/contract/profile';
import type { ReactElement } from 'react';
import ColumnGrid from '../components/ColumnGrid';
import Detail from '../components/Detail';
import { formatCalendarDate, formatDateTime, LANGUAGE_NAMES } from '../format';

interface ProfileDetailsProps {
  profile: Profile;
}

export default function ProfileDetails({
  profile,
}: ProfileDetailsProps): ReactElement {
  return (
    <ColumnGrid>
      <Detail label="E-mail">{profile.email}</Detail>
      <Detail label="Phone">{formatPhone(profile.phone)}</Detail>
      <Detail label="Date of birth">
        {formatCalendarDate(profile.birthDate)}
      </Detail>
      <Detail label="Language">{LANGUAGE_NAMES[profile.locale]}</Detail>
      <Detail label="Lives in">
        {getCountryName(profile.residenceCountry, 'en')}
      </Detail>
      <Detail label="Home country">
        {getCountryName(profile.homeCountry, 'en')}
      </Detail>
      <Detail label="Joined">{formatDateTime(profile.createdAt)}</Detail>
      <Detail label="Holder id">{profile.id}</Detail>
    </ColumnGrid>
  );
}
