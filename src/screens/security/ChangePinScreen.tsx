import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DigitEntry from '../../components/auth/DigitEntry';
import FormStep from '../../components/auth/FormStep';
import NewPinStep from '../../components/auth/NewPinStep';
import { useChangePin } from '../../hooks/security/useChangePin';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';

export default function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation('security');
  const { verifyPin, changePin } = useChangePin();
  const [currentPin, setCurrentPin] = useState('');
  const header = { title: t('changePin.action') };

  async function submitCurrentPin(pin: string): Promise<void> {
    await verifyPin(pin);
    setCurrentPin(pin);
  }

  async function submitNewPin(newPin: string): Promise<void> {
    await changePin(currentPin, newPin);
    showToast({ title: t('changePin.done') });
    navigation.goBack();
  }

  if (currentPin) {
    return <NewPinStep header={header} onChosen={submitNewPin} />;
  }
  return (
    <FormStep
      header={header}
      title={t('changePin.title')}
      message={t('changePin.message')}
    >
      <DigitEntry variant="pin" onSubmit={submitCurrentPin} />
    </FormStep>
  );
}
