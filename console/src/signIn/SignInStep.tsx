import { Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Form, TextInput, type TextInputProps } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import ErrorAlert from '../components/ErrorAlert';
import SignInCard from './SignInCard';

interface SignInStepProps {
  title: string;
  description: string;
  input: Omit<TextInputProps, 'source'>;
  onSubmit(value: string): Promise<unknown>;
  onRestart?(): void;
}

export default function SignInStep({
  title,
  description,
  input,
  onSubmit,
  onRestart,
}: SignInStepProps): ReactElement {
  const submission = useMutation({ mutationFn: onSubmit });

  return (
    <SignInCard title={title}>
      <Typography color="textSecondary">{description}</Typography>
      <Form
        noValidate
        disableInvalidFormNotification
        onSubmit={(values: FieldValues) => submission.mutate(values.value)}
      >
        <Stack spacing={1} mt={1}>
          <TextInput {...input} source="value" size="medium" autoFocus />
          <ErrorAlert error={submission.error} />
          <Button
            type="submit"
            variant="contained"
            loading={submission.isPending}
          >
            Continue
          </Button>
          {onRestart && <Button onClick={onRestart}>Start again</Button>}
        </Stack>
      </Form>
    </SignInCard>
  );
}
