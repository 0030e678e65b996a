import { createContext, useContext } from 'react'

/** Asks for a grown-up, and runs this one action if they pass. */
export type AskGrownUp = (action: () => void) => void

export const GateContext = createContext<AskGrownUp | null>(null)

export function useGate(): AskGrownUp {
  const ask = useContext(GateContext)
  if (!ask) throw new Error('useGate needs a GateProvider above it.')
  return ask
}
