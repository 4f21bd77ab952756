import { depositRoutes } from '@orilla/contract/deposits';
import type { RouteInput } from '@orilla/contract/route';
import { useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../useApiMutation';

type CheckoutRequest = RouteInput<typeof depositRoutes.createCheckout>['body'];
export type CheckoutCurrency = CheckoutRequest['currency'];

interface CheckoutState {
  openCheckout(request: CheckoutRequest): void;
  isOpening: boolean;
  error: Error | null;
}

/** Creating a checkout moves no money, so a lost reply needs no `useMoneyRequest` recovery. */
export function useCheckout(): CheckoutState {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useApiMutation(
    depositRoutes.createCheckout,
  );

  function openCheckout(body: CheckoutRequest): void {
    mutate(
      { body, idempotencyKey: createUuid() },
      { onSuccess: checkout => navigation.navigate('Checkout', { checkout }) },
    );
  }

  return { openCheckout, isOpening: isPending, error };
}
