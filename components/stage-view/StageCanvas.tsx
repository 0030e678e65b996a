import { Canvas } from '@react-three/fiber/native'
import type { ReactElement } from 'react'
import { PixelRatio, StyleSheet, View } from 'react-native'
import { CANVAS_SETTINGS, type StageCanvasProps } from './stageRenderer'

/**
 * expo-gl always draws at the device's pixel ratio, so fewer pixels take a smaller view, scaled up.
 * When a phone replaces the GL context, fiber mounts the children again on the new one.
 */
export function StageCanvas({ pixelRatio, children }: StageCanvasProps): ReactElement {
  const share = pixelRatio / PixelRatio.get()
  const side = `${share * 100}%` as const
  return (
    <View style={[styles.scaled, { width: side, height: side, transform: [{ scale: 1 / share }] }]}>
      <Canvas {...CANVAS_SETTINGS} pointerEvents="none">
        {children}
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  scaled: { position: 'absolute', transformOrigin: 'top left' },
})
