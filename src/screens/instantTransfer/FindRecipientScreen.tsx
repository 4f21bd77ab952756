import { zodResolver } from '@hookform/resolvers/zod';
import { instantTransferRoutes } from '@orilla/contract/instantTransfers';
import {
  usernameBodySchema,
  usernameRoutes,
  type Recipient,
} from '@orilla/contract/usernames';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import UsernameField from '../../components/UsernameField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/types';
import RecipientRow from './RecipientRow';

export default function FindRecipientScreen({
  navigation,
  route,
}: ScreenProps<'FindRecipient'>): ReactElement {
  const { t } = useTranslation(['getPaid', 'common']);
  const recentRecipients =
    useApiQuery(
      instantTransferRoutes.listRecentRecipients,
      {},
      { staleTime: 0 },
    ).data?.items ?? [];
  const form = useForm({
    resolver: zodResolver(usernameBodySchema),
    defaultValues: { username: '' },
  });
  const lookup = useApiMutation(usernameRoutes.lookUpRecipient, {
    onError: error =>
      form.setError('username', {
        type: 'server',
        message: getErrorMessage(error),
      }),
  });
  const submitUsername = form.handleSubmit(body =>
    lookup.mutate({ body }, { onSuccess: selectRecipient }),
  );

  function selectRecipient(recipient: Recipient): void {
    navigation.navigate('InstantAmount', { ...route.params, recipient });
  }

  return (
    <Screen
      title={t('transfer.title')}
      footer={
        <Button
          label={t('common:continue')}
          loading={lookup.isPending}
          onPress={submitUsername}
        />
      }
    >
      <UsernameField
        control={form.control}
        label={t('transfer.username')}
        hint={t('transfer.usernameHint')}
        onSubmit={submitUsername}
      />
      {recentRecipients.length > 0 && (
        <>
          <SectionHeader title={t('transfer.recent')} />
          <ListGroup>
            {recentRecipients.map(recipient => (
              <RecipientRow
                key={recipient.id}
                recipient={recipient}
                onPress={() => selectRecipient(recipient)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
