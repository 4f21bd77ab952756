import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../contexts/SessionContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import ConfirmSheet from '../ConfirmSheet';

interface SignOutSheetProps {
  visible: boolean;
  onClose(): void;
}

export default function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnboarding = useSession(
    state => state.session?.stage === 'onboarding',
  );
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      {...props}
      destructive
      title={t('signOut.title')}
      message={t(
        isOnboarding ? 'signOut.onboardingMessage' : 'signOut.message',
      )}
      confirmLabel={t('signOut.action')}
      loading={signOut.isPending}
      onConfirm={signOut.mutate}
    />
  );
}
