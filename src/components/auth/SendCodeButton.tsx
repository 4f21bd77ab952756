import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import Button from '../Button';

interface SendCodeButtonProps {
  label?: string;
  loading: boolean;
  onPress(): void;
}

export default function SendCodeButton({
  label,
  ...buttonProps
}: SendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();

  return (
    <Button
      label={label ?? t('code.send')}
      disabled={!isOnline}
      {...buttonProps}
    />
  );
}
