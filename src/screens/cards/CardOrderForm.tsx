import { zodResolver } from '@hookform/resolvers/zod';
import type { Confirmation } from '@orilla/contract/auth';
import {
  deliveryAddressSchema,
  type Card,
  type DeliveryAddress,
} from '@orilla/contract/cards';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { useCardMutation } from '../../hooks/cards/useCardMutation';
import { useOpenCard } from '../../hooks/cards/useOpenCard';
import { useConfirmation } from '../../hooks/useConfirmation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import DeliveryAddressFields from './DeliveryAddressFields';

interface OrderRequest {
  body: { deliveryAddress: DeliveryAddress; confirmation: Confirmation };
  idempotencyKey: string;
}

interface CardOrderFormProps {
  title: string;
  submitLabel: string;
  initialAddress: DeliveryAddress;
  sendOrder(request: OrderRequest): Promise<Card>;
  /** Shown above the address. */
  children: ReactNode;
}

export default function CardOrderForm({
  title,
  submitLabel,
  initialAddress,
  sendOrder,
  children,
}: CardOrderFormProps): ReactElement {
  const { t } = useTranslation('cards');
  const runConfirmed = useConfirmation();
  const openCard = useOpenCard();
  // A retry after a lost response returns the card that was ordered.
  const [idempotencyKey] = useState(() => createUuid());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(deliveryAddressSchema),
    defaultValues: initialAddress,
  });
  const order = useCardMutation((deliveryAddress: DeliveryAddress) =>
    runConfirmed(
      confirmation =>
        sendOrder({ body: { deliveryAddress, confirmation }, idempotencyKey }),
      { title: t('order.confirm') },
    ),
  );
  const submitForm = handleSubmit(address =>
    order.mutate(address, { onSuccess: card => card && openCard(card.id) }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {order.error && (
            <Notice tone="error" message={getErrorMessage(order.error)} />
          )}
          <Button
            label={submitLabel}
            loading={order.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <SectionHeader title={t('address.title')} />
      <DeliveryAddressFields control={control} />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
