import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';

export default function FirstDepositPrompt(): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('firstDeposit.title')}
      </Text>
      <Text color="muted">{t('firstDeposit.message')}</Text>
      <Button
        label={t('firstDeposit.action')}
        disabled={!isOnline}
        onPress={() => navigate('Deposit')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
