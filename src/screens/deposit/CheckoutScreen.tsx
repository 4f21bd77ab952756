import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useDevice } from '../../contexts/DeviceContext';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/showToast';

const PAID_RESULT_PATTERN = /[?&]result=paid\b/;

export default function CheckoutScreen({
  navigation,
  route,
}: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation(['deposit', 'common']);
  const { CheckoutView } = useDevice();
  const [status, setStatus] = useState<'open' | 'paid' | 'loadFailed'>('open');

  function handleReturn(url: string): void {
    if (PAID_RESULT_PATTERN.test(url)) {
      setStatus('paid');
    } else {
      showToast({ tone: 'info', title: t('checkout.cancelled') });
      navigation.goBack();
    }
  }

  if (status === 'paid') {
    return (
      <Screen
        variant="plain"
        footer={
          <Button label={t('common:done')} onPress={navigation.popToTop} />
        }
      >
        <EmptyState
          icon="check"
          tone="success"
          title={t('checkout.paid.title')}
          message={t('checkout.paid.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('checkout.title')}
      scrollable={false}
      contentStyle={styles.content}
    >
      {status === 'open' ? (
        <CheckoutView
          {...route.params.checkout}
          onReturn={handleReturn}
          onError={() => setStatus('loadFailed')}
        />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t('checkout.loadFailed.title')}
          message={t('checkout.loadFailed.message')}
          action={{
            label: t('common:retry'),
            onPress: () => setStatus('open'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
});
