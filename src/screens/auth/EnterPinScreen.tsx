import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeSheet from '../../components/auth/CodeSheet';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import DigitEntry from '../../components/auth/DigitEntry';
import SignInCompletion from '../../components/auth/SignInCompletion';
import Notice from '../../components/Notice';
import { usePinProof } from '../../hooks/auth/usePinProof';
import type { ScreenProps } from '../../navigation/types';
import PinScreenLayout from './PinScreenLayout';

export default function EnterPinScreen({
  navigation,
}: ScreenProps<'EnterPin'>): ReactElement {
  const { t } = useTranslation(['auth', 'recovery']);
  const proof = usePinProof();

  return (
    <PinScreenLayout
      title={t('enterPin.title')}
      message={t('enterPin.message')}
      notice={
        proof.isAccountLocked ? (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t('enterPin.accountLocked')}
            action={{
              label: t('recovery:action'),
              onPress: () => navigation.navigate('Recovery'),
            }}
          />
        ) : (
          <ConnectionNotice error={proof.smsDelivery.error} />
        )
      }
    >
      <DigitEntry
        key={proof.smsVerificationCount}
        variant="pin"
        onSubmit={proof.submitPin}
      />
      <CodeSheet
        delivery={proof.smsDelivery}
        title={t('code.smsTitle')}
        getMessage={() => t('enterPin.smsMessage')}
        onVerify={proof.verifySmsCode}
      />
      <SignInCompletion acceptedPin={proof.acceptedPin} />
    </PinScreenLayout>
  );
}
