import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { COLORS, glow, OUTLINE, RADIUS, SPACE } from '@constants/theme'

export type Accent = 'sky' | 'quiet' | 'brass' | 'crimson'

interface PanelProps extends ViewProps {
  accent?: Accent
}

export function Panel({ accent = 'sky', style, ...props }: PanelProps): ReactElement {
  const color = COLORS[accent]
  return (
    <View
      style={[styles.panel, { borderColor: color, boxShadow: glow(color) }, style]}
      {...props}
    />
  )
}

/** The floating bar that holds a screen's main controls. A crowned disc may overhang it. */
export function Hud({ style, ...props }: ViewProps): ReactElement {
  return <Panel accent="crimson" style={[styles.hud, style]} {...props} />
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: COLORS.panel,
    borderWidth: OUTLINE,
    borderRadius: RADIUS.panel,
    padding: SPACE.m,
    gap: SPACE.m,
  },
  hud: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.hud,
    borderRadius: RADIUS.sheet,
    paddingVertical: 0,
    paddingHorizontal: SPACE.s,
    gap: SPACE.xs,
  },
})
