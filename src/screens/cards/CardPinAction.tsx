import { cardRoutes } from '@orilla/contract/cards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useApi } from '../../contexts/ApiContext';
import { useCardSecret } from '../../hooks/cards/useCardSecret';
import { spacing } from '../../theme';
import SecretAction from './SecretAction';

interface CardPinActionProps {
  cardId: string;
}

export default function CardPinAction({
  cardId,
}: CardPinActionProps): ReactElement {
  const { t } = useTranslation('cards');
  const api = useApi();
  const cardSecret = useCardSecret(
    confirmation =>
      api.request(cardRoutes.revealPin, {
        params: { id: cardId },
        body: { confirmation },
      }),
    t('pin.confirm'),
  );
  const pin = cardSecret.reveal?.secret.pin ?? '····';

  return (
    <SecretAction
      icon="dialpad"
      label={t('pin.action')}
      title={t('pin.title')}
      cardSecret={cardSecret}
    >
      <Card style={styles.card}>
        {/* With spaces, a screen reader says each digit. */}
        <Text variant="display" align="center" style={styles.pin}>
          {[...pin].join(' ')}
        </Text>
        <Text color="muted" align="center">
          {t('pin.message')}
        </Text>
      </Card>
    </SecretAction>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  pin: { letterSpacing: 4 },
});
