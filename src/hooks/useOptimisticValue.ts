import { startTransition, useOptimistic } from 'react';

/**
 * For a control that filters a list. The control shows a new value in the next
 * frame, and what `onChange` re-renders follows without blocking input.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function changeValue(newValue: Value): void {
    startTransition(() => {
      setOptimisticValue(newValue);
      onChange(newValue);
    });
  }

  return [optimisticValue, changeValue];
}
