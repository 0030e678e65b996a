import { createContext, type ReactElement, type ReactNode, use, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLayout } from '@hooks/useLayout'

interface WindowScaleProps {
  children: ReactNode
}

const UndoneScale = createContext(1)

/**
 * Fills its parent, and undoes the scaling of large screens. It goes round the scroll view of a
 * `ReorderList`, whose library takes a window pixel for a layout pixel, so rows would outrun fingers.
 */
export function Unscaled({
  children,
  enabled = true,
}: WindowScaleProps & { enabled?: boolean }): ReactElement {
  const layout = useLayout()
  const scale = enabled ? layout.scale : 1
  const size = `${100 * scale}%` as const
  return (
    <View style={styles.room}>
      <View
        style={[
          styles.fromCorner,
          styles.loose,
          { width: size, height: size, transform: [{ scale: 1 / scale }] },
        ]}
      >
        <UndoneScale value={scale}>{children}</UndoneScale>
      </View>
    </View>
  )
}

/** Draws one part inside `Unscaled` as large as the rest of the app. */
export function Rescaled({ children }: WindowScaleProps): ReactElement {
  const scale = use(UndoneScale)
  const [height, setHeight] = useState(0)
  return (
    <View
      // Yoga rounds a height by where the view stands, which the margin changes in turn.
      onLayout={({ nativeEvent: { layout } }) =>
        Math.abs(layout.height - height) > 1 && setHeight(layout.height)
      }
      style={[
        styles.fromCorner,
        { width: `${100 / scale}%`, marginBottom: height * (scale - 1), transform: [{ scale }] },
      ]}
    >
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  loose: { position: 'absolute' },
  fromCorner: { transformOrigin: 'top left' },
})
