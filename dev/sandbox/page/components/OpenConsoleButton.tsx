import type { ComponentProps, ReactElement } from 'react';
import { staffCalls } from '../../staff/contract';
import { useSandboxMutation } from '../sandboxQueries';

interface OpenConsoleButtonProps extends ComponentProps<'button'> {
  staffEmail: string;
  url: string;
}

/** Signs the staff member in, then opens `url` in a new tab. */
export default function OpenConsoleButton({
  staffEmail,
  url,
  ...buttonProps
}: OpenConsoleButtonProps): ReactElement {
  const signIn = useSandboxMutation(staffCalls.signInStaff);

  function openConsole(): void {
    signIn.mutate(
      { body: { email: staffEmail } },
      { onSuccess: () => window.open(url) },
    );
  }

  return <button type="button" {...buttonProps} onClick={openConsole} />;
}
