import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import PendingChangeNotices from '../../components/security/PendingChangeNotices';
import { useDevice } from '../../contexts/DeviceContext';
import type { ScreenProps } from '../../navigation/types';
import BiometricsRow from './BiometricsRow';
import ProtectionCard from './ProtectionCard';

export default function SecurityScreen({
  navigation,
}: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation('security');
  const { deviceInfo } = useDevice();

  return (
    <Screen title={t('title')}>
      <PendingChangeNotices />
      <ProtectionCard />
      <SectionHeader title={t('sections.access')} />
      <ListGroup>
        <BiometricsRow />
        <ListRow
          icon="dialpad"
          title={t('changePin.action')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ListRow
          icon="lock-reset"
          title={t('reset.action')}
          onPress={() => navigation.navigate('ResetPin')}
        />
      </ListGroup>
      <SectionHeader title={t('sections.account')} />
      <ListGroup>
        <ListRow
          icon="cellphone-lock"
          title={t('lockCode.title')}
          subtitle={t('lockCode.summary')}
          onPress={() => navigation.navigate('LockCode')}
        />
        <ListRow
          icon="devices"
          title={t('devices.title')}
          subtitle={t('devices.summary', { name: deviceInfo.getModel() })}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="history"
          title={t('log.title')}
          subtitle={t('log.summary')}
          onPress={() => navigation.navigate('SecurityLog')}
        />
      </ListGroup>
    </Screen>
  );
}
