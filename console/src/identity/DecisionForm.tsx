import { Button, RadioGroup, Stack, Typography } from '@mui/material';
import {
  kycRejectReasonSchema,
  type KycRejectReason,
} from '@orilla/contract/kyc';
import type { KycDecision } from '@orilla/contract/staff/kyc';
import { useState, type FormEvent, type ReactElement } from 'react';
import DecisionOption from './DecisionOption';
import { REJECT_REASON_LABELS } from './rejectReasonLabels';

type Choice = 'approved' | KycRejectReason;

function toDecision(choice: Choice): KycDecision {
  return choice === 'approved'
    ? { status: 'approved' }
    : { status: 'rejected', reason: choice };
}

interface DecisionFormProps {
  isSubmitting: boolean;
  onSubmit(decision: KycDecision): void;
}

/** One key selects and Enter confirms, so no single keystroke decides a check. */
export default function DecisionForm({
  isSubmitting,
  onSubmit,
}: DecisionFormProps): ReactElement {
  const [choice, setChoice] = useState<Choice | null>(null);

  function handleSubmit(event: FormEvent): void {
    event.preventDefault();
    if (choice) {
      onSubmit(toDecision(choice));
    }
  }

  return (
    <Stack component="form" spacing={2} onSubmit={handleSubmit}>
      <RadioGroup
        aria-label="Result"
        value={choice}
        onChange={(_event, value) => setChoice(value as Choice)}
      >
        <DecisionOption value="approved" label="Approve" shortcut="A" />
        <Typography variant="caption" color="textSecondary" mt={1.5} mb={0.5}>
          Or reject. The holder is told why.
        </Typography>
        {kycRejectReasonSchema.options.map((reason, index) => (
          <DecisionOption
            key={reason}
            value={reason}
            label={REJECT_REASON_LABELS[reason]}
            shortcut={String(index + 1)}
          />
        ))}
      </RadioGroup>
      <Button
        type="submit"
        variant="contained"
        disabled={!choice}
        loading={isSubmitting}
      >
        Confirm decision
      </Button>
      <Typography variant="caption" color="textSecondary" align="center">
        Press a key to choose, then Enter.
      </Typography>
    </Stack>
  );
}
