import type { ReactElement, ReactNode } from 'react';
import ActionButton from '../../components/ActionButton';
import type { IconName } from '../../components/Icon';
import Sheet from '../../components/Sheet';
import type { CardSecret } from '../../hooks/cards/useCardSecret';
import { useIsOnline } from '../../hooks/useIsOnline';
import SecretCountdown from './SecretCountdown';

interface SecretActionProps {
  icon: IconName;
  label: string;
  title: string;
  cardSecret: CardSecret<unknown>;
  children: ReactNode;
}

/** A round button that reveals a secret in a sheet. */
export default function SecretAction({
  icon,
  label,
  title,
  cardSecret: { reveal, revealSecret, hideSecret },
  children,
}: SecretActionProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <>
      <ActionButton
        icon={icon}
        label={label}
        disabled={!isOnline}
        onPress={revealSecret}
      />
      <Sheet visible={reveal !== null} title={title} onClose={hideSecret}>
        {children}
        {reveal && (
          <SecretCountdown deadline={reveal.deadline} onExpire={hideSecret} />
        )}
      </Sheet>
    </>
  );
}
