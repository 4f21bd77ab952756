import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  isDirty: boolean;
}

/** Asks before going back discards a form. Other navigation, such as `popTo` after saving, proceeds. */
export default function DiscardGuard({
  isDirty,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const confirmedAction = useRef<NavigationAction>(undefined);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function handleConfirm(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(undefined);
  }

  // The screen is removed only after its modal has closed.
  function handleHidden(): void {
    if (confirmedAction.current) {
      navigation.dispatch(confirmedAction.current);
    }
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={handleConfirm}
      onClose={() => setBlockedAction(undefined)}
      onHidden={handleHidden}
    />
  );
}
