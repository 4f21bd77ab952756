import { useRef, type ReactElement } from 'react';
import type { CodeDelivery } from '../../hooks/auth/useCodeDelivery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import Notice from '../Notice';
import Sheet from '../Sheet';
import Text from '../Text';
import DigitEntry from './DigitEntry';
import ResendCodeButton from './ResendCodeButton';

export interface CodeVerification<Recipient, Result> {
  delivery: CodeDelivery<Recipient>;
  /** The sheet closes if this resolves, and shows the error if it rejects. */
  onVerify(code: string, recipient: Recipient): Promise<Result>;
  /** Called once the sheet has closed, so it may unmount the sheet. */
  onVerified?(result: Result, recipient: Recipient): void;
}

interface CodeSheetProps<Recipient, Result> extends CodeVerification<
  Recipient,
  Result
> {
  title: string;
  getMessage(recipient: Recipient): string;
}

export default function CodeSheet<Recipient, Result>({
  delivery,
  title,
  getMessage,
  onVerify,
  onVerified,
}: CodeSheetProps<Recipient, Result>): ReactElement {
  const { sentCode, error, closeSheet } = delivery;
  const verification = useRef<[Result, Recipient]>(null);

  async function submitCode(code: string, recipient: Recipient): Promise<void> {
    verification.current = [await onVerify(code, recipient), recipient];
    closeSheet();
  }

  function handleHidden(): void {
    if (verification.current) {
      delivery.clearSentCode();
      onVerified?.(...verification.current);
      verification.current = null;
    }
  }

  return (
    <Sheet
      visible={delivery.isSheetOpen}
      title={title}
      onClose={closeSheet}
      onHidden={handleHidden}
    >
      {sentCode && (
        <>
          <Text color="muted">{getMessage(sentCode.recipient)}</Text>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <DigitEntry
            key={sentCode.id}
            variant="code"
            onSubmit={code => submitCode(code, sentCode.recipient)}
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
