import { cardRoutes, type Card } from '@orilla/contract/cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Notice from '../../components/Notice';
import { useApi } from '../../contexts/ApiContext';
import { useCardMutation } from '../../hooks/cards/useCardMutation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import CardDetailsAction from './CardDetailsAction';
import CardPinAction from './CardPinAction';

interface CardActionsProps {
  card: Card;
}

export default function CardActions({ card }: CardActionsProps): ReactElement {
  const { t } = useTranslation('cards');
  const { navigate } = useNavigation();
  const api = useApi();
  const runConfirmed = useConfirmation();
  const isOnline = useIsOnline();
  const params = { id: card.id };
  const isFrozen = card.status === 'frozen';
  const freezeToggle = useCardMutation(() =>
    isFrozen
      ? runConfirmed(
          confirmation =>
            api.request(cardRoutes.unfreezeCard, {
              params,
              body: { confirmation },
            }),
          {
            title: t('actions.confirmUnfreeze'),
          },
        )
      : api.request(cardRoutes.freezeCard, { params }),
  );

  return (
    <>
      <View style={styles.row}>
        <ActionButton
          icon={isFrozen ? 'snowflake-off' : 'snowflake'}
          variant={isFrozen ? 'accent' : 'filled'}
          label={t(isFrozen ? 'actions.unfreeze' : 'actions.freeze')}
          disabled={!isOnline || card.isBlocked || freezeToggle.isPending}
          onPress={freezeToggle.mutate}
        />
        <CardDetailsAction card={card} />
        <CardPinAction cardId={card.id} />
        <ActionButton
          icon="tune-variant"
          label={t('limits.title')}
          onPress={() => navigate('CardLimits', { cardId: card.id })}
        />
      </View>
      {freezeToggle.error && (
        <Notice tone="error" message={getErrorMessage(freezeToggle.error)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
