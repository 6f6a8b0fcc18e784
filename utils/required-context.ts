import { createContext, useContext } from 'react'

/** A provider, and a hook that refuses to work outside it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null)

  function useValue() {
    const value = useContext(Context)
    if (value === null) throw new Error(`This needs a ${name} above it`)
    return value
  }

  return [Context.Provider, useValue] as const
}
