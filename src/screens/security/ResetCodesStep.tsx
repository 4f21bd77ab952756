import type { CodeChannel } from '@orilla/contract/auth';
import { PIN_RESET_DELAY_HOURS } from '@orilla/contract/pinReset';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeSheet from '../../components/auth/CodeSheet';
import FormStep from '../../components/auth/FormStep';
import SendCodeButton from '../../components/auth/SendCodeButton';
import Notice from '../../components/Notice';
import Timeline from '../../components/Timeline';
import type { PinReset } from '../../hooks/security/usePinReset';

interface ResetCodesStepProps {
  reset: PinReset;
  channel: CodeChannel;
}

export default function ResetCodesStep({
  reset,
  channel,
}: ResetCodesStepProps): ReactElement {
  const { t } = useTranslation(['security', 'auth', 'recovery']);
  const navigation = useNavigation();
  const isMail = channel === 'mail';

  return (
    <FormStep
      header={{ title: t('reset.header') }}
      title={t('reset.title')}
      message={t('reset.message', { hours: PIN_RESET_DELAY_HOURS })}
      error={reset.error}
      footer={
        <SendCodeButton
          label={t(`reset.${channel}.send`)}
          loading={reset.delivery.isSending}
          onPress={() => reset.delivery.sendCode(channel)}
        />
      }
    >
      <Timeline
        steps={[
          { title: t('reset.mail.step'), status: isMail ? 'current' : 'done' },
          {
            title: t('reset.sms.step'),
            status: isMail ? 'upcoming' : 'current',
          },
          { title: t('auth:newPin.choose'), status: 'upcoming' },
        ]}
      />
      <Notice
        message={t('reset.noCodes')}
        action={{
          label: t('recovery:action'),
          onPress: () => navigation.navigate('Recovery'),
        }}
      />
      <CodeSheet
        delivery={reset.delivery}
        title={t(isMail ? 'auth:signIn.codeTitle' : 'auth:code.smsTitle')}
        getMessage={() => t(`reset.${channel}.sent`)}
        onVerify={reset.verifyCode}
        onVerified={reset.saveProof}
      />
    </FormStep>
  );
}
