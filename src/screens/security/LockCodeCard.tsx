import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FittedText from '../../components/FittedText';
import Logo from '../../components/Logo';
import Text from '../../components/Text';
import { useDevice } from '../../contexts/DeviceContext';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { spacing } from '../../theme';
import { showErrorToast } from '../../utils/showErrorToast';

interface LockCodeCardProps {
  lockCode: string;
  lockPageUrl: string;
}

export default function LockCodeCard({
  lockCode,
  lockPageUrl,
}: LockCodeCardProps): ReactElement {
  const { t } = useTranslation('security');
  const { sharing } = useDevice();
  const copyToClipboard = useCopyToClipboard();
  const cardRef = useRef<View>(null);

  function shareCard(): void {
    sharing
      .shareViewAsImage(cardRef, 'orilla-lock-code')
      .catch(error => showErrorToast(error));
  }

  return (
    <>
      <View ref={cardRef} collapsable={false}>
        <Card style={styles.card}>
          <Logo size={28} showWordmark />
          <FittedText variant="subheading" align="center" selectable>
            {lockCode}
          </FittedText>
          <Text variant="caption" color="muted" align="center">
            {t('lockCode.instruction', { url: lockPageUrl })}
          </Text>
        </Card>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon="printer-outline"
          label={t('lockCode.share')}
          onPress={shareCard}
        />
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('lockCode.copy')}
          onPress={() => copyToClipboard(lockCode)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  actions: { gap: spacing.sm },
});
