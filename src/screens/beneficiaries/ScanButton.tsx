import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import type { PermissionStatus } from '../../services/DeviceServices';
import { radius } from '../../theme';
import type { Action } from '../../types/Action';

interface ScanButtonProps {
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

/** Opens the QR scanner in a sheet, or explains why the camera cannot be used. */
export default function ScanButton({
  onScan,
  style,
}: ScanButtonProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const { permissions, QrScanner } = useDevice();
  const [isVisible, setIsVisible] = useState(false);
  const [cameraStatus, setCameraStatus] = useState<PermissionStatus>('denied');

  async function openScanner(): Promise<void> {
    Keyboard.dismiss();
    setCameraStatus(await permissions.requestPermission('camera'));
    setIsVisible(true);
  }

  function openSettings(): Promise<void> {
    setIsVisible(false);
    return permissions.openSettings();
  }

  function handleScan(text: string): void {
    // The camera keeps running while the sheet closes.
    if (isVisible) {
      setIsVisible(false);
      onScan(text);
    }
  }

  const recoveryActions: Partial<Record<PermissionStatus, Action>> = {
    denied: { label: t('scan.allow'), onPress: openScanner },
    blocked: { label: t('scan.openSettings'), onPress: openSettings },
  };

  return (
    <View style={style}>
      <Button
        label={t('scan.button')}
        icon="qrcode-scan"
        variant="secondary"
        onPress={openScanner}
      />
      <Sheet
        visible={isVisible}
        title={t('scan.title')}
        onClose={() => setIsVisible(false)}
      >
        {cameraStatus === 'granted' ? (
          <>
            <View style={styles.preview}>
              <QrScanner
                style={StyleSheet.absoluteFill}
                onScan={handleScan}
                onError={() => setCameraStatus('unavailable')}
              />
            </View>
            <Text color="muted" align="center">
              {t('scan.hint')}
            </Text>
          </>
        ) : (
          <EmptyState
            icon="camera-off-outline"
            title={t(`scan.${cameraStatus}.title`)}
            message={t(`scan.${cameraStatus}.message`)}
            action={recoveryActions[cameraStatus]}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' },
});
