import { Canvas, useFrame } from '@react-three/fiber/native'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import type { ReactElement } from 'react'
import { PixelRatio, Platform, StyleSheet, View } from 'react-native'
import { canvasSettings, type StageCanvasProps } from './stageRenderer'

/**
 * expo-gl queues frames without limit, so a slow GPU would fall ever further behind while every
 * frame seemed fast. Not for iOS, where a wait that meets a system prompt lasts until it is gone.
 */
function WaitForLastFrame(): null {
  useFrame(({ gl }) => (gl.getContext() as ExpoWebGLRenderingContext).flushEXP())
  return null
}

/**
 * expo-gl always draws at the device's pixel ratio, so fewer pixels take a smaller view, scaled up.
 * When a phone replaces the GL context, fiber mounts the children again on the new one.
 */
export function StageCanvas({ pixelRatio, children }: StageCanvasProps): ReactElement {
  const share = pixelRatio / PixelRatio.get()
  const side = `${share * 100}%` as const
  return (
    <View
      // iOS ends a context for good if its view gets another parent, as flattening can cause.
      collapsable={false}
      style={[styles.scaled, { width: side, height: side, transform: [{ scale: 1 / share }] }]}
    >
      <Canvas {...canvasSettings(true)} pointerEvents="none">
        {Platform.OS === 'android' && <WaitForLastFrame />}
        {children}
      </Canvas>
    </View>
  )
}

const styles = StyleSheet.create({
  scaled: { position: 'absolute', transformOrigin: 'top left' },
})
