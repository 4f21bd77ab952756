import { useEffect, useState } from 'react';

export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue: Value = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);

  return debouncedValue;
}
