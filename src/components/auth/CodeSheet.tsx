import type { ReactElement } from 'react';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { CodeDelivery } from '../../hooks/auth/useCodeDelivery';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import DigitEntry from './DigitEntry';
import ResendCodeButton from './ResendCodeButton';

interface CodeSheetProps<Recipient> {
  delivery: CodeDelivery<Recipient>;
  title: string;
  getMessage(recipient: Recipient): string;
  /** The sheet closes if this resolves, and shows the error if it rejects. */
  onVerify(code: string, recipient: Recipient): Promise<unknown>;
}

export default function CodeSheet<Recipient>({
  delivery,
  title,
  getMessage,
  onVerify,
}: CodeSheetProps<Recipient>): ReactElement {
  const { sentCode, error, closeSheet } = delivery;

  return (
    <Sheet visible={delivery.isSheetOpen} title={title} onClose={closeSheet}>
      {sentCode && (
        <>
          <Text color="muted">{getMessage(sentCode.recipient)}</Text>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <DigitEntry
            key={sentCode.id}
            variant="code"
            onSubmit={code =>
              onVerify(code, sentCode.recipient).then(closeSheet)
            }
          />
          <ResendCodeButton
            availableAt={sentCode.resendAt}
            loading={delivery.isSending}
            onPress={() => delivery.sendCode(sentCode.recipient)}
          />
        </>
      )}
    </Sheet>
  );
}
