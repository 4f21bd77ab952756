import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MONEY_REQUEST_MUTATION_KEY } from '../../hooks/moneyRequest/useMoneyRequest';
import { useIsOnline } from '../../hooks/useIsOnline';
import { readPendingKey } from '../../services/pendingRequestStorage';

/**
 * Opens `RequestStatus` for a request whose outcome the holder has not seen: after
 * a restart, a change of connection, or leaving a form before its reply arrived.
 */
export default function PendingRequestMonitor(): null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isSubmitting =
    useIsMutating({ mutationKey: MONEY_REQUEST_MUTATION_KEY }) > 0;

  useEffect(() => {
    if (isSubmitting) {
      return;
    }
    let isCurrent = true;
    void readPendingKey().then(idempotencyKey => {
      if (isCurrent && idempotencyKey !== null) {
        navigation.navigate('RequestStatus', { idempotencyKey });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [navigation, isOnline, isSubmitting]);

  return null;
}
