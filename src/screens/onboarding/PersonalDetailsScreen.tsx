import { zodResolver } from '@hookform/resolvers/zod';
import { isAdult, personalDetailsSchema } from '@orilla/contract/profile';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import SignOutSheet from '../../components/auth/SignOutSheet';
import Button from '../../components/Button';
import type { ScreenProps } from '../../navigation/types';
import OnboardingStep from './OnboardingStep';
import PersonalDetailsFields from './PersonalDetailsFields';

const formSchema = personalDetailsSchema.extend({
  birthDate: personalDetailsSchema.shape.birthDate.refine(
    birthDate => isAdult(birthDate, new Date()),
    'underage',
  ),
});

export default function PersonalDetailsScreen({
  navigation,
}: ScreenProps<'PersonalDetails'>): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      fullName: '',
      birthDate: '',
      residenceCountry: '',
      homeCountry: '',
    },
  });
  const submitForm = handleSubmit(details =>
    navigation.navigate('VerifyPhone', { details }),
  );

  return (
    <OnboardingStep
      step={1}
      title={t('details.title')}
      message={t('details.message')}
      onBack={() => setIsSignOutOpen(true)}
      footer={<Button label={t('common:continue')} onPress={submitForm} />}
    >
      <PersonalDetailsFields control={control} />
      <SignOutSheet
        visible={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </OnboardingStep>
  );
}
