import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is mounted. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
