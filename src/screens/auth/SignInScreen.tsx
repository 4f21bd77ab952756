import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@orilla/contract/auth';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import CodeSheet from '../../components/auth/CodeSheet';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FormCard from '../../components/auth/FormCard';
import FormHeading from '../../components/auth/FormHeading';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import TextField from '../../components/TextField';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import AuthLayout from './AuthLayout';

const formSchema = z.object({ email: emailSchema });

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isOnline = useIsOnline();
  const { delivery, verifyCode } = useSignIn();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => delivery.sendCode(email));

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
        <Button
          label={t('code.send')}
          loading={delivery.isSending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <Logo size={56} />
      <FormHeading title={t('signIn.title')} message={t('signIn.message')} />
      <ConnectionNotice error={delivery.error} />
      <FormCard>
        <TextField
          ref={field.ref}
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={t('signIn.emailHint')}
          error={fieldState.error && t('signIn.emailInvalid')}
          icon="email-outline"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </FormCard>
      <CodeSheet
        delivery={delivery}
        title={t('signIn.codeTitle')}
        getMessage={recipient => t('code.sentTo', { recipient })}
        onVerify={verifyCode}
      />
    </AuthLayout>
  );
}
