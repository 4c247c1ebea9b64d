import { createContext, useContext } from 'react';

/** A context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue] as const;
}
