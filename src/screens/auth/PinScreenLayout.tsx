import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormHeading from '../../components/auth/FormHeading';
import SignOutSheet from '../../components/auth/SignOutSheet';
import Logo from '../../components/Logo';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TextLink from '../../components/TextLink';
import { usePendingChanges } from '../../hooks/security/usePendingChanges';
import { useDateFormat } from '../../hooks/useDateFormat';
import { spacing } from '../../theme';

interface PinScreenLayoutProps {
  title: string;
  message: string;
  notice?: ReactNode;
  children: ReactNode;
}

export default function PinScreenLayout({
  title,
  message,
  notice,
  children,
}: PinScreenLayoutProps): ReactElement {
  const { t } = useTranslation(['auth', 'security']);
  const navigation = useNavigation();
  const { formatAbsoluteDateTime } = useDateFormat();
  const { pinResetAt } = usePendingChanges();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen variant="plain">
      <View style={styles.header}>
        <Logo size={36} showWordmark />
        <TextLink
          label={t('signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </View>
      {notice}
      {!!pinResetAt && (
        <Notice
          icon="clock-outline"
          message={t('security:reset.waiting', {
            time: formatAbsoluteDateTime(pinResetAt),
          })}
        />
      )}
      <View style={styles.heading}>
        <FormHeading align="center" title={title} message={message} />
      </View>
      {children}
      <TextLink
        label={t('help.link')}
        onPress={() => navigation.navigate('AccessHelp')}
        style={styles.helpLink}
      />
      <SignOutSheet
        visible={isSignOutOpen}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  heading: { flexGrow: 1, justifyContent: 'flex-end' },
  helpLink: { alignSelf: 'center', marginVertical: -spacing.sm },
});
