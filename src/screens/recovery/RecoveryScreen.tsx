import { RECOVERY_DELAY_HOURS } from '@orilla/contract/recovery';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmailStep from '../../components/auth/EmailStep';
import NewPinStep from '../../components/auth/NewPinStep';
import PhoneStep from '../../components/auth/PhoneStep';
import DiscardGuard from '../../components/DiscardGuard';
import PhotoStep from '../../components/identity/PhotoStep';
import RequestSentStep from '../../components/security/RequestSentStep';
import { useTemporaryPhoto } from '../../hooks/identity/useTemporaryPhoto';
import { useRecoveryCodes } from '../../hooks/recovery/useRecoveryCodes';
import type { ScreenProps } from '../../navigation/types';
import type { RecoveryDraft } from '../../types/RecoveryDraft';
import AccountEmailStep from './AccountEmailStep';
import RecoveryReviewStep from './RecoveryReviewStep';

// The photos come before the codes, whose proofs expire.
const STEPS = [
  'account',
  'passport',
  'selfie',
  'email',
  'phone',
  'pin',
  'review',
  'sent',
] as const;

const EMPTY_DRAFT: RecoveryDraft = {
  accountEmail: '',
  email: '',
  emailProof: '',
  phone: '',
  phoneProof: '',
  newPin: '',
};

export default function RecoveryScreen({
  navigation,
}: ScreenProps<'Recovery'>): ReactElement {
  const { t } = useTranslation('recovery');
  const [stepIndex, setStepIndex] = useState(0);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [passport, setPassport] = useTemporaryPhoto();
  const [selfie, setSelfie] = useTemporaryPhoto();
  const codes = useRecoveryCodes(draft);

  const step = STEPS[stepIndex];
  const stepNumber = stepIndex + 1;
  const onBack =
    stepIndex === 0 ? navigation.goBack : () => setStepIndex(stepIndex - 1);
  const header = {
    title: t('title'),
    progress: stepNumber / STEPS.length,
    onBack,
  };

  function completeStep(changes?: Partial<RecoveryDraft>): void {
    setDraft({ ...draft, ...changes });
    setStepIndex(stepIndex + 1);
  }

  return (
    <>
      {step === 'account' && (
        <AccountEmailStep
          header={header}
          initialEmail={draft.accountEmail}
          onSubmit={accountEmail => completeStep({ accountEmail })}
        />
      )}
      {(step === 'passport' || step === 'selfie') && (
        <PhotoStep
          key={step}
          kind={step}
          position={{ stepNumber, stepCount: STEPS.length, onBack }}
          photo={step === 'passport' ? passport : selfie}
          onChange={step === 'passport' ? setPassport : setSelfie}
          onContinue={() => completeStep()}
        />
      )}
      {step === 'email' && (
        <EmailStep
          header={header}
          title={t('email.title')}
          message={t('email.message')}
          initialEmail={draft.email || draft.accountEmail}
          delivery={codes.emailDelivery}
          onVerify={codes.verifyEmailCode}
          onVerified={completeStep}
        />
      )}
      {step === 'phone' && (
        <PhoneStep
          header={header}
          title={t('phone.title')}
          message={t('phone.message')}
          delivery={codes.phoneDelivery}
          onVerify={codes.verifyPhoneCode}
          onVerified={completeStep}
        />
      )}
      {step === 'pin' && (
        <NewPinStep
          header={header}
          onChosen={newPin => completeStep({ newPin })}
        />
      )}
      {step === 'review' && passport && selfie && (
        <RecoveryReviewStep
          header={header}
          draft={draft}
          photos={{ passport, selfie }}
          onVerifyAgain={() => setStepIndex(STEPS.indexOf('email'))}
          onSubmitted={() => completeStep()}
        />
      )}
      {step === 'sent' && (
        <RequestSentStep
          title={t('sent.title')}
          message={t('sent.message', {
            email: draft.email,
            hours: RECOVERY_DELAY_HOURS,
          })}
        />
      )}
      <DiscardGuard isDirty={passport !== null && step !== 'sent'} />
    </>
  );
}
