import { FormControlLabel, Radio, Stack, Typography } from '@mui/material';
import { useRef, type ReactElement } from 'react';
import { useHotkeys } from 'react-hotkeys-hook';

interface DecisionOptionProps {
  value: string;
  label: string;
  shortcut: string;
}

export default function DecisionOption({
  value,
  label,
  shortcut,
}: DecisionOptionProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  // With the focus on the radio button, Enter submits its form.
  function selectOption(): void {
    inputRef.current?.focus();
    inputRef.current?.click();
  }
  useHotkeys(shortcut, selectOption, { enableOnFormTags: true });

  return (
    <Stack direction="row" alignItems="center">
      <FormControlLabel
        value={value}
        label={label}
        slotProps={{ typography: { variant: 'body2' } }}
        sx={{ flex: 1, mr: 1 }}
        control={
          <Radio
            size="small"
            slotProps={{
              input: { ref: inputRef, 'aria-keyshortcuts': shortcut },
            }}
          />
        }
      />
      <Typography
        aria-hidden
        component="kbd"
        variant="caption"
        color="textSecondary"
        align="center"
        width={24}
        border={1}
        borderColor="divider"
        borderRadius="6px"
      >
        {shortcut}
      </Typography>
    </Stack>
  );
}
