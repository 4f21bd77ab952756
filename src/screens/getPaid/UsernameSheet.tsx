import { zodResolver } from '@hookform/resolvers/zod';
import {
  USERNAME_RESERVATION_DAYS,
  usernameBodySchema,
  usernameRoutes,
} from '@orilla/contract/usernames';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import UsernameField from '../../components/UsernameField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface UsernameSheetProps {
  visible: boolean;
  username: string | null;
  onClose(): void;
}

export default function UsernameSheet({
  visible,
  username,
  onClose,
}: UsernameSheetProps): ReactElement {
  const { t } = useTranslation('getPaid');
  const form = useForm({
    resolver: zodResolver(usernameBodySchema),
    values: { username: username ?? '' },
  });
  const mutationOptions = {
    invalidates: [usernameRoutes.getUsername.path],
    onSuccess: onClose,
    onError: (error: Error) =>
      form.setError('username', {
        type: 'server',
        message: getErrorMessage(error),
      }),
  };
  const save = useApiMutation(usernameRoutes.setUsername, mutationOptions);
  const release = useApiMutation(
    usernameRoutes.releaseUsername,
    mutationOptions,
  );
  const submitUsername = form.handleSubmit(body => save.mutate({ body }));

  return (
    <Sheet
      visible={visible}
      title={t(username ? 'username.change' : 'username.choose')}
      onClose={onClose}
      onHidden={() => form.reset()}
      footer={
        <>
          <Button
            label={t('save')}
            loading={save.isPending}
            onPress={submitUsername}
          />
          {username !== null && (
            <Button
              variant="text"
              label={t('username.release')}
              loading={release.isPending}
              onPress={() => release.mutate({})}
            />
          )}
        </>
      }
    >
      <UsernameField
        control={form.control}
        label={t('username.label')}
        hint={t('username.visibility')}
        onSubmit={submitUsername}
      />
      {username !== null && (
        <Text variant="caption" color="muted">
          {t('username.reservation', {
            username,
            days: USERNAME_RESERVATION_DAYS,
          })}
        </Text>
      )}
    </Sheet>
  );
}
