import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNotice from '../../components/auth/ConnectionNotice';
import FreezeCardsRow from '../../components/cards/FreezeCardsRow';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useIsAppLocked } from '../../hooks/auth/useIsAppLocked';
import type { ScreenProps } from '../../navigation/types';

export default function AccessHelpScreen({
  navigation,
}: ScreenProps<'AccessHelp'>): ReactElement {
  const { t } = useTranslation(['auth', 'recovery', 'security']);
  const isAppLocked = useIsAppLocked();

  function openSupport(): void {
    if (isAppLocked) {
      navigation.navigate('NewTicket', { topic: 'account' });
    } else {
      navigation.navigate('Help');
    }
  }

  return (
    <Screen title={t('help.title')}>
      <ConnectionNotice />
      <ListGroup>
        <ListRow
          icon="lock-reset"
          title={t('security:reset.action')}
          subtitle={t('security:reset.summary')}
          onPress={() => navigation.navigate('ResetPin')}
        />
        <ListRow
          icon="passport"
          title={t('recovery:action')}
          subtitle={t('recovery:summary')}
          onPress={() => navigation.navigate('Recovery')}
        />
      </ListGroup>
      <ListGroup>
        <FreezeCardsRow />
        <ListRow
          icon="lifebuoy"
          title={t('help.support')}
          onPress={openSupport}
        />
      </ListGroup>
    </Screen>
  );
}
