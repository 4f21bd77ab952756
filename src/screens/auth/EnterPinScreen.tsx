import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CodeSheet from '../../components/auth/CodeSheet';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import DigitEntry from '../../components/auth/DigitEntry';
import FormHeading from '../../components/auth/FormHeading';
import SignInCompletion from '../../components/auth/SignInCompletion';
import SignOutSheet from '../../components/auth/SignOutSheet';
import Logo from '../../components/Logo';
import Screen from '../../components/Screen';
import TextLink from '../../components/TextLink';
import { usePinProof } from '../../hooks/auth/usePinProof';

export default function EnterPinScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const proof = usePinProof();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen variant="plain">
      <View style={styles.header}>
        <Logo size={36} showWordmark />
        <TextLink
          label={t('signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </View>
      <ConnectionNotice error={proof.smsDelivery.error} />
      <View style={styles.heading}>
        <FormHeading
          align="center"
          title={t('enterPin.title')}
          message={t('enterPin.message')}
        />
      </View>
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
      <SignOutSheet
        visible={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
      <SignInCompletion acceptedPin={proof.acceptedPin} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  heading: { flexGrow: 1, justifyContent: 'flex-end' },
});
