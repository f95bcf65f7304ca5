import { createContext, useContext, type Context } from 'react';

/** A context and its hook, which throws outside the provider. */
export function requiredContext<T>(provider: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useValue(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`This must be used inside ${provider}.`);
    return value;
  }
  return [context, useValue];
}
