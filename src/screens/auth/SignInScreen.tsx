import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CodeSheet from '../../components/auth/CodeSheet';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormCard from '../../components/auth/FormCard';
import FormHeading from '../../components/auth/FormHeading';
import SendCodeButton from '../../components/auth/SendCodeButton';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import TextField from '../../components/TextField';
import { useEmailForm } from '../../hooks/auth/useEmailForm';
import { useSignIn } from '../../hooks/auth/useSignIn';
import type { ScreenProps } from '../../navigation/types';
import AuthLayout from './AuthLayout';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'recovery']);
  const { delivery, verifyCode } = useSignIn();
  const { fieldProps, submitForm } = useEmailForm(delivery.sendCode);

  return (
    <AuthLayout
      headerLeft={
        <IconButton
          icon="arrow-left"
          label={t('common:back')}
          onPress={navigation.goBack}
        />
      }
      footer={
        <SendCodeButton loading={delivery.isSending} onPress={submitForm} />
      }
    >
      <Logo size={56} />
      <FormHeading title={t('signIn.title')} message={t('signIn.message')} />
      <ConnectionNotice error={delivery.error} />
      <FormCard>
        <TextField {...fieldProps} hint={t('signIn.emailHint')} />
      </FormCard>
      <Button
        variant="text"
        label={t('recovery:action')}
        onPress={() => navigation.navigate('Recovery')}
      />
      <CodeSheet
        delivery={delivery}
        title={t('signIn.codeTitle')}
        getMessage={recipient => t('code.sentTo', { recipient })}
        onVerify={verifyCode}
      />
    </AuthLayout>
  );
}
