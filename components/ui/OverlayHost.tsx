import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Shows an overlay above the earlier ones, replaces its content, or removes it with null. */
export const OverlayContext = createContext<(id: string, content: ReactNode) => void>(() => {})

interface LayerProps {
  isCovered: boolean
  children: ReactNode
}

function Layer({ isCovered, children }: LayerProps): ReactElement {
  return (
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      aria-hidden={isCovered}
      inert={isCovered}
    >
      {children}
    </View>
  )
}

interface OverlayHostProps {
  children: ReactNode
}

/** Sheets and dialogs are drawn here and not as native modals, which iOS can't stack or chain. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map())
  const show = useCallback((id: string, content: ReactNode) => {
    setOverlays((before) => {
      const after = new Map(before)
      if (content === null) after.delete(id)
      else after.set(id, content)
      return after
    })
  }, [])
  return (
    <OverlayContext value={show}>
      <Layer isCovered={overlays.size > 0}>{children}</Layer>
      {[...overlays].map(([id, content], index) => (
        <Layer key={id} isCovered={index < overlays.size - 1}>
          {content}
        </Layer>
      ))}
    </OverlayContext>
  )
}
