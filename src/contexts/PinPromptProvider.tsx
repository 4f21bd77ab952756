import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import DigitEntry from '../components/auth/DigitEntry';
import FreezeCardsRow from '../components/cards/FreezeCardsRow';
import ListGroup from '../components/ListGroup';
import Sheet from '../components/Sheet';
import Text from '../components/Text';
import { hasErrorCode } from '../services/hasErrorCode';
import { PinPromptContext, type PromptPin } from './PinPromptContext';
import { useSession } from './SessionContext';

interface PinPrompt {
  id: string;
  description: string;
  submitPin(pin: string): Promise<void>;
  dismissPrompt(): void;
}

interface PinPromptProviderProps {
  children: ReactNode;
}

export default function PinPromptProvider({
  children,
}: PinPromptProviderProps): ReactElement {
  const { t } = useTranslation('auth');
  const updateSession = useSession(state => state.updateSession);
  // The prompt outlives `open`, so the sheet keeps its content while it closes.
  const [prompt, setPrompt] = useState<PinPrompt | null>(null);
  const [status, setStatus] = useState<'closed' | 'open' | 'submitting'>(
    'closed',
  );

  const promptPin = useCallback<PromptPin>(
    async (action, description) => {
      setStatus('open');
      try {
        return await new Promise((resolve, reject) => {
          async function submitPin(pin: string): Promise<void> {
            setStatus('submitting');
            try {
              resolve(await action(pin));
            } catch (error) {
              if (hasErrorCode(error, 'pin_locked')) {
                void updateSession({ offlinePin: null });
              }
              if (hasErrorCode(error, 'pin_invalid', 'pin_locked')) {
                setStatus('open');
                throw error;
              }
              reject(error);
            }
          }
          setPrompt({
            id: createUuid(),
            description,
            submitPin,
            dismissPrompt: () => resolve(null),
          });
        });
      } finally {
        setStatus('closed');
      }
    },
    [updateSession],
  );

  function handleClose(): void {
    // A submitted action can't be recalled, so its outcome must be awaited.
    if (status === 'open') {
      prompt?.dismissPrompt();
    }
  }

  return (
    <PinPromptContext value={promptPin}>
      {children}
      <Sheet
        visible={status !== 'closed'}
        title={t('pin.title')}
        onClose={handleClose}
      >
        {prompt && (
          <>
            <Text color="muted">{prompt.description}</Text>
            <DigitEntry
              key={prompt.id}
              variant="pin"
              lockedActions={
                <ListGroup>
                  <FreezeCardsRow />
                </ListGroup>
              }
              onSubmit={prompt.submitPin}
            />
          </>
        )}
      </Sheet>
    </PinPromptContext>
  );
}
