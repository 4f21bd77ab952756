import { codeSchema, emailSchema } from '@orilla/contract/auth';
import { staffAuthRoutes } from '@orilla/contract/staff/auth';
import { useState, type ReactElement } from 'react';
import { useLogin } from 'react-admin';
import { sendRequest } from '../api/sendRequest';
import { createValidator } from '../validation';
import SignInStep from './SignInStep';

const EMAIL_INPUT = {
  label: 'Work e-mail',
  type: 'email',
  autoComplete: 'email',
  validate: createValidator(emailSchema, 'Enter an e-mail address'),
};
const CODE_INPUT = {
  autoComplete: 'one-time-code',
  slotProps: { htmlInput: { inputMode: 'numeric' } },
  validate: createValidator(codeSchema, 'Enter the six digits'),
};

export default function SignInPage(): ReactElement {
  const login = useLogin();
  const [{ email, challenge }, setProgress] = useState<{
    email?: string;
    challenge?: string;
  }>({});

  if (challenge) {
    return (
      <SignInStep
        key="authenticator"
        title="One more code"
        description="Enter the code that your authenticator app shows for Orilla."
        input={{ ...CODE_INPUT, label: 'Authenticator code' }}
        onSubmit={code => login({ challenge, code })}
        onRestart={() => setProgress({})}
      />
    );
  }
  if (email) {
    return (
      <SignInStep
        key="code"
        title="Check your e-mail"
        description={`We sent a six-digit code to ${email}.`}
        input={{ ...CODE_INPUT, label: 'E-mailed code' }}
        onSubmit={async code =>
          setProgress(
            await sendRequest(staffAuthRoutes.verifyCode, {
              body: { email, code },
            }),
          )
        }
        onRestart={() => setProgress({})}
      />
    );
  }
  return (
    <SignInStep
      key="email"
      title="Sign in"
      description="For Orilla staff. You need your mailbox and your authenticator app."
      input={EMAIL_INPUT}
      onSubmit={async address => {
        await sendRequest(staffAuthRoutes.requestCode, {
          body: { email: address },
        });
        setProgress({ email: address });
      }}
    />
  );
}
