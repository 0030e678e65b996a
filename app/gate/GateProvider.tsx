import { type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { GateContext } from '@context/GateContext'
import { GateDialog } from './GateDialog'

interface GateProviderProps {
  children: ReactNode
}

export function GateProvider({ children }: GateProviderProps): ReactElement {
  const [waiting, setWaiting] = useState<{ action(): void } | null>(null)
  const ask = useCallback((action: () => void) => setWaiting({ action }), [])

  function handlePass(): void {
    setWaiting(null)
    waiting?.action()
  }

  return (
    <GateContext value={ask}>
      {children}
      {waiting && <GateDialog onPass={handlePass} onClose={() => setWaiting(null)} />}
    </GateContext>
  )
}
