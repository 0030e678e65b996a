import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { COLORS } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'

interface ScaledRootProps {
  children: ReactNode
}

/** Keeps the app above the keyboard, and draws the phone layout larger on large screens. */
export function ScaledRoot({ children }: ScaledRootProps): ReactElement {
  const { scale } = useLayout()
  const share = `${100 / scale}%` as const
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <View role="main" style={styles.room}>
        <View style={[styles.scaled, { width: share, height: share, transform: [{ scale }] }]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: COLORS.night },
  room: { flex: 1, overflow: 'hidden' },
  scaled: { position: 'absolute', transformOrigin: 'top left' },
})
