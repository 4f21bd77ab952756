import { securityRoutes, type Device } from '@orilla/contract/security';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useSignOutDevices } from '../../hooks/security/useSignOutDevices';
import { useApiInfiniteQuery } from '../../hooks/useApiInfiniteQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import DeviceCard from './DeviceCard';

export default function DevicesScreen(): ReactElement {
  const { t } = useTranslation(['security', 'auth']);
  const query = useApiInfiniteQuery(securityRoutes.listDevices, { query: {} });
  const signOut = useSignOutDevices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Undefined stands for every other device.
  const [selectedDevice, setSelectedDevice] = useState<Device>();
  const closeSheet = (): void => setIsSheetOpen(false);

  function openSheet(device?: Device): void {
    signOut.reset();
    setSelectedDevice(device);
    setIsSheetOpen(true);
  }

  return (
    <Screen
      title={t('devices.title')}
      scrollable={false}
      footer={
        query.data?.some(device => !device.isCurrent) && (
          <Button
            variant="secondary"
            label={t('devices.signOutOthers')}
            onPress={() => openSheet()}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <DeviceCard device={item} onSignOut={() => openSheet(item)} />
        )}
        empty={<EmptyState icon="devices" title={t('devices.empty')} />}
      />
      <ConfirmSheet
        visible={isSheetOpen}
        title={
          selectedDevice
            ? t('devices.confirmOne', {
                name: selectedDevice.name ?? t('devices.unknown'),
              })
            : t('devices.confirmOthers')
        }
        message={t('devices.confirmMessage')}
        confirmLabel={t(
          selectedDevice ? 'auth:signOut.action' : 'devices.signOutOthers',
        )}
        destructive
        loading={signOut.isPending}
        error={signOut.error ? getErrorMessage(signOut.error) : undefined}
        onConfirm={() =>
          signOut.mutate(selectedDevice?.id, { onSuccess: closeSheet })
        }
        onClose={closeSheet}
      />
    </Screen>
  );
}
